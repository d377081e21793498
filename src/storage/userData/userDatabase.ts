import { createMutex, type RunExclusive } from '../../helpers/mutex.helper';
import type { KeyValueStorage } from '../../types/device.type';
import type { GetStore } from '../redundantStore';
import { createMutationQueue, type MutationQueue } from './mutationQueue';
import { createRecordStore, type RecordStore } from './recordStore';
import { loadSessionStore, type SessionStore } from './sessionStore';
import { commitWrites, type StagedWrite } from './stagedWrite';
import {
  createSyncProgressStore,
  type SyncProgressStore,
} from './syncProgressStore';
import {
  getRecordId,
  isLive,
  toTimestamp,
  userRecordSchema,
  type RecordDraft,
  type UserRecord,
} from './userRecord';

/** Data derived from the records, and updated in the same atomic write as they are. */
export interface RecordIndex {
  stageChanges(records: readonly UserRecord[]): Promise<StagedWrite[]>;
  /** Called when an empty dataset replaces the current one. */
  reset(): void;
}

/** Runs under the lock, so it sees the result of every earlier edit. */
type BuildChanges<Change> = () => Change[] | Promise<Change[]>;

export interface UserDatabase {
  session: SessionStore;
  records: RecordStore;
  queue: MutationQueue;
  progress: SyncProgressStore;
  getStore: GetStore;
  getTime(): number;
  addIndex(index: RecordIndex): void;
  /** Stores a user's edit with a new timestamp, and queues it when there is an account. */
  editRecords(buildDrafts: BuildChanges<RecordDraft>): Promise<void>;
  /** Like `editRecords` but keeps `updatedAt`, so a user's edit on another phone wins. */
  amendRecords(buildRecords: BuildChanges<UserRecord>): Promise<void>;
  /** The lock that the caller of the following methods must hold. */
  runExclusive: RunExclusive;
  stageRecords(records: readonly UserRecord[]): Promise<StagedWrite[]>;
  /** Empties the in-memory state, for a write that switches to an empty dataset. */
  stageReset(): StagedWrite;
  commitWrites(writes: StagedWrite[]): Promise<void>;
  /** Ignores a failure, because the next start finds the same corruption and repairs it. */
  commitRepair(write: StagedWrite): Promise<void>;
}

export async function openUserDatabase(
  storage: KeyValueStorage,
  getTime: () => number,
): Promise<UserDatabase> {
  const session = await loadSessionStore(storage);
  const getStore = session.getDatasetStore;
  const records = createRecordStore(session);
  const queue = createMutationQueue(getStore);
  const progress = createSyncProgressStore(getStore);
  const indexes: RecordIndex[] = [];
  const runExclusive = createMutex();

  if (session.hasAccount()) {
    await Promise.all([queue.loadRange(), progress.loadProgress()]);
  }

  /** An edit is newer than the version that it replaces, even when the clock is slow. */
  async function addTimestamps(drafts: RecordDraft[]): Promise<UserRecord[]> {
    const previousVersions = await records.readVersions(drafts);
    const now = getTime();
    return drafts.map(draft => {
      const previous = previousVersions.get(getRecordId(draft));
      const minTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      return { ...draft, updatedAt: toTimestamp(Math.max(now, minTime)) };
    });
  }

  async function stageRecords(
    changes: readonly UserRecord[],
  ): Promise<StagedWrite[]> {
    const indexWrites = await Promise.all(
      indexes.map(index => index.stageChanges(changes)),
    );
    // Only sync needs tombstones.
    const recordWrites = session.hasAccount()
      ? [records.stageRecords(changes)]
      : [
          records.stageRecords(changes.filter(isLive)),
          records.stageRemoval(changes.filter(record => record.deleted)),
        ];
    return [...recordWrites, ...indexWrites.flat()];
  }

  async function commitEdit(changes: UserRecord[]): Promise<void> {
    if (changes.length === 0) return;
    const validated = changes.map(record => userRecordSchema.parse(record));
    const writes = await stageRecords(validated);
    if (session.hasAccount()) writes.push(queue.stageAppend(validated));
    await commitWrites(storage, writes);
  }

  return {
    session,
    records,
    queue,
    progress,
    getStore,
    getTime,
    runExclusive,
    stageRecords,
    addIndex: index => indexes.push(index),
    editRecords: buildDrafts =>
      runExclusive(async () =>
        commitEdit(await addTimestamps(await buildDrafts())),
      ),
    amendRecords: buildRecords =>
      runExclusive(async () => commitEdit(await buildRecords())),
    stageReset: () => ({
      apply: () => [queue, progress, ...indexes].forEach(part => part.reset()),
    }),
    commitWrites: writes => commitWrites(storage, writes),
    commitRepair: write => commitWrites(storage, [write]).catch(() => {}),
  };
}
