import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { getButton, pressButton } from '../support/userActions';

test('a food found by name opens and counts as a scan', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('nutella');
  await page.keyboard.press('Enter');

  await pressButton(page, /^Nutella/);

  await expect(
    page.getByRole('heading', { name: 'Ultra-processed' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, '4 scans left today')).toBeVisible();
});
