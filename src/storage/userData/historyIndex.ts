import { z } from 'zod';
import { createObservable } from '../../helpers/observable.helper';
import { FREE_TIER } from '../../helpers/tier.helper';
import type { Observable } from '../../types/observable.type';
import type { HistoryEntry, HistoryState } from '../../types/userData.type';
import type { StoredFormat } from '../versionedStore';
import { compareText, insertSorted } from './recordOrder';
import type { StagedWrite } from './stagedWrite';
import type { RecordIndex, UserDatabase } from './userDatabase';
import { filterByType, isLive, type RecordOf } from './userRecord';

/** One more than the free tier shows, which tells whether any entry is hidden. */
const MIN_LOADED_ENTRIES = FREE_TIER.visibleHistoryLimit + 1;
/** The margin lets a few deletions pass without reading the whole history. */
const INDEXED_ENTRY_COUNT = MIN_LOADED_ENTRIES + 4;

const INDEX_FORMAT: StoredFormat<{ barcodes: string[]; isComplete: boolean }> =
  {
    name: 'historyIndex',
    version: 1,
    schema: z.object({
      barcodes: z.array(z.string()),
      isComplete: z.boolean(),
    }),
  };
const INDEX_ID = 'newest';
const EMPTY_HISTORY: HistoryState = { entries: [], isComplete: true };

/** The stored index names the newest entries, so start-up does not read the whole history. */
export interface HistoryIndex extends RecordIndex {
  state: Observable<HistoryState>;
  /** The caller of the load methods must hold the database's lock. */
  loadNewest(): Promise<void>;
  loadAll(): Promise<void>;
}

function compareEntries(first: HistoryEntry, second: HistoryEntry): number {
  return (
    compareText(second.scannedAt, first.scannedAt) ||
    compareText(first.barcode, second.barcode)
  );
}

function toEntry({ barcode, scannedAt, product }: HistoryEntry): HistoryEntry {
  return { barcode, scannedAt, product };
}

function applyChanges(
  { entries, isComplete }: HistoryState,
  changes: RecordOf<'historyEntry'>[],
): HistoryState {
  const changedBarcodes = new Set(changes.map(record => record.barcode));
  const kept = entries.filter(entry => !changedBarcodes.has(entry.barcode));
  // Entries that are not loaded may lie between the oldest loaded one and an older change.
  const oldest = isComplete ? undefined : entries.at(-1);
  const added = changes
    .filter(isLive)
    .filter(record => !oldest || compareEntries(record, oldest) <= 0)
    .map(toEntry);
  return { entries: insertSorted(kept, added, compareEntries), isComplete };
}

export function createHistoryIndex(database: UserDatabase): HistoryIndex {
  const state = createObservable(EMPTY_HISTORY);

  function stageIndex({ entries, isComplete }: HistoryState): StagedWrite {
    const newest = entries.slice(0, INDEXED_ENTRY_COUNT);
    const entry = database.getStore(INDEX_FORMAT).encodeEntry(INDEX_ID, {
      barcodes: newest.map(({ barcode }) => barcode),
      isComplete: isComplete && newest.length === entries.length,
    });
    return { entries: [entry] };
  }

  async function readAll(): Promise<HistoryState> {
    const records = await database.records.readAll('historyEntry');
    const entries = records.map(toEntry).sort(compareEntries);
    return { entries, isComplete: true };
  }

  /** Resolves to `null` when the index or one of its entries is missing or corrupt. */
  async function readNewest(): Promise<HistoryState | null> {
    const index = await database.getStore(INDEX_FORMAT).readOne(INDEX_ID);
    if (!index) return null;
    const versions = await database.records.readVersions(
      index.barcodes.map(barcode => ({ type: 'historyEntry', barcode })),
    );
    if (versions.size < index.barcodes.length) return null;
    const records = filterByType([...versions.values()], 'historyEntry');
    const entries = records.map(toEntry).sort(compareEntries);
    return { entries, isComplete: index.isComplete };
  }

  async function rebuildIndex(): Promise<HistoryState> {
    const history = await readAll();
    await database.commitRepair(stageIndex(history));
    return history;
  }

  return {
    state,
    async loadNewest() {
      state.setValue((await readNewest()) ?? (await rebuildIndex()));
    },
    async loadAll() {
      if (!state.getValue().isComplete) state.setValue(await readAll());
    },
    async stageChanges(allChanges) {
      const changes = filterByType(allChanges, 'historyEntry');
      if (changes.length === 0) return [];
      let updated = applyChanges(state.getValue(), changes);
      if (!updated.isComplete && updated.entries.length < MIN_LOADED_ENTRIES) {
        updated = applyChanges(await readAll(), changes);
      }
      return [stageIndex(updated), { apply: () => state.setValue(updated) }];
    },
    reset: () => state.setValue(EMPTY_HISTORY),
  };
}
