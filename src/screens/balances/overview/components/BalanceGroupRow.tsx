import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CardSlice } from '@/components/common/Card';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import type { ParticipantBalance } from '@/domain/settling/balanceGroups';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import type { BalanceText } from '../../balanceText';
import { AmountLine } from '../../components/AmountLine';
import { getNetColor } from '../../getNetColor';
import { useBalanceText } from '../../hooks/useBalanceText';
import type { BalanceGroupItem } from '../hooks/useOverviewRows';
import { NetBar } from './NetBar';

interface NetLineProps {
  text: BalanceText;
  balance: ParticipantBalance;
  variant: 'body' | 'label';
}

function NetLine({ text, balance, variant }: NetLineProps) {
  return (
    <AmountLine title={text.getLabel(balance.participantId)} variant={variant}>
      <Typography variant="detail" color="foregroundMuted">
        {text.describePosition(balance)}
      </Typography>
      {balance.netMinor !== 0 && (
        <Typography variant={variant} weight="semibold" color={getNetColor(balance.netMinor)}>
          {text.formatAmount(balance.netMinor)}
        </Typography>
      )}
    </AmountLine>
  );
}

/** A settler's net, with the net of each person that they settle for beneath it. */
export const BalanceGroupRow = memo(function BalanceGroupRow({
  tripData,
  group,
  netFraction,
  isFirst,
  isLast,
}: BalanceGroupItem & { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = useBalanceText(tripData);
  const { participantsById } = tripData.roster;
  const settler = participantsById.get(group.participantId);
  const hasParts = group.parts.length > 0;

  function openDetail({ participantId }: ParticipantBalance, isCombined: boolean) {
    navigation.navigate('BalanceDetail', { tripId: tripData.trip.id, participantId, isCombined });
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <PressableScale
        aria-label={text.describeBalance(group, group.parts.length)}
        onPress={() => openDetail(group, hasParts)}
        className="flex-row items-center gap-3 py-2.5"
      >
        <Avatar participant={settler} />
        <View className="flex-1">
          <NetLine text={text} balance={group} variant="body" />
          {hasParts && (
            <Typography variant="detail" color="foregroundMuted">
              {t('balances.combined', { personCount: group.parts.length })}
            </Typography>
          )}
          {settler?.isActive === false && (
            <Typography variant="detail" color="foregroundMuted">
              {t('balances.inactive')}
            </Typography>
          )}
          {group.netMinor !== 0 && <NetBar netFraction={netFraction} />}
        </View>
      </PressableScale>
      {hasParts && (
        <View className="mb-2.5 ml-[17px] border-l-2 border-divider pl-3">
          {group.parts.map((part) => (
            <PressableScale
              key={part.participantId}
              aria-label={text.describeBalance(part)}
              onPress={() => openDetail(part, false)}
              className="min-h-11 flex-row items-center gap-2 py-1"
            >
              <Avatar participant={participantsById.get(part.participantId)} size="small" />
              <View className="flex-1">
                <NetLine text={text} balance={part} variant="label" />
              </View>
            </PressableScale>
          ))}
        </View>
      )}
    </CardSlice>
  );
});
