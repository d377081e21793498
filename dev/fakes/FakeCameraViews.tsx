import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from 'react';
import { Image, StyleSheet } from 'react-native';
import type { WritableObservable } from '../../src/helpers/observable.helper';
import { useObservable } from '../../src/hooks/useObservable';
import type {
  BarcodeCameraProps,
  BarcodeRead,
  Photo,
  PhotoCameraProps,
} from '../../src/types/device.type';
import { ViewfinderScene } from './ViewfinderScene';

const FRAME_INTERVAL_MS = 33;

/** The state that a `FakeCamera` shares with its views. */
export interface CameraHardware {
  isAbsent: WritableObservable<boolean>;
  isScanning: WritableObservable<boolean>;
  isTorchOn: WritableObservable<boolean>;
  visibleBarcode: WritableObservable<BarcodeRead | null>;
  photo: WritableObservable<Photo | null>;
  frameListeners: Set<(read: BarcodeRead) => void>;
}

interface HardwareProps {
  hardware: CameraHardware;
}

/** Reports an absent camera, drives the torch and returns whether the session runs. */
function useFakeSession({
  hardware,
  isActive,
  isTorchOn,
  onError,
}: Omit<BarcodeCameraProps, 'onRead'> & HardwareProps): boolean {
  const isAbsent = useObservable(hardware.isAbsent);
  const isRunning = isActive && !isAbsent;
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isAbsent) reportError(new Error('No camera device: isAbsent is true'));
  }, [isAbsent]);

  useEffect(() => {
    if (!isRunning || !isTorchOn) return;
    hardware.isTorchOn.setValue(true);
    return () => hardware.isTorchOn.setValue(false);
  }, [hardware, isRunning, isTorchOn]);

  return isRunning;
}

export function FakeBarcodeView({
  onRead,
  ...sessionProps
}: BarcodeCameraProps & HardwareProps): ReactElement {
  const { hardware, isTorchOn } = sessionProps;
  const isRunning = useFakeSession(sessionProps);
  const visibleBarcode = useObservable(hardware.visibleBarcode);
  const reportRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!isRunning) return;
    const listener = (read: BarcodeRead): void => reportRead(read);
    hardware.frameListeners.add(listener);
    hardware.isScanning.setValue(true);
    return () => {
      hardware.frameListeners.delete(listener);
      hardware.isScanning.setValue(false);
    };
  }, [hardware, isRunning]);

  useEffect(() => {
    if (!isRunning || !visibleBarcode) return;
    const timer = setInterval(
      () =>
        hardware.frameListeners.forEach(listener => listener(visibleBarcode)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hardware, isRunning, visibleBarcode]);

  return <ViewfinderScene isTorchOn={isRunning && isTorchOn} />;
}

export function FakePhotoView({
  ref,
  ...sessionProps
}: PhotoCameraProps & HardwareProps): ReactElement {
  const isRunning = useFakeSession(sessionProps);
  const photo = useObservable(sessionProps.hardware.photo);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (!photo) throw new Error('Capture failed: photo is null');
      return photo;
    },
  }));

  if (!photo) {
    return <ViewfinderScene isTorchOn={isRunning && sessionProps.isTorchOn} />;
  }
  return (
    <Image
      source={{ uri: photo.uri }}
      resizeMode="contain"
      style={[StyleSheet.absoluteFill, styles.photo]}
    />
  );
}

const styles = StyleSheet.create({ photo: { backgroundColor: '#161a17' } });
