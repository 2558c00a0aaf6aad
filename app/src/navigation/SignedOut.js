import { Clock } from '../scenes/Clock/Clock';
import { CreateCompany } from '../scenes/SignIn/CreateCompany';
import { InstallFirst } from '../scenes/SignIn/InstallFirst';
import { SignIn } from '../scenes/SignIn/SignIn';
import { needsHomeScreen } from '../services/device/homeScreen';
import { SHARED_SCREENS, Stack, STACK_OPTIONS } from './stack';

const startScreen = ({ needsCompany, mayClock }) => {
  if (needsCompany) return CreateCompany;
  // Someone who was signed in here may have taps in this browser, which only signing in here can send.
  return needsHomeScreen && !mayClock ? InstallFirst : SignIn;
};

/** Someone whose session has ended keeps the screens, so that they can go on clocking before they sign in again. */
export const SignedOut = ({ needsCompany, mayClock }) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Start" component={startScreen({ needsCompany, mayClock })} />
    {mayClock && <Stack.Screen name="Clock" component={Clock} />}
    {mayClock && SHARED_SCREENS}
  </Stack.Navigator>
);
