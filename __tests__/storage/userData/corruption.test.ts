import {
  createDevice,
  launchApp,
  launchSignedIn,
  syncInOrder,
  type Phone,
} from '../../support/userData/phone';
import {
  listDisplayedData,
  SAMPLE_DATA,
  saveSampleData,
} from '../../support/userData/sampleData';

/** Resolves to one restarted phone for each stored key, with the value of that key corrupt. */
async function corruptEachKey(preparePhone: () => Promise<Phone>) {
  const keyCount = (await preparePhone()).storage.entries.size;
  return Promise.all(
    Array.from({ length: keyCount }, async (_, index) => {
      const phone = await preparePhone();
      const key = [...phone.storage.entries.keys()][index] as string;
      phone.storage.corruptValue(key);
      return { key, phone: await launchApp(phone) };
    }),
  );
}

const prepareLocalPhone = () => launchApp().then(saveSampleData);
const prepareUnsyncedPhone = () => launchSignedIn().then(saveSampleData);

async function prepareSyncedPhone() {
  const phone = await prepareUnsyncedPhone();
  await phone.sync.syncNow();
  return phone;
}

test('without an account, no corrupt value loses data', async () => {
  for (const { key, phone } of await corruptEachKey(prepareLocalPhone)) {
    expect([key, await listDisplayedData(phone)]).toEqual([key, SAMPLE_DATA]);
  }
});

test('the first sign-in uploads all data, whichever value is corrupt', async () => {
  for (const { key, phone } of await corruptEachKey(prepareLocalPhone)) {
    await phone.signIn();
    await phone.sync.syncNow();
    expect([key, await listDisplayedData(phone)]).toEqual([key, SAMPLE_DATA]);
  }
});

test('sync restores a record whose value was truncated to nothing', async () => {
  const phone = await prepareSyncedPhone();
  for (const key of phone.storage.findKeys('/record/labelResult/'))
    phone.storage.entries.set(key, '');
  await listDisplayedData(phone);
  await phone.sync.syncNow();
  expect(await listDisplayedData(phone)).toEqual(SAMPLE_DATA);
});

test('with an account, sync restores any corrupt value', async () => {
  for (const { key, phone } of await corruptEachKey(prepareSyncedPhone)) {
    await listDisplayedData(phone);
    await phone.sync.syncNow();
    expect([key, await listDisplayedData(phone)]).toEqual([key, SAMPLE_DATA]);
  }
});

test('every unsent edit reaches another phone, whichever value is corrupt', async () => {
  for (const { key, phone } of await corruptEachKey(prepareUnsyncedPhone)) {
    const other = await launchSignedIn(createDevice(phone.server));
    await syncInOrder(phone, other);
    expect([key, await listDisplayedData(other)]).toEqual([key, SAMPLE_DATA]);
  }
});

test.each([
  ['/record/allergen/', '/mirror/profile'],
  ['/mirror/profile', '/record/allergen/'],
])(
  '%s is repaired at start-up, so an allergen also survives corruption of %s',
  async (firstKey, secondKey) => {
    const phone = await prepareLocalPhone();
    phone.storage.corruptValue(firstKey);
    await launchApp(phone);
    phone.storage.corruptValue(secondKey);
    expect((await launchApp(phone)).getOwner().allergens).toEqual(['milk']);
  },
);

test('the app starts with all its data when repairs cannot be written', async () => {
  const phone = await prepareLocalPhone();
  phone.storage.corruptValue('/mirror/profile');
  phone.storage.corruptValue('/historyIndex/');
  phone.storage.isWriteFailing = true;
  expect(await listDisplayedData(await launchApp(phone))).toEqual(SAMPLE_DATA);
});
