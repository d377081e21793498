import type {
  ParsedList,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import type { TextMatch, TextSpan } from '../../types/text.type';
import { hasClass, isIngredientWord, isLinkWord } from '../terms/wordClasses';

/** Words quoted on each side of a term. It matters in text without separators. */
const MAX_CONTEXT_WORDS = 4;
const MAX_NAME_LENGTH = 50;

function belongsToName(word: Word): boolean {
  if (
    hasClass(word, 'numeral') ||
    hasClass(word, 'and') ||
    hasClass(word, 'prose')
  )
    return false;
  return !word.entry || isLinkWord(word) || isIngredientWord(word);
}

/** An unknown word ends the name, because a run of them is OCR noise. */
function findNameEdge(
  words: readonly Word[],
  index: number,
  direction: 1 | -1,
  maxDistance: number,
): Word | undefined {
  let edge = words[index];
  for (let distance = 1; distance <= maxDistance; distance++) {
    const current = index + distance * direction;
    if (words[direction === 1 ? current : current + 1]?.boundary !== 'none')
      break;
    const word = words[current];
    if (!word || word.presence === 'negated' || !belongsToName(word)) break;
    if (!isLinkWord(word)) edge = word;
    if (!word.entry) break;
  }
  return edge;
}

/** `null` when the tokens of the range alone exceed `MAX_NAME_LENGTH`. */
function findNameSpan(
  words: readonly Word[],
  { first, last }: WordRange,
): TextSpan | null {
  for (let distance = MAX_CONTEXT_WORDS; distance >= 0; distance--) {
    const start = findNameEdge(words, first, -1, distance)?.token.start ?? 0;
    const end = findNameEdge(words, last, 1, distance)?.token.end ?? start;
    if (end - start <= MAX_NAME_LENGTH) return { start, end };
  }
  return null;
}

/** The letters of `word` inside a token that lost its spaces. */
function findPartSpan(foldedText: string, word: Word | undefined): TextSpan {
  const { start = 0, end = 0 } = word?.token ?? {};
  const part = word?.entry?.word ?? '';
  const offset = foldedText.slice(start, end).indexOf(part);
  return offset === -1
    ? { start, end: Math.min(end, start + MAX_NAME_LENGTH) }
    : { start: start + offset, end: start + offset + part.length };
}

/** The name of the ingredient around a term: "whey powder" in "12% whey powder". */
export function quoteIngredient(
  { text, foldedText, words }: ParsedList,
  range: WordRange,
): TextMatch {
  const { start, end } =
    findNameSpan(words, range) ?? findPartSpan(foldedText, words[range.first]);
  return { start, end, text: text.slice(start, end) };
}

/** Extends each of the ordered `spans` to its ingredient: "palma" gives "aceite de palma". */
export function quoteEnclosingIngredients(
  { text, words }: ParsedList,
  spans: readonly TextSpan[],
): TextMatch[] {
  let first = 0;
  return spans.map(span => {
    while ((words[first]?.token.end ?? Infinity) <= span.start) first++;
    let last = first - 1;
    while ((words[last + 1]?.token.start ?? Infinity) < span.end) last++;
    // A span of punctuation overlaps no word.
    const name =
      (last >= first && findNameSpan(words, { first, last })) || span;
    const start = Math.min(span.start, name.start);
    const end = Math.max(span.end, name.end);
    return { start, end, text: text.slice(start, end) };
  });
}
