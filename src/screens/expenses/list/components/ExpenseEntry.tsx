import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlice } from '@/components/common/Card';
import { CategoryIcon } from '@/components/common/CategoryIcon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import { formatAmountMinor } from '@/domain/money';
import type { Roster } from '@/domain/roster';
import type { Expense } from '@/domain/schemas/records';
import { getPosition, summarizePosition } from '@/domain/spending/portions';
import { getSignedAmount } from '@/domain/spending/totals';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { describePayers } from '@/i18n/describePayers';

import { ReceiptMarker } from './ReceiptMarker';

interface ExpenseEntryProps {
  tripId: string;
  expense: Expense;
  roster: Roster;
  isFirst: boolean;
  isLast: boolean;
  isUnsynced: boolean;
}

export const ExpenseEntry = memo(function ExpenseEntry({
  tripId,
  expense,
  roster,
  isFirst,
  isLast,
  isUnsynced,
}: ExpenseEntryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const names = useParticipantNames(roster);
  const position = summarizePosition(expense, getPosition(expense, roster, userId));

  return (
    <CardSlice isFirst={isFirst} isLast={isLast} className="mx-4">
      <PressableScale
        onPress={() => navigation.navigate('ExpenseDetail', { tripId, expenseId: expense.id })}
        className="flex-row items-center gap-2.5 py-3"
      >
        <CategoryIcon category={expense.category} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-start gap-x-2">
            <View className="grow basis-28 flex-row items-center gap-1.5 overflow-hidden">
              <Typography weight="semibold" numberOfLines={2} className="shrink">
                {expense.title}
              </Typography>
              <ReceiptMarker tripId={tripId} expenseId={expense.id} />
              {isUnsynced && <UnsyncedMarker />}
            </View>
            <Typography
              weight="semibold"
              color={expense.expenseType === 'refund' ? 'credit' : 'foreground'}
            >
              {formatAmountMinor(getSignedAmount(expense), expense.currency)}
            </Typography>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Typography variant="detail" color="foregroundMuted" numberOfLines={1}>
              {describePayers(t, expense, roster, names)}
            </Typography>
            <Typography
              variant="detail"
              color={position.kind === 'lent' ? 'credit' : 'foregroundMuted'}
            >
              {t(`expenses.position.${position.kind}`, {
                amount: formatAmountMinor(position.amountMinor, expense.currency),
              })}
            </Typography>
          </View>
        </View>
      </PressableScale>
    </CardSlice>
  );
});
