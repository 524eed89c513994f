import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Settlement } from '@/domain/schemas/records';

export const TRIP_SEGMENTS = ['itinerary', 'expenses', 'balances'] as const;
export type TripSegment = (typeof TRIP_SEGMENTS)[number];

export type HomeTabParams = { Trips: undefined; Settings: undefined };

type TripParams<Params = unknown> = { tripId: string } & Params;

export type RootStackParams = {
  Welcome: undefined;
  CodeEntry: { contact: string; resendAt: number };
  ProfileSetup: undefined;

  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  TripCreate: undefined;
  InviteEntry: undefined;
  Join: { inviteCode: string; isRejoin?: boolean };
  ProfileEdit: undefined;
  Export: { tripId?: string };
  Privacy: undefined;
  DeleteAccount: undefined;

  TripHome: TripParams<{ segment?: TripSegment }>;
  TripEdit: TripParams;
  Invite: TripParams;
  Members: TripParams;
  GuestEdit: TripParams<{ guestId?: string }>;
  RecentChanges: TripParams;
  DayEdit: TripParams<{ dayId: string }>;
  ActivityEdit: TripParams<{ activityId?: string; dayId?: string }>;
  /** Without `expenseId` it adds an expense, prefilled from an activity or a refunded expense. */
  ExpenseEdit: TripParams<{ expenseId?: string; activityId?: string; refundedExpenseId?: string }>;
  ExpenseDetail: TripParams<{ expenseId: string }>;
  ReceiptViewer: TripParams<{ expenseId: string; initialIndex: number }>;
  Spending: TripParams;
  BudgetEdit: TripParams;
  /** With `isCombined` it includes the people that `participantId` settles for. */
  BalanceDetail: TripParams<{ participantId: string; isCombined?: boolean }>;
  Payments: TripParams;
  /** Records a payment, prefilled from the given fields. */
  SettlementEdit: TripParams<
    Partial<Pick<Settlement, 'fromId' | 'toId' | 'amountMinor' | 'method'>>
  >;
  PaymentReference: TripParams<{ settlementId: string }>;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
