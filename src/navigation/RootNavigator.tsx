import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';

import { AccountContext, useAccountState } from '@/hooks/useAccount';
import { CodeEntryScreen } from '@/screens/auth/code-entry';
import { ProfileSetupScreen } from '@/screens/auth/profile-setup';
import { WelcomeScreen } from '@/screens/auth/welcome';
import { BalanceDetailScreen } from '@/screens/balances/detail';
import { PaymentReferenceScreen } from '@/screens/balances/payment-reference';
import { PaymentsScreen } from '@/screens/balances/payments';
import { SettlementEditScreen } from '@/screens/balances/settlement-edit';
import { BudgetEditScreen } from '@/screens/expenses/budget-edit';
import { ExpenseDetailScreen } from '@/screens/expenses/detail';
import { ExpenseEditScreen } from '@/screens/expenses/edit';
import { ReceiptViewerScreen } from '@/screens/expenses/receipt-viewer';
import { SpendingScreen } from '@/screens/expenses/spending';
import { InviteEntryScreen } from '@/screens/invite/entry';
import { JoinScreen } from '@/screens/invite/join';
import { InviteScreen } from '@/screens/invite/share';
import { ActivityEditScreen } from '@/screens/itinerary/activity-edit';
import { DayEditScreen } from '@/screens/itinerary/day-edit';
import { GuestEditScreen } from '@/screens/members/guest-edit';
import { MembersScreen } from '@/screens/members/list';
import { DeleteAccountScreen } from '@/screens/settings/delete-account';
import { ExportScreen } from '@/screens/settings/export';
import { PrivacyScreen } from '@/screens/settings/privacy';
import { ProfileEditScreen } from '@/screens/settings/profile-edit';
import { TripCreateScreen } from '@/screens/trip/create';
import { TripEditScreen } from '@/screens/trip/edit';
import { TripHomeScreen } from '@/screens/trip/home';
import { RecentChangesScreen } from '@/screens/trip/recent-changes';

import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';
import { renderInTripLoader } from './TripLoader';

const Stack = createNativeStackNavigator<RootStackParams>();
const SCREEN_OPTIONS = { headerShown: false };

export function RootNavigator() {
  return use(AccountContext) ? <SignedInNavigator /> : <SignedOutNavigator />;
}

function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  const hasDisplayName = useAccountState((state) => state.profile.displayName !== null);
  if (!hasDisplayName) {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="TripCreate" component={TripCreateScreen} />
      <Stack.Screen name="InviteEntry" component={InviteEntryScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenLayout={renderInTripLoader}>
        <Stack.Screen name="TripHome" component={TripHomeScreen} />
        <Stack.Screen name="TripEdit" component={TripEditScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="GuestEdit" component={GuestEditScreen} />
        <Stack.Screen name="RecentChanges" component={RecentChangesScreen} />
        <Stack.Screen name="DayEdit" component={DayEditScreen} />
        <Stack.Screen name="ActivityEdit" component={ActivityEditScreen} />
        <Stack.Screen name="ExpenseEdit" component={ExpenseEditScreen} />
        <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
        <Stack.Screen name="ReceiptViewer" component={ReceiptViewerScreen} />
        <Stack.Screen name="Spending" component={SpendingScreen} />
        <Stack.Screen name="BudgetEdit" component={BudgetEditScreen} />
        <Stack.Screen name="BalanceDetail" component={BalanceDetailScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        <Stack.Screen name="SettlementEdit" component={SettlementEditScreen} />
        <Stack.Screen name="PaymentReference" component={PaymentReferenceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
