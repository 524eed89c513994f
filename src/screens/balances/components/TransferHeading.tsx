import { View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import type { Transfer } from '@/domain/balances';
import { formatAmountMinor } from '@/domain/money';
import type { TripData } from '@/domain/tripData';

import { AmountLine } from './AmountLine';
import { TransferAvatars } from './TransferAvatars';

interface TransferHeadingProps {
  tripData: TripData;
  transfer: Transfer;
  title: string;
  isCancelled?: boolean;
}

export function TransferHeading({ tripData, transfer, title, isCancelled }: TransferHeadingProps) {
  return (
    <View className="flex-row items-center gap-2.5">
      <TransferAvatars roster={tripData.roster} transfer={transfer} size="small" />
      <View className="flex-1">
        <AmountLine title={title}>
          <Typography
            weight="semibold"
            color={isCancelled ? 'foregroundMuted' : 'foreground'}
            style={{ textDecorationLine: isCancelled ? 'line-through' : 'none' }}
          >
            {formatAmountMinor(transfer.amountMinor, tripData.trip.currency)}
          </Typography>
        </AmountLine>
      </View>
    </View>
  );
}
