import { z } from 'zod';
import type { KeyValueStorage } from '../types/device.type';
import { createVersionedStore, type StoredFormat } from './versionedStore';

/** Android cannot read a row above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_ENTRY_LENGTH = 600_000;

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
  let writeQueue = Promise.resolve();

  async function selectEvictedIds(bucketIds: string[]): Promise<string[]> {
    if (bucketIds.length <= bucketSize) return [];
    const pinnedIds = await getPinnedIds?.();
    return bucketIds.filter(id => !pinnedIds?.has(id)).slice(bucketSize);
  }

  async function saveEntry(id: string, value: Value): Promise<void> {
    const [entryKey, entryJson] = entries.encodeEntry(id, value);
    if (entryJson.length > MAX_ENTRY_LENGTH) return;

    const bucket = String(hashId(id) % bucketCount);
    const storedIds = (await bucketIndexes.readOne(bucket)) ?? [];
    const bucketIds = [...new Set([id, ...storedIds])];
    const evictedIds = await selectEvictedIds(bucketIds);
    // Removal comes first, so that termination leaves no entry outside an index.
    if (evictedIds.length > 0) await entries.removeMany(evictedIds);

    const keptIds = bucketIds.filter(keptId => !evictedIds.includes(keptId));
    const [indexKey, indexJson] = bucketIndexes.encodeEntry(bucket, keptIds);
    await storage.setMany({ [entryKey]: entryJson, [indexKey]: indexJson });
  }

  return {
    readEntry: async id =>
      unsavedValues.get(id) ?? entries.readOne(id).catch(() => null),
    writeEntry: (id, value) => {
      unsavedValues.set(id, value);
      writeQueue = writeQueue
        .then(() => saveEntry(id, value))
        // A lost entry costs only another request.
        .catch(() => undefined)
        .then(() => {
          if (unsavedValues.get(id) === value) unsavedValues.delete(id);
        });
      return writeQueue;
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
