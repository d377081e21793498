import { PROVIDER_ENDPOINTS } from '../config/providerEndpoints';
import type { AppDependencies } from '../types/device.type';
import { getConfiguredApiUrl } from './buildConfig';
import BarcodeCamera from './camera/BarcodeCamera';
import { createCameraPermissions } from './camera/cameraPermissions';
import PhotoCamera from './camera/PhotoCamera';
import { observeDeviceLocale } from './deviceLocale';
import { observeForegroundStatus } from './foregroundStatus';
import { hapticsAdapter } from './hapticsAdapter';
import { createKeyValueStorage } from './keyValueStorage';
import { observeNetworkStatus } from './networkStatus';
import { photoAdapter } from './photoAdapter';
import { observeScreenReaderStatus } from './screenReaderStatus';
import { shareAdapter } from './shareAdapter';
import { tokenStorage } from './tokenStorage';

/** Call once per process: the system listeners that it adds are never removed. */
export function createNativeDependencies(): Omit<
  AppDependencies,
  'createBilling'
> {
  const isForeground = observeForegroundStatus();
  return {
    endpoints: { ...PROVIDER_ENDPOINTS, apiUrl: getConfiguredApiUrl() },
    storage: createKeyValueStorage(),
    tokenStorage,
    camera: { BarcodeCamera, PhotoCamera, ...createCameraPermissions() },
    photos: photoAdapter,
    share: shareAdapter,
    haptics: hapticsAdapter,
    isOnline: observeNetworkStatus(isForeground),
    isForeground,
    isScreenReaderOn: observeScreenReaderStatus(),
    locale: observeDeviceLocale(isForeground),
  };
}
