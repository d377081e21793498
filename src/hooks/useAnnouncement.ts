import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    // At a lower priority, VoiceOver cuts it off to read the new screen's first element.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      priority: 'high',
    });
  }, [message]);
}
