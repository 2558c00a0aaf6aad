import { X } from 'lucide-react-native';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { useWide } from '../utils/useWide';
import { IconButton } from './IconButton';
import { Across, Grow } from './Layout';
import { Toast } from './Toast';
import { Heading } from './Type';

/** A panel over the screen, shown for as long as it is rendered. `list` is for children that scroll by themselves. */
export const BottomSheet = ({ title, onClose, list, children }) => {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.shade, wide && styles.centred, { paddingTop: insets.top }]}
      >
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Panel $list={list} $wide={wide} style={{ paddingBottom: insets.bottom }}>
          <Top>
            <Grow>
              <Heading>{title}</Heading>
            </Grow>
            <IconButton Icon={X} label="Close" tone="muted" onPress={onClose} />
          </Top>
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Panel>
        <Toast />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const Panel = styled.View`
  width: 100%;
  max-width: 520px;
  ${({ $list }) => ($list ? 'height' : 'max-height')}: 88%;
  border-radius: ${({ $wide }) => ($wide ? '16px' : '16px 16px 0px 0px')};
  background-color: ${colours.sheet};
`;

const Top = styled(Across)`
  padding: 8px 4px 0px 16px;
`;

const styles = StyleSheet.create({
  shade: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.shade },
  centred: { justifyContent: 'center' },
  content: { padding: 16, paddingTop: 4, gap: sizes.gutter },
});
