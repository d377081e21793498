import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/userActions';

test('1: a NOVA 4 product on a fresh install is red, scores below 40 and enters History', async ({
  openPhone,
}) => {
  const phone = await openPhone({ cameraState: 'prompt_grants' });
  const { page } = phone;
  await completeOnboarding(page);

  await phone.scanBarcode(SAMPLE_BARCODES.nutella);

  await expect(
    page.getByRole('heading', { name: 'Ultra-processed' }),
  ).toHaveCSS('color', 'rgb(248, 113, 113)');
  await expect(
    page.getByRole('img', { name: 'Score 25 out of 100' }),
  ).toBeInViewport();
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getButton(page, /\/100/)).toHaveCount(1);
});

test('8: offline, a viewed product opens from the cache and a new one asks to retry', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await expect(page.getByRole('heading', { name: 'Nutella' })).toBeVisible();
  await phone.setOffline(true);
  await phone.restartApp();

  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await expect(page.getByRole('heading', { name: 'Nutella' })).toBeVisible();

  await pressButton(page, 'Back');
  await phone.scanBarcode(SAMPLE_BARCODES.cola);
  await expect(getVisibleText(page, 'No connection – try again')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('11: a shampoo with sodium lauryl sulfate shows Sulfates and no score', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });

  await phone.scanBarcode(SAMPLE_BARCODES.shampoo);

  await expect(
    phone.page.getByRole('heading', { name: 'Sulfates' }),
  ).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /score/i })).toHaveCount(0);
});

test('12: with the camera denied, a typed 13-digit code opens Product', async ({
  openPhone,
}) => {
  const phone = await openPhone({ cameraState: 'prompt_denies' });
  const { page } = phone;
  await completeOnboarding(page);
  await expect(
    getVisibleText(page, /needs the camera to read barcodes/),
  ).toBeVisible();
  await pressButton(page, 'Open settings');
  expect(await phone.getSettingsOpenCount()).toBe(1);

  await fillField(page, 'Barcode number', SAMPLE_BARCODES.nutella);
  await pressButton(page, 'Look up');

  await expect(page.getByRole('heading', { name: 'Nutella' })).toBeVisible();
});
