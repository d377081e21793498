import { expect, type Locator } from '@playwright/test';
import type { PullResponse, SyncRecord } from '../../src/api/schema';
import { formatAuthorization } from '../../src/config/serverClient';
import type { Phone } from '../support/Phone';
import { createEmailAddress } from '../support/signInCodes';
import { getVisibleText, openTab, signIn } from '../support/userActions';

export const RETRYING_STATUS = "Can't sync right now – retrying";

export function getAllergen({ page }: Phone, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

export async function waitUntilSynced({ page }: Phone): Promise<void> {
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
}

/** Ends on Profile, after the first sync. */
export async function signInToNewAccount(phone: Phone): Promise<void> {
  await openTab(phone.page, 'Profile');
  await signIn(phone, createEmailAddress());
  await openTab(phone.page, 'Profile');
  await waitUntilSynced(phone);
}

/** Ends offline, with the edit in the sync queue. */
export async function toggleAllergenOffline(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.setOffline(true);
  await getAllergen(phone, name).click();
  await getVisibleText(phone.page, '1 change waiting').waitFor();
}

/** Returns the first page of records that the server holds for the phone's account. */
export async function fetchServerRecords({
  page,
}: Phone): Promise<SyncRecord[]> {
  const token = await page.evaluate(
    () => JSON.parse(localStorage.sessionToken).token,
  );
  const response = await page.request.get('/api/sync', {
    headers: { Authorization: formatAuthorization(token) },
    failOnStatusCode: true,
  });
  const { records }: PullResponse = await response.json();
  return records;
}
