import { useEffect, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { keyboardHeight, watchKeyboard } from '../services/device/keyboard';
import { colours, sizes } from '../utils/theme';
import { usePrompts } from './prompts';
import { useIsOnTop } from './sheetStack';
import { Body } from './Type';
import { useAnnouncement } from './useAnnouncement';

const TOAST_MS = { good: 3000, danger: 7000 };

const ABOVE_ADD_BUTTON = 156;

const Message = ({ message, tone }) => {
  const insets = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(watchKeyboard, keyboardHeight);
  const bottom = Math.max(insets.bottom + ABOVE_ADD_BUTTON, keyboard + sizes.gutter);
  useAnnouncement(message);
  return (
    <Bubble role="alert" aria-live="polite" $danger={tone === 'danger'} style={{ bottom }}>
      <Body bold tone="onBrand">
        {message}
      </Body>
    </Bubble>
  );
};

/** Draws what `toast` was last given. A sheet covers the whole app, so it has one of these too, and only the top one draws. */
export const Toast = ({ sheetId }) => {
  const isOnTop = useIsOnTop(sheetId);
  const toast = usePrompts((prompts) => isOnTop && prompts.toast);
  useEffect(() => {
    const timer = toast && setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <Message {...toast} />;
};

const Bubble = styled.View`
  position: absolute;
  align-self: center;
  max-width: 92%;
  padding: 14px 18px;
  pointer-events: none;
  border-radius: ${sizes.radius}px;
  background-color: ${({ $danger }) => ($danger ? colours.red : colours.brandDark)};
`;
