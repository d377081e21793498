import { z } from 'zod';
import type { PullResponse } from '../../api/schema';
import type { UserDatabase } from '../../storage/userData/userDatabase';
import {
  getRecordId,
  toTimestamp,
  userRecordSchema,
  type UserRecord,
} from '../../storage/userData/userRecord';
import { runInCycle, type SyncCycle } from './syncCycle';

const pullResponseSchema: z.ZodType<PullResponse> = z.object({
  records: z.array(userRecordSchema),
  revision: z.int(),
  hasMore: z.boolean(),
});

/** Omits the versions that would overwrite a queued edit or a newer refused one. */
async function filterAcceptable(
  { queue, progress, records }: UserDatabase,
  pulledRecords: UserRecord[],
): Promise<UserRecord[]> {
  // A pull follows a push, so the queue holds only the edits made since then.
  const queued = await queue.readOldest(queue.length.getValue());
  const queuedIds = new Set(queued.map(({ record }) => getRecordId(record)));
  const refusedIds = new Set(progress.getValue().refusedRecordIds);
  const refusedVersions = await records.readVersions(
    pulledRecords.filter(record => refusedIds.has(getRecordId(record))),
  );

  return pulledRecords.filter(record => {
    const id = getRecordId(record);
    if (queuedIds.has(id)) return false;
    const refused = refusedVersions.get(id);
    return !refused || record.updatedAt > refused.updatedAt;
  });
}

/** Stores the records and the revision in one write, so termination cannot skip a record. */
async function storePage(
  database: UserDatabase,
  page: PullResponse,
): Promise<void> {
  const records = await filterAcceptable(database, page.records);
  const storedIds = new Set(records.map(getRecordId));
  const { refusedRecordIds, lastSyncedAt } = database.progress.getValue();

  await database.commitWrites([
    ...(await database.stageRecords(records)),
    database.progress.stageUpdate({
      revision: page.revision,
      refusedRecordIds: refusedRecordIds.filter(id => !storedIds.has(id)),
      lastSyncedAt: page.hasMore
        ? lastSyncedAt
        : toTimestamp(database.getTime()),
    }),
  ]);
}

/** Makes the next pull download every record, which replaces the corrupt ones. */
async function resetRevision(database: UserDatabase): Promise<void> {
  await database.commitWrites([database.progress.stageUpdate({ revision: 0 })]);
  await database.records.removeCorruptRecords();
}

export async function pullChanges(cycle: SyncCycle): Promise<void> {
  const { database, serverClient, signal } = cycle;
  if (database.records.corruptIds.getValue().length > 0) {
    await runInCycle(cycle, () => resetRevision(database));
  }

  let hasMore = true;
  while (hasMore) {
    const params = { since: database.progress.getValue().revision };
    const response = await serverClient.get('/sync', { params, signal });
    const page = pullResponseSchema.parse(response.data);
    await runInCycle(cycle, () => storePage(database, page));
    hasMore = page.hasMore;
  }
}
