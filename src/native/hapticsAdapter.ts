import { trigger } from 'react-native-haptic-feedback';
import type { HapticsAdapter } from '../types/device.type';

export const hapticsAdapter: HapticsAdapter = {
  triggerAlertPulse() {
    trigger('notificationWarning', {
      enableVibrateFallback: true,
      // Android's touch feedback setting would otherwise suppress an allergen alert.
      ignoreAndroidSystemSettings: true,
    });
  },
};
