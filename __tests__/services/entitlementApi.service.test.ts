import { PREMIUM_ENTITLEMENT } from '../support/userData/FakeServer';
import { launchApp, launchSignedIn } from '../support/userData/phone';

test('resolves to null and makes no request without an account', async () => {
  const { entitlementApi, server } = await launchApp();
  expect(await entitlementApi.fetchEntitlement()).toBeNull();
  expect(await entitlementApi.submitReceipt('receipt')).toBeNull();
  expect(server.requests).toEqual([]);
});

test('submits a receipt and resolves to the new entitlement', async () => {
  const { entitlementApi, server } = await launchSignedIn();
  expect(await entitlementApi.submitReceipt('abc')).toEqual(
    PREMIUM_ENTITLEMENT,
  );
  expect(server.getRequests('PUT /entitlement')).toMatchObject([
    { body: { receipt: 'abc' } },
  ]);
});

test('a check fails, and does not report the free tier, while the session is expired', async () => {
  const { entitlementApi, server, sync } = await launchSignedIn();
  server.accountsByToken.clear();
  await sync.syncNow();
  await expect(entitlementApi.fetchEntitlement()).rejects.toThrow('401');
});

test('a check fails when the response is not an entitlement', async () => {
  const { entitlementApi, server } = await launchSignedIn();
  server.overrides.set('GET /entitlement', () => ({
    status: 200,
    data: '<html>',
  }));
  await expect(entitlementApi.fetchEntitlement()).rejects.toThrow();
});

test('notifies after sign-in and after sign-out', async () => {
  const { entitlementApi, signIn, account } = await launchApp();
  const listener = jest.fn();
  entitlementApi.subscribe(listener);
  await signIn();
  await account.signOut();
  expect(listener).toHaveBeenCalledTimes(2);
});
