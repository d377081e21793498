import type { Ingredient, WordRange } from '../../types/ingredientList.type';
import { isNumeric } from '../terms/wordClasses';
import type { CompiledRule } from './cosmeticIndex';
import {
  getAdjacentWord,
  MAX_NAME_TOKENS,
  type NameToken,
} from './readNameTokens';

/** Whether `ingredient` is one polymer whose monomers are separated by slashes. */
function isCopolymer({ text, tokens }: Ingredient): boolean {
  const lastWord = tokens[tokens.length - 1]?.word ?? '';
  return (
    tokens.length <= MAX_NAME_TOKENS &&
    lastWord.endsWith('polymer') &&
    text.includes('/')
  );
}

function extendToIngredient(
  tokens: readonly NameToken[],
  range: WordRange,
): WordRange {
  let { first, last } = range;
  while (getAdjacentWord(tokens, first, -1)) first--;
  while (getAdjacentWord(tokens, last, 1)) last++;
  return { first, last };
}

function findNameStart(
  leadingWord: RegExp,
  tokens: readonly NameToken[],
  matchStart: number,
): number {
  const minIndex = matchStart - MAX_NAME_TOKENS;
  let first = matchStart;
  while (
    first > minIndex &&
    leadingWord.test(getAdjacentWord(tokens, first, -1))
  ) {
    first--;
  }
  // In a list without separators, a leading number ends the previous name.
  while (first < matchStart && isNumeric(tokens[first]?.word ?? '')) first++;
  return first;
}

function findNameEnd(
  trailingWords: RegExp,
  tokens: readonly NameToken[],
  matchEnd: number,
): number {
  const nextWord = getAdjacentWord(tokens, matchEnd, 1);
  const secondWord = getAdjacentWord(tokens, matchEnd + 1, 1);
  if (trailingWords.test(`${nextWord} ${secondWord}`)) return matchEnd + 2;
  return trailingWords.test(nextWord) ? matchEnd + 1 : matchEnd;
}

/** Extends a match such as "Laureth Sulfate" to "Sodium Laureth Sulfate". */
export function extendToFullName(
  { leadingWord, trailingWords }: CompiledRule,
  tokens: readonly NameToken[],
  { first, last }: WordRange,
): WordRange {
  const ingredient = tokens[last]?.ingredient;
  if (ingredient && isCopolymer(ingredient)) {
    return extendToIngredient(tokens, { first, last });
  }
  return {
    first: leadingWord ? findNameStart(leadingWord, tokens, first) : first,
    last: trailingWords ? findNameEnd(trailingWords, tokens, last) : last,
  };
}
