import type { Word } from '../../types/ingredientList.type';
import { ANY_LANGUAGE_MASK, COMPOUND_LANGUAGE_MASK } from '../terms/languages';
import { findEntry, type Lexicon } from '../terms/lexicon';
import { hasClass } from '../terms/wordClasses';
import { splitCompound } from './splitCompound';

const HYPHEN = /^ ?-\s?$/;
const MIN_JOINED_LENGTH = 4;
const MAX_JOINED_LENGTH = 48;

function isBrokenWord(
  lexicon: Lexicon,
  text: string,
  left: Word,
  right: Word,
): boolean {
  const areBothKnown = left.entry !== null && right.entry !== null;
  const { end } = left.token;
  if (right.boundary === 'separator' || (areBothKnown && text[end] === ' '))
    return false;
  if (hasClass(left, 'numeral') || hasClass(right, 'numeral')) return false;
  const gap = text.slice(end, right.token.start);
  const isHyphenated = HYPHEN.test(gap);
  if (!isHyphenated && gap !== ' ' && gap !== '\n') return false;
  if (!isHyphenated && areBothKnown) return false;

  const joined = left.token.word + right.token.word;
  if (joined.length < MIN_JOINED_LENGTH || joined.length > MAX_JOINED_LENGTH)
    return false;
  // "Weizen- und Roggenmehl" and "schaal- en weekdieren" have a suspended hyphen.
  const isSuspended = gap !== '-' && hasClass(right, 'and');
  if (isSuspended && areBothKnown) return false;
  if (findEntry(lexicon, joined, ANY_LANGUAGE_MASK)) return true;
  if (!isHyphenated || gap === '-' || isSuspended) return false;
  return (
    (gap === '-\n' && !areBothKnown) ||
    splitCompound(lexicon, joined, COMPOUND_LANGUAGE_MASK) !== null
  );
}

/** Joins the halves of words that a line end or OCR broke: "hazel-\nnut", "ce bada". */
export function joinBrokenWords(
  lexicon: Lexicon,
  text: string,
  words: readonly Word[],
): Word[] {
  let left: Word | undefined;
  return words.filter(word => {
    if (!left || !isBrokenWord(lexicon, text, left, word)) {
      left = word;
      return true;
    }
    left.token.word += word.token.word;
    left.token.end = word.token.end;
    left.entry = findEntry(lexicon, left.token.word, ANY_LANGUAGE_MASK);
    left.classMask = left.entry?.classMask ?? 0;
    return false;
  });
}
