import { buildLabelResult } from '../../dev/storageSeed';
import {
  buildScan,
  CONNECTION_FAILURE,
  createScanServices,
} from '../support/createScanServices';
import { buildSummary } from '../support/userData/phone';

test('a found product is counted', async () => {
  const { scans, getRemainingCount } = await createScanServices();
  await scans.scanProduct(buildScan(1));
  expect(getRemainingCount()).toBe(4);
});

test.each([{ status: 'not_found' } as const, CONNECTION_FAILURE])(
  'a lookup with status $status is not counted',
  async result => {
    const { scans, lookupProduct, getRemainingCount } =
      await createScanServices();
    lookupProduct.mockResolvedValue(result);
    await scans.scanProduct(buildScan(1));
    expect(getRemainingCount()).toBe(5);
  },
);

test('no lookup is made past the daily limit', async () => {
  const { scans, lookupProduct } = await createScanServices();
  for (const number of [1, 2, 3, 4, 5])
    await scans.scanProduct(buildScan(number));

  expect(await scans.scanProduct(buildScan(6))).toEqual({
    status: 'limit_reached',
  });
  expect(lookupProduct).toHaveBeenCalledTimes(5);
});

test('concurrent lookups of one scan count once', async () => {
  const { scans, getRemainingCount } = await createScanServices();
  const scan = buildScan(1);
  await Promise.all([scans.scanProduct(scan), scans.scanProduct(scan)]);
  expect(getRemainingCount()).toBe(4);
});

test('a rescan updates the time of the one history entry', async () => {
  const { scans, getEntries } = await createScanServices();
  await scans.scanProduct(buildScan(1, new Date('2027-01-05T10:00:00Z')));
  await scans.scanProduct(buildScan(1, new Date('2027-01-06T10:00:00Z')));
  expect(getEntries()).toMatchObject([
    { scannedAt: '2027-01-06T10:00:00.000Z' },
  ]);
});

test('opening a product is neither counted nor added to the history', async () => {
  const { scans, getRemainingCount, getEntries } = await createScanServices();
  await scans.openProduct(buildScan(1).barcode);
  expect(getRemainingCount()).toBe(5);
  expect(getEntries()).toEqual([]);
});

test('a failed write is reported and does not withhold the verdict', async () => {
  const { scans, storage, onWriteFailure } = await createScanServices();
  storage.isWriteFailing = true;

  expect(await scans.scanProduct(buildScan(1))).toMatchObject({
    status: 'found',
  });
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
});

test('a label result is found by the next scan of its code', async () => {
  const { scans, labelResults, lookupProduct } = await createScanServices();
  const scan = buildScan(1);
  lookupProduct.mockResolvedValue({ status: 'not_found' });
  await labelResults.saveResult(buildLabelResult(scan.barcode.code, 'Oats'));

  expect(await scans.scanProduct(scan)).toMatchObject({
    product: { source: 'ai_label', ingredientsText: 'Oats' },
  });
});

test('a failed lookup is still pending after a restart', async () => {
  const { scans, lookupProduct, storage } = await createScanServices();
  const scan = buildScan(1);
  lookupProduct.mockResolvedValue(CONNECTION_FAILURE);
  await scans.scanProduct(scan);

  expect((await createScanServices(storage)).getPendingScans()).toEqual([
    { ...scan, status: 'waiting' },
  ]);
});

test('a full pending list keeps its scans and refuses a new one', async () => {
  const { scans, lookupProduct, pendingScans, getPendingScans } =
    await createScanServices();
  lookupProduct.mockResolvedValue(CONNECTION_FAILURE);
  for (let number = 1; number <= 101; number += 1)
    await scans.scanProduct(buildScan(number));

  expect(getPendingScans()).toHaveLength(100);
  expect(pendingScans.findScan(buildScan(101).barcode.code)).toBeUndefined();
});

test('an abandoned scan is not counted', async () => {
  const { scans, getRemainingCount } = await createScanServices();
  await scans.scanProduct(buildScan(1), AbortSignal.abort());
  expect(getRemainingCount()).toBe(5);
});

test('a corrupt value loses no pending scan', async () => {
  const { scans, lookupProduct, storage } = await createScanServices();
  lookupProduct.mockResolvedValue(CONNECTION_FAILURE);
  await scans.scanProduct(buildScan(1));
  await scans.scanProduct(buildScan(2));

  storage.entries.set('pendingScans/current', '{"version":1,"val');

  expect((await createScanServices(storage)).getPendingScans()).toHaveLength(2);
});

describe('a failed lookup of a product with a label result', () => {
  const scan = buildScan(1, new Date('2027-01-05T10:00:00Z'));

  async function createServicesWithLabelResult() {
    const services = await createScanServices();
    const barcode = scan.barcode.code;
    await services.history.saveEntry({
      ...scan,
      barcode,
      product: buildSummary({ name: 'Oat drink' }),
    });
    await services.labelResults.saveResult(buildLabelResult(barcode, 'Oats'));
    services.lookupProduct.mockResolvedValue(CONNECTION_FAILURE);
    return services;
  }

  test('is marked as not refreshed', async () => {
    const { scans } = await createServicesWithLabelResult();
    expect(await scans.scanProduct(buildScan(1))).toMatchObject({
      hasRefreshFailed: true,
    });
  });

  test('is counted although its lookup is aborted', async () => {
    const { scans, getRemainingCount } = await createServicesWithLabelResult();
    await scans.scanProduct(buildScan(1), AbortSignal.abort());
    expect(getRemainingCount()).toBe(4);
  });

  test('keeps the name in the history when it is opened', async () => {
    const { scans, getEntries } = await createServicesWithLabelResult();
    await scans.openProduct(scan.barcode);
    await new Promise(setImmediate);
    expect(getEntries()).toMatchObject([{ product: { name: 'Oat drink' } }]);
  });

  test('keeps the name in the history when it is scanned again', async () => {
    const { scans, getEntries } = await createServicesWithLabelResult();
    await scans.scanProduct(buildScan(1));
    expect(getEntries()).toMatchObject([{ product: { name: 'Oat drink' } }]);
  });
});
