import { readFile } from 'node:fs/promises';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistoryEntry, buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/userActions';

test('a verdict is shared as text', async ({ openPhone }) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  await phone.scanBarcode(SAMPLE_BARCODES.nutella);

  await pressButton(phone.page, 'Share');

  expect(JSON.stringify(await phone.listSharedItems())).toContain(
    'Score 25 out of 100',
  );
});

test('the exported file holds the history and the collections, with formulas as text', async ({
  openPhone,
}) => {
  const entry = buildHistoryEntry(1, { name: '=Crème' });
  const { page } = await openPhone({
    storageEntries: await buildStorageEntries({
      history: [entry],
      collections: { Desayunos: [entry] },
    }),
  });
  await openTab(page, 'Profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export as CSV/),
  ]);

  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual(
    [
      expect.stringMatching(/^\uFEFFList,/),
      expect.stringMatching(/^History,.*,"'=Crème",/),
      expect.stringMatching(/^Collections,Desayunos,.*,"'=Crème",/),
    ],
  );
});
