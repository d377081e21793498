import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton } from '../support/userActions';

test('a scan that gets truncated JSON names the provider, and alerts by itself a minute later', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    time: new Date('2027-01-05T12:00:00'),
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  const { page } = phone;

  await phone.setProviderFaults({ food: 'truncated_json' });
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);
  await expect(
    getVisibleText(page, /^The product database isn't answering/),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await phone.setProviderFaults({});
  await page.clock.fastForward('01:00');
  await expect(
    page.getByRole('dialog', { name: 'Check these products' }),
  ).toContainText(/Nutella\s*Milk/);
});
