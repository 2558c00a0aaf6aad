import { useId } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { usePrompts } from './prompts';
import { Question } from './Question';
import { SheetPanel } from './SheetPanel';
import { useIsOnTop, useSheetTurn } from './sheetStack';
import { Toast } from './Toast';

/** An iPhone will not open the question's own modal while a sheet is up, so there the sheet draws it. */
export const SHEETS_ASK = Platform.OS === 'ios';

export const SheetModal = ({ turn, title, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    visible={turn.visible}
    aria-label={title}
    onRequestClose={onClose}
  >
    {children}
    <Toast sheetId={turn.id} />
  </Modal>
);

/** A panel over the screen, shown for as long as it is rendered. `list` is for children that scroll by themselves. */
export const BottomSheet = (props) => {
  const turn = useSheetTurn(useId());
  const isOnTop = useIsOnTop(turn.id);
  const question = usePrompts((prompts) => SHEETS_ASK && isOnTop && prompts.question);
  return (
    <SheetModal turn={turn} title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
      {question && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <Question question={question} />
        </View>
      )}
    </SheetModal>
  );
};
