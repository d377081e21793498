import { createObservable } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import { createRedundantStore } from '../redundantStore';
import type { StoredFormat } from '../versionedStore';
import type { SessionStore } from './sessionStore';
import type { StagedWrite } from './stagedWrite';
import {
  filterByType,
  getRecordId,
  isLive,
  userRecordSchema,
  type RecordKey,
  type RecordOf,
  type RecordType,
  type UserRecord,
} from './userRecord';

const RECORD_FORMAT: StoredFormat<UserRecord> = {
  name: 'record',
  version: 1,
  schema: userRecordSchema,
};
/** Frames can be drawn between the reads of two chunks. */
const READ_CHUNK_SIZE = 500;

/** Without an account a record is stored twice. With one, the queue or the server has the copy. */
export interface RecordStore {
  /** The ids that `readLive` or `readAll` could not decode. Sync downloads them again. */
  corruptIds: Observable<string[]>;
  /** Resolves to the stored versions by record id, tombstones included. */
  readVersions(keys: readonly RecordKey[]): Promise<Map<string, UserRecord>>;
  readLive<Key extends RecordKey>(
    key: Key,
  ): Promise<RecordOf<Key['type']> | null>;
  /** Resolves to the live records of `types`. Its cost grows with all stored data. */
  readAll<Type extends RecordType>(...types: Type[]): Promise<RecordOf<Type>[]>;
  stageRecords(records: readonly UserRecord[]): StagedWrite;
  stageRemoval(records: readonly UserRecord[]): StagedWrite;
  removeCopies(records: readonly UserRecord[]): Promise<void>;
  removeCorruptRecords(): Promise<void>;
}

export function createRecordStore(session: SessionStore): RecordStore {
  const getStore = () => session.getDatasetStore(RECORD_FORMAT);
  const redundantStore = createRedundantStore(
    session.getDatasetStore,
    RECORD_FORMAT,
  );
  const corruptIds = createObservable<string[]>([]);

  function addCorruptIds(ids: string[]): void {
    if (ids.length > 0) corruptIds.setValue([...corruptIds.getValue(), ...ids]);
  }

  function readRecords(ids: string[]): Promise<Map<string, UserRecord>> {
    const store = session.hasAccount() ? getStore() : redundantStore;
    return store.readMany(ids);
  }

  async function readRecord(id: string): Promise<UserRecord | undefined> {
    const record = (await readRecords([id])).get(id);
    if (record || !session.hasAccount()) return record;
    if (await session.hasDatasetKey(RECORD_FORMAT, id)) addCorruptIds([id]);
    return undefined;
  }

  async function readLiveRecords(ids: string[]): Promise<UserRecord[]> {
    const records: UserRecord[] = [];
    for (let start = 0; start < ids.length; start += READ_CHUNK_SIZE) {
      const chunkIds = ids.slice(start, start + READ_CHUNK_SIZE);
      const chunk = await readRecords(chunkIds);
      records.push(...chunk.values());
      addCorruptIds(chunkIds.filter(id => !chunk.has(id)));
    }
    return records.filter(isLive);
  }

  function encodeRecords(records: readonly UserRecord[]): [string, string][] {
    return records.flatMap(record =>
      session.hasAccount()
        ? [getStore().encodeEntry(getRecordId(record), record)]
        : redundantStore.encodeEntries(getRecordId(record), record),
    );
  }

  return {
    corruptIds,
    readVersions: async keys =>
      keys.length > 0 ? readRecords(keys.map(getRecordId)) : new Map(),
    async readLive<Key extends RecordKey>(key: Key) {
      const record = await readRecord(getRecordId(key));
      return record && isLive(record)
        ? (record as RecordOf<Key['type']>)
        : null;
    },
    async readAll(...types) {
      const prefixes = types.map(type => `${type}/`);
      const ids = (await getStore().listIds()).filter(id =>
        prefixes.some(prefix => id.startsWith(prefix)),
      );
      return filterByType(await readLiveRecords(ids), ...types);
    },
    stageRecords: records => ({ entries: encodeRecords(records) }),
    stageRemoval(records) {
      if (records.length === 0) return {};
      return {
        // An atomic write cannot remove a key, but an empty value reads as absent.
        entries: encodeRecords(records).map(([key]) => [key, '']),
        cleanUp: () => redundantStore.removeMany(records.map(getRecordId)),
      };
    },
    removeCopies: records =>
      redundantStore.removeCopies(records.map(getRecordId)),
    async removeCorruptRecords() {
      const store = getStore();
      const ids = corruptIds.getValue();
      const rewritten = await store.readMany(ids);
      await store.removeMany(ids.filter(id => !rewritten.has(id)));
      corruptIds.setValue([]);
    },
  };
}
