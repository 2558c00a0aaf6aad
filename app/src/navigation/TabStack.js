import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useHeldWhileBehind } from '../utils/useHeldWhileBehind';
import { SHARED_SCREENS, Stack, STACK_OPTIONS } from './stack';
import { TABS } from './tabs';

// A browser keeps the other tabs behind the one in front, where the keyboard would reach their buttons.
const InertWhileBehind = ({ children }) => (
  <View inert={!useIsFocused()} style={styles.tab}>
    {children}
  </View>
);

/** Every tab can open every screen, so the tab bar stays and the clock is always one tap away. */
export const TabStack = ({ route }) => {
  const { name, component } = TABS.find((tab) => route.name === `${tab.name}Tab`);
  return useHeldWhileBehind(
    <InertWhileBehind>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={name} component={component} />
        {SHARED_SCREENS}
      </Stack.Navigator>
    </InertWhileBehind>,
  );
};

const styles = StyleSheet.create({ tab: { flex: 1 } });
