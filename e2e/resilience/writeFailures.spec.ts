import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { getVisibleText, openTab } from '../support/userActions';
import {
  fetchServerRecords,
  getAllergen,
  RETRYING_STATUS,
  signInToNewAccount,
  toggleAllergenOffline,
  waitUntilSynced,
} from './accountActions';

const SAVE_FAILURE = /^Couldn't save on this phone/;

test.use({
  phone: async ({ openPhone }, use) => {
    const storageEntries = await buildStorageEntries({ allergens: ['milk'] });
    await use(await openPhone({ storageEntries }));
  },
});

test('an allergen that cannot be stored is reported and stays unchecked', async ({
  phone,
}) => {
  await openTab(phone.page, 'Profile');

  await phone.setStorageFailing(true);
  await getAllergen(phone, 'Sesame').click();
  await expect(getVisibleText(phone.page, SAVE_FAILURE)).toBeVisible();
  await expect(getAllergen(phone, 'Sesame')).not.toBeChecked();

  await phone.setStorageFailing(false);
  await getAllergen(phone, 'Sesame').click();
  await expect(getAllergen(phone, 'Sesame')).toBeChecked();
});

test('the app starts and a scan alerts while no write succeeds', async ({
  phone,
}) => {
  await phone.setStorageFailing(true);
  await phone.restartApp();

  await phone.scanBarcode(SAMPLE_BARCODES.nutella);

  await expect(getVisibleText(phone.page, SAVE_FAILURE)).toBeVisible();
  await expect.poll(() => phone.getPulseCount()).toBe(1);
});

test('a sync that cannot store its progress finishes once writes succeed', async ({
  phone,
}) => {
  await signInToNewAccount(phone);
  await toggleAllergenOffline(phone, 'Sesame');

  await phone.updateSettings({ isStorageFailing: true, isOffline: false });
  await expect(getVisibleText(phone.page, RETRYING_STATUS)).toBeVisible();

  await phone.setStorageFailing(false);
  await waitUntilSynced(phone);
  expect(await fetchServerRecords(phone)).toMatchObject([
    { allergen: 'milk' },
    { allergen: 'sesame' },
  ]);
});
