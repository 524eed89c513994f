import { View } from 'react-native';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import type { Transfer } from '@/domain/balances';
import type { Roster } from '@/domain/roster';

const SIZES = { small: { arrowSize: 14, gap: 4 }, large: { arrowSize: 22, gap: 12 } };

interface TransferAvatarsProps {
  roster: Roster;
  transfer: Pick<Transfer, 'fromId' | 'toId'>;
  size: keyof typeof SIZES;
}

export function TransferAvatars({ roster, transfer, size }: TransferAvatarsProps) {
  const { arrowSize, gap } = SIZES[size];
  return (
    <View className="flex-row items-center justify-center" style={{ gap }}>
      <Avatar participant={roster.participantsById.get(transfer.fromId)} size={size} />
      <Icon glyph={ArrowRightIcon} size={arrowSize} color="foregroundMuted" />
      <Avatar participant={roster.participantsById.get(transfer.toId)} size={size} />
    </View>
  );
}
