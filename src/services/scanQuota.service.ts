import { createObservable, subscribeToAll } from '../helpers/observable.helper';
import { getTier } from '../helpers/tier.helper';
import type { ValueStore } from '../storage/deviceStores';
import type { Observable } from '../types/observable.type';
import type { ScanCounter } from '../types/scan.type';

export interface ScanQuotaService {
  /** `Infinity` for a tier without a daily limit. */
  remainingScanCount: Observable<number>;
  countScan(): Promise<void>;
}

interface Dependencies {
  store: ValueStore<ScanCounter>;
  today: Observable<string>;
  entitlement: Observable<{ isPremium: boolean }>;
}

export async function createScanQuotaService({
  store,
  today,
  entitlement,
}: Dependencies): Promise<ScanQuotaService> {
  const counter = createObservable(await store.readValue());

  function getTodayCount(): number {
    const current = counter.getValue();
    return current?.dateLocal === today.getValue() ? current.count : 0;
  }

  return {
    remainingScanCount: {
      getValue: () =>
        Math.max(
          0,
          getTier(entitlement.getValue()).dailyScanLimit - getTodayCount(),
        ),
      subscribe: listener =>
        subscribeToAll([counter, today, entitlement], listener),
    },
    countScan() {
      const next = { dateLocal: today.getValue(), count: getTodayCount() + 1 };
      counter.setValue(next);
      return store.writeValue(next);
    },
  };
}
