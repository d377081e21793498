import { evaluateProduct } from '../src/analysis/evaluateProduct';
import {
  parseProviderProduct,
  type DatabaseSource,
} from '../src/services/provider/parseProviderProduct';
import type { AllergenState } from '../src/types/evaluation.type';
import type { Light, NovaGroup } from '../src/types/product.type';
import {
  ALLERGENS,
  DIETS,
  OWNER_ID,
  type Allergen,
  type Diet,
  type Household,
} from '../src/types/profile.type';
import type { JsonObject } from './readJsonLines';

const HOUSEHOLD_WITH_ALL_ALERTS: Household = [
  {
    id: OWNER_ID,
    name: null,
    allergens: [...ALLERGENS],
    diets: [...DIETS],
    avoidTerms: [],
  },
];

interface RecordAnalysis {
  /** The record's own value, which is not normalised. */
  code: unknown;
  light: Light;
  score: number | null;
  nova: NovaGroup | null;
  additives: string[];
  containedAllergens: Allergen[];
  traceAllergens: Allergen[];
  dietConflicts: Diet[];
  cosmeticClasses: string[];
}

/** Evaluates a provider record for a Premium profile with every allergen and diet. */
export function analyzeRecord(
  record: JsonObject,
  source: DatabaseSource,
): RecordAnalysis {
  const evaluation = evaluateProduct(
    parseProviderProduct(record, { source }),
    HOUSEHOLD_WITH_ALL_ALERTS,
    { hasPersonalAlerts: true },
  );
  const listAllergens = (state: AllergenState): Allergen[] =>
    ALLERGENS.filter(
      allergen => evaluation.allergens[allergen].state === state,
    );

  return {
    code: record.code ?? null,
    light: evaluation.light,
    score: evaluation.score,
    nova: evaluation.nova?.group ?? null,
    additives: evaluation.additives.map(additive => additive.code),
    containedAllergens: listAllergens('contains'),
    traceAllergens: listAllergens('may_contain'),
    dietConflicts: evaluation.conflicts.flatMap(conflict =>
      conflict.type === 'diet' ? [conflict.diet] : [],
    ),
    cosmeticClasses: evaluation.cosmeticFlags.map(flag => flag.class),
  };
}
