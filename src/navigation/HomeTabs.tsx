import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SettlementConfirmPrompt } from '@/screens/balances/settlement-confirm';
import { SettingsScreen } from '@/screens/settings/home';
import { TripListScreen } from '@/screens/trip/list';

import { FloatingTabs } from './FloatingTabs';
import { usePendingInvite, useResumedPhotoCapture } from './resumedFlows';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

/** The bottom of the signed-in stack. It is always mounted, so it also resumes interrupted flows. */
export function HomeTabs() {
  useResumedPhotoCapture();
  usePendingInvite();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabs {...props} />}
      >
        <Tabs.Screen name="Trips" component={TripListScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <SettlementConfirmPrompt />
    </>
  );
}
