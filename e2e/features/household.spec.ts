import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/userActions';

test('one scan checks everyone and says whom each conflict affects', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  const { page } = phone;
  await openTab(page, 'Profile');
  await pressButton(page, 'Add a person');
  await fillField(page, 'Name', 'Leo');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Leo' }).waitFor();
  await page.getByRole('checkbox', { name: 'Tree nuts' }).click();
  await openTab(page, 'Scan');

  await phone.scanBarcode(SAMPLE_BARCODES.nutella);

  await expect(page.getByRole('alert')).toContainText('Milk (affects you)');
  await expect(page.getByRole('alert')).toContainText(
    'Tree nuts (affects Leo)',
  );
});
