import { roundNutrient } from '../helpers/format.helper';
import type { EvaluatedProduct, Evaluation } from '../types/evaluation.type';
import type { Nutrient } from '../types/product.type';

export type ProductPair = [EvaluatedProduct, EvaluatedProduct];
export type Criterion =
  'alerts' | 'light' | 'score' | 'nova' | 'additives' | Nutrient;

export interface ComparisonRow {
  criterion: Criterion;
  /** `null` is unknown. */
  values: [number | null, number | null];
  /** `null` when the values are equal, unknown or on different bases. */
  betterIndex: 0 | 1 | null;
}

export const NUTRIENTS: Nutrient[] = [
  'sugars',
  'saturatedFat',
  'salt',
  'energyKcal',
  'fat',
  'carbohydrates',
  'fibre',
  'protein',
];

const VERDICT_CRITERIA: Criterion[] = [
  'alerts',
  'light',
  'score',
  'nova',
  'additives',
];
const HIGHER_IS_BETTER: Criterion[] = ['score', 'fibre', 'protein'];
const LIGHT_RANKS = { green: 1, orange: 2, red: 3, grey: null };

/** Any conflict rules a product out, so one conflict is no better than two. */
function rankAlerts({
  conflicts,
  listStatus,
  uncheckedAllergens,
  notes,
}: Evaluation): number | null {
  if (conflicts.length > 0) return 1;
  const isFullyChecked =
    listStatus === 'recognised' &&
    uncheckedAllergens.length === 0 &&
    notes.length === 0;
  return isFullyChecked ? 0 : null;
}

function getValue(
  criterion: Criterion,
  { product, evaluation }: EvaluatedProduct,
): number | null {
  switch (criterion) {
    case 'alerts':
      return rankAlerts(evaluation);
    case 'light':
      return LIGHT_RANKS[evaluation.light];
    case 'score':
      return evaluation.score;
    case 'nova':
      return evaluation.nova?.group ?? null;
    case 'additives':
      return evaluation.scoreParts.additives === null
        ? null
        : evaluation.additives.length;
    default: {
      const amount = product.nutriments[criterion];
      return amount === null ? null : roundNutrient(criterion, amount);
    }
  }
}

function compareCriterion(
  criterion: Criterion,
  pair: ProductPair,
): ComparisonRow {
  const first = getValue(criterion, pair[0]);
  const second = getValue(criterion, pair[1]);
  if (first === null || second === null || first === second) {
    return { criterion, values: [first, second], betterIndex: null };
  }
  const isFirstBetter = HIGHER_IS_BETTER.includes(criterion)
    ? first > second
    : first < second;
  return {
    criterion,
    values: [first, second],
    betterIndex: isFirstBetter ? 0 : 1,
  };
}

/** A dry mix as sold and a dish as prepared differ mostly in water. */
export function isNutritionComparable([first, second]: ProductPair): boolean {
  return (
    first.product.isNutritionPrepared === second.product.isNutritionPrepared
  );
}

export function compareProducts(pair: ProductPair): ComparisonRow[] {
  const verdictRows = VERDICT_CRITERIA.map(criterion =>
    compareCriterion(criterion, pair),
  );
  const nutrientRows = NUTRIENTS.map(nutrient => {
    const row = compareCriterion(nutrient, pair);
    return isNutritionComparable(pair) ? row : { ...row, betterIndex: null };
  });
  return [...verdictRows, ...nutrientRows];
}
