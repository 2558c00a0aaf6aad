import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { usePrompts } from './prompts';
import { Body } from './Type';

const TOAST_MS = { good: 3000, danger: 7000 };

/** Draws what `ask` and `toast` were last given. */
export const Dialogs = () => {
  const { question, toast } = usePrompts();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = toast && setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {question && (
        <BottomSheet title={question.title} onClose={() => question.answer(false)}>
          {Boolean(question.message) && <Body>{question.message}</Body>}
          <Button label={question.yes} look={question.danger ? 'danger' : 'primary'} onPress={() => question.answer(true)} />
          <Button label={question.no} look="secondary" onPress={() => question.answer(false)} />
        </BottomSheet>
      )}
      {toast && (
        <Toast role="alert" aria-live="polite" $danger={toast.tone === 'danger'} style={{ bottom: insets.bottom + 76 }}>
          <Body bold tone="onBrand">
            {toast.message}
          </Body>
        </Toast>
      )}
    </>
  );
};

const Toast = styled.View`
  position: absolute;
  align-self: center;
  max-width: 92%;
  padding: 14px 18px;
  pointer-events: none;
  border-radius: ${sizes.radius}px;
  background-color: ${({ $danger }) => ($danger ? colours.red : colours.brandDark)};
`;
