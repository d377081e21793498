import { z } from 'zod';
import { createObservable } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import type { StoredFormat } from '../versionedStore';
import type { StagedWrite } from './stagedWrite';
import type { RecordIndex, UserDatabase } from './userDatabase';
import {
  filterByType,
  getRecordId,
  isLive,
  userRecordSchema,
  type RecordOf,
  type RecordType,
  type UserRecord,
} from './userRecord';

const MIRROR_FORMAT: StoredFormat<UserRecord[]> = {
  name: 'mirror',
  version: 1,
  schema: z.array(userRecordSchema),
};

/**
 * A copy, under one key, of all live records of a few small types. It is read without
 * listing keys, and the copy and the records each restore the other after corruption.
 */
export interface RecordMirror<Type extends RecordType> extends RecordIndex {
  /** Empty until `loadRecords` has resolved. */
  records: Observable<RecordOf<Type>[]>;
  /** The caller must hold the database's lock. */
  loadRecords(): Promise<RecordOf<Type>[]>;
}

export function createRecordMirror<Type extends RecordType>(
  database: UserDatabase,
  mirrorId: string,
  types: Type[],
): RecordMirror<Type> {
  const records = createObservable<RecordOf<Type>[]>([]);
  let isLoaded = false;

  function stageMirror(value: RecordOf<Type>[]): StagedWrite {
    const store = database.getStore(MIRROR_FORMAT);
    return { entries: [store.encodeEntry(mirrorId, value)] };
  }

  async function rebuildMirror(): Promise<RecordOf<Type>[]> {
    const stored = await database.records.readAll(...types);
    await database.commitRepair(stageMirror(stored));
    return stored;
  }

  async function restoreCorruptRecords(mirrored: UserRecord[]): Promise<void> {
    const stored = await database.records.readVersions(mirrored);
    const corrupt = mirrored.filter(record => !stored.has(getRecordId(record)));
    await database.commitRepair(database.records.stageRecords(corrupt));
  }

  async function readMirror(): Promise<RecordOf<Type>[]> {
    const mirrored = await database.getStore(MIRROR_FORMAT).readOne(mirrorId);
    if (!mirrored) return rebuildMirror();
    await restoreCorruptRecords(mirrored);
    return filterByType(mirrored, ...types);
  }

  async function loadRecords(): Promise<RecordOf<Type>[]> {
    if (!isLoaded) records.setValue(await readMirror());
    isLoaded = true;
    return records.getValue();
  }

  return {
    records,
    loadRecords,
    async stageChanges(allChanges) {
      const changes = filterByType(allChanges, ...types);
      if (changes.length === 0) return [];
      const changedIds = new Set(changes.map(getRecordId));
      const updated = (await loadRecords())
        .filter(record => !changedIds.has(getRecordId(record)))
        .concat(changes.filter(isLive));
      return [stageMirror(updated), { apply: () => records.setValue(updated) }];
    },
    reset: () => records.setValue([]),
  };
}
