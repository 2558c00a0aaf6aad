import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { useWide } from '../utils/useWide';
import { AddButton } from './AddButton';
import { PillTabs } from './PillTabs';
import { ScreenHeader } from './ScreenHeader';
import { ScrollHold } from './scrollHold';

/**
 * The green header and the white sheet.
 * action  { label, onPress }, top right          tabs  { options, value, onChange }
 * add     { label, onPress }, the floating button   pinned  stays above what scrolls
 * list    the children scroll by themselves       wide  use the whole width of a large screen
 */
export const Screen = ({ title, action, note, tabs, add, pinned, list, wide, children }) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearOfHomeBar = !useWide() && hasTabBar;
  // An iPhone's scroll view makes its own room for the keyboard, and only then brings the field into view.
  const padsForKeyboard = Boolean(list) || Platform.OS !== 'ios';
  // Android and browsers stop scrolling by themselves once a view has taken a drag.
  const [isHeld, setHeld] = useState(false);
  const scrolls = !isHeld || Platform.OS !== 'ios';
  const width = wide ? styles.full : styles.column;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={padsForKeyboard}
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={width}>
        <ScreenHeader title={title} action={action} note={note} />
        {tabs && <PillTabs {...tabs} />}
      </View>
      <Sheet style={!clearOfHomeBar && { paddingBottom: insets.bottom }}>
        {Boolean(pinned) && <View style={[width, styles.pinned]}>{pinned}</View>}
        {list ? (
          <View style={[width, styles.list]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            scrollEnabled={scrolls}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[width, styles.content, add && styles.clearOfButton]}
          >
            <ScrollHold.Provider value={setHeld}>{children}</ScrollHold.Provider>
          </ScrollView>
        )}
        {Boolean(add) && <AddButton {...add} />}
      </Sheet>
    </KeyboardAvoidingView>
  );
};

const Sheet = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: ${sizes.radius}px;
  border-top-right-radius: ${sizes.radius}px;
  background-color: ${colours.sheet};
`;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.brand },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  full: { width: '100%' },
  pinned: { paddingHorizontal: sizes.gutter, paddingTop: sizes.gutter, gap: 8 },
  list: { flex: 1 },
  content: { padding: sizes.gutter, paddingTop: 16, paddingBottom: 40, gap: 14 },
  clearOfButton: { paddingBottom: 96 },
});
