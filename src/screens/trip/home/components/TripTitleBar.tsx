import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import EllipsisVerticalIcon from 'react-native-heroicons/outline/EllipsisVerticalIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { countParticipants } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSheet } from '@/hooks/useSheet';
import { useTripSubtitle } from '@/hooks/useTripSubtitle';

import { TripMenuSheet } from './TripMenuSheet';

const MAX_LARGE_NAME_LENGTH = 13;

export function TripTitleBar({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menuSheet = useSheet();
  const { trip, access } = tripData;
  const isCompact = useIsNarrow() || trip.name.length > MAX_LARGE_NAME_LENGTH;
  const subtitle = useTripSubtitle(trip, countParticipants(tripData));

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        variant="plain"
        color="onHeader"
        icon={ChevronLeftIcon}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 pr-2">
        <Typography
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={2}
        >
          {trip.name}
        </Typography>
        <Typography variant="detail" color="onHeaderMuted" numberOfLines={2}>
          {subtitle}
        </Typography>
      </View>
      {access === 'active' && (
        <IconButton
          variant="header"
          icon={UserPlusIcon}
          label={t('invite.title')}
          onPress={() => navigation.navigate('Invite', { tripId: trip.id })}
          className="mr-2"
        />
      )}
      <IconButton
        variant="header"
        icon={UsersIcon}
        label={t('trips.home.members')}
        onPress={() => navigation.navigate('Members', { tripId: trip.id })}
      />
      <IconButton
        variant="plain"
        color="onHeader"
        icon={EllipsisVerticalIcon}
        label={t('trips.home.menu')}
        onPress={menuSheet.open}
      />
      <TripMenuSheet {...menuSheet.controls} tripData={tripData} />
    </View>
  );
}
