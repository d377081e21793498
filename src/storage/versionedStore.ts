import { z } from 'zod';
import type { KeyValueStorage } from '../types/device.type';

export interface StoredFormat<Value> {
  /** Prefix of every storage key, which is `<name>/<id>`. */
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

/** Records of one format, each under its own key. A corrupt record reads as absent. */
export interface VersionedStore<Value> {
  readOne(id: string): Promise<Value | null>;
  readMany(ids: string[]): Promise<Map<string, Value>>;
  /** Reads every key in the storage, so its cost grows with all stored data. */
  listIds(): Promise<string[]>;
  writeOne(id: string, value: Value): Promise<void>;
  /** Returns a storage entry, so that one `setMany` can write to several stores. */
  encodeEntry(id: string, value: Value): [key: string, json: string];
  removeMany(ids: string[]): Promise<void>;
}

export function createVersionedStore<Value>(
  storage: KeyValueStorage,
  { name, version, schema }: StoredFormat<Value>,
): VersionedStore<Value> {
  const keyPrefix = `${name}/`;
  const envelopeSchema = z.object({
    version: z.literal(version),
    value: schema,
  });

  function decodeValue(json: string): Value | null {
    try {
      return envelopeSchema.parse(JSON.parse(json)).value as Value;
    } catch {
      return null;
    }
  }

  function encodeEntry(id: string, value: Value): [string, string] {
    return [keyPrefix + id, JSON.stringify({ version, value })];
  }

  async function readMany(ids: string[]): Promise<Map<string, Value>> {
    const entries = await storage.getMany(ids.map(id => keyPrefix + id));
    const values = new Map<string, Value>();
    for (const id of ids) {
      const json = entries[keyPrefix + id];
      const value = json ? decodeValue(json) : null;
      if (value !== null) values.set(id, value);
    }
    return values;
  }

  return {
    readMany,
    encodeEntry,
    readOne: async id => (await readMany([id])).get(id) ?? null,
    listIds: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    writeOne: (id, value) =>
      storage.setMany(Object.fromEntries([encodeEntry(id, value)])),
    removeMany: ids => storage.removeMany(ids.map(id => keyPrefix + id)),
  };
}
