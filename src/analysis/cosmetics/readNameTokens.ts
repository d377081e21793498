import type {
  Ingredient,
  IngredientList,
  Token,
} from '../../types/ingredientList.type';
import { getWordKey } from './nameKey';

export interface NameToken extends Token {
  key: string;
  ingredient: Ingredient;
}

/** An ingredient with more tokens is several names without separators. */
export const MAX_NAME_TOKENS = 10;

const PLANT_PART =
  /^(?:bark|bud|extract|flower|leaf|oil|peel|resin|twig|wood)$/;

/** Whether `ingredient` is the "Lemon" of "Citrus Limon (Lemon) Peel Oil". */
function isCommonPlantName(
  text: string,
  ingredient: Ingredient,
  nextIngredient: Ingredient | undefined,
): boolean {
  return (
    text[ingredient.start - 1] === '(' &&
    PLANT_PART.test(nextIngredient?.tokens[0]?.word ?? '')
  );
}

/**
 * The tokens of all ingredients as one sequence, because a line end or a misread
 * hyphen can put a separator inside a name: "Sodium Coco - Sulfate".
 */
export function readNameTokens({
  text,
  ingredients,
}: IngredientList): NameToken[] {
  return ingredients.flatMap((ingredient, index) => {
    if (isCommonPlantName(text, ingredient, ingredients[index + 1])) return [];
    return ingredient.tokens.map(({ word, start, end, presence }) => ({
      word,
      start,
      end,
      presence,
      key: getWordKey(word),
      ingredient,
    }));
  });
}

/** The word next to `tokens[index]` in its ingredient, or `''` when there is none. */
export function getAdjacentWord(
  tokens: readonly NameToken[],
  index: number,
  direction: 1 | -1,
): string {
  const adjacentToken = tokens[index + direction];
  return adjacentToken && adjacentToken.ingredient === tokens[index]?.ingredient
    ? adjacentToken.word
    : '';
}
