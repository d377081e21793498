import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Mutation } from '../../api/schema';
import { deriveObservable } from '../../helpers/derivedObservable.helper';
import { createObservable } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import { createRedundantStore, type GetStore } from '../redundantStore';
import type { StoredFormat } from '../versionedStore';
import type { StagedWrite } from './stagedWrite';
import { userRecordSchema, type UserRecord } from './userRecord';

/** The queued sequence numbers; `end` is exclusive. */
interface QueueRange {
  start: number;
  end: number;
}

const MUTATION_FORMAT: StoredFormat<Mutation> = {
  name: 'mutation',
  version: 1,
  schema: z.object({ mutationId: z.string(), record: userRecordSchema }),
};
const RANGE_FORMAT: StoredFormat<QueueRange> = {
  name: 'queueRange',
  version: 1,
  schema: z.object({ start: z.int(), end: z.int() }),
};
const RANGE_ID = 'current';
const EMPTY_RANGE: QueueRange = { start: 0, end: 0 };

/** The edits that the server has not confirmed, each under its sequence number. */
export interface MutationQueue {
  length: Observable<number>;
  loadRange(): Promise<void>;
  /** Skips a mutation of which both copies are corrupt. */
  readOldest(count: number): Promise<Mutation[]>;
  stageAppend(records: readonly UserRecord[]): StagedWrite;
  stageRemoveOldest(count: number): StagedWrite;
  reset(): void;
}

function listSequenceIds(start: number, count: number): string[] {
  return Array.from({ length: count }, (_, offset) => String(start + offset));
}

export function createMutationQueue(getStore: GetStore): MutationQueue {
  const mutationStore = createRedundantStore(getStore, MUTATION_FORMAT);
  const range = createObservable(EMPTY_RANGE);

  async function rebuildRange(): Promise<QueueRange> {
    const ids = await getStore(MUTATION_FORMAT).listIds();
    const numbers = ids.map(Number).sort((first, second) => first - second);
    return { start: numbers[0] ?? 0, end: (numbers.at(-1) ?? -1) + 1 };
  }

  function encodeRange(value: QueueRange): [string, string] {
    return getStore(RANGE_FORMAT).encodeEntry(RANGE_ID, value);
  }

  return {
    length: deriveObservable(
      [range],
      () => range.getValue().end - range.getValue().start,
    ),
    async loadRange() {
      const stored = await getStore(RANGE_FORMAT).readOne(RANGE_ID);
      range.setValue(stored ?? (await rebuildRange()));
    },
    async readOldest(count) {
      if (count === 0) return [];
      const ids = listSequenceIds(range.getValue().start, count);
      const mutations = await mutationStore.readMany(ids);
      return ids.flatMap(id => mutations.get(id) ?? []);
    },
    stageAppend(records) {
      const { start, end } = range.getValue();
      const newRange = { start, end: end + records.length };
      const entries = records.flatMap((record, offset) =>
        mutationStore.encodeEntries(String(end + offset), {
          mutationId: createUuid(),
          record,
        }),
      );
      return {
        entries: [...entries, encodeRange(newRange)],
        apply: () => range.setValue(newRange),
      };
    },
    stageRemoveOldest(count) {
      const { start, end } = range.getValue();
      const newRange = { start: start + count, end };
      return {
        entries: [encodeRange(newRange)],
        apply: () => range.setValue(newRange),
        cleanUp: () => mutationStore.removeMany(listSequenceIds(start, count)),
      };
    },
    reset: () => range.setValue(EMPTY_RANGE),
  };
}
