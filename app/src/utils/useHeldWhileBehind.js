import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useSyncExternalStore } from 'react';

/**
 * Gives `content` back. A screen that is behind gets it late, and so draws it in the background, giving way to taps.
 * Coming to the front ends the wait, which would otherwise last until everything else in the background was drawn too.
 */
export const useHeldWhileBehind = (content) => {
  const navigation = useNavigation();
  const isBehind = () => !navigation.isFocused();
  const isLate = useDeferredValue(isBehind() && !content, isBehind());
  const watchFocus = useCallback((onFocus) => navigation.addListener('focus', onFocus), [navigation]);
  return useSyncExternalStore(watchFocus, () => isLate && isBehind()) ? undefined : content;
};
