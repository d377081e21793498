import type { ReactElement } from 'react';
import { createObservable } from '../../src/helpers/observable.helper';
import type {
  BarcodeCameraProps,
  BarcodeRead,
  CameraAdapter,
  CameraPermission,
  Photo,
  PhotoCameraProps,
} from '../../src/types/device.type';
import { createBarcodeRead } from './barcodeRead';
import {
  FakeBarcodeView,
  FakePhotoView,
  type CameraHardware,
} from './FakeCameraViews';

/** A camera whose permission and field of view are set by a test or the preview. */
export class FakeCamera implements CameraAdapter {
  permission: CameraPermission = 'granted';
  /** The user's answer to the system prompt, which shows while `permission` is `requestable`. */
  permissionRequestResult: CameraPermission = 'granted';
  settingsOpenCount = 0;

  readonly hardware: CameraHardware = {
    isAbsent: createObservable(false),
    isScanning: createObservable(false),
    isTorchOn: createObservable(false),
    visibleBarcode: createObservable<BarcodeRead | null>(null),
    photo: createObservable<Photo | null>(null),
    frameListeners: new Set(),
  };

  readonly BarcodeCamera = (props: BarcodeCameraProps): ReactElement => (
    <FakeBarcodeView {...props} hardware={this.hardware} />
  );

  readonly PhotoCamera = (props: PhotoCameraProps): ReactElement => (
    <FakePhotoView {...props} hardware={this.hardware} />
  );

  readonly checkPermission = async (): Promise<CameraPermission> =>
    this.permission;

  readonly requestPermission = async (): Promise<CameraPermission> => {
    if (this.permission === 'requestable') {
      this.permission = this.permissionRequestResult;
    }
    return this.permission;
  };

  readonly openSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  /** Whether a barcode view is mounted and active. */
  get isScanning(): boolean {
    return this.hardware.isScanning.getValue();
  }

  get isTorchOn(): boolean {
    return this.hardware.isTorchOn.getValue();
  }

  /** While `isAbsent` is true, each view calls `onError` and reads no code. */
  setAbsent(isAbsent: boolean): void {
    this.hardware.isAbsent.setValue(isAbsent);
  }

  /** Sets the result of `capturePhoto`, which rejects while `photo` is `null`. */
  setPhoto(photo: Photo | null): void {
    this.hardware.photo.setValue(photo);
  }

  /** Keeps `code` in view: an active view reads it in every frame. */
  showBarcode(code: string | BarcodeRead): void {
    this.hardware.visibleBarcode.setValue(createBarcodeRead(code));
  }

  hideBarcode(): void {
    this.hardware.visibleBarcode.setValue(null);
  }

  /** Synchronously delivers `frameCount` frames that contain `code` to the active view. */
  emitFrames(code: string | BarcodeRead, frameCount: number): void {
    for (let index = 0; index < frameCount; index += 1) {
      this.hardware.frameListeners.forEach(listener =>
        listener(createBarcodeRead(code)),
      );
    }
  }
}
