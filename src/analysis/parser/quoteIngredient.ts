import type {
  ParsedList,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import type { TextMatch, TextSpan } from '../../types/text.type';
import { hasClass, isIngredientWord, isLinkWord } from '../terms/wordClasses';

/** Words quoted on each side of a term. It matters in text without separators. */
const MAX_CONTEXT_WORDS = 4;

function belongsToName(word: Word): boolean {
  if (
    hasClass(word, 'numeral') ||
    hasClass(word, 'and') ||
    hasClass(word, 'prose')
  )
    return false;
  return !word.entry || isLinkWord(word) || isIngredientWord(word);
}

function findNameEdge(
  words: readonly Word[],
  index: number,
  direction: 1 | -1,
): number {
  let edge = index;
  for (let distance = 1; distance <= MAX_CONTEXT_WORDS; distance++) {
    const current = index + distance * direction;
    if (words[direction === 1 ? current : current + 1]?.boundary !== 'none')
      break;
    const word = words[current];
    if (!word || word.presence === 'negated' || !belongsToName(word)) break;
    if (!isLinkWord(word)) edge = current;
  }
  return edge;
}

function quoteWords(
  { text, words }: ParsedList,
  { first, last }: WordRange,
): TextMatch {
  const start = words[first]?.token.start ?? 0;
  const end = words[last]?.token.end ?? start;
  return { start, end, text: text.slice(start, end) };
}

/** The name of the ingredient around a term: "whey powder" in "12% whey powder". */
export function quoteIngredient(list: ParsedList, range: WordRange): TextMatch {
  return quoteWords(list, {
    first: findNameEdge(list.words, range.first, -1),
    last: findNameEdge(list.words, range.last, 1),
  });
}

/** Extends each of the ordered `spans` to its ingredient: "palma" gives "aceite de palma". */
export function quoteEnclosingIngredients(
  list: ParsedList,
  spans: readonly TextSpan[],
): TextMatch[] {
  const { text, words } = list;
  let first = 0;
  return spans.map(span => {
    while ((words[first]?.token.end ?? Infinity) <= span.start) first++;
    let last = first - 1;
    while ((words[last + 1]?.token.start ?? Infinity) < span.end) last++;
    // A span of punctuation overlaps no word.
    const name = last < first ? span : quoteIngredient(list, { first, last });
    const start = Math.min(span.start, name.start);
    const end = Math.max(span.end, name.end);
    return { start, end, text: text.slice(start, end) };
  });
}
