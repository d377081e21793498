import { OWNER_ID } from '../../../src/types/profile.type';
import {
  createDevice,
  launchApp,
  launchSignedIn,
  launchTwoPhones,
  saveEntries,
  syncInOrder,
} from '../../support/userData/phone';

test('pulls page by page, and continues from the stored revision after a restart', async () => {
  const [first, second] = await launchTwoPhones();
  await saveEntries(first, 5);
  await first.sync.syncNow();
  first.server.pageSize = 2;
  first.server.requests.length = 0;

  await second.sync.syncNow();
  await (await launchApp(second)).sync.syncNow();

  expect(second.getHistory()).toEqual(first.getHistory());
  expect(first.server.requests.map(({ since }) => since)).toEqual([0, 2, 4, 5]);
});

test('a pulled version does not overwrite an edit made during the request', async () => {
  const { profile, sync, server, getOwner } = await launchSignedIn();
  await profile.setDiet(OWNER_ID, 'vegan', true);
  server.runBeforeReply('GET /sync', () =>
    profile.setDiet(OWNER_ID, 'vegan', false),
  );
  await sync.syncNow();
  expect(getOwner().diets).toEqual([]);
});

test('an edit on a phone with a slow clock supersedes the version that it was made on', async () => {
  const phone = await launchSignedIn();
  const slowPhone = await launchSignedIn({
    ...createDevice(phone.server),
    getTime: () => Date.UTC(2001, 0),
  });
  await phone.profile.setDiet(OWNER_ID, 'vegan', true);
  await syncInOrder(phone, slowPhone);

  await slowPhone.profile.setDiet(OWNER_ID, 'vegan', false);
  await syncInOrder(slowPhone, phone);
  expect(phone.getOwner().diets).toEqual([]);
});

test('a page that could not be stored is pulled again', async () => {
  const [first, second] = await launchTwoPhones();
  await first.profile.setAllergen(OWNER_ID, 'milk', true);
  second.storage.isWriteFailing = true;
  await syncInOrder(first, second);
  expect(second.getSyncStatus().phase).toBe('retrying');

  second.storage.isWriteFailing = false;
  await second.sync.syncNow();
  expect(second.getOwner().allergens).toEqual(['milk']);
});

test("pulling the phone's own edit keeps the household's reference", async () => {
  const { profile, sync } = await launchSignedIn();
  await profile.setAllergen(OWNER_ID, 'milk', true);
  const household = profile.household.getValue();
  await sync.syncNow();
  expect(profile.household.getValue()).toBe(household);
});
