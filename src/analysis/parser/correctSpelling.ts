import type { LexiconEntry } from '../../types/term.type';
import { READABLE_LANGUAGE_MASK } from '../terms/languages';
import { AFFIX_LENGTH, findEntry, type Lexicon } from '../terms/lexicon';
import { CLASS_BITS } from '../terms/wordClasses';

const MAX_WORD_LENGTH = 32;
const MIN_CONFUSION_LENGTH = 3;
/** Shorter words are one edit away from too many unrelated words. */
const MIN_EDIT_LENGTH = 5;
const MIN_PLAIN_WORD_LENGTH = 6;
const MIN_TERM_LENGTH = 8;

/** What OCR or a wrong encoding produces, and the letters that it can stand for. */
const CONFUSIONS: Record<string, string[]> = {
  0: ['o'],
  1: ['i', 'l'],
  5: ['s'],
  l: ['i'],
  i: ['l'],
  q: ['g'],
  qq: ['gg'],
  rn: ['m'],
  vv: ['w'],
  '\ufffd': ['a', 'e', 'i', 'o', 'u', 'c', 'n', 'oe', 'ss'],
};
const MISREADINGS = Object.keys(CONFUSIONS);
const NARROW_LETTERS = ['i', 'l'];
const DIGIT = /\d/;

function undoConfusion(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry | null {
  const variants: string[] = [];
  MISREADINGS.forEach(misreading => {
    let index = text.indexOf(misreading);
    while (index !== -1) {
      const before = text.slice(0, index);
      const after = text.slice(index + misreading.length);
      CONFUSIONS[misreading]?.forEach(letters =>
        variants.push(before + letters + after),
      );
      index = text.indexOf(misreading, index + 1);
    }
  });
  const knownVariant = variants.find(variant =>
    findEntry(lexicon, variant, languageMask),
  );
  return knownVariant ? findEntry(lexicon, knownVariant, languageMask) : null;
}

/** Repairs a short allergen name from which OCR dropped an inner letter: "mlk", "trgo". */
function restoreNarrowLetter(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry | null {
  for (let index = 1; index < text.length; index++) {
    for (const letter of NARROW_LETTERS) {
      const entry = lexicon.entries.get(
        text.slice(0, index) + letter + text.slice(index),
      );
      if (
        entry &&
        entry.languageMask & languageMask &&
        entry.classMask & (CLASS_BITS.correctable | CLASS_BITS.allergen_name)
      )
        return entry;
    }
  }
  return null;
}

/** One inserted, deleted or replaced letter, or two adjacent letters swapped. */
function isOneEditApart(left: string, right: string): boolean {
  if (left.length > right.length + 1 || right.length > left.length + 1)
    return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  if (left.length < right.length) return right.endsWith(left.slice(index));
  if (left.length > right.length) return left.endsWith(right.slice(index));
  const isSwap =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  return left.endsWith(right.slice(index + (isSwap ? 2 : 1)));
}

/** A short rare term ("congre") is more often a real word ("contre") than a misreading. */
function isEditTarget({ word, classMask }: LexiconEntry): boolean {
  if (word.length >= MIN_TERM_LENGTH || classMask & CLASS_BITS.correctable)
    return true;
  return (
    word.length >= MIN_PLAIN_WORD_LENGTH && !(classMask & CLASS_BITS.alert)
  );
}

function findSimilarEntry(
  candidates: readonly LexiconEntry[] | undefined,
  text: string,
  languageMask: number,
): LexiconEntry | undefined {
  if (!candidates) return undefined;
  for (let index = 0; index < candidates.length; index++) {
    const entry = candidates[index] as LexiconEntry;
    if (
      entry.languageMask & languageMask &&
      isOneEditApart(entry.word, text) &&
      isEditTarget(entry)
    )
      return entry;
  }
  return undefined;
}

/** The word that the unknown word `text` is a misreading of. `languageMask` is that of its context. */
export function correctSpelling(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry | null {
  if (text.length < MIN_CONFUSION_LENGTH || text.length > MAX_WORD_LENGTH)
    return null;
  // A word with a digit is certainly damaged, so it can be a loanword too.
  const entry =
    undoConfusion(lexicon, text, languageMask) ??
    (DIGIT.test(text)
      ? undoConfusion(lexicon, text, READABLE_LANGUAGE_MASK)
      : null);
  if (entry) return entry;
  if (text.length < MIN_EDIT_LENGTH)
    return restoreNarrowLetter(lexicon, text, languageMask);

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
  const isPlural = text.length > MIN_EDIT_LENGTH && /[^s]s$/.test(text);
  return isPlural
    ? correctSpelling(lexicon, text.slice(0, -1), languageMask)
    : null;
}
