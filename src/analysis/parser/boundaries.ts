import type { Boundary, Word } from '../../types/ingredientList.type';
import { hasClass, isNumeric } from '../terms/wordClasses';

/** The first pattern that matches the text between two tokens gives its boundary. */
const BOUNDARY_PATTERNS: readonly { pattern: RegExp; boundary: Boundary }[] = [
  { pattern: /[.!?](?! ?[,;:)])|\n\n/, boundary: 'sentence' },
  { pattern: /[,;|•·●▪■◦∙⚫،、，]|\s\*\s/, boundary: 'separator' },
  { pattern: /[([{]/, boundary: 'open' },
  { pattern: /[:=]/, boundary: 'colon' },
  { pattern: /[)\]}]/, boundary: 'close' },
  { pattern: /\s-|[–—]/, boundary: 'dash' },
  { pattern: /[/&+]/, boundary: 'conjunction' },
];
const LINE_END = /\n|-\s/;
const MAX_INTEGER_DIGITS = 2;

/** Whether the lines that include the indexes `start` and `end` of `text` have no comma. */
export function areLinesWithoutCommas(
  text: string,
  start: number,
  end: number,
): boolean {
  const lineEnd = text.indexOf('\n', end);
  return !text
    .slice(
      text.lastIndexOf('\n', start) + 1,
      lineEnd === -1 ? undefined : lineEnd,
    )
    .includes(',');
}

function isDecimalMark(
  gap: string,
  previousText: string,
  text: string,
): boolean {
  return (
    (gap === ',' || gap === '.') &&
    isNumeric(text) &&
    isNumeric(previousText) &&
    previousText.length <= MAX_INTEGER_DIGITS
  );
}

/** Classifies `gap`, the characters between `previous` and the token `text`. */
export function classifyBoundary(
  gap: string,
  previous: Word,
  text: string,
  splitsLines: boolean,
): Boundary {
  if (gap === '' || gap === '-' || gap === "'") return 'none';
  if (gap === ', ' || gap === '), ') return 'separator';
  if (gap === ' (') return 'open';
  if (isDecimalMark(gap, previous.token.word, text)) return 'none';

  // "Mono - and diglycerides" has a suspended hyphen, and "FD&C" is one name.
  if ((gap === ' - ' || gap === '&') && hasClass(previous, 'prefix'))
    return 'none';

  const isAbbreviated =
    gap.startsWith('.') && hasClass(previous, 'abbreviation');
  const punctuation = isAbbreviated ? gap.slice(1) : gap;
  const rule = BOUNDARY_PATTERNS.find(({ pattern }) =>
    pattern.test(punctuation),
  );
  if (rule) return rule.boundary;
  return splitsLines && LINE_END.test(gap) ? 'dash' : 'none';
}

/** The bracket depth after `gap`. A closing bracket without an opening one is ignored. */
export function getDepthAfter(gap: string, depth: number): number {
  if (gap === ', ') return depth;
  let result = depth;
  for (let index = 0; index < gap.length; index++) {
    const character = gap[index];
    if (character === '(' || character === '[' || character === '{') result++;
    else if (
      result > 0 &&
      (character === ')' || character === ']' || character === '}')
    )
      result--;
  }
  return result;
}

/** Also true past the last word. */
export function startsIngredient(word: Word | undefined): boolean {
  return word?.boundary !== 'none' && word?.boundary !== 'conjunction';
}
