import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EllipsisVerticalIcon from 'react-native-heroicons/outline/EllipsisVerticalIcon';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import { getParticipantStatus } from '@/domain/membership/participants';
import type { Participant } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { useParticipantDetails } from '../hooks/useParticipantDetails';

interface SharedProps {
  tripData: TripData;
  onOpenMenu: (participantId: string) => void;
}

function RosterRow({
  tripData,
  participant,
  onOpenMenu,
}: SharedProps & { participant: Participant }) {
  const { t } = useTranslation();
  const { name, title, subtitle, note, isUnsynced } = useParticipantDetails(tripData, participant);
  const status = getParticipantStatus(tripData, participant.id);
  const hasBadgeColumn = !useIsNarrow();
  const badge = status !== 'guest' && (
    <Badge label={t(`members.status.${status}`)} tone={status === 'owner' ? 'accent' : undefined} />
  );

  return (
    <View className="min-h-16 flex-row items-center py-2.5">
      <Avatar participant={participant} />
      <View className="ml-3 mr-1 flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Typography weight="medium" numberOfLines={2} className="shrink">
            {title}
          </Typography>
          {isUnsynced && <UnsyncedMarker />}
          {!hasBadgeColumn && badge}
        </View>
        {subtitle !== undefined && (
          <Typography variant="detail" color="foregroundMuted" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
        {note !== undefined && (
          <Typography variant="caption" weight="regular" color="foregroundMuted" numberOfLines={3}>
            {note}
          </Typography>
        )}
      </View>
      {hasBadgeColumn && badge}
      <IconButton
        variant="plain"
        icon={EllipsisVerticalIcon}
        label={t('members.list.options', { name })}
        onPress={() => onOpenMenu(participant.id)}
        className="-mr-3"
      />
    </View>
  );
}

export function ParticipantList({
  participants,
  ...rowProps
}: SharedProps & { participants: readonly Participant[] }) {
  if (participants.length === 0) return null;
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <ListCard>
        {participants.map((participant) => (
          <Animated.View key={participant.id} entering={FadeIn} exiting={FadeOut}>
            <RosterRow participant={participant} {...rowProps} />
          </Animated.View>
        ))}
      </ListCard>
    </LayoutAnimationConfig>
  );
}
