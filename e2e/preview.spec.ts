import type { Page } from '@playwright/test';
import { UNKNOWN_BARCODE } from '../dev/samples/sampleBarcodes';
import { buildStorageEntries } from '../dev/storageSeed';
import { PHONE_VIEWPORT } from './support/browser';
import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/signInCodes';

test.use({ viewport: { width: 1280, height: 900 } });

function getApp(page: Page) {
  return page.frameLocator('iframe');
}

function expectAppText(page: Page, text: string) {
  return expect(
    getApp(page).getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

function pressPanelButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function scanNutella(page: Page) {
  return pressPanelButton(page, /^Nutella Red light/);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/setup.html');
  await page.evaluate(
    entries => window.phone.storage.setMany(entries),
    await buildStorageEntries({ allergens: ['milk'] }),
  );
  await page.goto('/');
  await expectAppText(page, 'Point at a barcode');
});

test('the app has the window size of a phone', async ({ page }) => {
  const windowSize = await getApp(page)
    .locator('body')
    .evaluate(() => ({ width: innerWidth, height: innerHeight }));

  expect(windowSize).toEqual(PHONE_VIEWPORT);
});

test('one click scans a sample, also while Product is open', async ({
  page,
}) => {
  await scanNutella(page);
  await expectAppText(page, 'Nutella');

  await pressPanelButton(page, /^Sauce Ketchup/);

  await expectAppText(page, 'Sauce Ketchup');
});

test('the filter ignores case and accents', async ({ page }) => {
  await page.getByRole('searchbox').fill('JAMON COCIDO');

  await expect(page.getByRole('listitem')).toHaveText([/Jamón cocido/]);
});

test('a typed code is scanned', async ({ page }) => {
  await page.getByRole('searchbox').fill(UNKNOWN_BARCODE);
  await pressPanelButton(page, 'Scan code');

  await expectAppText(page, 'Product not found');
});

test('Offline fails a request that ignores the online state', async ({
  page,
}) => {
  const sendRequest = () =>
    getApp(page)
      .locator('body')
      .evaluate(
        () =>
          new Promise(resolve => {
            const request = new XMLHttpRequest();
            request.onload = request.onerror = event => resolve(event.type);
            request.open('GET', '/api/health');
            request.send();
          }),
      );
  expect(await sendRequest()).toBe('load');

  await page.getByLabel('Offline').check();

  expect(await sendRequest()).toBe('error');
});

test('Provider 503 fails a lookup', async ({ page }) => {
  await Promise.all([
    page.waitForResponse(response =>
      Boolean(response.request().postData()?.includes('unavailable')),
    ),
    page.getByLabel('Provider 503').check(),
  ]);
  await scanNutella(page);

  await expectAppText(page, "The product database isn't answering");
});

test('failing storage writes reach the app', async ({ page }) => {
  await page.getByLabel('Storage writes fail').check();
  await scanNutella(page);

  await expectAppText(page, "Couldn't save on this phone");
});

test('the camera can be denied, removed and restored', async ({ page }) => {
  const cameraSelect = page.getByRole('combobox', { name: 'Camera' });

  await cameraSelect.selectOption('Denied');
  await expectAppText(page, 'Camera access is off');
  await cameraSelect.selectOption('Absent');
  await expectAppText(page, 'Camera not available');
  await cameraSelect.selectOption('Allowed');
  await expectAppText(page, 'Point at a barcode');
});

test('Premium can be granted and expired', async ({ page }) => {
  await getApp(page).getByRole('tab', { name: 'Profile' }).click();

  await pressPanelButton(page, 'Grant Premium');
  await expectAppText(page, 'Premium, yearly');
  await pressPanelButton(page, 'Expire Premium');
  await expectAppText(page, 'Free plan');
});

test('the language changes without a restart', async ({ page }) => {
  await page.getByLabel('Language').selectOption('es-ES');

  await expectAppText(page, 'Apunta a un código de barras');
});

test('the panel counts haptic pulses', async ({ page }) => {
  await scanNutella(page);

  await expect(page.getByLabel('Haptic pulses')).toHaveText('1');
});

test('the panel shows shared text', async ({ page }) => {
  await scanNutella(page);
  await getApp(page).getByRole('button', { name: 'Share' }).click();

  await expect(page.getByLabel('Shared text')).toHaveValue(/Nutella/);
});

test('the panel shows an emailed sign-in code', async ({ page }) => {
  const email = createEmailAddress();
  await page.request.post('/api/auth/request', {
    data: { email, language: 'en' },
  });

  await expect(page.getByLabel(`Code for ${email}`)).toHaveText(/^\d{6}$/);
});

test('Reset phone erases the data and the faults', async ({ page }) => {
  await page.getByLabel('Offline').check();
  await pressPanelButton(page, 'Reset phone');

  await expectAppText(page, 'Real food or');
  await expect(page.getByLabel('Offline')).not.toBeChecked();
});
