import { buildHistory, buildStorageEntries } from '../../dev/storageSeed';
import { expect, test } from '../support/fixtures';
import {
  dragElement,
  getButton,
  openTab,
  pressButton,
} from '../support/userActions';

test('a swipe deletes one entry, and Undo restores it', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    storageEntries: await buildStorageEntries({ history: buildHistory(3) }),
  });
  await openTab(page, 'History');

  await dragElement(getButton(page, /^Food 2/), -160);
  await expect(getButton(page, /^Food 2/)).toBeHidden();
  await expect(getButton(page, /^Food/)).toHaveCount(2);

  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Food/)).toHaveCount(3);
});

test('a Premium user can scroll to the oldest entry', async ({ openPhone }) => {
  const { page } = await openPhone({
    isPremium: true,
    storageEntries: await buildStorageEntries({ history: buildHistory(150) }),
  });
  await openTab(page, 'History');
  await getButton(page, /^Food 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getButton(page, /^Food 150,/)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
