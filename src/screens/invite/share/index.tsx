import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/layout/Screen';
import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { useColors } from '@/theme/ThemeProvider';

import { InviteLink } from './components/InviteLink';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const confirm = useConfirm();
  const { userId, actions } = useAccount();
  const tripData = useTrip(tripId);
  const { inviteCode, ownerId } = tripData.trip;

  const regenerateAction = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('invite.regenerate.title'),
      message: t('invite.regenerate.message'),
      confirmLabel: t('invite.regenerate.confirm'),
    });
    if (!isConfirmed) return;
    await actions.regenerateInvite(tripId);
    showToast({ message: t('invite.regenerate.done') });
  });

  return (
    <ScrollScreen title={t('invite.title')}>
      {inviteCode === null ? (
        <EmptyState
          illustration="invite"
          title={t('invite.pending.title')}
          message={t('invite.pending.message')}
        />
      ) : (
        <InviteLink tripData={tripData} inviteCode={inviteCode} />
      )}
      <ListCard>
        <ListRow
          icon={UserPlusIcon}
          title={t('invite.addGuest')}
          subtitle={t('invite.addGuestHint')}
          onPress={() => navigation.navigate('GuestEdit', { tripId })}
        />
        {inviteCode !== null && ownerId === userId && (
          <ListRow
            icon={ArrowPathIcon}
            title={t('invite.regenerate.label')}
            subtitle={t('invite.regenerate.hint')}
            trailing={regenerateAction.isPending && <ActivityIndicator color={colors.accent} />}
            onPress={regenerateAction.run}
          />
        )}
      </ListCard>
    </ScrollScreen>
  );
}
