import { analyzeProduct } from '../../src/analysis/analyzeProduct';
import type {
  AllergenState,
  ProductAnalysis,
} from '../../src/types/evaluation.type';
import { ALLERGENS } from '../../src/types/profile.type';
import { buildProduct } from './buildProduct';

type ProductFields = Parameters<typeof buildProduct>[0];

export function analyzeText(
  ingredientsText: string | null,
  fields: ProductFields = {},
) {
  return analyzeProduct(buildProduct({ ingredientsText, ...fields }));
}

/** The allergens that have `state`, in alphabetical order. */
export function listAllergens(analysis: ProductAnalysis, state: AllergenState) {
  return ALLERGENS.filter(
    allergen => analysis.allergens[allergen].state === state,
  ).sort();
}

export function readAlerts(
  ingredientsText: string | null,
  fields: ProductFields = {},
) {
  const analysis = analyzeText(ingredientsText, fields);
  return {
    contains: listAllergens(analysis, 'contains'),
    mayContain: listAllergens(analysis, 'may_contain'),
  };
}
