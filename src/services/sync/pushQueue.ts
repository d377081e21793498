import { HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod';
import type { Mutation, PushRequest, PushResponse } from '../../api/schema';
import {
  getServerError,
  getServerErrorCode,
} from '../../helpers/serverError.helper';
import { getRecordId, isLive } from '../../storage/userData/userRecord';
import { runInCycle, type SyncCycle } from './syncCycle';

const MAX_BATCH_SIZE = 500;

const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  revision: z.int(),
});

/** Whether the content of the batch caused `error`, so that a retry would fail too. */
function isBatchRefused(error: unknown): boolean {
  const code = getServerErrorCode(error);
  // A reverse proxy's 413 has no error code.
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return (
    code === 'invalid_request' ||
    code === 'record_limit_exceeded' ||
    status === HttpStatusCode.PayloadTooLarge
  );
}

/** Sends `mutations` in order, and resolves to those that the server refuses. */
async function sendMutations(
  cycle: SyncCycle,
  mutations: Mutation[],
): Promise<Mutation[]> {
  if (mutations.length === 0) return [];
  const { serverClient, signal } = cycle;
  try {
    const body: PushRequest = { mutations };
    const response = await serverClient.put('/sync', body, { signal });
    // A captive portal also answers with status 200.
    pushResponseSchema.parse(response.data);
    return [];
  } catch (error) {
    if (!isBatchRefused(error)) throw error;
    const refusedIndexes = new Set(getServerError(error)?.mutationIndexes);
    const refused = mutations.filter((_, index) => refusedIndexes.has(index));
    if (refused.length === 0) return sendInHalves(cycle, mutations);
    const others = mutations.filter((_, index) => !refusedIndexes.has(index));
    return [...refused, ...(await sendMutations(cycle, others))];
  }
}

/** Bisects a batch that was refused as a whole. */
async function sendInHalves(
  cycle: SyncCycle,
  mutations: Mutation[],
): Promise<Mutation[]> {
  if (mutations.length === 1) return mutations;
  const middle = Math.ceil(mutations.length / 2);
  return [
    ...(await sendMutations(cycle, mutations.slice(0, middle))),
    ...(await sendMutations(cycle, mutations.slice(middle))),
  ];
}

function updateRefusedIds(
  previousIds: string[],
  batch: Mutation[],
  refused: Set<Mutation>,
): string[] {
  const ids = new Set(previousIds);
  for (const mutation of batch) {
    const id = getRecordId(mutation.record);
    if (refused.has(mutation) && isLive(mutation.record)) ids.add(id);
    else ids.delete(id);
  }
  return [...ids];
}

/** Sends the queue, oldest first. A batch leaves the queue once the server has answered it. */
export async function pushQueue(cycle: SyncCycle): Promise<void> {
  const { queue, progress, commitWrites } = cycle.database;

  while (queue.length.getValue() > 0) {
    const batchSize = Math.min(queue.length.getValue(), MAX_BATCH_SIZE);
    const batch = await runInCycle(cycle, () => queue.readOldest(batchSize));
    const refused = new Set(await sendMutations(cycle, batch));
    const previousIds = progress.getValue().refusedRecordIds;
    const refusedRecordIds = updateRefusedIds(previousIds, batch, refused);
    await runInCycle(cycle, () =>
      commitWrites([
        queue.stageRemoveOldest(batchSize),
        progress.stageUpdate({ refusedRecordIds }),
      ]),
    );
  }
}
