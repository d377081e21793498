import { removeDuplicates } from '../helpers/unique.helper';
import type { Evaluation } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import type { Household } from '../types/profile.type';
import { evaluateProduct } from './evaluateProduct';

const MIN_SCORE_GAIN = 10;
const MAX_ALTERNATIVE_COUNT = 5;

export interface Alternative {
  product: Product;
  evaluation: Evaluation;
}

/** Returns the best `candidates` that outscore `product` and suit the whole household. */
export function selectAlternatives(
  product: Product,
  candidates: readonly Product[],
  household: Household,
  options: { hasPersonalAlerts: boolean },
): Alternative[] {
  const { score } = evaluateProduct(product, household, options);
  if (score === null) return [];

  return removeDuplicates(candidates, candidate => candidate.barcode)
    .filter(candidate => candidate.barcode !== product.barcode)
    .map(candidate => ({
      product: candidate,
      evaluation: evaluateProduct(candidate, household, options),
    }))
    .filter(alternative => getScore(alternative) >= score + MIN_SCORE_GAIN)
    .filter(isSuitableForHousehold)
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

function getScore({ evaluation }: Alternative): number {
  return evaluation.score ?? -Infinity;
}

function isSuitableForHousehold({ evaluation }: Alternative): boolean {
  return (
    evaluation.conflicts.length === 0 &&
    evaluation.uncheckedAllergens.length === 0
  );
}
