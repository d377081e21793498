import { useCallback } from 'react';
import { evaluateProduct } from '../analysis/evaluateProduct';
import type { Evaluation } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import { useHousehold } from './useHousehold';
import { useTier } from './useTier';

/** Returns `evaluateProduct` for the current household and tier. */
export function useEvaluateProduct(): (product: Product) => Evaluation {
  const household = useHousehold();
  const tier = useTier();
  return useCallback(
    product => evaluateProduct(product, household, tier),
    [household, tier],
  );
}
