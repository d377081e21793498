import { FakeBilling } from '../../dev/FakeBilling';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { createObservable } from '../../src/helpers/observable.helper';
import { createEntitlementService } from '../../src/services/entitlement.service';
import { createDeviceStores } from '../../src/storage/deviceStores';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function startService(storage = new MemoryStorage()) {
  const billing = new FakeBilling(storage);
  const service = await createEntitlementService({
    billing,
    store: createDeviceStores(storage).entitlement,
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    onWriteFailure: jest.fn(),
  });
  const stopService = service.start();
  await jest.advanceTimersByTimeAsync(0);
  const isPremium = () => service.entitlement.getValue().isPremium;
  return { storage, billing, service, stopService, isPremium };
}

async function startSubscriberWithFailingCheck() {
  const context = await startService();
  await context.service.purchasePlan('monthly');
  await context.billing.setCheckFailing(true);
  return context;
}

test('a first purchase starts the trial', async () => {
  const { service } = await startService();
  await service.purchasePlan('yearly');
  expect(service.entitlement.getValue()).toMatchObject({
    isPremium: true,
    plan: 'yearly',
    trialActive: true,
  });
});

test.each(['refused', 'cancelled'] as const)(
  'a %s purchase grants nothing',
  async outcome => {
    const { billing, service, isPremium } = await startService();
    await billing.setPurchaseOutcome(outcome);

    expect(await service.purchasePlan('monthly')).toBe(outcome);
    expect(isPremium()).toBe(false);
  },
);

test('Premium ends at its expiry while the app stays open', async () => {
  const { service, isPremium } = await startService();
  await service.purchasePlan('monthly');

  await jest.advanceTimersByTimeAsync(31 * 24 * HOUR_MS - 1000);
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isPremium()).toBe(false);
});

test('the last entitlement holds for 24 hours of failed checks', async () => {
  const { isPremium } = await startSubscriberWithFailingCheck();

  await jest.advanceTimersByTimeAsync(24 * HOUR_MS - 1000);
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isPremium()).toBe(false);
});

test.each([
  [23, true],
  [25, false],
])(
  'after a restart %i hours later with a failed check, isPremium is %s',
  async (hourCount, expected) => {
    const { storage, stopService } = await startSubscriberWithFailingCheck();
    stopService();
    jest.advanceTimersByTime(hourCount * HOUR_MS);

    expect((await startService(storage)).isPremium()).toBe(expected);
  },
);

test('Premium returns when a check succeeds again', async () => {
  const { billing, isPremium } = await startSubscriberWithFailingCheck();
  await jest.advanceTimersByTimeAsync(30 * HOUR_MS);

  await billing.setCheckFailing(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(isPremium()).toBe(true);
});

test('a slow check that began before a purchase does not undo it', async () => {
  const { billing, service, isPremium } = await startService();
  const freeEntitlement = await billing.getEntitlement();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(freeEntitlement), 5000),
        ),
    );
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await service.purchasePlan('monthly');
  await jest.advanceTimersByTimeAsync(5000);

  expect(isPremium()).toBe(true);
});
