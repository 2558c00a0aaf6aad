import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useClockPlanInHand } from '../queries/clockPlan';
import { useConnection } from '../queries/connection';
import { useMe } from '../queries/core';
import { useJobsInHand } from '../queries/jobs';
import { useNotices } from '../scenes/Notices/useNotices';
import { Leaver } from '../scenes/SignIn/Leaver';
import { useWide } from '../utils/useWide';
import { Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export const SignedIn = () => {
  const me = useMe();
  const wide = useWide();
  useConnection(me.id);
  useClockPlanInHand();
  useJobsInHand();
  useNotices();

  if (!me.active) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Leaver" component={Leaver} />
      </Stack.Navigator>
    );
  }
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} wide={wide} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, inSideBarFor }) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          options={{ tabBarHidden: Boolean(inSideBarFor) && !(wide && inSideBarFor.includes(me.role)) }}
        />
      ))}
    </Tabs.Navigator>
  );
};
