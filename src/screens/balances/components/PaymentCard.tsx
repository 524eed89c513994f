import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import Square2StackIcon from 'react-native-heroicons/outline/Square2StackIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import type { Revision } from '@/domain/schemas/revisions';
import type { TripData } from '@/domain/tripData';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { useBalanceText } from '../hooks/useBalanceText';
import { PaymentActions } from './PaymentActions';
import { TransferHeading } from './TransferHeading';

const STATUS_BADGES = {
  pending: { tone: 'warning', icon: ClockIcon },
  confirmed: { tone: 'credit', icon: CheckIcon },
  cancelled: { icon: XMarkIcon },
} as const;

interface PaymentCardProps {
  tripData: TripData;
  settlement: Revision<'settlements'>;
  isDuplicate: boolean;
}

export const PaymentCard = memo(function PaymentCard({
  tripData,
  settlement,
  isDuplicate,
}: PaymentCardProps) {
  const { t } = useTranslation();
  const text = useBalanceText(tripData);
  const { formatInstant } = useDateFormatter();
  const { status, method, upiTxnRef, createdAt, createdBy, authorId } = settlement;
  const isCancelled = status === 'cancelled';
  const title = text.describeTransfer(settlement, status === 'confirmed' ? 'paid' : 'unconfirmed');

  function describeAuthor(action: 'recorded' | 'updated' | 'cancelled', userId: string): string {
    return text.isUser(userId)
      ? t(`payments.list.byUser.${action}`)
      : t(`payments.list.byOther.${action}`, { name: text.getName(userId) });
  }

  const detailLines = compact([
    `${t(`payments.methods.${method}`)} · ${formatInstant(createdAt)}`,
    describeAuthor('recorded', createdBy),
    authorId !== createdBy && describeAuthor(isCancelled ? 'cancelled' : 'updated', authorId),
    upiTxnRef && t('common.fieldValue', { label: t('payments.reference.title'), value: upiTxnRef }),
  ]);

  return (
    <Card role="group" aria-label={title} className="mb-3 gap-3">
      <TransferHeading
        tripData={tripData}
        transfer={settlement}
        title={title}
        isCancelled={isCancelled}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {detailLines.map((line, index) => (
            <Typography key={index} variant="detail" color="foregroundMuted">
              {line}
            </Typography>
          ))}
        </View>
        {tripData.unsyncedRecordIds.has(settlement.id) && <UnsyncedMarker />}
        <Badge label={t(`payments.status.${status}`)} {...STATUS_BADGES[status]} />
      </View>
      {isDuplicate && <Banner icon={Square2StackIcon} message={t('payments.duplicate.message')} />}
      {tripData.access === 'active' && (
        <PaymentActions
          tripId={tripData.trip.id}
          settlement={settlement}
          isDuplicate={isDuplicate}
        />
      )}
    </Card>
  );
});
