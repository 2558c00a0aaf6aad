import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

/** Screens draw their own headers, and scroll inside the window rather than with it. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
