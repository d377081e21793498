import { expect, type Locator, type Page } from '@playwright/test';
import type { Phone } from './Phone';

/** Finds text on the current screen. Screens below it stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Drags from the centre of `target` by the given distance. */
export async function dragElement(
  target: Locator,
  deltaX: number,
  deltaY = 0,
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(
    box.x + box.width / 2 + deltaX,
    box.y + box.height / 2 + deltaY,
    { steps: 12 },
  );
  await mouse.up();
}

/** Goes through Onboarding with no allergen and no account. */
export async function completeOnboarding(page: Page): Promise<void> {
  for (const name of [
    'Next',
    'Next',
    'Next',
    'I understand',
    'Skip',
    'Continue',
    'Continue without account',
  ]) {
    await pressButton(page, name);
  }
}

/** Presses "Sign in" on the current screen and enters the emailed code. */
export async function signIn(phone: Phone, email: string): Promise<void> {
  const { page } = phone;
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await phone.readSignInCode(email));
  await expect(getButton(page, 'Confirm code')).toBeHidden();
}
