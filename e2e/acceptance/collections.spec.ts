import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/userActions';

test('10: a collection is created, filled, renamed and deleted', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await openTab(page, 'Collections');
  await pressButton(page, 'Create a collection');
  await fillField(page, 'Name', 'Desayunos');
  await pressButton(page, 'Save');

  await openTab(page, 'Scan');
  await phone.scanBarcode(SAMPLE_BARCODES.oatFlakes);
  await pressButton(page, 'Add to collection');
  await page.getByRole('checkbox', { name: 'Desayunos' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Collections');
  await pressButton(page, 'Desayunos, 1 product');
  await pressButton(page, 'Rename');
  await fillField(page, 'Name', 'Meriendas');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Meriendas' })).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete collection');
  await expect(
    getVisibleText(page, 'No collections yet – create one'),
  ).toBeVisible();
});
