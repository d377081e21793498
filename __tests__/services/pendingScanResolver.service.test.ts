import { createPendingScanResolver } from '../../src/services/pendingScanResolver.service';
import { buildScan, createScanServices } from '../support/createScanServices';

const YESTERDAY = new Date('2027-01-09T12:00');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00') }));
afterEach(() => jest.useRealTimers());

async function startOfflineResolver({
  scanCount = 1,
  isPremium = false,
  scannedAt = new Date(),
}) {
  const services = await createScanServices();
  services.isOnline.setValue(false);
  services.entitlement.setValue({ isPremium });
  for (let number = 1; number <= scanCount; number += 1) {
    await services.pendingScans.saveScan({
      ...buildScan(number, scannedAt),
      status: 'waiting',
    });
  }
  const onResolved = jest.fn();
  createPendingScanResolver(services).start(onResolved);

  async function restoreConnection() {
    services.isOnline.setValue(true);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...services, onResolved, restoreConnection };
}

test('a pending scan moves to the history when the connection returns', async () => {
  const { restoreConnection, getPendingScans, getEntries } =
    await startOfflineResolver({});
  await restoreConnection();
  expect(getPendingScans()).toEqual([]);
  expect(getEntries()).toHaveLength(1);
});

test('the resolved products are reported together', async () => {
  const { restoreConnection, onResolved } = await startOfflineResolver({
    scanCount: 2,
  });
  await restoreConnection();
  expect(onResolved.mock.calls).toEqual([
    [{ products: [expect.anything(), expect.anything()], overLimitCount: 0 }],
  ]);
});

test('scans beyond the daily limit stay pending', async () => {
  const { restoreConnection, getPendingScans, lookupProduct } =
    await startOfflineResolver({ scanCount: 7 });
  await restoreConnection();
  expect(lookupProduct).toHaveBeenCalledTimes(5);
  expect(getPendingScans()).toHaveLength(2);
});

test('at most seven scans are looked up each minute', async () => {
  const { restoreConnection, lookupProduct } = await startOfflineResolver({
    scanCount: 20,
    isPremium: true,
  });
  await restoreConnection();
  expect(lookupProduct).toHaveBeenCalledTimes(7);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(lookupProduct).toHaveBeenCalledTimes(14);
});

test("a free user's scan from an earlier day is not looked up", async () => {
  const { restoreConnection, lookupProduct } = await startOfflineResolver({
    scannedAt: YESTERDAY,
  });
  await restoreConnection();
  expect(lookupProduct).not.toHaveBeenCalled();
});

test("a Premium user's scan from an earlier day resolves with its own time", async () => {
  const { restoreConnection, getEntries } = await startOfflineResolver({
    scannedAt: YESTERDAY,
    isPremium: true,
  });
  await restoreConnection();
  expect(getEntries()).toMatchObject([{ scannedAt: YESTERDAY.toISOString() }]);
});

test('a code that no database has stays listed as not found', async () => {
  const { restoreConnection, lookupProduct, getPendingScans } =
    await startOfflineResolver({});
  lookupProduct.mockResolvedValue({ status: 'not_found' });
  await restoreConnection();
  expect(getPendingScans()).toMatchObject([{ status: 'not_found' }]);
});

test('a provider failure is retried a minute later', async () => {
  const { restoreConnection, lookupProduct, getPendingScans } =
    await startOfflineResolver({});
  lookupProduct.mockResolvedValueOnce({ status: 'failed', cause: 'provider' });
  await restoreConnection();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getPendingScans()).toEqual([]);
});

test('a scan that could not be stored reaches the history later, and counts once', async () => {
  const { restoreConnection, storage, getEntries, getRemainingCount } =
    await startOfflineResolver({});
  storage.isWriteFailing = true;
  await restoreConnection();

  storage.isWriteFailing = false;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getEntries()).toHaveLength(1);
  expect(getRemainingCount()).toBe(4);
});

test('a scan that is erased during its lookup does not reach the history', async () => {
  const { restoreConnection, pendingScans, getEntries } =
    await startOfflineResolver({});

  await Promise.all([restoreConnection(), pendingScans.removeAllScans()]);

  expect(getEntries()).toEqual([]);
});
