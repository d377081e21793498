import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { CameraAdapter, CameraPermission } from '../../types/device.type';

type CameraPermissions = Omit<CameraAdapter, 'BarcodeCamera' | 'PhotoCamera'>;

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export function createCameraPermissions(): CameraPermissions {
  const { CAMERA } =
    Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
  // On Android only `request` returns `blocked`; `check` returns `denied` for it.
  let wasRequestBlocked = false;

  return {
    async checkPermission() {
      const status = await check(CAMERA);
      if (status === 'denied' && wasRequestBlocked) return 'blocked';
      return PERMISSION_BY_STATUS[status];
    },
    async requestPermission() {
      const status = await request(CAMERA);
      wasRequestBlocked = status === 'blocked';
      return PERMISSION_BY_STATUS[status];
    },
    openSettings() {
      // "Ask every time" in Settings makes the permission requestable again.
      wasRequestBlocked = false;
      return openSettings('application');
    },
  };
}
