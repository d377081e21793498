import { getServerErrorCode } from '../../src/helpers/serverError.helper';
import { OWNER_ID } from '../../src/types/profile.type';
import { buildError } from '../support/userData/FakeServer';
import {
  buildEntry,
  createDevice,
  EMAIL,
  getBarcode,
  launchApp,
  launchSignedIn,
  OTHER_EMAIL,
  syncInOrder,
} from '../support/userData/phone';

const SIGNED_OUT = { status: 'signed_out', wasDeletedElsewhere: false };
const replyUnavailable = () => buildError(503, 'service_unavailable');

/** The server has the allergen, and a history entry is still queued. */
async function launchWithData() {
  const phone = await launchSignedIn();
  await phone.profile.setAllergen(OWNER_ID, 'milk', true);
  await phone.sync.syncNow();
  await phone.history.saveEntry(buildEntry(1));
  return phone;
}

async function launchExpired() {
  const phone = await launchWithData();
  phone.server.accountsByToken.clear();
  await phone.sync.syncNow();
  return phone;
}

describe('signing in', () => {
  test('requests a code for the trimmed address, in the language of the app', async () => {
    const { account, server } = await launchApp();
    await account.requestCode(` ${EMAIL} `, 'es');
    expect(server.requests).toMatchObject([
      { body: { email: EMAIL, language: 'es' } },
    ]);
  });

  test('survives a restart', async () => {
    const { getAccount } = await launchApp(await launchSignedIn());
    expect(getAccount()).toEqual({ status: 'signed_in', email: EMAIL });
  });

  test('with a wrong code rejects with invalid_code', async () => {
    const { account, getAccount } = await launchApp();
    const code = await account
      .verifyCode(EMAIL, '000000')
      .catch(getServerErrorCode);
    expect(code).toBe('invalid_code');
    expect(getAccount()).toEqual(SIGNED_OUT);
  });

  test("merges the data made without an account into the account's", async () => {
    const first = await launchWithData();
    const second = await launchApp(createDevice(first.server));
    await second.profile.setAllergen(OWNER_ID, 'nuts', true);
    await second.signIn();
    await syncInOrder(second, first);
    expect(first.getOwner().allergens).toEqual(['milk', 'nuts']);
    expect(second.getOwner().allergens).toEqual(['milk', 'nuts']);
  });

  test('does not apply a deletion made without an account to the account', async () => {
    const first = await launchWithData();
    const second = await launchApp(createDevice(first.server));
    await second.history.saveEntry(buildEntry(1));
    await second.history.deleteEntry(getBarcode(1));
    await second.signIn();
    await syncInOrder(first, second);
    expect(second.getBarcodes()).toEqual([getBarcode(1)]);
  });
});

describe('an expired session', () => {
  test('keeps the data and the queue, also after a restart', async () => {
    const phone = await launchApp(await launchExpired());
    expect(phone.getAccount()).toEqual({ status: 'expired', email: EMAIL });
    expect(phone.getOwner().allergens).toEqual(['milk']);
    expect(phone.getSyncStatus().unsentEditCount).toBe(1);
  });

  test('sends the queue after signing in again', async () => {
    const { signIn, sync, server } = await launchExpired();
    await signIn();
    await sync.syncNow();
    expect(server.getRecords(EMAIL)).toMatchObject([
      { allergen: 'milk' },
      buildEntry(1),
    ]);
  });

  test('gives nothing to a different account', async () => {
    const { signIn, sync, server, getOwner } = await launchExpired();
    await signIn(OTHER_EMAIL);
    await sync.syncNow();
    expect(getOwner().allergens).toEqual([]);
    expect(server.getRecords(OTHER_EMAIL)).toEqual([]);
    expect(server.requests.at(-1)).toMatchObject({ since: 0 });
  });

  test('reports the erasure when the address now has a new account', async () => {
    const { account, server, signIn, getAccount } = await launchExpired();
    server.overrides.set('POST /auth/verify', () => ({
      status: 200,
      data: { token: 'new-token', email: EMAIL, accountId: 'new-id' },
    }));

    await signIn();
    expect(getAccount()).toEqual({ ...SIGNED_OUT, wasDeletedElsewhere: true });
    await account.acknowledgeDeletion();
    expect(getAccount()).toEqual({ status: 'signed_in', email: EMAIL });
  });

  test('is not caused by a late 401 for an earlier token', async () => {
    const { server, serverClient, signIn, getAccount } = await launchSignedIn();
    server.accountsByToken.clear();
    server.runBeforeReply('GET /entitlement', signIn);
    await expect(serverClient.get('/entitlement')).rejects.toThrow('401');
    expect(getAccount().status).toBe('signed_in');
  });
});

describe('signing out', () => {
  test('erases the local copy and the queue', async () => {
    const phone = await launchWithData();
    await phone.collections.createCollection('Snacks');
    await phone.account.signOut();

    expect(phone.getAccount()).toEqual(SIGNED_OUT);
    expect(phone.getOwner().allergens).toEqual([]);
    expect(phone.getBarcodes()).toEqual([]);
    expect(phone.getCollections()).toEqual([]);
    expect(phone.getSyncStatus()).toMatchObject({
      unsentEditCount: 0,
      lastSyncedAt: null,
    });
    expect(phone.storage.findKeys('user/')).toEqual([]);
  });

  test('does not wait for a server that never answers', async () => {
    const { account, server, getAccount } = await launchSignedIn();
    server.overrides.set('POST /auth/sign-out', () => new Promise(() => {}));
    await account.signOut();
    expect(getAccount()).toEqual(SIGNED_OUT);
  });

  test('changes nothing when storage fails', async () => {
    const { account, storage, getAccount, getOwner } = await launchWithData();
    storage.isWriteFailing = true;
    await expect(account.signOut()).rejects.toThrow();
    expect(getAccount().status).toBe('signed_in');
    expect(getOwner().allergens).toEqual(['milk']);
  });

  test.each(['PUT /sync', 'GET /sync'])(
    'during %s leaves the next account unaffected',
    async route => {
      const phone = await launchWithData();
      phone.server.runBeforeReply(route, async () => {
        await phone.account.signOut();
        await phone.signIn(OTHER_EMAIL);
        await phone.history.saveEntry(buildEntry(2));
      });
      await syncInOrder(phone, phone);

      expect(phone.getBarcodes()).toEqual([getBarcode(2)]);
      expect(phone.server.getRecords(OTHER_EMAIL)).toMatchObject([
        buildEntry(2),
      ]);
    },
  );
});

describe('deleting the account', () => {
  test('erases the data on another phone, which shows a notice until it is acknowledged', async () => {
    const other = await launchWithData();
    await (
      await launchSignedIn(createDevice(other.server))
    ).account.deleteAccount();
    await other.sync.syncNow();
    expect(other.storage.findKeys('user/')).toEqual([]);

    const { account, getAccount } = await launchApp(other);
    expect(getAccount()).toEqual({ ...SIGNED_OUT, wasDeletedElsewhere: true });
    await account.acknowledgeDeletion();
    expect(getAccount()).toEqual(SIGNED_OUT);
  });

  test('shows no notice on this phone when its own sync learns of it first', async () => {
    const { account, server, sync, getAccount } = await launchWithData();
    server.runBeforeReply('DELETE /account', sync.syncNow);
    await account.deleteAccount();
    expect(getAccount()).toEqual(SIGNED_OUT);
  });

  test('succeeds on a retry after a lost response', async () => {
    const { account, server, getAccount } = await launchWithData();
    server.runBeforeReply('DELETE /account', () =>
      Promise.reject(new Error('Connection reset')),
    );
    await expect(account.deleteAccount()).rejects.toThrow();
    await account.deleteAccount();
    expect(getAccount()).toEqual(SIGNED_OUT);
  });

  test('keeps everything when the server is down', async () => {
    const { account, server, getAccount, getOwner } = await launchWithData();
    server.overrides.set('DELETE /account', replyUnavailable);
    await expect(account.deleteAccount()).rejects.toThrow('503');
    expect(getAccount().status).toBe('signed_in');
    expect(getOwner().allergens).toEqual(['milk']);
  });
});
