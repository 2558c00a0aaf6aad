import { X } from 'lucide-react-native';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { useWide } from '../utils/useWide';
import { IconButton } from './IconButton';
import { Across, Grow } from './Layout';
import { Heading } from './Type';

/** The shade and the panel of a `BottomSheet`. */
export const SheetPanel = ({ title, onClose, list, children }) => {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const clearOfNotch = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.shade, wide && styles.centred, clearOfNotch]}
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
    </KeyboardAvoidingView>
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
  shade: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.shade },
  centred: { justifyContent: 'center' },
  content: { padding: 16, paddingTop: 4, gap: sizes.gutter },
});
