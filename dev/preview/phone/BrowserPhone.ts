import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createObservable } from '../../../src/helpers/observable.helper';
import type { EntitlementApi } from '../../../src/types/billing.type';
import type {
  AppDependencies,
  CameraPermission,
  Endpoints,
} from '../../../src/types/device.type';
import { FakeBilling } from '../../FakeBilling';
import { FakeCamera } from '../../fakes/FakeCamera';
import { FakeHaptics } from '../../fakes/FakeHaptics';
import { drawLabelPhoto, SAMPLE_LABELS } from './labelPhoto';
import { resolveLocale } from './locale';
import {
  readPhoneSettings,
  writePhoneSettings,
  type CameraState,
  type PhoneSettings,
} from './phoneSettings';
import { browserPhotos, loadPhoto } from './photos';
import { createScanSimulator } from './scanSimulator';
import { createBrowserShare, type SharedItem } from './share';
import { browserTokenStorage, createFailableStorage } from './storage';

const SETTINGS_VISIT_MS = 50;
const CAMERA_PERMISSIONS: Record<CameraState, CameraPermission> = {
  granted: 'granted',
  prompt_grants: 'requestable',
  prompt_denies: 'requestable',
  denied: 'blocked',
  absent: 'unavailable',
};

declare global {
  interface Window {
    /** Set on the app's page, for the panel and the browser tests. */
    phone: BrowserPhone;
  }
}

/** The simulated phone on which the preview runs the app. */
export class BrowserPhone {
  readonly settings = createObservable(readPhoneSettings());
  /** The app's storage, without the `isStorageFailing` fault. */
  readonly storage = createAsyncStorage('labelight');
  readonly camera = new FakeCamera();
  readonly scanner = createScanSimulator(this.camera);
  readonly haptics = new FakeHaptics();
  readonly sharedItems = createObservable<SharedItem[]>([]);
  /** `null` until the app has started. */
  readonly billing = createObservable<FakeBilling | null>(null);
  readonly isOnline = createObservable(true);
  readonly isForeground = createObservable(!document.hidden);

  private readonly locale = createObservable(resolveLocale('en-US'));
  private readonly billingStorage = createAsyncStorage('fakeBilling');
  /** Blocks the running app's writes between `eraseData` and the reload. */
  private isErased = false;

  constructor() {
    this.updateSettings({});
    this.applyCameraState();
    this.setLabelText(SAMPLE_LABELS[this.settings.getValue().sampleLabel]);
    for (const eventName of ['online', 'offline', 'languagechange']) {
      window.addEventListener(eventName, () => this.updateSettings({}));
    }
    document.addEventListener('visibilitychange', () =>
      this.isForeground.setValue(!document.hidden),
    );
  }

  createDependencies(endpoints: Endpoints): AppDependencies {
    return {
      endpoints,
      storage: createFailableStorage(
        this.storage,
        () => this.isErased || this.settings.getValue().isStorageFailing,
      ),
      tokenStorage: browserTokenStorage,
      camera: {
        ...this.camera,
        requestPermission: () => this.requestCameraPermission(),
      },
      photos: browserPhotos,
      share: createBrowserShare(item =>
        this.sharedItems.setValue([...this.sharedItems.getValue(), item]),
      ),
      haptics: this.haptics,
      isOnline: this.isOnline,
      isForeground: this.isForeground,
      isScreenReaderOn: createObservable(false),
      locale: this.locale,
      createBilling: entitlementApi => this.createBilling(entitlementApi),
    };
  }

  createBilling(entitlementApi?: EntitlementApi): FakeBilling {
    const billing = new FakeBilling(
      createFailableStorage(this.billingStorage, () => this.isErased),
      entitlementApi,
    );
    this.billing.setValue(billing);
    return billing;
  }

  async waitForBilling(): Promise<FakeBilling> {
    const billing = this.billing.getValue();
    if (billing) return billing;
    await new Promise<void>(resolve => this.billing.subscribe(resolve));
    return this.waitForBilling();
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    const settings = { ...this.settings.getValue(), ...changes };
    writePhoneSettings(settings);
    this.settings.setValue(settings);
    this.isOnline.setValue(navigator.onLine && !settings.isOffline);
    const languageTag = settings.languageTag ?? navigator.language;
    if (languageTag !== this.locale.getValue().formatTag) {
      this.locale.setValue(resolveLocale(languageTag));
    }
    document.documentElement.lang = this.locale.getValue().language;
  }

  /** Changes the state while the app is in the background, as the system's Settings do. */
  async setCameraState(cameraState: CameraState): Promise<void> {
    this.isForeground.setValue(false);
    this.updateSettings({ cameraState });
    this.applyCameraState();
    await new Promise(resolve => setTimeout(resolve, SETTINGS_VISIT_MS));
    this.isForeground.setValue(true);
  }

  showSampleLabel(sampleLabel: PhoneSettings['sampleLabel']): void {
    this.updateSettings({ sampleLabel });
    this.setLabelText(SAMPLE_LABELS[sampleLabel]);
  }

  setLabelText(lines: readonly string[]): void {
    this.camera.setPhoto(drawLabelPhoto(lines));
  }

  async setLabelImage(uri: string): Promise<void> {
    this.camera.setPhoto(await loadPhoto(uri));
  }

  /** Erases all data and settings. The caller then reloads the page. */
  async eraseData(): Promise<void> {
    this.isErased = true;
    await Promise.all([this.storage.clear(), this.billingStorage.clear()]);
    localStorage.clear();
  }

  private applyCameraState(): void {
    const { cameraState } = this.settings.getValue();
    this.camera.permission = CAMERA_PERMISSIONS[cameraState];
    this.camera.setAbsent(cameraState === 'absent');
  }

  /** Stores the answer to the prompt, so that it survives a restart. */
  private async requestCameraPermission(): Promise<CameraPermission> {
    if (this.camera.permission === 'requestable') {
      const isGranted =
        this.settings.getValue().cameraState === 'prompt_grants';
      this.updateSettings({ cameraState: isGranted ? 'granted' : 'denied' });
      this.applyCameraState();
    }
    return this.camera.permission;
  }
}
