import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import type { ProductRequest } from '../types/navigation.type';
import type { ScanResult } from '../types/scan.type';
import { useObservable } from './useObservable';
import { useStoredProduct } from './useStoredProduct';

export type LookupState = ScanResult | { status: 'loading' };

interface ProductLookup {
  state: LookupState;
  retryLookup(): void;
}

export function useProductLookup({
  barcode,
  scannedAt,
}: ProductRequest): ProductLookup {
  const { scans, labelResults, device } = useServices();
  const labelChangeCount = useObservable(labelResults.changeCount);
  const storedProduct = useStoredProduct(barcode.code);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['lookup', barcode, scannedAt, labelChangeCount],
    queryFn: ({ signal }) =>
      scannedAt
        ? scans.scanProduct({ barcode, scannedAt }, signal)
        : scans.openProduct(barcode, signal),
    // Request failures are results; only a failed storage read or a defect rejects.
    throwOnError: true,
  });

  const hasFailed = data?.status === 'failed';
  useEffect(() => {
    if (hasFailed) return device.isOnline.subscribe(refetch);
  }, [device.isOnline, hasFailed, refetch]);

  function getState(): LookupState {
    if (data && !isFetching) return data;
    // What the user has already seen or photographed does not wait for the network.
    if (storedProduct && (!scannedAt || storedProduct.source === 'ai_label')) {
      return { status: 'found', product: storedProduct, isExpired: false };
    }
    return { status: 'loading' };
  }

  return { state: getState(), retryLookup: () => void refetch() };
}
