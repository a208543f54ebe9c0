import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers whenever it changes. `aria-live` alone has no effect on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
