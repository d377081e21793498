import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistory, buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, pressButton } from '../support/userActions';

test('2: after five lookups, a scan opens the paywall and makes no lookup', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  for (const sampleName of [
    'nutella',
    'cola',
    'butter',
    'ketchup',
    'oatFlakes',
  ] as const) {
    await phone.scanBarcode(SAMPLE_BARCODES[sampleName]);
    await getButton(page, 'Share').waitFor();
    await pressButton(page, 'Back');
  }

  await phone.scanBarcode(SAMPLE_BARCODES.mustard);

  await expect(
    page.getByRole('dialog', { name: 'Labelight Premium' }),
  ).toContainText("You've used today's free scans");
  expect(await phone.getLookupRequestCount()).toBe(5);
});

test('4: the vegan toggle opens the paywall and stays off', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  await openTab(page, 'Profile');
  const toggle = page.getByRole('switch', {
    name: 'Vegan',
    includeHidden: true,
  });

  await toggle.click();

  await expect(
    page.getByRole('dialog', { name: 'Labelight Premium' }),
  ).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('9: of 25 history entries, 20 show with a locked row', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    storageEntries: await buildStorageEntries({ history: buildHistory(25) }),
    // Tall enough for the virtualised list to render every row.
    viewport: { width: 390, height: 3200 },
  });

  await openTab(page, 'History');

  await expect(getButton(page, /^Older scans are locked/)).toBeInViewport();
  await expect(getButton(page, /^Food \d+/)).toHaveCount(20);
});
