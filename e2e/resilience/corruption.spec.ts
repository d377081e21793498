import {
  SAMPLE_BARCODES,
  UNKNOWN_BARCODE,
} from '../../dev/samples/sampleBarcodes';
import {
  buildLabelResult,
  buildHistory,
  buildStorageEntries,
} from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { getButton, getVisibleText, openTab } from '../support/userActions';
import {
  fetchServerRecords,
  signInToNewAccount,
  toggleAllergenOffline,
  waitUntilSynced,
} from './accountActions';

test.use({
  phone: async ({ openPhone }, use) => {
    const storageEntries = await buildStorageEntries({
      allergens: ['milk'],
      diets: ['vegan'],
      avoidTerms: ['aspartame'],
      members: { Leo: { allergens: ['nuts'] } },
      history: buildHistory(1),
      collections: { Snacks: buildHistory(1) },
      labelResults: [buildLabelResult(UNKNOWN_BARCODE, 'Sugar, whey powder')],
    });
    const phone = await openPhone({ isPremium: true, storageEntries });
    await getVisibleText(phone.page, 'Premium').waitFor();
    await use(phone);
  },
});

/** Truncates the value of each key that matches `keyPattern`. */
async function corruptAndRestart(phone: Phone, keyPattern: RegExp) {
  // No app runs on this page, so nothing overwrites the corrupt values.
  await phone.page.goto('/setup.html');
  const keys = Object.keys(await phone.readStorageEntries()).filter(key =>
    keyPattern.test(key),
  );
  expect(keys).not.toEqual([]);
  await phone.writeStorageEntries(
    Object.fromEntries(keys.map(key => [key, '{"version":1,"val'])),
  );
  await phone.restartApp();
}

async function expectSeededData(phone: Phone) {
  const { page } = phone;
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Leo, Tree nuts')).toBeVisible();
  await expect(getVisibleText(page, 'aspartame')).toBeVisible();
  await openTab(page, 'History');
  await expect(getButton(page, /^Food 1/)).toBeVisible();
  await openTab(page, 'Collections');
  await expect(getButton(page, 'Snacks, 1 product')).toBeVisible();
  await openTab(page, 'Scan');
  await phone.scanBarcode(UNKNOWN_BARCODE);
  await expect(page.getByRole('alert')).toContainText(
    /Milk.*whey powder.*Not vegan/,
  );
}

for (const [description, keyPattern] of [
  ['records', /\/record\//],
  ['device values', /^(onboarding|entitlement|scanCounter)\//],
] as const) {
  test(`corrupt ${description} lose nothing without an account`, async ({
    phone,
  }) => {
    // Otherwise the next check would replace a lost entitlement.
    await phone.setBillingCheckFailing(true);

    await corruptAndRestart(phone, keyPattern);

    await expectSeededData(phone);
  });
}

test('corrupt records of an account are restored by sync', async ({
  phone,
}) => {
  await signInToNewAccount(phone);

  await corruptAndRestart(phone, /\/record\//);

  await expectSeededData(phone);
});

test('an unsent edit survives a corrupt session, queue and revision', async ({
  phone,
}) => {
  await signInToNewAccount(phone);
  await toggleAllergenOffline(phone, 'Sesame');

  await corruptAndRestart(
    phone,
    /(session|mutation|queueRange|syncProgress)\//,
  );

  await phone.setOffline(false);
  await openTab(phone.page, 'Profile');
  await waitUntilSynced(phone);
  expect(await fetchServerRecords(phone)).toContainEqual(
    expect.objectContaining({ allergen: 'sesame' }),
  );
});

test('a pending scan survives a corrupt list', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await getVisibleText(phone.page, 'No connection – try again').waitFor();

  await corruptAndRestart(phone, /^pendingScans\//);

  await openTab(phone.page, 'History');
  await expect(getButton(phone.page, /Pending/)).toBeVisible();
});
