import type { ParsedList } from '../../types/ingredientList.type';
import type { TextSpan } from '../../types/text.type';
import { expandLigatures, hasLigatures } from '../parser/foldCharacters';

/** A text prepared for substring search. */
export interface SearchText {
  folded: string;
  /** The index in the list's text of each index in `folded`; `null` when they are equal. */
  originalIndexes: number[] | null;
}

/** The sequences whose length changes: a word broken at a line end, a blank line, a ligature. */
const RESIZED_SEQUENCE = /(-\n|\n\n|[ßœæ])/;

function normalizeSequence(sequence: string): string {
  if (sequence === '-\n') return '';
  return expandLigatures(sequence).replace(/\n+/g, ' ').replace(/’/g, "'");
}

export function createSearchText({ foldedText }: ParsedList): SearchText {
  const isPlain =
    !foldedText.includes('\n') &&
    !foldedText.includes('’') &&
    !hasLigatures(foldedText);
  if (isPlain) return { folded: foldedText, originalIndexes: null };

  const sequences = foldedText.split(RESIZED_SEQUENCE);
  const normalized = sequences.map(normalizeSequence);
  const folded = normalized.join('');

  const originalIndexes: number[] = [];
  let start = 0;
  sequences.forEach((sequence, index) => {
    for (let offset = 0; offset < (normalized[index]?.length ?? 0); offset++) {
      originalIndexes.push(start + Math.min(offset, sequence.length - 1));
    }
    start += sequence.length;
  });
  return { folded, originalIndexes };
}

/** Each occurrence of `foldedTerm`, which is the `folded` field of a `SearchText`. */
export function findLiteralMatches(
  { folded, originalIndexes }: SearchText,
  foldedTerm: string,
): TextSpan[] {
  const matches: TextSpan[] = [];
  let first = foldedTerm === '' ? -1 : folded.indexOf(foldedTerm);
  while (first !== -1) {
    const last = first + foldedTerm.length - 1;
    const start = originalIndexes?.[first] ?? first;
    const end = (originalIndexes?.[last] ?? last) + 1;
    matches.push({ start, end });
    first = folded.indexOf(foldedTerm, last + 1);
  }
  return matches;
}
