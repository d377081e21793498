import type {
  ParsedList,
  TermMatch,
  Word,
} from '../../types/ingredientList.type';
import { startsIngredient } from '../parser/boundaries';
import { hasClass } from '../terms/wordClasses';

const MAX_WORDS_BEFORE = 3;
const MAX_WORDS_AFTER = 30;

/** Covers "turmeric for colour" and "turmeric (colour)". */
function findScopeStart(
  words: readonly Word[],
  { first, last }: TermMatch,
): number {
  const isBracketed =
    words[first]?.boundary === 'open' &&
    (words[last + 1]?.depth ?? 0) < words[first].depth;
  let start = isBracketed ? first - 1 : first;
  while (first - start < MAX_WORDS_BEFORE && !startsIngredient(words[start]))
    start--;
  return start;
}

/** Covers "colours (turmeric, 160c)" and "colours: E100, E160c". */
function findScopeEnd(words: readonly Word[], { last }: TermMatch): number {
  const classDepth = words[last]?.depth ?? 0;
  let end = last;
  while (end - last < MAX_WORDS_AFTER) {
    const word = words[end + 1];
    if (!word || word.depth < classDepth || word.boundary === 'sentence') break;
    const startsNextItem =
      word.depth === classDepth &&
      startsIngredient(word) &&
      word.boundary !== 'colon';
    const isCode = hasClass(word, 'numeral') || hasClass(word, 'code_prefix');
    if (startsNextItem && !isCode) break;
    end++;
  }
  return end;
}

/** Maps the index of each word that a class name such as "colour" introduces to that class. */
export function findClassScopes({
  words,
  matches,
}: ParsedList): Map<number, string> {
  const classByWord = new Map<number, string>();
  matches.forEach(match => {
    if (match.category !== 'additiveClass') return;
    // "Gum" and "acid" are `other`, and can stand inside the scope of a specific class.
    if (match.value === 'other' && classByWord.has(match.first)) return;
    const end = findScopeEnd(words, match);
    for (let index = findScopeStart(words, match); index <= end; index++) {
      classByWord.set(index, match.value);
    }
  });
  return classByWord;
}
