import type { Token } from '../../types/ingredientList.type';
import { expandLigatures, hasLigatures } from './foldCharacters';

/** Folded letters outside ASCII, and U+FFFD, which stands for a lost letter. */
const OTHER_LETTER =
  /[\u00df-\u00f6\u00f8-\u02af\u0370-\u1fff\u3040-\ud7a3\ufffd]/;
const NUMBER_CONTINUATION = /^[.,]?\d/;

// On Hermes, these character loops take half the time of one regular expression.
function skipLetters(text: string, start: number): number {
  for (let index = start; ; index++) {
    const character = text[index];
    if (!character || character < 'a') return index;
    if (character > 'z' && !OTHER_LETTER.test(character)) return index;
  }
}

function skipDigits(text: string, start: number): number {
  for (let index = start; ; index++) {
    const character = text[index];
    if (!character || character < '0' || character > '9') return index;
  }
}

/** Whether the digit at `index`, which follows a letter, is a misread letter: "m1lk", "trig0". */
function isMisreadLetter(text: string, index: number): boolean {
  const digit = text[index];
  if (digit !== '0' && digit !== '1' && digit !== '5') return false;
  if (skipLetters(text, index + 1) > index + 1) return true;
  return (
    digit === '0' && !NUMBER_CONTINUATION.test(text.slice(index + 1, index + 3))
  );
}

/** The end of the token at `start`, or `start` when no token begins there. */
function findTokenEnd(text: string, start: number): number {
  let end = skipLetters(text, start);
  if (end === start) return skipDigits(text, start);
  while (isMisreadLetter(text, end)) end = skipLetters(text, end + 1);
  return end;
}

/** `folded` is the result of `foldCharacters`. */
export function tokenize(folded: string): Token[] {
  const needsExpansion = hasLigatures(folded);
  const tokens: Token[] = [];
  let start = 0;
  while (start < folded.length) {
    const isPunctuation = (folded[start] as string) < '0';
    const end = isPunctuation ? start : findTokenEnd(folded, start);
    if (end === start) {
      start++;
      continue;
    }
    const word = folded.slice(start, end);
    tokens.push({
      word: needsExpansion ? expandLigatures(word) : word,
      start,
      end,
      presence: 'listed',
    });
    start = end;
  }
  return tokens;
}
