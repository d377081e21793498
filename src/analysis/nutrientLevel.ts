import type { Nutrient } from '../types/product.type';

export type NutrientLevel = 'low' | 'medium' | 'high';

/** Inclusive upper bounds, in grams per 100 g. */
const NUTRIENT_THRESHOLDS: Partial<
  Record<Nutrient, { low: number; medium: number }>
> = {
  sugars: { low: 5, medium: 22.5 },
  saturatedFat: { low: 1.5, medium: 5 },
  salt: { low: 0.3, medium: 1.5 },
};

/** Returns `null` when `value` is unknown or `nutrient` has no thresholds. */
export function getNutrientLevel(
  nutrient: Nutrient,
  value: number | null,
): NutrientLevel | null {
  const thresholds = NUTRIENT_THRESHOLDS[nutrient];
  if (!thresholds || value === null) return null;
  if (value <= thresholds.low) return 'low';
  return value <= thresholds.medium ? 'medium' : 'high';
}
