import type { TermMatch, Word } from '../../types/ingredientList.type';
import { hasClass } from '../terms/wordClasses';

/** A final comma is absent from this pattern: it is usually a misread full stop. */
const OPEN_ENDING = /(?:\.\.\.|…)[)\]]?$|[([{:]$/;
const MAX_ENDING_LENGTH = 4;
const DECLARATION_CUES = ['contains', 'precaution'];

/** Whether `text` ends in an ellipsis or in mid-phrase: "harina de", "May contain". */
export function isTruncated(
  text: string,
  words: readonly Word[],
  matches: readonly TermMatch[],
): boolean {
  if (OPEN_ENDING.test(text.slice(-MAX_ENDING_LENGTH))) return true;
  const lastIndex = words.length - 1;
  const lastWord = words[lastIndex];
  if (lastWord?.token.end !== text.length) return false;

  // A single letter is more often a symbol: "vitamin E", "400 g e".
  if (hasClass(lastWord, 'of') || hasClass(lastWord, 'and'))
    return lastWord.token.word.length > 1;
  return matches.some(
    ({ value, first, last }) =>
      last === lastIndex &&
      DECLARATION_CUES.includes(value) &&
      words[first]?.boundary === 'sentence',
  );
}
