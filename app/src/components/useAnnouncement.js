import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read `message` when it appears or changes, unless its screen is behind another. Android and browsers do that
 * for `aria-live`; iOS does not.
 */
export const useAnnouncement = (message) => {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    const isBehind = screen && !screen.isFocused();
    if (message && !isBehind && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
};
