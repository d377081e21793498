import type { DietFinding, Evidence } from '../../types/evaluation.type';
import type { Nutriments, ProductKind } from '../../types/product.type';

/** Grams per 100 g or 100 ml. */
const MAX_SUGARS = 5;
const MAX_CARBOHYDRATES = 10;

const NUTRITION_EVIDENCE: Evidence = {
  source: 'nutrition',
  text: null,
  span: null,
};

export function assessKeto(
  kind: ProductKind,
  { sugars, carbohydrates }: Nutriments,
): DietFinding {
  if (kind === 'cosmetic') return { state: 'not_detected', evidence: [] };
  if (sugars !== null && sugars > MAX_SUGARS)
    return { state: 'conflict', evidence: [NUTRITION_EVIDENCE] };
  if (carbohydrates === null) return { state: 'unknown', evidence: [] };
  if (carbohydrates > MAX_CARBOHYDRATES)
    return { state: 'uncertain', evidence: [NUTRITION_EVIDENCE] };
  // Sugars are part of the carbohydrates.
  const areSugarsLow = sugars !== null || carbohydrates <= MAX_SUGARS;
  return { state: areSugarsLow ? 'not_detected' : 'unknown', evidence: [] };
}
