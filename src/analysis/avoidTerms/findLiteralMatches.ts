import type { ParsedList } from '../../types/ingredientList.type';
import type { TextMatch } from '../../types/text.type';
import { expandLigatures, hasLigatures } from '../parser/foldCharacters';

/** A text prepared for substring search. */
export interface SearchText {
  original: string;
  folded: string;
  /** The index in `original` of each index in `folded`; `null` when they are equal. */
  originalIndexes: number[] | null;
}

/** The sequences whose length changes: a word broken at a line end, a blank line, a ligature. */
const RESIZED_SEQUENCE = /(-\n|\n\n|[ßœæ])/;

function normalizeSequence(sequence: string): string {
  if (sequence === '-\n') return '';
  return expandLigatures(sequence).replace(/\n+/g, ' ').replace(/’/g, "'");
}

export function createSearchText({ text, foldedText }: ParsedList): SearchText {
  const isPlain =
    !foldedText.includes('\n') &&
    !foldedText.includes('’') &&
    !hasLigatures(foldedText);
  if (isPlain)
    return { original: text, folded: foldedText, originalIndexes: null };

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
  return { original: text, folded, originalIndexes };
}

/** Each occurrence of `foldedTerm`, which is the `folded` field of a `SearchText`. */
export function findLiteralMatches(
  { original, folded, originalIndexes }: SearchText,
  foldedTerm: string,
): TextMatch[] {
  const matches: TextMatch[] = [];
  let first = foldedTerm === '' ? -1 : folded.indexOf(foldedTerm);
  while (first !== -1) {
    const last = first + foldedTerm.length - 1;
    const start = originalIndexes?.[first] ?? first;
    const end = (originalIndexes?.[last] ?? last) + 1;
    matches.push({ start, end, text: original.slice(start, end) });
    first = folded.indexOf(foldedTerm, last + 1);
  }
  return matches;
}
