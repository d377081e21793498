import { installFakeTimersAndSockets } from '../../support/userData/FakeWebSocket';
import {
  createDevice,
  launchApp,
  launchSignedIn,
  OTHER_EMAIL,
  syncInOrder,
  type Phone,
} from '../../support/userData/phone';
import {
  listDisplayedData,
  SAMPLE_DATA,
  saveSampleData,
} from '../../support/userData/sampleData';

installFakeTimersAndSockets();

/** Resolves to one restarted phone for each write at which `action` can be terminated. */
async function terminateAtEachWrite(
  preparePhone: () => Promise<Phone>,
  action: (phone: Phone) => Promise<unknown>,
) {
  const restartedPhones: Phone[] = [];
  let wasTerminated = true;
  while (wasTerminated) {
    const phone = await preparePhone();
    phone.storage.remainingWriteCount = restartedPhones.length;
    await Promise.allSettled([action(phone)]);
    wasTerminated = phone.storage.remainingWriteCount < 0;
    phone.storage.remainingWriteCount = Infinity;
    restartedPhones.push(await launchApp(phone));
  }
  expect(restartedPhones.length).toBeGreaterThan(1);
  return restartedPhones;
}

const prepareLocalPhone = () => launchApp().then(saveSampleData);
const prepareSignedInPhone = () => launchSignedIn().then(saveSampleData);

test('deleting a collection removes all of it or nothing', async () => {
  const phones = await terminateAtEachWrite(
    prepareLocalPhone,
    ({ collections, getCollections }) =>
      collections.deleteCollection(getCollections()?.[0]?.id ?? ''),
  );
  const withoutCollection = SAMPLE_DATA.filter(
    line => !line.startsWith('Snacks'),
  );
  for (const phone of phones) {
    expect([SAMPLE_DATA, withoutCollection]).toContainEqual(
      await listDisplayedData(phone),
    );
  }
});

test('an interrupted sign-in uploads everything once it is repeated', async () => {
  for (const phone of await terminateAtEachWrite(
    prepareLocalPhone,
    ({ signIn }) => signIn(),
  )) {
    await phone.signIn();
    const other = await launchSignedIn(createDevice(phone.server));
    await syncInOrder(phone, other);
    expect(await listDisplayedData(other)).toEqual(SAMPLE_DATA);
  }
});

test('an interrupted push loses no edit', async () => {
  for (const phone of await terminateAtEachWrite(
    prepareSignedInPhone,
    ({ sync }) => sync.syncNow(),
  )) {
    const other = await launchSignedIn(createDevice(phone.server));
    await syncInOrder(phone, other);
    expect(await listDisplayedData(other)).toEqual(SAMPLE_DATA);
  }
});

test('an interrupted pull skips no record', async () => {
  async function prepareSecondPhone() {
    const { sync, server } = await prepareSignedInPhone();
    await sync.syncNow();
    server.pageSize = 3;
    return launchSignedIn(createDevice(server));
  }

  for (const phone of await terminateAtEachWrite(
    prepareSecondPhone,
    ({ sync }) => sync.syncNow(),
  )) {
    await phone.sync.syncNow();
    expect(await listDisplayedData(phone)).toEqual(SAMPLE_DATA);
  }
});

describe('an interrupted sign-out', () => {
  const terminateSignOut = () =>
    terminateAtEachWrite(prepareSignedInPhone, ({ account }) =>
      account.signOut(),
    );
  const isSignedOut = (phone: Phone) =>
    phone.getAccount().status === 'signed_out';

  test('leaves the account with all its data, or neither', async () => {
    for (const phone of await terminateSignOut()) {
      expect(await listDisplayedData(phone)).toEqual(
        isSignedOut(phone) ? [] : SAMPLE_DATA,
      );
    }
  });

  test('finishes erasing at the next start', async () => {
    for (const { start, storage } of (await terminateSignOut()).filter(
      isSignedOut,
    )) {
      start();
      await jest.runAllTimersAsync();
      expect([
        ...storage.findKeys('/record/'),
        ...storage.findKeys('/mutation'),
      ]).toEqual([]);
    }
  });
});

test("an interrupted change of account never uploads the first account's data to the second", async () => {
  async function prepareExpiredPhone() {
    const phone = await prepareSignedInPhone();
    phone.server.accountsByToken.clear();
    await phone.sync.syncNow();
    return phone;
  }

  for (const { sync, server } of await terminateAtEachWrite(
    prepareExpiredPhone,
    ({ signIn }) => signIn(OTHER_EMAIL),
  )) {
    await sync.syncNow();
    expect(server.getRecords(OTHER_EMAIL)).toEqual([]);
  }
});
