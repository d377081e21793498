import { v4 as createUuid } from 'uuid';
import {
  assertValid,
  assertValidRename,
  getNameKey,
  normalizeInput,
  validateCollectionName,
} from '../helpers/validation.helper';
import { createCollectionIndex } from '../storage/userData/collectionIndex';
import { getNextCreatedAt } from '../storage/userData/recordOrder';
import {
  replaceSummaries,
  toStoredSummary,
} from '../storage/userData/storedSummary';
import type { UserDatabase } from '../storage/userData/userDatabase';
import {
  filterByType,
  isLive,
  toTimestamp,
  toTombstone,
  type RecordDraft,
} from '../storage/userData/userRecord';
import type {
  Collection,
  CollectionItem,
  CollectionService,
} from '../types/userData.type';

function toCollectionDraft({
  id,
  name,
  createdAt,
}: Omit<Collection, 'items'>): RecordDraft {
  return {
    type: 'collection',
    id,
    name: normalizeInput(name),
    createdAt,
    deleted: false,
  };
}

function toItemDraft(collectionId: string, item: CollectionItem): RecordDraft {
  return {
    type: 'collectionItem',
    collectionId,
    barcode: item.barcode,
    addedAt: toTimestamp(item.addedAt),
    product: toStoredSummary(item.product),
    deleted: false,
  };
}

function getCollection(
  collections: readonly Collection[],
  collectionId: string,
): Collection {
  const collection = collections.find(({ id }) => id === collectionId);
  if (collection) return collection;
  throw new Error(`No collection has collectionId ${collectionId}`);
}

function getNames(collections: readonly Collection[]): string[] {
  return collections.map(({ name }) => name);
}

export function createCollectionService(
  database: UserDatabase,
): CollectionService {
  const index = createCollectionIndex(database);
  database.addIndex(index);

  function editCollections(
    buildDrafts: (collections: readonly Collection[]) => RecordDraft[],
  ): Promise<void> {
    return database.editRecords(async () =>
      buildDrafts(await index.loadCollections()),
    );
  }

  return {
    collections: index.collections,
    async loadAll() {
      await database.runExclusive(index.loadCollections);
    },

    async createCollection(name) {
      const id = createUuid();
      await editCollections(others => {
        assertValid('name', validateCollectionName(name, getNames(others)));
        const createdAt = getNextCreatedAt(others, database.getTime());
        return [toCollectionDraft({ id, name, createdAt })];
      });
      return id;
    },

    renameCollection: (collectionId, name) =>
      editCollections(collections => {
        const collection = getCollection(collections, collectionId);
        const others = collections.filter(other => other !== collection);
        assertValidRename(validateCollectionName(name, getNames(others)));
        return [toCollectionDraft({ ...collection, name })];
      }),

    // The collection comes last, because the server keeps one that has a live item.
    deleteCollection: collectionId =>
      editCollections(collections => {
        const collection = collections.find(({ id }) => id === collectionId);
        if (!collection) return [];
        return [
          ...collection.items.map(item => toItemDraft(collectionId, item)),
          toCollectionDraft(collection),
        ].map(toTombstone);
      }),

    restoreCollection: collection =>
      editCollections(collections => {
        // A collection that has taken the name in the meantime receives the items.
        const nameKey = getNameKey(collection.name);
        const existing = collections.find(
          ({ name }) => getNameKey(name) === nameKey,
        );
        const { id } = existing ?? collection;
        const items = collection.items.map(item => toItemDraft(id, item));
        return existing ? items : [toCollectionDraft(collection), ...items];
      }),

    saveItem: (collectionId, item) =>
      editCollections(collections => [
        toItemDraft(getCollection(collections, collectionId).id, item),
      ]),

    updateSummary: (barcode, product) =>
      database.amendRecords(async () => {
        const versions = await database.records.readVersions(
          (await index.loadCollectionIds()).map(collectionId => ({
            type: 'collectionItem',
            collectionId,
            barcode,
          })),
        );
        const items = filterByType([...versions.values()], 'collectionItem');
        return replaceSummaries(items.filter(isLive), product);
      }),

    removeItem: (collectionId, barcode) =>
      database.editRecords(async () => {
        const item = await database.records.readLive({
          type: 'collectionItem',
          collectionId,
          barcode,
        });
        return item ? [toTombstone(item)] : [];
      }),
  };
}
