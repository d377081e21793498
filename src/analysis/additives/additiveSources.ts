import additiveSources from '../../data/terms/additiveSources.json';
import type { Allergen } from '../../types/profile.type';

const ALLERGENS_BY_CODE = additiveSources.allergens as Record<string, Allergen>;
const ORIGINS_BY_CODE: Record<string, string> = additiveSources.origins;

/** The allergen that the additive always is or comes from. */
export function getAdditiveAllergen(code: string): Allergen | undefined {
  return ALLERGENS_BY_CODE[code];
}

/** A value of the term category `origin`, for an additive that always has it. */
export function getAdditiveOrigin(code: string): string | undefined {
  return ORIGINS_BY_CODE[code];
}

/** Whether the substance is also used to fortify food. */
export function isNutrientSource(code: string): boolean {
  return additiveSources.nutrients.includes(code);
}
