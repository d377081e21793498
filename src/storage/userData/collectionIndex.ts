import { createObservable } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import type { Collection, CollectionItem } from '../../types/userData.type';
import { createRecordMirror } from './recordMirror';
import { compareText, insertSorted, sortByCreation } from './recordOrder';
import type { RecordIndex, UserDatabase } from './userDatabase';
import { filterByType, isLive, type RecordOf } from './userRecord';

type ItemRecord = RecordOf<'collectionItem'>;

export interface CollectionIndex extends RecordIndex {
  /** `null` until `loadCollections` has resolved. */
  collections: Observable<readonly Collection[] | null>;
  /** The caller of the load methods must hold the database's lock. */
  loadCollections(): Promise<readonly Collection[]>;
  /** Reads no items. */
  loadCollectionIds(): Promise<string[]>;
}

function compareItems(first: CollectionItem, second: CollectionItem): number {
  return (
    compareText(second.addedAt, first.addedAt) ||
    compareText(first.barcode, second.barcode)
  );
}

function groupByCollection(records: ItemRecord[]): Map<string, ItemRecord[]> {
  const groups = new Map<string, ItemRecord[]>();
  for (const record of records) {
    const group = groups.get(record.collectionId) ?? [];
    group.push(record);
    groups.set(record.collectionId, group);
  }
  return groups;
}

function applyChanges(
  items: readonly CollectionItem[],
  changes: ItemRecord[],
): CollectionItem[] {
  const changedBarcodes = new Set(changes.map(record => record.barcode));
  const kept = items.filter(item => !changedBarcodes.has(item.barcode));
  const added = changes
    .filter(isLive)
    .map(({ barcode, addedAt, product }) => ({ barcode, addedAt, product }));
  return insertSorted(kept, added, compareItems);
}

export function createCollectionIndex(database: UserDatabase): CollectionIndex {
  const mirror = createRecordMirror(database, 'collections', ['collection']);
  const collections = createObservable<readonly Collection[] | null>(null);
  // Also holds the items that sync delivered before their collection.
  const itemsByCollectionId = new Map<string, CollectionItem[]>();
  const getItems = (id: string) => itemsByCollectionId.get(id) ?? [];

  function updateCollections(itemChanges: ItemRecord[]): Collection[] {
    for (const [id, changes] of groupByCollection(itemChanges)) {
      itemsByCollectionId.set(id, applyChanges(getItems(id), changes));
    }
    const updated = sortByCreation(mirror.records.getValue()).map(
      ({ id, name, createdAt }) => ({
        id,
        name,
        createdAt,
        items: getItems(id),
      }),
    );
    collections.setValue(updated);
    return updated;
  }

  async function readCollections(): Promise<Collection[]> {
    await mirror.loadRecords();
    return updateCollections(await database.records.readAll('collectionItem'));
  }

  return {
    collections,
    loadCollections: async () => collections.getValue() ?? readCollections(),
    loadCollectionIds: async () =>
      (await mirror.loadRecords()).map(({ id }) => id),
    async stageChanges(allChanges) {
      const changes = filterByType(allChanges, 'collection', 'collectionItem');
      const writes = await mirror.stageChanges(changes);
      if (changes.length > 0 && collections.getValue()) {
        const itemChanges = filterByType(changes, 'collectionItem');
        writes.push({ apply: () => updateCollections(itemChanges) });
      }
      return writes;
    },
    reset() {
      mirror.reset();
      itemsByCollectionId.clear();
      collections.setValue([]);
    },
  };
}
