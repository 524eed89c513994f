import { useTranslation } from 'react-i18next';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/layout/Screen';
import { ClaimReviewPrompt } from '@/components/membership/ClaimReviewPrompt';
import { DownloadSkeleton } from '@/components/sync/DownloadSkeleton';
import { ReadOnlyNotice } from '@/components/sync/ReadOnlyNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useAccountState } from '@/hooks/useAccount';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ParticipantSections } from './components/ParticipantSections';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const isOnline = useAccountState((state) => state.isOnline);
  const isEditable = tripData.access === 'active';
  const isAwaitingMembers = isEditable && tripData.members.length === 0;

  return (
    <ScrollScreen
      title={t('trips.home.members')}
      actions={
        isEditable && (
          <IconButton
            icon={UserPlusIcon}
            label={t('invite.title')}
            onPress={() => navigation.navigate('Invite', { tripId })}
          />
        )
      }
    >
      <SyncBanner />
      <ReadOnlyNotice tripData={tripData} />
      <ClaimReviewPrompt tripData={tripData} />
      {isAwaitingMembers && isOnline && <DownloadSkeleton />}
      {isAwaitingMembers && !isOnline && (
        <EmptyState
          illustration="problem"
          title={t('members.list.notDownloaded.title')}
          message={t('members.list.notDownloaded.message')}
        />
      )}
      {!isAwaitingMembers && <ParticipantSections tripData={tripData} />}
    </ScrollScreen>
  );
}
