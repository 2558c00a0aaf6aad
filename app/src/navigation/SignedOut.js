import { Clock } from '../scenes/Clock/Clock';
import { CreateCompany } from '../scenes/SignIn/CreateCompany';
import { SignIn } from '../scenes/SignIn/SignIn';
import { SHARED_SCREENS, Stack, STACK_OPTIONS } from './stack';

/** Someone whose session has ended keeps the screens, so that they can go on clocking before they sign in again. */
export const SignedOut = ({ needsCompany, mayClock }) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Start" component={needsCompany ? CreateCompany : SignIn} />
    {mayClock && <Stack.Screen name="Clock" component={Clock} />}
    {mayClock && SHARED_SCREENS}
  </Stack.Navigator>
);
