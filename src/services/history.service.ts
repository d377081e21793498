import { createHistoryIndex } from '../storage/userData/historyIndex';
import {
  mergeSummaries,
  replaceSummaries,
} from '../storage/userData/storedSummary';
import type { UserDatabase } from '../storage/userData/userDatabase';
import { toTimestamp, toTombstone } from '../storage/userData/userRecord';
import type { HistoryService } from '../types/userData.type';

export async function createHistoryService(
  database: UserDatabase,
): Promise<HistoryService> {
  const index = createHistoryIndex(database);
  database.addIndex(index);
  await database.runExclusive(index.loadNewest);

  const readEntry = (barcode: string) =>
    database.records.readLive({ type: 'historyEntry', barcode });

  return {
    state: index.state,
    loadAll: () => database.runExclusive(index.loadAll),

    saveEntry: ({ barcode, scannedAt, product }) =>
      database.editRecords(async () => {
        const previous = product.name ? null : await readEntry(barcode);
        return [
          {
            type: 'historyEntry',
            barcode,
            scannedAt: toTimestamp(scannedAt),
            product: mergeSummaries(previous?.product, product),
            deleted: false,
          },
        ];
      }),

    updateSummary: (barcode, product) =>
      database.amendRecords(async () => {
        const entry = await readEntry(barcode);
        return entry ? replaceSummaries([entry], product) : [];
      }),

    deleteEntry: barcode =>
      database.editRecords(async () => {
        const entry = await readEntry(barcode);
        return entry ? [toTombstone(entry)] : [];
      }),
  };
}
