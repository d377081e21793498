import { z } from 'zod';
import { createMutex } from '../helpers/mutex.helper';
import type { KeyValueStorage } from '../types/device.type';
import { createVersionedStore, type StoredFormat } from './versionedStore';

/** Android cannot read a row above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_ENTRY_LENGTH = 600_000;
/** `getPinnedIds` can be slow, so eviction waits until the screen has rendered. */
const EVICTION_DELAY_MS = 3000;

export interface BoundedCache<Value> {
  /** Resolves to `null` when the entry is absent, corrupt or unreadable. */
  readEntry(id: string): Promise<Value | null>;
  /** `value` is readable at once. The promise resolves even when the write fails. */
  writeEntry(id: string, value: Value): Promise<void>;
}

interface BoundedCacheOptions<Value> {
  format: StoredFormat<Value>;
  bucketCount: number;
  /** The limit for unpinned entries in one bucket. */
  bucketSize: number;
  /** Called only when a bucket is full. */
  getPinnedIds?: () => Promise<Set<string>>;
}

/**
 * A set-associative cache. Each id hashes to a bucket, whose index lists its ids from the
 * newest write to the oldest. A read touches one entry and a write also one short index,
 * so neither cost depends on the amount of stored data.
 */
export function createBoundedCache<Value>(
  storage: KeyValueStorage,
  { format, bucketCount, bucketSize, getPinnedIds }: BoundedCacheOptions<Value>,
): BoundedCache<Value> {
  const entries = createVersionedStore(storage, format);
  const bucketIndexes = createVersionedStore(storage, {
    name: `${format.name}Index`,
    version: 1,
    schema: z.array(z.string()),
  });
  const unsavedValues = new Map<string, Value>();
  const overfullBuckets = new Set<string>();
  const runExclusive = createMutex();

  /** Ignores a failure of `write`, which costs only another request or a later eviction. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return runExclusive(write).catch(() => {});
  }

  async function evictEntries(): Promise<void> {
    const buckets = [...overfullBuckets];
    overfullBuckets.clear();
    const pinnedIds = await getPinnedIds?.();
    for (const [bucket, ids] of await bucketIndexes.readMany(buckets)) {
      const evictedIds = ids
        .filter(id => !pinnedIds?.has(id))
        .slice(bucketSize);
      // Removal comes first, so that termination leaves no entry outside an index.
      await entries.removeMany(evictedIds);
      await bucketIndexes.writeOne(
        bucket,
        ids.filter(id => !evictedIds.includes(id)),
      );
    }
  }

  function scheduleEviction(bucket: string): void {
    if (overfullBuckets.size === 0) {
      setTimeout(() => enqueueWrite(evictEntries), EVICTION_DELAY_MS);
    }
    overfullBuckets.add(bucket);
  }

  async function saveEntry(id: string, value: Value): Promise<void> {
    const [entryKey, entryJson] = entries.encodeEntry(id, value);
    if (entryJson.length > MAX_ENTRY_LENGTH) return;

    const bucket = String(hashId(id) % bucketCount);
    const storedIds = (await bucketIndexes.readOne(bucket)) ?? [];
    const ids = [...new Set([id, ...storedIds])];
    const [indexKey, indexJson] = bucketIndexes.encodeEntry(bucket, ids);
    await storage.setMany({ [entryKey]: entryJson, [indexKey]: indexJson });
    if (ids.length > bucketSize) scheduleEviction(bucket);
  }

  return {
    readEntry: async id =>
      unsavedValues.get(id) ?? entries.readOne(id).catch(() => null),
    writeEntry: async (id, value) => {
      unsavedValues.set(id, value);
      await enqueueWrite(() => saveEntry(id, value));
      if (unsavedValues.get(id) === value) unsavedValues.delete(id);
    },
  };
}

/** A polynomial hash. The prime modulus keeps check digits from skewing the distribution. */
function hashId(id: string): number {
  return [...id].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}
