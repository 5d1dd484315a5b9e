import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** `aria-live` for text that `useAnnouncement` also speaks. TalkBack would otherwise say it twice. */
export const WEB_LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

/** Speaks each new `message` through a phone's screen reader, which ignores `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
