import { MemoryStorage } from '../../dev/MemoryStorage';
import { createObservable } from '../../src/helpers/observable.helper';
import { createCalendarService } from '../../src/services/calendar.service';
import { createScanQuotaService } from '../../src/services/scanQuota.service';
import { createDeviceStores } from '../../src/storage/deviceStores';

const HOUR_MS = 3_600_000;

afterEach(() => jest.useRealTimers());

async function startQuota(localTime: string, storage = new MemoryStorage()) {
  jest.useFakeTimers({ now: new Date(localTime) });
  const isForeground = createObservable(true);
  const entitlement = createObservable({ isPremium: false });
  const calendar = createCalendarService(isForeground);
  calendar.start();
  const quota = await createScanQuotaService({
    store: createDeviceStores(storage).scanCounter,
    today: calendar.today,
    entitlement,
  });
  return {
    quota,
    storage,
    entitlement,
    isForeground,
    getRemainingCount: quota.remainingScanCount.getValue,
  };
}

test('each scan uses one of five', async () => {
  const { quota, getRemainingCount } = await startQuota('2027-01-10T12:00');
  await Promise.all([quota.countScan(), quota.countScan()]);
  expect(getRemainingCount()).toBe(3);
});

test('Premium has no limit', async () => {
  const { entitlement, getRemainingCount } =
    await startQuota('2027-01-10T12:00');
  entitlement.setValue({ isPremium: true });
  expect(getRemainingCount()).toBe(Infinity);
});

test('the count survives a restart', async () => {
  const { quota, storage } = await startQuota('2027-01-10T12:00');
  await quota.countScan();
  expect(
    (await startQuota('2027-01-10T18:00', storage)).getRemainingCount(),
  ).toBe(4);
});

// jest.config.js sets the time zone to Europe/Madrid.
test.each([
  ['an ordinary day', '2027-01-10T00:00', 24],
  ['the day that daylight saving starts', '2027-03-28T00:00', 23],
  ['the day that daylight saving ends', '2027-10-31T00:00', 25],
])(
  'the count resets at the local midnight that ends %s',
  async (_description, startOfDay, hourCount) => {
    const { quota, getRemainingCount } = await startQuota(startOfDay);
    await quota.countScan();

    jest.advanceTimersByTime(hourCount * HOUR_MS - 1);
    expect(getRemainingCount()).toBe(4);
    jest.advanceTimersByTime(1);
    expect(getRemainingCount()).toBe(5);
  },
);

test('the count resets when the app returns to the foreground on a later day', async () => {
  const { quota, isForeground, getRemainingCount } =
    await startQuota('2027-01-10T12:00');
  await quota.countScan();

  isForeground.setValue(false);
  jest.setSystemTime(new Date('2027-01-11T08:00'));
  isForeground.setValue(true);

  expect(getRemainingCount()).toBe(5);
});
