import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/userActions';

test('a second scanned food appears beside the first, with the better values marked', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  const { page } = phone;
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await pressButton(page, 'Compare');

  await phone.scanBarcode(SAMPLE_BARCODES.oatFlakes);

  await expect(
    page.getByLabel('Alerts, Nutella: Milk', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByLabel('Score, Nutella: 25', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByLabel('Score, Copos de avena: 100, better'),
  ).toBeVisible();
});
