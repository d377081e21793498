import {
  buildEntry,
  buildSummary,
  getBarcode,
  launchApp,
  launchSignedIn,
  launchTwoPhones,
  saveEntries,
  syncInOrder,
} from '../support/userData/phone';

async function restartWithEntries(entryCount: number) {
  const phone = await launchApp();
  await saveEntries(phone, entryCount);
  return launchApp(phone);
}

function listBarcodesDescending(firstIndex: number, count: number) {
  return Array.from({ length: count }, (_, offset) =>
    getBarcode(firstIndex - offset),
  );
}

test('lists entries newest first, whatever the order of saving', async () => {
  const { history, getHistory } = await launchApp();
  for (const index of [2, 3, 1]) await history.saveEntry(buildEntry(index));
  expect(getHistory().entries).toEqual([3, 2, 1].map(buildEntry));
});

test('a rescan moves the entry to the top without a duplicate', async () => {
  const { history, getBarcodes } = await restartWithEntries(3);
  await history.saveEntry({ ...buildEntry(9), barcode: getBarcode(0) });
  expect(getBarcodes()).toEqual([0, 2, 1].map(getBarcode));
});

test('undoing a deletion returns the entry to its position', async () => {
  const { history, getBarcodes } = await restartWithEntries(3);
  await history.deleteEntry(getBarcode(1));
  expect(getBarcodes()).toEqual([2, 0].map(getBarcode));
  await history.saveEntry(buildEntry(1));
  expect(getBarcodes()).toEqual([2, 1, 0].map(getBarcode));
});

test('a short history is complete at start-up', async () => {
  const { getHistory } = await restartWithEntries(20);
  expect(getHistory().isComplete).toBe(true);
});

describe('a long history', () => {
  test('starts with only its newest entries', async () => {
    const { getHistory, getBarcodes } = await restartWithEntries(100);
    expect(getHistory().isComplete).toBe(false);
    expect(getBarcodes()).toEqual(listBarcodesDescending(99, 25));
  });

  test('is complete after loadAll, including a scan made during it', async () => {
    const { history, getHistory, getBarcodes } = await restartWithEntries(100);
    await Promise.all([history.loadAll(), history.saveEntry(buildEntry(100))]);
    expect(getHistory().isComplete).toBe(true);
    expect(getBarcodes()).toEqual(listBarcodesDescending(100, 101));
  });

  test('has its 21 newest entries after each deletion and restart', async () => {
    let phone = await restartWithEntries(60);
    for (let index = 59; index > 25; index--) {
      await phone.history.deleteEntry(getBarcode(index));
      phone = await launchApp(phone);
      expect(phone.getBarcodes().slice(0, 21)).toEqual(
        listBarcodesDescending(index - 1, 21),
      );
    }
  });

  test('does not list an old entry before the entries that precede it are loaded', async () => {
    const { history, getBarcodes } = await restartWithEntries(100);
    await history.saveEntry(buildEntry(3));
    expect(getBarcodes()).not.toContain(getBarcode(3));
  });
});

describe('updateSummary', () => {
  const renamed = buildSummary({ name: 'Oat drink, barista' });

  test('changes an entry that is not loaded, and keeps its time', async () => {
    const { history, getHistory } = await restartWithEntries(100);
    await history.updateSummary(getBarcode(0), renamed);
    await history.loadAll();
    expect(getHistory().entries.at(-1)).toEqual({
      ...buildEntry(0),
      product: renamed,
    });
  });

  test('does not restore a deleted entry', async () => {
    const { history, getBarcodes } = await launchSignedIn();
    await history.saveEntry(buildEntry(0));
    await history.deleteEntry(getBarcode(0));
    await history.updateSummary(getBarcode(0), renamed);
    expect(getBarcodes()).toEqual([]);
  });

  test('does not undo an earlier deletion on another phone', async () => {
    const [first, second] = await launchTwoPhones();
    await first.history.saveEntry(buildEntry(0));
    await syncInOrder(first, second);
    await first.history.deleteEntry(getBarcode(0));
    await second.history.updateSummary(getBarcode(0), renamed);
    await syncInOrder(first, second);
    expect(second.getBarcodes()).toEqual([]);
  });

  test('writes nothing when the summary is unchanged', async () => {
    const { history, storage } = await restartWithEntries(1);
    const usage = await storage.measureUsage(() =>
      history.updateSummary(getBarcode(0), buildSummary()),
    );
    expect(usage.setManyCount).toBe(0);
  });
});

test("fits a summary to the server's limits", async () => {
  const { history, getHistory } = await launchApp();
  const product = buildSummary({
    name: '🥜'.repeat(400),
    brand: 'Nut\0Co',
    imageUrl: `https://images.example.test/${'a'.repeat(1000)}`,
    additives: Array(120).fill('E322'),
  });
  await history.saveEntry({ ...buildEntry(0), product });

  expect(getHistory().entries[0]?.product).toMatchObject({
    name: '🥜'.repeat(300),
    brand: 'Nut Co',
    imageUrl: null,
    additives: Array(100).fill('E322'),
  });
});
