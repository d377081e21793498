import type { StoredFormat, VersionedStore } from './versionedStore';

export type GetStore = <Value>(
  format: StoredFormat<Value>,
) => VersionedStore<Value>;

export interface RedundantStore<Value> {
  readMany(ids: string[]): Promise<Map<string, Value>>;
  encodeEntries(id: string, value: Value): [key: string, json: string][];
  removeMany(ids: string[]): Promise<void>;
  /** Keeps each value under its first key only. */
  removeCopies(ids: string[]): Promise<void>;
}

/** Stores each value under two keys, for data that nothing else can rebuild. */
export function createRedundantStore<Value>(
  getStore: GetStore,
  format: StoredFormat<Value>,
): RedundantStore<Value> {
  const copyFormat = { ...format, name: `${format.name}Copy` };
  const getStores = () => [getStore(format), getStore(copyFormat)];

  return {
    async readMany(ids) {
      const values = await getStore(format).readMany(ids);
      const missingIds = ids.filter(id => !values.has(id));
      if (missingIds.length === 0) return values;
      const copies = await getStore(copyFormat).readMany(missingIds);
      return new Map([...values, ...copies]);
    },
    encodeEntries: (id, value) =>
      getStores().map(store => store.encodeEntry(id, value)),
    async removeMany(ids) {
      await Promise.all(getStores().map(store => store.removeMany(ids)));
    },
    removeCopies: ids => getStore(copyFormat).removeMany(ids),
  };
}
