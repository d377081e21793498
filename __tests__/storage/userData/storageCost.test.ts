import {
  buildEntry,
  buildItem,
  createDevice,
  getBarcode,
  launchApp,
  launchSignedIn,
  saveEntries,
  type Phone,
} from '../../support/userData/phone';

/** Restarts first, so that each save does not copy a fully loaded history. */
async function launchWithEntries(
  launchPhone: () => Promise<Phone>,
  entryCount: number,
) {
  const phone = await launchPhone();
  await saveEntries(phone, Math.min(entryCount, 30));
  await saveEntries(await launchApp(phone), entryCount);
  return launchApp(phone);
}

describe.each([
  ['without an account', launchApp],
  ['with every entry still queued', launchSignedIn],
])('10,000 history entries against 20, %s', (_, launchPhone) => {
  let shortHistory: Phone;
  let longHistory: Phone;

  beforeAll(async () => {
    shortHistory = await launchWithEntries(launchPhone, 20);
    longHistory = await launchWithEntries(launchPhone, 10_000);
  });

  function measureBoth(action: (phone: Phone) => Promise<unknown>) {
    const measureUsage = (phone: Phone) =>
      phone.storage.measureUsage(() => action(phone));
    return Promise.all([measureUsage(shortHistory), measureUsage(longHistory)]);
  }

  test('start-up reads a bounded number of bytes', async () => {
    const [short, long] = await measureBoth(launchApp);
    expect(long).toMatchObject({ keyListingCount: 0, setManyCount: 0 });
    expect(long.readBytes / short.readBytes).toBeLessThan(1.3);
  });

  test('a scan is one write of a bounded number of bytes', async () => {
    const [short, long] = await measureBoth(({ history }) =>
      history.saveEntry(buildEntry(10_000)),
    );
    expect(long).toMatchObject({
      keyListingCount: 0,
      setManyCount: 1,
      readBytes: short.readBytes,
    });
    expect(long.writtenBytes / short.writtenBytes).toBeLessThan(1.1);
  });
});

test('without an account, edits and deletions leave no key behind', async () => {
  const phone = await launchApp();
  const keysBefore = await phone.storage.getAllKeys();
  await saveEntries(phone, 1);
  await phone.history.deleteEntry(getBarcode(0));
  expect(await phone.storage.getAllKeys()).toEqual(keysBefore);
});

test('signing in removes the second copy of each record', async () => {
  const phone = await launchApp();
  await saveEntries(phone, 1);
  await phone.signIn();
  expect(phone.storage.findKeys('/historyEntry/')).toHaveLength(1);
});

describe('storage traffic grows linearly', () => {
  async function measureFirstSync(entryCount: number) {
    const first = await launchWithEntries(launchSignedIn, entryCount);
    await first.sync.syncNow();
    const { storage, sync } = await launchSignedIn(createDevice(first.server));
    return storage.measureUsage(sync.syncNow);
  }

  async function measureUpload(entryCount: number) {
    const { storage, sync, signIn } = await launchWithEntries(
      launchApp,
      entryCount,
    );
    return storage.measureUsage(() => signIn().then(sync.syncNow));
  }

  async function measureCollection(itemCount: number) {
    const { collections, storage } = await launchSignedIn();
    return storage.measureUsage(async () => {
      const id = await collections.createCollection('Large');
      for (let index = 0; index < itemCount; index++) {
        await collections.saveItem(id, buildItem(index));
      }
      await collections.deleteCollection(id);
    });
  }

  test.each([
    ['a first sync', measureFirstSync],
    ['the upload at sign-in', measureUpload],
    ['filling and deleting a collection', measureCollection],
  ])('for %s', async (_, measureUsage) => {
    const small = await measureUsage(200);
    const large = await measureUsage(2_000);
    expect(large.keyListingCount).toBe(small.keyListingCount);
    expect(large.readBytes + large.writtenBytes).toBeLessThan(
      10.5 * (small.readBytes + small.writtenBytes),
    );
  });
});
