import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Badge } from '@/components/common/Badge';
import type { Settlement } from '@/domain/schemas/records';
import type { OpenTransfer } from '@/domain/settling/transfers';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useBalanceText } from '../../hooks/useBalanceText';
import { CardNote } from './CardNote';

export function PendingNote({
  tripData,
  transfer,
}: {
  tripData: TripData;
  transfer: OpenTransfer;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = useBalanceText(tripData);

  function getBadgeLabel({ toId, amountMinor }: Settlement): string {
    if (toId === transfer.toId && amountMinor === transfer.amountMinor) {
      return t('balances.transfer.pending');
    }
    return t('balances.transfer.pendingAmount', {
      amount: text.formatAmount(amountMinor),
      name: text.getName(toId),
    });
  }

  return (
    <CardNote
      actionLabel={t('balances.transfer.review')}
      onPress={() => navigation.navigate('Payments', { tripId: tripData.trip.id })}
    >
      {transfer.pendingSettlements.map((settlement) => (
        <Badge
          key={settlement.id}
          tone="warning"
          icon={ClockIcon}
          label={getBadgeLabel(settlement)}
        />
      ))}
    </CardNote>
  );
}
