import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/userActions';

test('3: with milk in the profile, a product tagged with milk shows a red banner', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await openTab(page, 'Profile');
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await openTab(page, 'Scan');

  await phone.scanBarcode(SAMPLE_BARCODES.nutella);

  await expect(page.getByRole('alert')).toContainText('Milk');
  await expect(page.getByRole('alert')).toHaveCSS(
    'background-color',
    'rgb(254, 226, 226)',
  );
});

test('5: the avoid term "palma" is listed for a product with "aceite de palma"', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    isPremium: true,
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await openTab(page, 'Profile');
  await fillField(page, 'Ingredient or E-number', 'palma');
  await pressButton(page, 'Add');
  await openTab(page, 'Scan');

  await phone.scanBarcode(SAMPLE_BARCODES.palmOilNoodles);

  await expect(page.getByRole('alert').first()).toContainText(
    'Avoid “palma”: aceite de palma',
  );
});
