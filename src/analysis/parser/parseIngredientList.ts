import type { IngredientListStatus } from '../../types/evaluation.type';
import type {
  Ingredient,
  ParsedList,
  TermMatch,
  Token,
  Word,
} from '../../types/ingredientList.type';
import type { ProductKind } from '../../types/product.type';
import { MAX_INGREDIENTS_LENGTH } from '../limits';
import { getTermIndex } from '../terms/termIndex';
import { startsIngredient } from './boundaries';
import { cleanText } from './cleanText';
import { foldCharacters } from './foldCharacters';
import { isGarbledInciList } from './isGarbledInciList';
import type { ListContext } from './isInOwnLanguage';
import { isTruncated } from './isTruncated';
import { markPresence } from './markPresence';
import { matchTerms } from './matchTerms';
import { readWords, repairWords } from './readWords';
import { isInciList, isRecognisedList } from './recognizeList';
import { selectMatches } from './selectMatches';

export interface ParseOptions {
  /** Detected from the text when omitted. */
  kind?: ProductKind;
  /** ISO 639-1 code. It breaks ties between languages, and an unreadable one makes recognition stricter. */
  languageHint?: string | null;
  /** A name has brand words that resemble terms ("Choco", "Bar"), so its words are not repaired. It is never a recognised list. */
  isName?: boolean;
}

function groupIngredients(text: string, words: readonly Word[]): Ingredient[] {
  const ingredients: Ingredient[] = [];
  let tokens: Token[] = [];
  words.forEach(({ token }, index) => {
    const nextWord = words[index + 1];
    if (nextWord?.token === token) return;
    tokens.push(token);
    if (!startsIngredient(nextWord)) return;
    const { start } = tokens[0] ?? token;
    ingredients.push({
      start,
      end: token.end,
      text: text.slice(start, token.end),
      tokens,
    });
    tokens = [];
  });
  return ingredients;
}

function markDerivatives(
  words: readonly Word[],
  matches: readonly TermMatch[],
): void {
  matches.forEach(({ category, value, first, last }) => {
    if (category !== 'derivative') return;
    for (const word of words.slice(first, last + 1)) word.derivative = value;
  });
}

function getStatus(
  text: string,
  matches: readonly TermMatch[],
  { words, kind, languageHint, isName }: ListContext,
): IngredientListStatus {
  if (text === '') return 'missing';
  if (isName || isTruncated(text, words, matches)) return 'unrecognised';
  if (kind === 'cosmetic' && isGarbledInciList(words)) return 'unrecognised';
  return isRecognisedList(words, matches, languageHint)
    ? 'recognised'
    : 'unrecognised';
}

/** Reads the first `MAX_INGREDIENTS_LENGTH` characters of `rawText`. Never throws. */
export function parseIngredientList(
  rawText: string,
  options: ParseOptions = {},
): ParsedList {
  const termIndex = getTermIndex();
  const { lexicon } = termIndex;
  const { languageHint, isName = false } = options;
  const text = cleanText(rawText.slice(0, MAX_INGREDIENTS_LENGTH));
  const foldedText = foldCharacters(text);
  const literalWords = readWords(lexicon, foldedText);
  const words = isName ? literalWords : repairWords(lexicon, literalWords);
  const kind = options.kind ?? (isInciList(words) ? 'cosmetic' : 'food');
  const context = { words, kind, languageHint, isName };
  const matches = selectMatches(matchTerms(termIndex, words, kind), context);
  markPresence(words, matches);
  markDerivatives(words, matches);

  let ingredients: Ingredient[] | undefined;
  return {
    text,
    foldedText,
    // Only the rules for cosmetics read it.
    get ingredients() {
      return (ingredients ??= groupIngredients(text, words));
    },
    status:
      rawText.length > MAX_INGREDIENTS_LENGTH
        ? 'too_long'
        : getStatus(text, matches, context),
    kind,
    words,
    matches,
  };
}
