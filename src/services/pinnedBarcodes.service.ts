import type { UserDatabase } from '../storage/userData/userDatabase';
import type {
  CollectionService,
  LabelResultService,
} from '../types/userData.type';

/** Returns a function that lists the products in collections or with a label result. */
export function createPinnedBarcodeReader(
  database: UserDatabase,
  collectionService: CollectionService,
  labelResults: LabelResultService,
): () => Promise<Set<string>> {
  let labelBarcodes: string[] | null = null;
  labelResults.changeCount.subscribe(() => {
    labelBarcodes = null;
  });

  async function loadLabelBarcodes(): Promise<string[]> {
    labelBarcodes ??= (await database.records.readAll('labelResult')).map(
      ({ barcode }) => barcode,
    );
    return labelBarcodes;
  }

  return async () => {
    const barcodes = new Set(await database.runExclusive(loadLabelBarcodes));
    await collectionService.loadAll();
    for (const { items } of collectionService.collections.getValue() ?? []) {
      items.forEach(({ barcode }) => barcodes.add(barcode));
    }
    return barcodes;
  };
}
