import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to VoiceOver or TalkBack whenever it changes. Browsers have no such API, so the
 * caller also gives the element that shows `message` the role `alert` or `status`.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
