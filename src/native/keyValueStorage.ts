import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createMutex } from '../helpers/mutex.helper';
import type { KeyValueStorage } from '../types/device.type';

type Entry = [key: string, value: string];

const DATABASE_NAME = 'labelight';

/**
 * AsyncStorage binds one SQL variable per key, also in `setMany`, which reads
 * its keys back. SQLite allows 999 variables on Android 11 and earlier.
 */
const MAX_KEYS_PER_CALL = 999;

const FIRST_JOURNAL_KEY = getJournalKey(0);

const journalRecordSchema = z.array(z.tuple([z.string(), z.string()]));

function getJournalKey(index: number): string {
  return `write-journal/${index}`;
}

/** A corrupt record reads as empty; an error here would fail every later operation. */
function parseJournalRecord(json: string | null): Entry[] {
  try {
    return journalRecordSchema.parse(JSON.parse(json ?? '[]'));
  } catch {
    return [];
  }
}

function splitIntoBatches<Item>(
  items: Item[],
  batchSize = MAX_KEYS_PER_CALL,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * AsyncStorage without its limit on keys per call. One AsyncStorage call is one
 * transaction, so a larger `setMany` commits its entries packed into a journal.
 * The next operation unpacks the journal first, also after a restart.
 */
export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  const runExclusive = createMutex();
  let mayHaveJournal = true;

  async function writeJournal(entries: Entry[]): Promise<void> {
    const batchSize = Math.ceil(entries.length / MAX_KEYS_PER_CALL);
    const records = splitIntoBatches(entries, batchSize).map(
      (batch, index): Entry => [getJournalKey(index), JSON.stringify(batch)],
    );
    mayHaveJournal = true;
    await database.setMany(Object.fromEntries(records));
  }

  async function applyJournal(): Promise<void> {
    const journalKeys = Array.from({ length: MAX_KEYS_PER_CALL }, (_, index) =>
      getJournalKey(index),
    );
    const records = await database.getMany(journalKeys);
    const entries = Object.values(records).flatMap(parseJournalRecord);
    for (const batch of splitIntoBatches(entries)) {
      await database.setMany(Object.fromEntries(batch));
    }
    await database.removeMany(journalKeys);
  }

  /** Runs operations in call order, which AsyncStorage's thread pool does not keep. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return runExclusive(async () => {
      if (mayHaveJournal && (await database.getItem(FIRST_JOURNAL_KEY))) {
        await applyJournal();
      }
      mayHaveJournal = false;
      return operation();
    });
  }

  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        // One operation per batch, so that a long read does not delay a scan.
        Object.assign(
          values,
          await enqueueOperation(() => database.getMany(batch)),
        );
      }
      return values;
    },
    setMany(values) {
      const entries = Object.entries(values);
      return enqueueOperation(() =>
        entries.length > MAX_KEYS_PER_CALL
          ? writeJournal(entries)
          : database.setMany(values),
      );
    },
    removeMany: keys =>
      enqueueOperation(async () => {
        for (const batch of splitIntoBatches(keys)) {
          await database.removeMany(batch);
        }
      }),
    getAllKeys: () => enqueueOperation(() => database.getAllKeys()),
  };
}
