import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { StatTile } from '@/components/common/StatTile';
import { Typography } from '@/components/common/Typography';
import { formatAmountMinor } from '@/domain/money';
import type { Trip } from '@/domain/schemas/documents';
import type { Spending } from '@/domain/spending/totals';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { DayChart } from './DayChart';

export function DayCard({ trip, dayTotals }: { trip: Trip; dayTotals: Spending['dayTotals'] }) {
  const { days, beforeMinor, afterMinor } = dayTotals;
  const { t } = useTranslation();
  const { formatShortDate, formatDateRange } = useDateFormatter();
  const [chartWidth, setChartWidth] = useState(0);
  const formatAmount = (amountMinor: number) => formatAmountMinor(amountMinor, trip.currency);
  const chartDescription = days
    .map(({ date, totalMinor }) =>
      t('common.fieldValue', { label: formatShortDate(date), value: formatAmount(totalMinor) }),
    )
    .join(', ');

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" weight="semibold">
          {t('spending.byDay.title')}
        </Typography>
        <Typography variant="detail" color="foregroundMuted">
          {formatDateRange(trip)}
        </Typography>
      </View>
      <View
        accessible
        role="img"
        aria-label={chartDescription}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        className="min-h-36"
      >
        {chartWidth > 0 && <DayChart days={days} currency={trip.currency} width={chartWidth} />}
      </View>
      {(beforeMinor !== 0 || afterMinor !== 0) && (
        <View className="mt-4 flex-row flex-wrap gap-2">
          {beforeMinor !== 0 && (
            <StatTile label={t('spending.byDay.before')} value={formatAmount(beforeMinor)} />
          )}
          {afterMinor !== 0 && (
            <StatTile label={t('spending.byDay.after')} value={formatAmount(afterMinor)} />
          )}
        </View>
      )}
    </Card>
  );
}
