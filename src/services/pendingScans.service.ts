import { createObservable } from '../helpers/observable.helper';
import type { ValueStore } from '../storage/deviceStores';
import type { Observable } from '../types/observable.type';
import type { PendingScan } from '../types/scan.type';

export const MAX_PENDING_SCANS = 100;

export interface PendingScanService {
  /** Newest first. */
  scans: Observable<readonly PendingScan[]>;
  findScan(code: string): PendingScan | undefined;
  /** Replaces the scan of the same code. A new code is not added to a full list. */
  saveScan(scan: PendingScan): Promise<void>;
  removeScan(code: string): Promise<void>;
  removeAllScans(): Promise<void>;
}

export async function createPendingScanService(
  store: ValueStore<PendingScan[]>,
): Promise<PendingScanService> {
  const scans = createObservable((await store.readValue()) ?? []);

  function findScan(code: string): PendingScan | undefined {
    return scans.getValue().find(scan => scan.barcode.code === code);
  }

  function getOtherScans(code: string): PendingScan[] {
    return scans.getValue().filter(scan => scan.barcode.code !== code);
  }

  function replaceScans(nextScans: PendingScan[]): Promise<void> {
    scans.setValue(nextScans);
    return store.writeValue(nextScans);
  }

  return {
    scans,
    findScan,
    removeAllScans: () => replaceScans([]),
    async saveScan(scan) {
      const otherScans = getOtherScans(scan.barcode.code);
      if (otherScans.length >= MAX_PENDING_SCANS) return;
      await replaceScans(
        [scan, ...otherScans].sort(
          (first, second) =>
            Date.parse(second.scannedAt) - Date.parse(first.scannedAt),
        ),
      );
    },
    async removeScan(code) {
      if (findScan(code)) await replaceScans(getOtherScans(code));
    },
  };
}
