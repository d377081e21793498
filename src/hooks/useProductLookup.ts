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
  const { scans, labelResults, pendingScans, device } = useServices();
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
  const isStale =
    hasFailed || (data?.status === 'found' && data.hasRefreshFailed);
  useEffect(() => {
    if (isStale) return device.isOnline.subscribe(refetch);
  }, [device.isOnline, isStale, refetch]);

  // The pending-scan resolver can find the product while its failure is on screen.
  useEffect(() => {
    if (!hasFailed) return;
    return pendingScans.scans.subscribe(() => {
      if (!pendingScans.findScan(barcode.code))
        void refetch({ cancelRefetch: false });
    });
  }, [barcode.code, hasFailed, pendingScans, refetch]);

  function getState(): LookupState {
    if (data && (!isFetching || data.status === 'found')) return data;
    // What the user has already seen or photographed does not wait for the network.
    if (storedProduct && (!scannedAt || storedProduct.source === 'ai_label')) {
      return {
        status: 'found',
        product: storedProduct,
        hasRefreshFailed: false,
      };
    }
    return { status: 'loading' };
  }

  return { state: getState(), retryLookup: () => void refetch() };
}
