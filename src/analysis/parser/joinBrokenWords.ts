import type { Word } from '../../types/ingredientList.type';
import { findEntry, type Lexicon } from '../terms/lexicon';
import { hasClass, isNumeric } from '../terms/wordClasses';
import { splitCompound } from './splitCompound';

const HYPHEN = /^ ?-\s?$/;
const MIN_JOINED_LENGTH = 4;

function isBrokenWord(
  lexicon: Lexicon,
  gap: string,
  left: Word,
  right: Word,
): boolean {
  const areBothKnown = left.entry !== null && right.entry !== null;
  if (gap === ', ' || (gap === ' ' && areBothKnown)) return false;
  if (isNumeric(left.token.word) || isNumeric(right.token.word)) return false;
  const isHyphenated = HYPHEN.test(gap);
  if (!isHyphenated && gap !== ' ' && gap !== '\n') return false;
  if (gap === ' - ' && areBothKnown) return false;

  const joined = left.token.word + right.token.word;
  if (joined.length < MIN_JOINED_LENGTH) return false;
  if (findEntry(lexicon, joined)) return true;
  // "Weizen- und Roggenmehl" has a suspended hyphen.
  if (!isHyphenated || gap === '-' || hasClass(right, '@and')) return false;
  return (
    (gap === '-\n' && !areBothKnown) ||
    splitCompound(lexicon, joined, lexicon.compoundLanguageMask) !== null
  );
}

/** Joins the halves of words that a line end or OCR broke: "hazel-\nnut", "ce bada". */
export function joinBrokenWords(
  lexicon: Lexicon,
  text: string,
  words: readonly Word[],
): Word[] {
  const result: Word[] = [];
  let left: Word | undefined;
  for (const word of words) {
    const { token } = word;
    if (
      left &&
      isBrokenWord(lexicon, text.slice(left.token.end, token.start), left, word)
    ) {
      left.token.word += token.word;
      left.token.end = token.end;
      left.entry = findEntry(lexicon, left.token.word);
    } else {
      left = word;
      result.push(word);
    }
  }
  return result;
}
