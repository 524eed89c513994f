import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';

import { Typography } from '@/components/common/Typography';
import type { OpenTransfer } from '@/domain/settling/transfers';
import { getUpiPayment, isUpiCurrency } from '@/domain/settling/upi';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CardButton } from '../../components/CardButton';
import { DailyLimitBanner } from '../../components/DailyLimitBanner';
import { useBalanceSharing } from '../hooks/useBalanceSharing';
import type { UpiTransfer } from '../hooks/useUpiPayment';
import { CardNote } from './CardNote';
import { MissingVpaNote } from './MissingVpaNote';

export interface TransferActionsProps {
  tripData: TripData;
  transfer: OpenTransfer;
  onPayByLink: (upiTransfer: UpiTransfer) => void;
  onPayManually: (upiTransfer: UpiTransfer) => void;
  onRequest: (upiTransfer: UpiTransfer) => void;
}

export function TransferActions({
  tripData,
  transfer,
  onPayByLink,
  onPayManually,
  onRequest,
}: TransferActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareRequest } = useBalanceSharing(tripData);
  const { id: tripId, currency } = tripData.trip;
  const { fromId, toId, amountMinor } = transfer;
  const isPayer = useAccount().userId === fromId;
  const upiPayment = getUpiPayment(tripData, transfer);
  const upiTransfer = upiPayment && { transfer, upiPayment };

  return (
    <>
      <View className="flex-row gap-2">
        {isPayer && upiTransfer && (
          <CardButton
            variant="primary"
            icon={BoltIcon}
            label={t('balances.transfer.pay')}
            onPress={() => onPayByLink(upiTransfer)}
          />
        )}
        {!isPayer && (
          <CardButton
            label={t('balances.transfer.request')}
            onPress={() => (upiTransfer ? onRequest(upiTransfer) : shareRequest(transfer))}
          />
        )}
        <CardButton
          label={t('balances.transfer.markSettled')}
          onPress={() =>
            navigation.navigate('SettlementEdit', { tripId, fromId, toId, amountMinor })
          }
        />
      </View>
      {isPayer && upiTransfer && (
        <>
          <CardNote
            actionLabel={t('balances.transfer.copyDetails')}
            onPress={() => onPayManually(upiTransfer)}
          >
            <Typography variant="detail" color="foregroundMuted" className="max-w-full">
              {upiPayment.vpa}
            </Typography>
          </CardNote>
          <DailyLimitBanner amountMinor={amountMinor} currency={currency} />
        </>
      )}
      {!upiTransfer && isUpiCurrency(currency) && (
        <MissingVpaNote tripData={tripData} transfer={transfer} />
      )}
    </>
  );
}
