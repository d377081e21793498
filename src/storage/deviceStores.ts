import { z } from 'zod';
import { type Entitlement, entitlementSchema } from '../types/billing.type';
import type { KeyValueStorage } from '../types/device.type';
import type { PendingScan, ScanCounter } from '../types/scan.type';
import { createRedundantStore } from './redundantStore';
import { createVersionedStore, type StoredFormat } from './versionedStore';

export interface ValueStore<Value> {
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
}

/** State that belongs to the phone rather than to an account, and is never synced. */
export interface DeviceStores {
  onboarding: ValueStore<{ disclaimerAcceptedAt: string }>;
  entitlement: ValueStore<Entitlement>;
  scanCounter: ValueStore<ScanCounter>;
  pendingScans: ValueStore<PendingScan[]>;
}

const VALUE_ID = 'current';

const pendingScanSchema = z.object({
  barcode: z.object({ code: z.string(), fallbackCode: z.string().optional() }),
  scannedAt: z.iso.datetime(),
  status: z.enum(['waiting', 'not_found']),
});

function createValueStore<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): ValueStore<Value> {
  const store = createRedundantStore(
    storedFormat => createVersionedStore(storage, storedFormat),
    format,
  );
  return {
    readValue: async () =>
      (await store.readMany([VALUE_ID])).get(VALUE_ID) ?? null,
    writeValue: value =>
      storage.setMany(Object.fromEntries(store.encodeEntries(VALUE_ID, value))),
  };
}

export function createDeviceStores(storage: KeyValueStorage): DeviceStores {
  return {
    onboarding: createValueStore(storage, {
      name: 'onboarding',
      version: 1,
      schema: z.object({ disclaimerAcceptedAt: z.iso.datetime() }),
    }),
    entitlement: createValueStore(storage, {
      name: 'entitlement',
      version: 1,
      schema: entitlementSchema,
    }),
    scanCounter: createValueStore(storage, {
      name: 'scanCounter',
      version: 1,
      schema: z.object({ dateLocal: z.iso.date(), count: z.int().min(0) }),
    }),
    pendingScans: createValueStore(storage, {
      name: 'pendingScans',
      version: 1,
      schema: z.array(pendingScanSchema),
    }),
  };
}
