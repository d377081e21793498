import { millisecondsInMinute } from 'date-fns/constants';
import { getLocalDate } from '../helpers/date.helper';
import { subscribeToAll } from '../helpers/observable.helper';
import type { Observable } from '../types/observable.type';
import type { Product } from '../types/product.type';
import type { PendingScan } from '../types/scan.type';
import type { PendingScanService } from './pendingScans.service';
import type { ScanService } from './scan.service';
import type { ScanQuotaService } from './scanQuota.service';

// The provider allows 15 reads a minute; the remainder is left for live scans.
const BATCH_SIZE = 7;
const BATCH_INTERVAL_MS = millisecondsInMinute;

export interface ResolvedBatch {
  products: Product[];
  /** The number of scans that stay pending because the daily limit is reached. */
  overLimitCount: number;
}

export interface PendingScanResolver {
  /** Resolves pending scans in the background until the returned function is called. */
  start(onResolved: (batch: ResolvedBatch) => void): () => void;
}

interface Dependencies {
  scans: ScanService;
  pendingScans: PendingScanService;
  quota: ScanQuotaService;
  today: Observable<string>;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
}

export function createPendingScanResolver({
  scans,
  pendingScans,
  quota,
  today,
  isOnline,
  isForeground,
}: Dependencies): PendingScanResolver {
  let isResolving = false;

  /** A scan from an earlier day counts against a free user's quota only when tapped. */
  function isResolvable({ barcode, scannedAt }: PendingScan): boolean {
    return (
      pendingScans.findScan(barcode.code)?.status === 'waiting' &&
      (quota.remainingScanCount.getValue() === Infinity ||
        getLocalDate(scannedAt) === today.getValue())
    );
  }

  /** Aborts the lookup when the user deletes `scan`, or when signing out erases it. */
  async function resolveScan(scan: PendingScan): Promise<Product | null> {
    const controller = new AbortController();
    const unsubscribe = pendingScans.scans.subscribe(() => {
      if (!pendingScans.findScan(scan.barcode.code)) controller.abort();
    });
    const result = await scans
      .scanProduct(scan, controller.signal)
      .catch(() => null);
    unsubscribe();
    return result?.status === 'found' ? result.product : null;
  }

  async function resolveBatch(): Promise<Product[]> {
    const oldestScans = pendingScans.scans
      .getValue()
      .filter(isResolvable)
      .reverse()
      .slice(0, BATCH_SIZE);
    const resolvedProducts: Product[] = [];
    for (const scan of oldestScans) {
      // The user may have deleted or opened it during an earlier lookup of this batch.
      if (!isResolvable(scan)) continue;
      const product = await resolveScan(scan);
      if (product) resolvedProducts.push(product);
    }
    return resolvedProducts;
  }

  function countScansOverLimit(): number {
    if (quota.remainingScanCount.getValue() > 0) return 0;
    return pendingScans.scans.getValue().filter(isResolvable).length;
  }

  return {
    start(onResolved) {
      async function runBatch(): Promise<void> {
        if (isResolving || !isOnline.getValue() || !isForeground.getValue())
          return;
        isResolving = true;
        const products = await resolveBatch();
        isResolving = false;
        if (products.length > 0)
          onResolved({ products, overLimitCount: countScansOverLimit() });
      }

      const unsubscribe = subscribeToAll([isOnline, isForeground], runBatch);
      const timer = setInterval(runBatch, BATCH_INTERVAL_MS);
      void runBatch();
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  };
}
