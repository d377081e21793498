import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { PurchaseOutcome } from '../../dev/FakeBilling';
import type {
  CameraState,
  PhoneSettings,
} from '../../dev/preview/phone/phoneSettings';
import type { SharedItem } from '../../dev/preview/phone/share';
import {
  createProductServerClient,
  type ProductServerClient,
} from '../../dev/productServer/productServerClient';
import type { Faults, LoggedRequest } from '../../dev/productServer/protocol';
import type { PlanId } from '../../src/types/billing.type';
import { waitForSignInCode } from './signInCodes';

/** Controls the simulated phone of one app page. */
export class Phone {
  private readonly productServer: ProductServerClient;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    clientId: string,
  ) {
    this.productServer = createProductServerClient(previewUrl, clientId);
  }

  /** Starts the app anew. Storage, billing, settings and faults are kept. */
  async restartApp(): Promise<void> {
    await this.page.goto(`${this.previewUrl}/app.html`);
  }

  /** Waits for an active camera and shows it `code` for a few frames. */
  async scanBarcode(code: string): Promise<void> {
    await this.page.evaluate(
      value => window.phone.scanner.scanBarcode(value),
      code,
    );
    await expect
      .poll(
        () =>
          this.page.evaluate(() => window.phone.scanner.pendingCode.getValue()),
        {
          message: `No active camera read ${code}`,
          intervals: [20],
        },
      )
      .toBeNull();
  }

  /** Keeps `code` in every frame until `hideBarcode`. */
  showBarcode(code: string): Promise<void> {
    return this.page.evaluate(
      value => window.phone.camera.showBarcode(value),
      code,
    );
  }

  hideBarcode(): Promise<void> {
    return this.page.evaluate(() => window.phone.camera.hideBarcode());
  }

  /** Waits for an active camera and delivers `frameCount` frames at once. */
  async emitFrames(code: string, frameCount: number): Promise<void> {
    await this.page.waitForFunction(() => window.phone.camera.isScanning);
    await this.page.evaluate(args => window.phone.camera.emitFrames(...args), [
      code,
      frameCount,
    ] as const);
  }

  setCameraState(cameraState: CameraState): Promise<void> {
    return this.page.evaluate(
      value => window.phone.setCameraState(value),
      cameraState,
    );
  }

  isTorchOn(): Promise<boolean> {
    return this.page.evaluate(() => window.phone.camera.isTorchOn);
  }

  getSettingsOpenCount(): Promise<number> {
    return this.page.evaluate(() => window.phone.camera.settingsOpenCount);
  }

  /** Shows the camera a drawn label, in place of `SAMPLE_LABELS.food`. */
  setLabelText(lines: string[]): Promise<void> {
    return this.page.evaluate(value => window.phone.setLabelText(value), lines);
  }

  /** Shows the camera a JPEG or PNG file. */
  async setLabelImage(filePath: string): Promise<void> {
    const uri = `data:image/*;base64,${await readFile(filePath, 'base64')}`;
    await this.page.evaluate(value => window.phone.setLabelImage(value), uri);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  setLanguage(languageTag: string): Promise<void> {
    return this.updateSettings({ languageTag });
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.phone.isForeground.setValue(value),
      isForeground,
    );
  }

  /** Replaces this phone's faults on the product server; `{}` clears them. */
  setProviderFaults(faults: Faults): Promise<void> {
    return this.productServer.setFaults(faults);
  }

  listProviderRequests(): Promise<LoggedRequest[]> {
    return this.productServer.listRequests();
  }

  /** Counts product reads on both databases, without searches. */
  async getLookupRequestCount(): Promise<number> {
    const requests = await this.listProviderRequests();
    return requests.filter(request => request.barcode !== null).length;
  }

  grantPremium(plan?: PlanId): Promise<void> {
    return this.page.evaluate(
      async value => (await window.phone.waitForBilling()).grantPremium(value),
      plan,
    );
  }

  expireSubscription(): Promise<void> {
    return this.page.evaluate(async () =>
      (await window.phone.waitForBilling()).expireSubscription(),
    );
  }

  setPurchaseOutcome(outcome: PurchaseOutcome): Promise<void> {
    return this.page.evaluate(
      async value =>
        (await window.phone.waitForBilling()).setPurchaseOutcome(value),
      outcome,
    );
  }

  setBillingCheckFailing(isFailing: boolean): Promise<void> {
    return this.page.evaluate(
      async value =>
        (await window.phone.waitForBilling()).setCheckFailing(value),
      isFailing,
    );
  }

  setStorageFailing(isStorageFailing: boolean): Promise<void> {
    return this.updateSettings({ isStorageFailing });
  }

  readStorageEntries(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const { storage } = window.phone;
      return (await storage.getMany(await storage.getAllKeys())) as Record<
        string,
        string
      >;
    });
  }

  /** The running app does not see `entries` until it reads their keys or restarts. */
  writeStorageEntries(entries: Record<string, string>): Promise<void> {
    return this.page.evaluate(
      value => window.phone.storage.setMany(value),
      entries,
    );
  }

  getPulseCount(): Promise<number> {
    return this.page.evaluate(() => window.phone.haptics.pulseCount);
  }

  /** Returns the texts and files shared since the app started, oldest first. */
  listSharedItems(): Promise<SharedItem[]> {
    return this.page.evaluate(() => window.phone.sharedItems.getValue());
  }

  /** Waits for a code sent to `email` that no earlier call has returned. */
  readSignInCode(email: string): Promise<string> {
    return waitForSignInCode(this.previewUrl, email);
  }

  updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    return this.page.evaluate(
      value => window.phone.updateSettings(value),
      changes,
    );
  }
}
