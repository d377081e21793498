import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { buildStorageEntries } from '../dev/storageSeed';
import { createI18n } from '../src/config/i18n';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/userActions';
import { TOURS } from './tours/allTours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// These rules concern the browser's tab order, which a phone does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function listViolations(page: Page) {
  // Text in a dialog that is still fading in has a lower contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        animation => animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const tour of TOURS) {
  test(`axe finds no violation in the ${tour.name} screens`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({
      ...tour.phoneState,
      storageEntries: tour.seed && (await buildStorageEntries(tour.seed)),
    });
    const { page } = phone;

    await tour.visitStates({
      phone,
      page,
      t: createI18n('en').t,
      async inspectState(name, readyText) {
        await getVisibleText(page, readyText).first().waitFor();
        expect.soft(await listViolations(page), name).toEqual([]);
      },
    });
  });
}
