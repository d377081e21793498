import { createServerBilling } from '../../src/services/serverBilling.service';
import { PREMIUM_ENTITLEMENT } from '../support/userData/FakeServer';
import { launchApp, launchSignedIn } from '../support/userData/phone';

test("reads and restores the server's entitlement", async () => {
  const billing = createServerBilling((await launchSignedIn()).entitlementApi);
  expect(await billing.getEntitlement()).toEqual(PREMIUM_ENTITLEMENT);
  expect(await billing.restore()).toEqual(PREMIUM_ENTITLEMENT);
});

test('gives the free tier without an account', async () => {
  const billing = createServerBilling((await launchApp()).entitlementApi);
  expect(await billing.getEntitlement()).toMatchObject({
    isPremium: false,
    plan: 'none',
  });
});

test('has no plans and refuses a purchase', async () => {
  const billing = createServerBilling((await launchSignedIn()).entitlementApi);
  expect(await billing.getPlans()).toEqual([]);
  expect(await billing.purchase('yearly')).toEqual({ status: 'refused' });
});
