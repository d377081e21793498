import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { Product } from '../types/product.type';
import { useObservable } from './useObservable';

/** Returns the product if it is on the phone, `null` if not, and `undefined` while reading. */
export function useStoredProduct(code: string): Product | null | undefined {
  const { scans, labelResults } = useServices();
  const labelChangeCount = useObservable(labelResults.changeCount);
  const { data, isError } = useQuery({
    queryKey: ['storedProduct', code, labelChangeCount],
    queryFn: () => scans.getStoredProduct(code),
    // Each focus reads it again, because another screen may have refreshed the cache.
    enabled: useIsFocused(),
  });
  return isError ? null : data;
}
