import { UNKNOWN_BARCODE } from '../../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { createEmailAddress } from '../support/signInCodes';
import { getVisibleText, pressButton, signIn } from '../support/userActions';

test('6: for a free user, "Photograph ingredients" opens the paywall', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await phone.scanBarcode(UNKNOWN_BARCODE);
  await expect(getVisibleText(page, 'Product not found')).toBeVisible();

  await pressButton(page, 'Photograph ingredients');

  await expect(
    page.getByRole('dialog', { name: 'Labelight Premium' }),
  ).toBeVisible();
});

test('7: a label photo, read by the real engine, gives an AI estimate with conflicts', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    isPremium: true,
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  const { page } = phone;
  await phone.setLabelText([
    'Ingredients: rye flour, sugar,',
    'whey powder, sunflower oil, salt.',
  ]);
  await phone.scanBarcode(UNKNOWN_BARCODE);
  await pressButton(page, 'Photograph ingredients');
  await signIn(phone, createEmailAddress());

  await pressButton(page, 'Take photo');
  await pressButton(page, 'Send');

  await expect(getVisibleText(page, 'AI estimate')).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByRole('alert')).toContainText('Milk: whey powder');
});
