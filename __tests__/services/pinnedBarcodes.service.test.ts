import { buildLabelResult } from '../../dev/storageSeed';
import {
  buildEntry,
  buildItem,
  getBarcode,
  launchApp,
} from '../support/userData/phone';

async function restartWithPinnedProducts() {
  const phone = await launchApp();
  const collectionId = await phone.collections.createCollection('Snacks');
  await phone.collections.saveItem(collectionId, buildItem(1));
  await phone.labelResults.saveResult(buildLabelResult(getBarcode(2), 'Oats'));
  await phone.history.saveEntry(buildEntry(3));
  return { ...(await launchApp(phone)), collectionId };
}

test('pins collection items and label results, but not history entries', async () => {
  const { getPinnedBarcodes } = await restartWithPinnedProducts();
  expect(await getPinnedBarcodes()).toEqual(new Set([1, 2].map(getBarcode)));
});

test('a later call reflects removals', async () => {
  const phone = await restartWithPinnedProducts();
  await phone.getPinnedBarcodes();
  await phone.collections.removeItem(phone.collectionId, getBarcode(1));
  await phone.labelResults.deleteResult(getBarcode(2));
  expect(await phone.getPinnedBarcodes()).toEqual(new Set());
});

test('a second call reads nothing', async () => {
  const { getPinnedBarcodes, storage } = await restartWithPinnedProducts();
  await getPinnedBarcodes();
  expect(await storage.measureUsage(getPinnedBarcodes)).toMatchObject({
    readBytes: 0,
    keyListingCount: 0,
  });
});
