import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/userActions';

test('a scan without signal survives a restart, then resolves with a notice of its conflict', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    isOffline: true,
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  const { page } = phone;
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await getVisibleText(page, 'No connection – try again').waitFor();

  await phone.restartApp();
  await openTab(page, 'History');
  await expect(getButton(page, /Pending/)).toBeVisible();

  await phone.setOffline(false);
  await expect(
    page.getByRole('dialog', { name: 'Check these products' }),
  ).toContainText(/Nutella\s*Milk/);
  await pressButton(page, 'Got it');
  await expect(getButton(page, /^Nutella, Milk/)).toBeVisible();
});
