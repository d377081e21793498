import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { getButton, pressButton } from '../support/userActions';

test('a code seen in 100 frames causes one lookup, also after returning from Product', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;

  await phone.showBarcode(SAMPLE_BARCODES.nutella);
  await getButton(page, 'Share').waitFor();
  await pressButton(page, 'Back');
  await phone.emitFrames(SAMPLE_BARCODES.nutella, 100);

  await expect(getButton(page, '4 scans left today')).toBeVisible();
  expect(await phone.getLookupRequestCount()).toBe(1);
});

test('the alert and the verdict show without scrolling on a small phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    viewport: { width: 320, height: 568 },
    storageEntries: await buildStorageEntries({
      allergens: ['milk', 'nuts', 'gluten', 'soy'],
    }),
  });

  await phone.scanBarcode(SAMPLE_BARCODES.longName);

  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(
    phone.page.getByRole('heading', { name: 'Ultra-processed' }),
  ).toBeInViewport({ ratio: 1 });
});
