import { MemoryTokenStorage } from '../../dev/fakes/MemoryTokenStorage';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { getLocalDate } from '../../src/helpers/date.helper';
import { createObservable } from '../../src/helpers/observable.helper';
import { createPendingScanService } from '../../src/services/pendingScans.service';
import { createScanService } from '../../src/services/scan.service';
import { createScanQuotaService } from '../../src/services/scanQuota.service';
import { createUserDataServices } from '../../src/services/userData.service';
import { createDeviceStores } from '../../src/storage/deviceStores';
import type { Barcode, LookupResult } from '../../src/types/lookup.type';
import { buildProduct } from './buildProduct';

export const CONNECTION_FAILURE: LookupResult = {
  status: 'failed',
  cause: 'connection',
};

export function buildScan(number: number, scannedAt = new Date()) {
  return {
    barcode: { code: String(40_000_000 + number) },
    scannedAt: scannedAt.toISOString(),
  };
}

/** Creates the scan services of a free user, on a product lookup that finds every code. */
export async function createScanServices(storage = new MemoryStorage()) {
  const stores = createDeviceStores(storage);
  const state = {
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    entitlement: createObservable({ isPremium: false }),
    today: createObservable(getLocalDate(Date.now())),
  };
  const lookupProduct = jest.fn(
    async ({ code }: Barcode): Promise<LookupResult> => ({
      status: 'found',
      product: buildProduct({ barcode: code, nova: 1 }),
      hasRefreshFailed: false,
    }),
  );
  const dependencies = {
    ...(await createUserDataServices({
      ...state,
      storage,
      tokenStorage: new MemoryTokenStorage(),
      apiUrl: null,
    })),
    products: {
      lookupProduct,
      getCachedProduct: async () => null,
      cacheProduct: async () => {},
    },
    quota: await createScanQuotaService({
      ...state,
      store: stores.scanCounter,
    }),
    pendingScans: await createPendingScanService(stores.pendingScans),
    onWriteFailure: jest.fn(),
  };

  return {
    ...state,
    ...dependencies,
    storage,
    lookupProduct,
    scans: createScanService(dependencies),
    getRemainingCount: dependencies.quota.remainingScanCount.getValue,
    getEntries: () => dependencies.history.state.getValue().entries,
    getPendingScans: dependencies.pendingScans.scans.getValue,
  };
}
