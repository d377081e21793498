import { removeDuplicates } from '../helpers/unique.helper';
import type { EvaluatedProduct } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import type { Household } from '../types/profile.type';
import { evaluateProduct } from './evaluateProduct';

const MIN_SCORE_GAIN = 10;
const MAX_ALTERNATIVE_COUNT = 5;

/** Returns the best `candidates` that outscore `product` and suit the whole household. */
export function selectAlternatives(
  product: Product,
  candidates: readonly Product[],
  household: Household,
  options: { hasPersonalAlerts: boolean },
): EvaluatedProduct[] {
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

function getScore({ evaluation }: EvaluatedProduct): number {
  return evaluation.score ?? -Infinity;
}

function isSuitableForHousehold({ evaluation }: EvaluatedProduct): boolean {
  return (
    evaluation.conflicts.length === 0 &&
    evaluation.uncheckedAllergens.length === 0 &&
    evaluation.notes.every(note => note.type !== 'diet_uncertain')
  );
}
