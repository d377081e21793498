import { buildHistory, buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createEmailAddress } from '../support/signInCodes';
import {
  getButton,
  openTab,
  pressButton,
  signIn,
} from '../support/userActions';
import {
  fetchServerRecords,
  signInToNewAccount,
  waitUntilSynced,
} from './accountActions';

/** Resolves once the server has applied the first push. The app never gets the response. */
function dropFirstPushResponse({ page }: Phone) {
  return new Promise(resolve => {
    void page.route('**/api/sync', route => resolve(route.fetch()));
  });
}

test('a restart during the first sync loses and repeats nothing', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries({ history: buildHistory(3) }),
  });
  const { page } = phone;
  const droppedResponse = dropFirstPushResponse(phone);
  await openTab(page, 'Profile');
  await signIn(phone, createEmailAddress());
  await droppedResponse;

  await page.goto('/setup.html');
  await page.unrouteAll();
  await phone.restartApp();

  await openTab(page, 'Profile');
  await waitUntilSynced(phone);
  expect(await fetchServerRecords(phone)).toHaveLength(3);
  await openTab(page, 'History');
  await expect(getButton(page, /^Food/)).toHaveCount(3);
});

test('signing out offline revokes the token later, also after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const { page } = phone;
  await signInToNewAccount(phone);
  await phone.setOffline(true);
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await getButton(page, 'Sign in').waitFor();
  await phone.restartApp();

  const response = page.waitForResponse('**/api/auth/sign-out');
  await phone.setOffline(false);

  expect((await response).status()).toBe(204);
});
