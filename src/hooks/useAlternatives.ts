import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { selectAlternatives } from '../analysis/selectAlternatives';
import { useServices } from '../context/ServicesContext';
import type { EvaluatedProduct } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import { useEvaluationOptions } from './useEvaluationOptions';
import { useHousehold } from './useHousehold';
import { useObservable } from './useObservable';

export function useAlternatives(product: Product): EvaluatedProduct[] {
  const { alternatives, device } = useServices();
  const isOnline = useObservable(device.isOnline);
  const household = useHousehold();
  const options = useEvaluationOptions();
  const { data: candidates } = useQuery({
    queryKey: ['alternatives', product.barcode, product.comparisonCategory],
    queryFn: ({ signal }) => alternatives.fetchCandidates(product, signal),
    enabled: isOnline,
    staleTime: Infinity,
  });

  return useMemo(
    () =>
      isOnline && candidates
        ? selectAlternatives(product, candidates, household, options)
        : [],
    [isOnline, product, candidates, household, options],
  );
}
