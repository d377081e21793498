import { randomUUID } from 'node:crypto';
import type { BrowserContext } from '@playwright/test';
import type { CameraState } from '../../dev/preview/phone/phoneSettings';
import { Phone } from './Phone';

/** The phone's state before the app first starts. */
export interface PhoneState {
  /** Defaults to `granted`. */
  cameraState?: CameraState;
  isOffline?: boolean;
  isPremium?: boolean;
  storageEntries?: Record<string, string>;
  /** Installs Playwright's clock at this time, from which it runs on. See `page.clock`. */
  time?: Date | string;
}

/** Opens the app in a new page of `context`, which must hold no other phone. */
export async function launchPhone(
  context: BrowserContext,
  previewUrl: string,
  {
    cameraState = 'granted',
    isOffline = false,
    isPremium,
    storageEntries,
    time,
  }: PhoneState = {},
): Promise<Phone> {
  const clientId = randomUUID();
  if (time) await context.clock.install({ time });
  const page = await context.newPage();
  const phone = new Phone(page, previewUrl, clientId);

  await page.goto(`${previewUrl}/setup.html`);
  await phone.updateSettings({ clientId, cameraState, isOffline });
  if (storageEntries) await phone.writeStorageEntries(storageEntries);
  if (isPremium) await phone.grantPremium();
  await phone.restartApp();
  return phone;
}
