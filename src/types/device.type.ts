import type { ComponentType, Ref } from 'react';
import type { BillingService, EntitlementApi } from './billing.type';
import type { DeviceLocale } from './locale.type';
import type { Observable } from './observable.type';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type BarcodeFormat =
  'ean-13' | 'ean-8' | 'upc-a' | 'upc-e' | 'data-matrix' | 'qr-code';

export interface BarcodeRead {
  value: string;
  format: BarcodeFormat;
}

/** A camera view fills its parent. */
interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Reports that the phone has no back camera or that its session failed. */
  onError(error: Error): void;
}

export interface BarcodeCameraProps extends CameraViewProps {
  /** Called for each code in each frame. */
  onRead(read: BarcodeRead): void;
}

/** An image file whose pixels are upright, whatever its EXIF orientation was. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<Photo>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

/** `requestable`: the system prompt can be shown. `blocked`: only Settings can grant it. */
export type CameraPermission =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface CameraAdapter {
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

/** A rectangle in the pixels of a `Photo`. */
export interface CropRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Limit for the longer side, in pixels. A smaller image is not enlarged. */
  maxSide: number;
  /** From 0 to 100. */
  quality: number;
}

export interface JpegFile {
  byteCount: number;
  appendToForm(form: FormData, fieldName: string): void;
}

export interface PhotoAdapter {
  /** Opens the photo library. Resolves to `null` when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  /** Crops, resizes and encodes `photo`, without location or other metadata. */
  encodeJpeg(
    photo: Photo,
    region: CropRegion,
    options: JpegOptions,
  ): Promise<JpegFile>;
}

/** Both methods resolve when the user dismisses the share sheet. */
export interface ShareAdapter {
  shareText(text: string): Promise<void>;
  /** Shares `content` as a UTF-8 file. `fileName` ends in `.csv`. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export interface HapticsAdapter {
  triggerAlertPulse(): void;
}

/** Base URLs, without a trailing slash. */
export interface Endpoints {
  /** `null` when the build has no server; the app is then local-only. */
  apiUrl: string | null;
  foodDatabaseUrl: string;
  cosmeticsDatabaseUrl: string;
  nameSearchUrl: string;
}

/** What an entry point passes to `App`. */
export interface AppDependencies {
  endpoints: Endpoints;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  camera: CameraAdapter;
  photos: PhotoAdapter;
  share: ShareAdapter;
  haptics: HapticsAdapter;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  isScreenReaderOn: Observable<boolean>;
  locale: Observable<DeviceLocale>;
  createBilling(entitlementApi: EntitlementApi): BillingService;
}
