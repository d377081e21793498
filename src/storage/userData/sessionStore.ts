import { z } from 'zod';
import { createObservable } from '../../helpers/observable.helper';
import type { KeyValueStorage } from '../../types/device.type';
import type { Observable } from '../../types/observable.type';
import { createRedundantStore, type GetStore } from '../redundantStore';
import {
  createVersionedStore,
  type StoredFormat,
  type VersionedStore,
} from '../versionedStore';
import { commitWrites, type StagedWrite } from './stagedWrite';

const sessionSchema = z.object({
  /** Part of every user data key, so one write switches to an empty dataset. */
  datasetNumber: z.int(),
  /** The owner of the current dataset. */
  account: z.object({ id: z.string(), email: z.string() }).nullable(),
  wasDeletedElsewhere: z.boolean(),
  /** Whether keys of an earlier dataset may still be stored. */
  hasStaleKeys: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;

const SESSION_FORMAT: StoredFormat<Session> = {
  name: 'session',
  version: 1,
  schema: sessionSchema,
};
const SESSION_ID = 'current';
const USER_DATA_PREFIX = 'user/';
const FIRST_SESSION: Session = {
  datasetNumber: 1,
  account: null,
  wasDeletedElsewhere: false,
  hasStaleKeys: false,
};

export interface SessionStore extends Observable<Session> {
  hasAccount(): boolean;
  /** Returns a store in the current dataset. Do not keep it: the dataset can change. */
  getDatasetStore: GetStore;
  /** Also true for a corrupt value, which a store reads as absent. */
  hasDatasetKey(format: StoredFormat<unknown>, id: string): Promise<boolean>;
  stageUpdate(changes: Partial<Session>): StagedWrite;
  removeStaleKeys(): Promise<void>;
}

export async function loadSessionStore(
  storage: KeyValueStorage,
): Promise<SessionStore> {
  const store = createRedundantStore(
    format => createVersionedStore(storage, format),
    SESSION_FORMAT,
  );
  const stored = await store.readMany([SESSION_ID]);
  const session = createObservable(stored.get(SESSION_ID) ?? FIRST_SESSION);
  const storesByName = new Map<string, VersionedStore<unknown>>();

  function getDatasetPrefix(): string {
    return `${USER_DATA_PREFIX}${session.getValue().datasetNumber}/`;
  }

  function getDatasetStore<Value>(
    format: StoredFormat<Value>,
  ): VersionedStore<Value> {
    const name = getDatasetPrefix() + format.name;
    // A new store would compile its schema again.
    if (!storesByName.has(name)) {
      storesByName.set(
        name,
        createVersionedStore(storage, { ...format, name }),
      );
    }
    return storesByName.get(name) as VersionedStore<Value>;
  }

  function stageUpdate(changes: Partial<Session>): StagedWrite {
    const updated = { ...session.getValue(), ...changes };
    return {
      entries: store.encodeEntries(SESSION_ID, updated),
      apply: () => session.setValue(updated),
      cleanUp: removeStaleKeys,
    };
  }

  async function removeStaleKeys(): Promise<void> {
    if (!session.getValue().hasStaleKeys) return;
    const datasetPrefix = getDatasetPrefix();
    const staleKeys = (await storage.getAllKeys()).filter(
      key => key.startsWith(USER_DATA_PREFIX) && !key.startsWith(datasetPrefix),
    );
    await storage.removeMany(staleKeys);
    await commitWrites(storage, [stageUpdate({ hasStaleKeys: false })]);
  }

  return {
    getValue: session.getValue,
    subscribe: session.subscribe,
    hasAccount: () => session.getValue().account !== null,
    getDatasetStore,
    async hasDatasetKey({ name }, id) {
      const key = `${getDatasetPrefix()}${name}/${id}`;
      return typeof (await storage.getMany([key]))[key] === 'string';
    },
    stageUpdate,
    removeStaleKeys,
  };
}
