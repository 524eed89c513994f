import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';

import { CardSlice } from '@/components/common/Card';
import { CategoryIcon } from '@/components/common/CategoryIcon';
import { IconCircle } from '@/components/common/IconCircle';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import { formatAmountMinor } from '@/domain/money';
import { resolveParticipantId } from '@/domain/roster';
import type { BalanceLine } from '@/domain/settling/explanation';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { AmountLine } from '../../components/AmountLine';
import { getNetColor } from '../../getNetColor';
import { useBalanceText } from '../../hooks/useBalanceText';

const ICON_DIAMETER = 36;

function listRecordDetails(t: TFunction, source: BalanceLine['source']): string[] {
  if (source.type === 'settlement') return [t(`payments.methods.${source.record.method}`)];

  const { expenseType, amountMinor, currency, originalAmount, coPayers } = source.record;
  const hasSeveralPayers = expenseType === 'purchase' && coPayers.length > 0;
  return compact([
    expenseType === 'refund' && t('balances.detail.refund'),
    originalAmount &&
      `${formatAmountMinor(originalAmount.amountMinor, originalAmount.currency)} = ${formatAmountMinor(amountMinor, currency)}`,
    hasSeveralPayers && t('balances.detail.payerCount', { payerCount: coPayers.length + 1 }),
  ]);
}

interface BalanceLineRowProps {
  tripData: TripData;
  line: BalanceLine;
  isFirst: boolean;
  isLast: boolean;
}

export const BalanceLineRow = memo(function BalanceLineRow({
  tripData,
  line: { source, date, terms, netMinor, ledgerIds },
  isFirst,
  isLast,
}: BalanceLineRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = useBalanceText(tripData);
  const { formatShortDate } = useDateFormatter();
  const { trip, roster, guests, unsyncedRecordIds } = tripData;
  const isExpense = source.type === 'expense';
  const termTexts = terms.map((term) =>
    t(`balances.detail.terms.${term.kind}`, { amount: text.formatAmount(term.netMinor) }),
  );
  const mergedGuestTexts = guests
    .filter(({ id }) => ledgerIds.includes(id) && resolveParticipantId(roster, id) !== id)
    .map(({ id, displayName }) =>
      t('balances.detail.mergedGuest', { name: displayName ?? text.getName(id) }),
    );
  const details = [formatShortDate(date), ...listRecordDetails(t, source), ...mergedGuestTexts];

  function openRecord() {
    const tripId = trip.id;
    if (isExpense) navigation.navigate('ExpenseDetail', { tripId, expenseId: source.record.id });
    else navigation.navigate('Payments', { tripId });
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <PressableScale onPress={openRecord} className="flex-row items-center gap-3 py-3">
        {isExpense ? (
          <CategoryIcon category={source.record.category} diameter={ICON_DIAMETER} />
        ) : (
          <IconCircle icon={BanknotesIcon} tone="accent" diameter={ICON_DIAMETER} />
        )}
        <View className="flex-1">
          <AmountLine
            title={isExpense ? source.record.title : text.describeTransfer(source.record, 'paid')}
          >
            {unsyncedRecordIds.has(source.record.id) && <UnsyncedMarker />}
            <Typography weight="semibold" color={getNetColor(netMinor)}>
              {text.formatSignedAmount(netMinor)}
            </Typography>
          </AmountLine>
          <Typography variant="detail">{termTexts.join(' · ')}</Typography>
          <Typography variant="detail" color="foregroundMuted">
            {details.join(' · ')}
          </Typography>
        </View>
      </PressableScale>
    </CardSlice>
  );
});
