import { buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createEmailAddress } from '../support/signInCodes';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/userActions';

async function signInAndOpenProfile(phones: Phone[]) {
  const email = createEmailAddress();
  for (const phone of phones) {
    await openTab(phone.page, 'Profile');
    await signIn(phone, email);
    await openTab(phone.page, 'Profile');
    await getVisibleText(phone.page, 'Up to date').waitFor();
  }
}

function getAllergen({ page }: Phone, name: string) {
  return page.getByRole('checkbox', { name });
}

test('an edit on one phone appears on the other', async ({ openPhone }) => {
  const first = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const second = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  await signInAndOpenProfile([first, second]);

  await getAllergen(first, 'Sesame').click();

  await expect(getAllergen(second, 'Sesame')).toBeChecked();
});

test('edits made offline on both phones end on both', async ({ openPhone }) => {
  const first = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const second = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  await signInAndOpenProfile([first, second]);
  await Promise.all([first.setOffline(true), second.setOffline(true)]);
  await getAllergen(first, 'Milk').click();
  await getAllergen(second, 'Eggs').click();

  await Promise.all([first.setOffline(false), second.setOffline(false)]);

  for (const phone of [first, second]) {
    await expect(
      phone.page.getByRole('checkbox', { checked: true }),
    ).toContainText(['Eggs', 'Milk']);
  }
});

test('a household made without an account reaches a second phone', async ({
  openPhone,
}) => {
  const first = await openPhone({
    storageEntries: await buildStorageEntries({
      members: { Leo: { allergens: ['nuts'] } },
    }),
  });
  const second = await openPhone({
    storageEntries: await buildStorageEntries(),
  });

  await signInAndOpenProfile([first, second]);

  await expect(getButton(second.page, 'Leo, Tree nuts')).toBeVisible();
});

test('deleting the account erases its data on the other phone, which says so', async ({
  openPhone,
}) => {
  const first = await openPhone({
    storageEntries: await buildStorageEntries(),
  });
  const second = await openPhone({
    storageEntries: await buildStorageEntries({ allergens: ['milk'] }),
  });
  await signInAndOpenProfile([first, second]);

  await pressButton(first.page, 'Delete account');
  await first.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(
    second.page.getByRole('dialog', { name: 'Account deleted' }),
  ).toBeVisible();
  await pressButton(second.page, 'Got it');
  await expect(getAllergen(second, 'Milk')).not.toBeChecked();
});
