import { buildError } from '../support/userData/FakeServer';
import {
  launchApp,
  launchSignedIn,
  type Phone,
} from '../support/userData/phone';

const ROUTE = 'POST /auth/sign-out';
const waitForRequests = () => new Promise(setImmediate);

async function signOutDuringOutage() {
  const phone = await launchSignedIn();
  phone.server.overrides.set(ROUTE, () =>
    buildError(503, 'service_unavailable'),
  );
  await phone.account.signOut();
  await waitForRequests();
  phone.server.overrides.clear();
  return phone;
}

async function restartApp(phone: Phone) {
  const stopApp = (await launchApp(phone)).start();
  await waitForRequests();
  stopApp();
}

test('signing out revokes the token and deletes it from the keychain', async () => {
  const { account, server, tokenStorage } = await launchSignedIn();
  await account.signOut();
  await waitForRequests();
  expect(server.accountsByToken.size).toBe(0);
  expect(tokenStorage.token).toBeNull();
});

test('a failed revocation is repeated at the next start', async () => {
  const phone = await signOutDuringOutage();
  await restartApp(phone);
  expect(phone.server.accountsByToken.size).toBe(0);
});

test('the next sign-in revokes the old token and keeps the new one', async () => {
  const phone = await signOutDuringOutage();
  await phone.signIn();
  await waitForRequests();
  expect(phone.server.accountsByToken.size).toBe(1);
  expect((await launchApp(phone)).getAccount().status).toBe('signed_in');
});

test('a token that awaits revocation is sent with no other request', async () => {
  const { account, server } = await signOutDuringOutage();
  await account.requestCode('ben@example.test', 'en');
  expect(server.requests.at(-1)?.token).toBeUndefined();
});

test('a token that the server no longer accepts is deleted', async () => {
  const phone = await signOutDuringOutage();
  phone.server.accountsByToken.clear();
  await restartApp(phone);
  expect(phone.tokenStorage.token).toBeNull();
});

test('a token left by an earlier installation is revoked', async () => {
  const phone = await launchSignedIn();
  phone.storage.entries.clear();
  await restartApp(phone);
  expect(phone.server.accountsByToken.size).toBe(0);
});
