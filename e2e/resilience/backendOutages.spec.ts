import { buildStorageEntries } from '../../dev/storageSeed';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createEmailAddress } from '../support/signInCodes';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/userActions';
import {
  fetchServerRecords,
  getAllergen,
  RETRYING_STATUS,
  signInToNewAccount,
} from './accountActions';
import { test } from './backend';

const MAX_RETRY_DELAY_MS = 60_000;

// One worker runs the whole file, so only one backend starts.
test.describe.configure({ mode: 'default' });
test.use({
  phone: async ({ openPhone }, use) => {
    const storageEntries = await buildStorageEntries();
    await use(await openPhone({ storageEntries, time: new Date() }));
  },
});

/** Skips the retry delay, which grows with the duration of the outage. */
async function advanceClockUntilSynced({ page }: Phone) {
  await expect(async () => {
    await page.clock.fastForward(MAX_RETRY_DELAY_MS);
    await getVisibleText(page, 'Up to date').waitFor({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

async function requestCode({ page }: Phone, email: string) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
}

for (const [outage, startOutage] of [
  ['is down', 'refuseConnections'],
  ['accepts connections but does not answer', 'stopResponding'],
] as const) {
  test(`an edit made while PostgreSQL ${outage} is sent afterwards`, async ({
    phone,
    backend: { databaseProxy },
  }) => {
    await signInToNewAccount(phone);

    databaseProxy[startOutage]();
    const response = phone.page.waitForResponse('**/api/sync');
    await getAllergen(phone, 'Sesame').click();
    expect((await response).status()).toBe(503);
    await expect(getVisibleText(phone.page, RETRYING_STATUS)).toBeVisible();

    databaseProxy.forwardNewConnections();
    await advanceClockUntilSynced(phone);
    expect(await fetchServerRecords(phone)).toMatchObject([
      { allergen: 'sesame' },
    ]);
  });
}

test('an edit made after the API was killed is sent once it restarts', async ({
  phone,
  backend,
}) => {
  await signInToNewAccount(phone);

  await backend.killApi();
  await getAllergen(phone, 'Sesame').click();
  await expect(getVisibleText(phone.page, RETRYING_STATUS)).toBeVisible();
  await expect(getVisibleText(phone.page, '1 change waiting')).toBeVisible();

  await backend.restartApi();
  await advanceClockUntilSynced(phone);
  expect(await fetchServerRecords(phone)).toMatchObject([
    { allergen: 'sesame' },
  ]);
});

test('a code entered while PostgreSQL is down works afterwards', async ({
  phone,
  backend: { databaseProxy },
}) => {
  const { page } = phone;
  const email = createEmailAddress();
  await requestCode(phone, email);
  await getVisibleText(page, 'Check your email').waitFor();

  databaseProxy.refuseConnections();
  await fillField(page, '6-digit code', await phone.readSignInCode(email));
  await expect(
    getVisibleText(page, /^Couldn't reach our server/),
  ).toBeVisible();

  databaseProxy.forwardNewConnections();
  await pressButton(page, 'Confirm code');
  await expect(getVisibleText(page, "You're signed in")).toBeVisible();
});

test('sign-in reports an SMTP outage and keeps the address for a retry', async ({
  phone,
  backend: { smtpProxy },
}) => {
  const { page } = phone;
  const email = createEmailAddress();

  smtpProxy.refuseConnections();
  await requestCode(phone, email);
  await expect(
    getVisibleText(page, /^We couldn't send the email/),
  ).toBeVisible();

  smtpProxy.forwardNewConnections();
  await pressButton(page, 'Send code');
  expect(await phone.readSignInCode(email)).toMatch(/^\d{6}$/);
});
