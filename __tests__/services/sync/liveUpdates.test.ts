import { OWNER_ID } from '../../../src/types/profile.type';
import {
  FakeWebSocket,
  getLastSocket,
  installFakeTimersAndSockets,
} from '../../support/userData/FakeWebSocket';
import { createDevice, launchSignedIn } from '../../support/userData/phone';

installFakeTimersAndSockets();

async function startConnected() {
  const phone = await launchSignedIn();
  phone.start();
  getLastSocket().onopen?.();
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

test('sends the token in the first message and not in the URL', async () => {
  await startConnected();
  expect(getLastSocket()).toMatchObject({
    url: 'wss://api.example.test/sync/updates',
    sentMessages: ['{"token":"token-1"}'],
  });
});

test('a message makes the phone pull', async () => {
  const phone = await startConnected();
  const other = await launchSignedIn(createDevice(phone.server));
  await other.profile.setAllergen(OWNER_ID, 'milk', true);
  await other.sync.syncNow();

  getLastSocket().onmessage?.();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.getOwner().allergens).toEqual(['milk']);
});

test('a message notifies the entitlement listeners', async () => {
  const listener = jest.fn();
  (await startConnected()).entitlementApi.subscribe(listener);
  getLastSocket().onmessage?.();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reconnects after the connection drops', async () => {
  await startConnected();
  getLastSocket().close(1006);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(FakeWebSocket.instances).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test.each(['isForeground', 'isOnline'] as const)(
  'is connected only while %s is true',
  async condition => {
    const phone = await startConnected();
    phone[condition].setValue(false);
    await jest.runAllTimersAsync();
    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);

    phone[condition].setValue(true);
    expect(getLastSocket().isClosed).toBe(false);
  },
);

test('disconnects at sign-out', async () => {
  await (await startConnected()).account.signOut();
  await jest.runAllTimersAsync();
  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

test('a refused token expires the session and ends reconnection', async () => {
  const { server, getAccount } = await startConnected();
  server.accountsByToken.clear();
  getLastSocket().close(4401);
  await jest.runAllTimersAsync();
  expect(getAccount().status).toBe('expired');
  expect(FakeWebSocket.instances).toHaveLength(1);
});
