import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { create } from 'zustand';
import { colours, sizes } from '../utils/theme';
import { usePrompts } from './prompts';
import { Body } from './Type';

const TOAST_MS = { good: 3000, danger: 7000 };

const usePlaces = create(() => ({ ids: [] }));

/** Draws what `toast` was last given. A sheet covers the whole app, so it has one of these too, and only the newest draws. */
export const Toast = () => {
  const id = useId();
  const insets = useSafeAreaInsets();
  const isNewest = usePlaces(({ ids }) => ids[ids.length - 1] === id);
  const toast = usePrompts((prompts) => isNewest && prompts.toast);
  useEffect(() => {
    usePlaces.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => usePlaces.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useEffect(() => {
    const timer = toast && setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <Bubble role="alert" aria-live="polite" $danger={toast.tone === 'danger'} style={{ bottom: insets.bottom + 76 }}>
        <Body bold tone="onBrand">
          {toast.message}
        </Body>
      </Bubble>
    )
  );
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
