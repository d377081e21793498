import { FakeBilling } from '../../dev/FakeBilling';
import { MemoryStorage } from '../../dev/MemoryStorage';
import type { Entitlement, EntitlementApi } from '../../src/types/billing.type';

const NOW = '2027-03-10T12:00:00.000Z';
const FREE: Entitlement = {
  isPremium: false,
  plan: 'none',
  trialActive: false,
  expiresAt: null,
  checkedAt: NOW,
};
const GRANTED: Entitlement = { ...FREE, isPremium: true };

class FakeEntitlementApi implements EntitlementApi {
  /** `null` while signed out. */
  entitlement: Entitlement | null = null;
  isDown = false;
  receipts: unknown[] = [];
  listeners = new Set<() => void>();

  async fetchEntitlement() {
    if (this.isDown) throw new Error('Network Error');
    return this.entitlement;
  }

  async submitReceipt(receipt: string) {
    if (!(await this.fetchEntitlement())) return null;
    const { issuer, ...subscription } = JSON.parse(receipt);
    const isPremium = Date.parse(subscription.expiresAt) > Date.now();
    this.receipts.push({ issuer, ...subscription });
    this.entitlement = isPremium ? { ...GRANTED, ...subscription } : FREE;
    this.listeners.forEach(listener => listener());
    return this.entitlement;
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

function createBilling(serverEntitlement: Entitlement | null = null) {
  const storage = new MemoryStorage();
  const server = new FakeEntitlementApi();
  server.entitlement = serverEntitlement;
  return { storage, server, billing: new FakeBilling(storage, server) };
}

async function isPremium(billing: FakeBilling) {
  return (await billing.getEntitlement()).isPremium;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('the store', () => {
  it('gives the first month free once', async () => {
    const { billing } = createBilling();
    const firstPurchase = await billing.purchase('yearly');
    await billing.expireSubscription();

    expect(firstPurchase).toMatchObject({ entitlement: { trialActive: true } });
    expect(await billing.getPlans()).toMatchObject([
      { id: 'monthly', isTrialEligible: false },
      { id: 'yearly', isTrialEligible: false },
    ]);
    expect(await billing.purchase('yearly')).toMatchObject({
      entitlement: { isPremium: true, trialActive: false },
    });
  });

  it('ends a trial after a month', async () => {
    const { billing } = createBilling();
    await billing.purchase('yearly');
    jest.setSystemTime(new Date('2027-04-11T12:00:00Z'));

    expect(await isPremium(billing)).toBe(false);
  });

  it('keeps a subscription after a restart', async () => {
    const { billing, storage } = createBilling();
    await billing.grantPremium();

    expect(await isPremium(new FakeBilling(storage))).toBe(true);
  });

  it.each(['refused', 'cancelled'] as const)(
    'grants nothing for a %s purchase',
    async status => {
      const { billing } = createBilling();
      await billing.setPurchaseOutcome(status);

      expect(await billing.purchase('monthly')).toEqual({ status });
      expect(await isPremium(billing)).toBe(false);
    },
  );

  it('keeps failing checks after a restart', async () => {
    const { billing, storage } = createBilling();
    await billing.setCheckFailing(true);

    await expect(new FakeBilling(storage).getEntitlement()).rejects.toThrow(
      'isCheckFailing',
    );
  });

  it('notifies listeners of an expiry', async () => {
    const { billing } = createBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.expireSubscription();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the server', () => {
  it('receives the receipt at purchase', async () => {
    const { billing, server } = createBilling(FREE);
    await billing.purchase('monthly');

    expect(server.receipts).toEqual([
      {
        issuer: 'labelight-dev',
        plan: 'monthly',
        trialActive: true,
        expiresAt: expect.stringMatching(/^2027-04-10T/),
      },
    ]);
  });

  it('ends Premium at expiry', async () => {
    const { billing, server } = createBilling(FREE);
    await billing.grantPremium();
    await billing.expireSubscription();

    expect(server.entitlement).toEqual(FREE);
    expect(await isPremium(billing)).toBe(false);
  });

  it('receives the receipt once at a later sign-in, despite live updates', async () => {
    const { billing, server } = createBilling();
    await billing.purchase('monthly');
    billing.subscribe(() => billing.getEntitlement());
    server.entitlement = FREE;
    await Promise.all([billing.getEntitlement(), billing.getEntitlement()]);
    await billing.getEntitlement();

    expect(server.receipts).toHaveLength(1);
  });

  it('receives the receipt again for the next account', async () => {
    const { billing, server } = createBilling(FREE);
    await billing.purchase('monthly');
    server.entitlement = null;
    await billing.getEntitlement();
    server.entitlement = FREE;
    await billing.getEntitlement();

    expect(server.entitlement.isPremium).toBe(true);
  });

  it('keeps its Premium when a phone with an expired subscription signs in', async () => {
    const { billing, server } = createBilling();
    await billing.expireSubscription();
    server.entitlement = GRANTED;

    expect(await isPremium(billing)).toBe(true);
  });

  it('receives a purchase made during an outage at the next check', async () => {
    const { billing, server } = createBilling(FREE);
    server.isDown = true;
    const purchase = await billing.purchase('monthly');
    server.isDown = false;
    await billing.getEntitlement();

    expect(purchase).toMatchObject({ entitlement: { isPremium: true } });
    expect(server.receipts).toHaveLength(1);
  });

  it('grants Premium that holds during an outage', async () => {
    const { billing, server } = createBilling(GRANTED);
    await billing.getEntitlement();
    server.isDown = true;

    expect(await isPremium(billing)).toBe(true);
  });

  it('grants Premium that ends at sign-out', async () => {
    const { billing, server } = createBilling(GRANTED);
    await billing.getEntitlement();
    server.entitlement = null;

    expect(await isPremium(billing)).toBe(false);
  });
});
