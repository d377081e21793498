import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Product } from '../types/product.type';

/** Returns the product if it is on the phone, `null` if not, and `undefined` while reading. */
export function useStoredProduct(code: string): Product | null | undefined {
  const { scans, labelResults } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['storedProduct', code],
    queryFn: () => scans.getStoredProduct(code),
    // Each focus reads it again, because another screen may have refreshed the cache.
    enabled: useIsFocused(),
  });
  useEffect(
    () => labelResults.changeCount.subscribe(refetch),
    [labelResults, refetch],
  );
  return isError ? null : data;
}
