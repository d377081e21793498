import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const NOTICE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

export function showToast(message: string, onUndo?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    // The library avoids the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    props: { message, onUndo } satisfies ToastContent,
    visibilityTime: onUndo ? UNDO_DURATION_MS : NOTICE_DURATION_MS,
  });
}
