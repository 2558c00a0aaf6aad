import { createStackNavigator } from '@react-navigation/stack';
import { SCREENS } from '../scenes/screens';

export const Stack = createStackNavigator();

/** Screens draw their own headers, and scroll inside the window rather than with it. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// A typed address may leave out an id. The screen then says "not found" instead of failing.
const NO_PARAMS = {};

export const SHARED_SCREENS = Object.entries(SCREENS).map(([name, { component }]) => (
  <Stack.Screen key={name} name={name} component={component} initialParams={NO_PARAMS} />
));
