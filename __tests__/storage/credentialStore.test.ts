import { OWNER_ID } from '../../src/types/profile.type';
import { launchApp, launchSignedIn } from '../support/userData/phone';

const keychainError = new Error('Keychain unavailable');

test('the token is stored only in the keychain', async () => {
  const { storage, tokenStorage } = await launchSignedIn();
  expect(tokenStorage.token).toContain('token-1');
  expect([...storage.entries.values()].join()).not.toContain('token-1');
});

test('a token left by an earlier installation does not sign in', async () => {
  const phone = await launchSignedIn();
  phone.storage.entries.clear();
  expect((await launchApp(phone)).getAccount().status).toBe('signed_out');
});

test('an unreadable keychain keeps the data and asks for sign-in', async () => {
  const phone = await launchSignedIn();
  await phone.profile.setAllergen(OWNER_ID, 'milk', true);
  jest.spyOn(phone.tokenStorage, 'readToken').mockRejectedValue(keychainError);

  const { getAccount, getOwner } = await launchApp(phone);
  expect(getAccount().status).toBe('expired');
  expect(getOwner().allergens).toEqual(['milk']);
});

test('the session returns at the next start once the keychain is readable', async () => {
  const phone = await launchSignedIn();
  jest
    .spyOn(phone.tokenStorage, 'readToken')
    .mockRejectedValueOnce(keychainError);
  await launchApp(phone);
  expect((await launchApp(phone)).getAccount().status).toBe('signed_in');
});

test('sync works when the token cannot be written', async () => {
  const { tokenStorage, signIn, sync, getSyncStatus } = await launchApp();
  jest.spyOn(tokenStorage, 'writeToken').mockRejectedValue(keychainError);
  await signIn();
  await sync.syncNow();
  expect(getSyncStatus().lastSyncedAt).not.toBeNull();
});

test('signing out lasts when the token cannot be deleted', async () => {
  const phone = await launchSignedIn();
  jest
    .spyOn(phone.tokenStorage, 'deleteToken')
    .mockRejectedValue(keychainError);
  await phone.account.signOut();
  expect((await launchApp(phone)).getAccount().status).toBe('signed_out');
});
