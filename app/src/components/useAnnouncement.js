import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it appears or changes. Android and browsers do that for `aria-live`; iOS does not. */
export const useAnnouncement = (message) =>
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
