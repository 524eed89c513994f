import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { formatAmountMinor } from '@/domain/money';
import type { Roster } from '@/domain/roster';
import type { Trip } from '@/domain/schemas/documents';
import type { Expense } from '@/domain/schemas/records';
import { listCategoryTotals, sumPositions, sumSpending } from '@/domain/spending/totals';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/theme/ThemeProvider';

interface TotalsCardProps {
  trip: Trip;
  expenses: readonly Expense[];
  roster: Roster;
}

function Total({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Typography variant="detail" color="foregroundMuted">
        {label}
      </Typography>
      <Typography variant="title">{value}</Typography>
    </View>
  );
}

/** The totals of the whole trip, whatever the filter. Opens Spending. */
export const TotalsCard = memo(function TotalsCard({ trip, expenses, roster }: TotalsCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { shareMinor } = sumPositions(expenses, roster, useAccount().userId);

  return (
    <PressableScale
      accessibilityHint={t('expenses.spendingHint')}
      onPress={() => navigation.navigate('Spending', { tripId: trip.id })}
      className="mx-4"
    >
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-3 gap-y-1">
            <Total
              label={t('expenses.tripTotal')}
              value={formatAmountMinor(sumSpending(expenses), trip.currency)}
            />
            <Total
              label={t('expenses.yourShare')}
              value={formatAmountMinor(shareMinor, trip.currency)}
            />
          </View>
          <Icon glyph={ChevronRightIcon} />
        </View>
        <View className="h-2 flex-row gap-[3px]">
          {listCategoryTotals(expenses).map(
            ({ category, percent }) =>
              percent !== null && (
                <View
                  key={category}
                  className="basis-2 rounded-full"
                  style={{ flexGrow: percent, backgroundColor: colors[category] }}
                />
              ),
          )}
        </View>
      </Card>
    </PressableScale>
  );
});
