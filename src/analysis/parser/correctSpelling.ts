import type { LexiconEntry } from '../../types/term.type';
import { AFFIX_LENGTH, findEntry, type Lexicon } from '../terms/lexicon';

const MAX_WORD_LENGTH = 32;
const MIN_CONFUSION_LENGTH = 3;
/** Shorter words are one edit away from too many unrelated words. */
const MIN_EDIT_LENGTH = 5;
const MIN_PLAIN_WORD_LENGTH = 6;
const MIN_TERM_LENGTH = 8;

/** What OCR or a wrong encoding produces, and the letters that it can stand for. */
const CONFUSIONS: readonly { read: string; printed: string[] }[] = [
  { read: '0', printed: ['o'] },
  { read: '1', printed: ['i', 'l'] },
  { read: '5', printed: ['s'] },
  { read: 'l', printed: ['i'] },
  { read: 'i', printed: ['l'] },
  { read: 'q', printed: ['g'] },
  { read: 'rn', printed: ['m'] },
  { read: 'vv', printed: ['w'] },
  { read: '\ufffd', printed: ['a', 'e', 'i', 'o', 'u', 'c', 'n', 'oe', 'ss'] },
];

function undoConfusion(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry | null {
  for (const { read, printed } of CONFUSIONS) {
    for (
      let index = text.indexOf(read);
      index !== -1;
      index = text.indexOf(read, index + 1)
    ) {
      for (const letters of printed) {
        const entry = findEntry(
          lexicon,
          text.slice(0, index) + letters + text.slice(index + read.length),
        );
        if (entry && entry.languageMask & languageMask) return entry;
      }
    }
  }
  return null;
}

/** One inserted, deleted or replaced letter, or two adjacent letters swapped. */
function isOneEditApart(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  if (left.length < right.length) return right.endsWith(left.slice(index));
  if (left.length > right.length) return left.endsWith(right.slice(index));
  const isSwap =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  return left.endsWith(right.slice(index + (isSwap ? 2 : 1)));
}

/** A short rare term ("congre") is more often a real word ("contre") than a misreading. */
function isEditTarget({ word, keys }: LexiconEntry): boolean {
  if (word.length >= MIN_TERM_LENGTH || keys.includes('@correctable'))
    return true;
  return word.length >= MIN_PLAIN_WORD_LENGTH && !keys.includes('@alert');
}

function findSimilarEntry(
  candidates: readonly LexiconEntry[] | undefined,
  text: string,
  languageMask: number,
): LexiconEntry | undefined {
  for (const entry of candidates ?? []) {
    const lengthDifference = entry.word.length - text.length;
    if (
      !(entry.languageMask & languageMask) ||
      lengthDifference > 1 ||
      lengthDifference < -1
    )
      continue;
    if (isOneEditApart(entry.word, text) && isEditTarget(entry)) return entry;
  }
  return undefined;
}

/** The word of a language in `languageMask` that the unknown word `text` is a misreading of. */
export function correctSpelling(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry | null {
  if (text.length < MIN_CONFUSION_LENGTH || text.length > MAX_WORD_LENGTH)
    return null;
  const entry = undoConfusion(lexicon, text, languageMask);
  if (entry || text.length < MIN_EDIT_LENGTH) return entry;

  // An edit rarely changes both the prefix and the suffix.
  const similarEntry =
    findSimilarEntry(
      lexicon.byPrefix.get(text.slice(0, AFFIX_LENGTH)),
      text,
      languageMask,
    ) ??
    findSimilarEntry(
      lexicon.bySuffix.get(text.slice(-AFFIX_LENGTH)),
      text,
      languageMask,
    );
  if (similarEntry) return similarEntry;
  const isPlural = text.length > MIN_PLAIN_WORD_LENGTH && /[^s]s$/.test(text);
  return isPlural
    ? correctSpelling(lexicon, text.slice(0, -1), languageMask)
    : null;
}
