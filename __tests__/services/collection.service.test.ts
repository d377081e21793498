import type { Collection } from '../../src/types/userData.type';
import {
  buildItem,
  buildSummary,
  getBarcode,
  launchApp,
  launchSignedIn,
  launchTwoPhones,
  syncInOrder,
} from '../support/userData/phone';

async function launchWithBreakfast(launchPhone = launchApp) {
  const phone = await launchPhone();
  const id = await phone.collections.createCollection('Breakfast');
  await phone.collections.saveItem(id, buildItem(1));
  await phone.collections.saveItem(id, buildItem(2));
  return { ...phone, breakfast: phone.getCollections()?.[0] as Collection };
}

test('collections are null after a restart until loadAll', async () => {
  const { collections, getCollections } = await launchApp(
    await launchWithBreakfast(),
  );
  expect(getCollections()).toBeNull();
  await collections.loadAll();
  expect(getCollections()).toMatchObject([
    { name: 'Breakfast', items: [2, 1].map(buildItem) },
  ]);
});

test('lists collections oldest first, also after a rename', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  await collections.createCollection('Dinner');
  await collections.renameCollection(breakfast.id, ' Morning\n');
  expect(getCollections()).toMatchObject([
    { name: 'Morning' },
    { name: 'Dinner' },
  ]);
});

test('rejects a duplicate name before the collections are loaded', async () => {
  const { collections } = await launchApp(await launchWithBreakfast());
  await expect(collections.createCollection(' BREAKFAST ')).rejects.toThrow(
    'duplicate',
  );
});

test('a double tap creates one collection', async () => {
  const { collections, getCollections } = await launchApp();
  await Promise.allSettled([
    collections.createCollection('Snacks'),
    collections.createCollection('Snacks'),
  ]);
  expect(getCollections()).toHaveLength(1);
});

test('a rename may change only the case', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  await collections.renameCollection(breakfast.id, 'BREAKFAST');
  expect(getCollections()).toMatchObject([{ name: 'BREAKFAST' }]);
});

test('saving a product again replaces its item', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  const item = { ...buildItem(3), barcode: getBarcode(1) };
  await collections.saveItem(breakfast.id, item);
  expect(getCollections()).toMatchObject([{ items: [item, buildItem(2)] }]);
});

test('removes an item', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  await collections.removeItem(breakfast.id, getBarcode(2));
  expect(getCollections()).toMatchObject([{ items: [buildItem(1)] }]);
});

test('restores a deleted collection with its items', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  await collections.deleteCollection(breakfast.id);
  expect(getCollections()).toEqual([]);
  await collections.restoreCollection(breakfast);
  expect(getCollections()).toEqual([breakfast]);
});

test('restores the items into a new collection that has taken the name', async () => {
  const { collections, breakfast, getCollections } =
    await launchWithBreakfast();
  await collections.deleteCollection(breakfast.id);
  const id = await collections.createCollection('breakfast');
  await collections.restoreCollection(breakfast);
  expect(getCollections()).toMatchObject([{ id, items: breakfast.items }]);
});

test('rejects an item for a deleted collection', async () => {
  const { collections, breakfast } = await launchWithBreakfast();
  await collections.deleteCollection(breakfast.id);
  await expect(
    collections.saveItem(breakfast.id, buildItem(3)),
  ).rejects.toThrow(breakfast.id);
});

test('updateSummary reaches only the collections that hold the product', async () => {
  const phone = await launchWithBreakfast();
  await phone.collections.createCollection('Empty');
  const product = buildSummary({ score: 90 });

  const { collections, getCollections } = await launchApp(phone);
  await collections.updateSummary(getBarcode(1), product);
  await collections.loadAll();

  expect(getCollections()).toMatchObject([
    { items: [buildItem(2), { ...buildItem(1), product }] },
    { items: [] },
  ]);
});

test('a deletion sends the tombstones of the items before that of the collection', async () => {
  const { collections, breakfast, sync, server } =
    await launchWithBreakfast(launchSignedIn);
  await sync.syncNow();
  await collections.deleteCollection(breakfast.id);
  await sync.syncNow();

  expect(server.getRequests('PUT /sync').at(-1)?.body.mutations).toMatchObject([
    { record: { type: 'collectionItem', deleted: true } },
    { record: { type: 'collectionItem', deleted: true } },
    { record: { type: 'collection', deleted: true } },
  ]);
});

test('shows an item that sync delivers before its collection', async () => {
  const [first, second] = await launchTwoPhones();
  first.server.pageSize = 1;
  const id = await first.collections.createCollection('Snacks');
  await first.collections.saveItem(id, buildItem(1));
  await first.collections.renameCollection(id, 'Treats');

  await second.collections.loadAll();
  await syncInOrder(first, second);
  expect(second.getCollections()).toMatchObject([
    { name: 'Treats', items: [buildItem(1)] },
  ]);
});
