import additiveOrigins from '../../data/terms/additiveOrigins.json';
import type { Allergen } from '../../types/profile.type';

function findKey(
  codesByKey: Record<string, string[]>,
  code: string,
): string | undefined {
  return Object.keys(codesByKey).find(key => codesByKey[key]?.includes(code));
}

/** The allergen that the additive always is or comes from. */
export function getAdditiveAllergen(code: string): Allergen | undefined {
  return findKey(additiveOrigins.allergens, code) as Allergen | undefined;
}

/** A value of the term category `origin`, for an additive that always has it. */
export function getAdditiveOrigin(code: string): string | undefined {
  return findKey(additiveOrigins.origins, code);
}

/** Whether the substance is also used to fortify food. */
export function isNutrientSource(code: string): boolean {
  return additiveOrigins.nutrientSources.includes(code);
}
