import { useCallback } from 'react';
import { evaluateProduct } from '../analysis/evaluateProduct';
import type { Evaluation } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import { useEvaluationOptions } from './useEvaluationOptions';
import { useHousehold } from './useHousehold';

/** Returns `evaluateProduct` for the current household, tier and language. */
export function useEvaluateProduct(): (product: Product) => Evaluation {
  const household = useHousehold();
  const options = useEvaluationOptions();
  return useCallback(
    product => evaluateProduct(product, household, options),
    [household, options],
  );
}
