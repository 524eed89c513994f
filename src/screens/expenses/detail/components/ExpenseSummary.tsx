import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { CategoryIcon } from '@/components/common/CategoryIcon';
import { StatTile } from '@/components/common/StatTile';
import { Typography } from '@/components/common/Typography';
import type { Currency } from '@/domain/currency';
import { getQuoteCurrency } from '@/domain/exchange';
import { formatAmountMinor } from '@/domain/money';
import type { Expense } from '@/domain/schemas/records';
import type { Revision } from '@/domain/schemas/revisions';
import { getPosition } from '@/domain/spending/portions';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { describePayers } from '@/i18n/describePayers';

function describeConversion(
  t: TFunction,
  { amountMinor, currency, exchangeRate, rateBaseCurrency }: NonNullable<Expense['originalAmount']>,
  tripCurrency: Currency,
): string {
  const amount = formatAmountMinor(amountMinor, currency);
  if (exchangeRate === null) return t('expenses.detail.converted', { amount });
  return t('expenses.detail.convertedAtRate', {
    amount,
    rate: exchangeRate,
    baseCurrency: rateBaseCurrency,
    quoteCurrency: getQuoteCurrency({ currency, rateBaseCurrency }, tripCurrency),
  });
}

interface ExpenseSummaryProps {
  tripData: TripData;
  expense: Revision<'expenses'>;
}

export function ExpenseSummary({ tripData, expense }: ExpenseSummaryProps) {
  const { roster, records, unsyncedRecordIds } = tripData;
  const { currency, category, expenseType, originalAmount } = expense;
  const { t } = useTranslation();
  const { formatMediumDate } = useDateFormatter();
  const names = useParticipantNames(roster);
  const { paidMinor, shareMinor } = getPosition(expense, roster, useAccount().userId);
  const activity = records.activities.find(({ id }) => id === expense.activityId);
  const openShareColor = expenseType === 'refund' ? 'credit' : 'debit';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <CategoryIcon category={category} diameter={48} />
        <View className="flex-1">
          <Typography role="heading" variant="heading">
            {expense.title}
          </Typography>
          <Typography variant="detail" color="foregroundMuted">
            {`${describePayers(t, expense, roster, names)} · ${formatMediumDate(expense.date)}`}
          </Typography>
        </View>
      </View>
      <View>
        <Typography
          variant="display"
          color={expense.deleted ? 'foregroundMuted' : 'foreground'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={expense.deleted ? 'line-through' : 'no-underline'}
        >
          {formatAmountMinor(expense.amountMinor, currency)}
        </Typography>
        {originalAmount && (
          <Typography variant="detail" color="foregroundMuted">
            {describeConversion(t, originalAmount, currency)}
          </Typography>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={t(`expenses.detail.ownPayment.${expenseType}`)}
          value={formatAmountMinor(paidMinor, currency)}
        />
        <StatTile
          label={t('expenses.yourShare')}
          value={formatAmountMinor(shareMinor, currency)}
          color={shareMinor > paidMinor && !expense.deleted ? openShareColor : 'foreground'}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone={category} label={t(`common.categories.${category}`)} />
        {activity && (
          <Badge
            icon={CalendarDaysIcon}
            label={t('expenses.detail.activity', { title: activity.title })}
          />
        )}
        {unsyncedRecordIds.has(expense.id) && (
          <Badge tone="warning" icon={ClockIcon} label={t('common.notSynced')} />
        )}
      </View>
    </Card>
  );
}
