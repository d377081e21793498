import type { WordRange } from '../../types/ingredientList.type';
import { correctSpelling } from '../parser/correctSpelling';
import { AFFIX_LENGTH } from '../terms/lexicon';
import { isNumeric } from '../terms/wordClasses';
import { NAME_LANGUAGE_BIT, type CosmeticIndex } from './cosmeticIndex';
import {
  getAdjacentWord,
  MAX_NAME_TOKENS,
  type NameToken,
} from './readNameTokens';

export interface NameMatch extends WordRange {
  key: string;
}

/** Shorter names are one edit away from unrelated ingredients. */
const MIN_CORRECTED_LENGTH = 8;
/** Longer than every name key. Bounds the work on a list without separators. */
const MAX_CORRECTED_LENGTH = 60;
const MAX_CORRECTED_TOKENS = 3;
const NON_DIGIT = /\D/g;

/** The longest name that starts at `first`. Only an exception stops at a separator. */
function findExactName(
  { lexicon, exceptionKeys }: CosmeticIndex,
  tokens: readonly NameToken[],
  first: number,
): NameMatch | null {
  let match: NameMatch | null = null;
  let key = '';
  for (let last = first; last < tokens.length; last++) {
    key += tokens[last]?.key ?? '';
    if (key.length < AFFIX_LENGTH) continue;
    const candidates = lexicon.byPrefix.get(key.slice(0, AFFIX_LENGTH));
    if (!candidates?.some(({ word }) => word.startsWith(key))) break;

    const hasSeparator = tokens[last]?.ingredient !== tokens[first]?.ingredient;
    if (hasSeparator && exceptionKeys.has(key)) continue;
    if (lexicon.entries.has(key)) match = { first, last, key };
  }
  return match;
}

function findMisspeltName(
  { lexicon }: CosmeticIndex,
  tokens: readonly NameToken[],
  { first, last }: WordRange,
): NameMatch | null {
  // "Geranyl" is the start of another name, not a misspelt "geraniol".
  if (tokens[last]?.word.endsWith('yl')) return null;
  let writtenKey = '';
  let numbers = '';
  for (const token of tokens.slice(first, last + 1)) {
    writtenKey += token.key;
    if (isNumeric(token.word)) numbers += token.word;
  }
  if (writtenKey.length < MIN_CORRECTED_LENGTH - 1) return null;
  if (writtenKey.length > MAX_CORRECTED_LENGTH) return null;

  const key = correctSpelling(lexicon, writtenKey, NAME_LANGUAGE_BIT)?.word;
  if (!key || key.length < MIN_CORRECTED_LENGTH) return null;
  // Quaternium-18 is not a misspelt quaternium-15.
  return key.replace(NON_DIGIT, '') === numbers ? { first, last, key } : null;
}

/** Prefers a name that fills its ingredient, even a misspelt one. */
function findName(
  index: CosmeticIndex,
  tokens: readonly NameToken[],
  first: number,
): NameMatch | null {
  const exactMatch = findExactName(index, tokens, first);
  const isIngredientStart = getAdjacentWord(tokens, first, -1) === '';
  const tokenCount = tokens[first]?.ingredient.tokens.length ?? 1;
  const last = first + tokenCount - 1;
  if (isIngredientStart && last > (exactMatch?.last ?? first)) {
    const wholeMatch = findMisspeltName(index, tokens, { first, last });
    if (wholeMatch) return wholeMatch;
  }
  if (exactMatch) return exactMatch;

  // Without separators the name's end is unknown, so each length is tried.
  const maxLength = tokenCount > MAX_NAME_TOKENS ? MAX_CORRECTED_TOKENS : 1;
  for (let length = 1; length <= maxLength; length++) {
    const match = findMisspeltName(index, tokens, {
      first,
      last: first + length - 1,
    });
    if (match) return match;
  }
  return null;
}

/** Whether the name is part of another one: "capryloyl salicylic acid". */
function isDerivative(
  { derivativePrefix, derivativeSuffix }: CosmeticIndex,
  tokens: readonly NameToken[],
  { first, last }: WordRange,
): boolean {
  return (
    derivativePrefix.test(getAdjacentWord(tokens, first, -1)) ||
    derivativeSuffix.test(getAdjacentWord(tokens, last, 1))
  );
}

/** Finds the index's names in `tokens`, from left to right and without overlap. */
export function matchNames(
  index: CosmeticIndex,
  tokens: readonly NameToken[],
): NameMatch[] {
  const matches: NameMatch[] = [];
  let first = 0;
  while (first < tokens.length) {
    const match = findName(index, tokens, first);
    if (match && !isDerivative(index, tokens, match)) matches.push(match);
    first = (match?.last ?? first) + 1;
  }
  return matches;
}
