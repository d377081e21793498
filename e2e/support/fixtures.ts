import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { launchPhone, type PhoneState } from './launchPhone';
import type { Phone } from './Phone';

/** Context options include `locale`, `colorScheme`, `viewport` and `timezoneId`. */
export type PhoneOptions = PhoneState & BrowserContextOptions;

interface PhoneFixtures {
  /** The options of `phone`, for `test.use`. */
  phoneOptions: PhoneOptions;
  phone: Phone;
  /** Opens a phone that shares only the server with the test's other phones. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Uncaught errors of the test's pages. The test fails unless it ends empty. */
  pageErrors: string[];
}

function recordPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    pageErrors.push(stack || message);
  });
}

export const test = baseTest.extend<PhoneFixtures>({
  phoneOptions: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  pageErrors: async ({}, use) => {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, 'Uncaught page errors').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    recordPageErrors(context, pageErrors);
    await use(context);
  },

  openPhone: async ({ browser, baseURL, pageErrors }, use) => {
    if (!baseURL) throw new Error('baseURL is not set');
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      return launchPhone(context, baseURL, options);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  phone: async ({ openPhone, phoneOptions }, use) => {
    await use(await openPhone(phoneOptions));
  },
});

export { expect };
