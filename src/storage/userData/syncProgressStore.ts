import { z } from 'zod';
import { createObservable } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import type { GetStore } from '../redundantStore';
import type { StoredFormat } from '../versionedStore';
import type { StagedWrite } from './stagedWrite';

const progressSchema = z.object({
  /** The server's revision up to which changes are stored. */
  revision: z.int(),
  lastSyncedAt: z.iso.datetime().nullable(),
  refusedRecordIds: z.array(z.string()),
});

type SyncProgress = z.infer<typeof progressSchema>;

const PROGRESS_FORMAT: StoredFormat<SyncProgress> = {
  name: 'syncProgress',
  version: 1,
  schema: progressSchema,
};
const PROGRESS_ID = 'current';
const INITIAL_PROGRESS: SyncProgress = {
  revision: 0,
  lastSyncedAt: null,
  refusedRecordIds: [],
};

export interface SyncProgressStore extends Observable<SyncProgress> {
  loadProgress(): Promise<void>;
  stageUpdate(changes: Partial<SyncProgress>): StagedWrite;
  reset(): void;
}

export function createSyncProgressStore(getStore: GetStore): SyncProgressStore {
  const progress = createObservable(INITIAL_PROGRESS);

  return {
    getValue: progress.getValue,
    subscribe: progress.subscribe,
    async loadProgress() {
      const stored = await getStore(PROGRESS_FORMAT).readOne(PROGRESS_ID);
      progress.setValue(stored ?? INITIAL_PROGRESS);
    },
    stageUpdate(changes) {
      const updated = { ...progress.getValue(), ...changes };
      return {
        entries: [getStore(PROGRESS_FORMAT).encodeEntry(PROGRESS_ID, updated)],
        apply: () => progress.setValue(updated),
      };
    },
    reset: () => progress.setValue(INITIAL_PROGRESS),
  };
}
