import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { CameraPermission } from '../types/device.type';
import { useIsScreenActive } from './useIsScreenActive';

export interface CameraSession {
  /** `null` until the permission is checked. A camera that fails is `unavailable`. */
  access: CameraPermission | null;
  /** Props for a camera view. */
  viewProps: { isActive: boolean; isTorchOn: boolean; onError(): void };
  requestPermission(): Promise<void>;
  toggleTorch(): void;
}

export function useCameraSession(): CameraSession {
  const { camera } = useServices().device;
  const isActive = useIsScreenActive();
  const [access, setAccess] = useState<CameraPermission | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The user may have changed the permission in Settings while the screen was inactive.
  useEffect(() => {
    if (!isActive) return;
    camera.checkPermission().then(setAccess, () => setAccess('unavailable'));
    return () => setIsTorchOn(false);
  }, [camera, isActive]);

  return {
    access,
    viewProps: { isActive, isTorchOn, onError: () => setAccess('unavailable') },
    requestPermission: () =>
      camera
        .requestPermission()
        .then(setAccess, () => setAccess('unavailable')),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
