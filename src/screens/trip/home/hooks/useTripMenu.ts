import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { listTripActions, type TripAction } from '@/domain/membership/permissions';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSheet } from '@/hooks/useSheet';

const STATUS_BY_ACTION = { archiveTrip: 'archived', unarchiveTrip: 'active' } as const;

/** The trip menu's actions, their handlers, and the state of the sheets that they open. */
export function useTripMenu(tripData: TripData) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { userId, actions } = useAccount();
  const leaveSheet = useSheet();
  const deleteSheet = useSheet();
  const tripId = tripData.trip.id;

  const statusAction = useAsyncAction(async (action: keyof typeof STATUS_BY_ACTION) => {
    const isConfirmed = await confirm({
      title: t(`members.${action}.title`),
      message: t(`members.${action}.message`),
      confirmLabel: t(`members.${action}.confirm`),
    });
    if (!isConfirmed) return;
    await actions.updateTrip(tripId, { status: STATUS_BY_ACTION[action] });
    showToast({ message: t(`members.${action}.done`) });
  });

  const removalAction = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('members.removeLocalTrip.title'),
      message: t('members.removeLocalTrip.message'),
      confirmLabel: t('members.removeLocalTrip.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    await actions.removeLocalTrip(tripId);
    showToast({ message: t('members.removeLocalTrip.done') });
  });

  const handlers: Record<TripAction, () => void> = {
    editTrip: () => navigation.navigate('TripEdit', { tripId }),
    viewSpending: () => navigation.navigate('Spending', { tripId }),
    viewPayments: () => navigation.navigate('Payments', { tripId }),
    viewRecentChanges: () => navigation.navigate('RecentChanges', { tripId }),
    exportTrip: () => navigation.navigate('Export', { tripId }),
    archiveTrip: () => statusAction.run('archiveTrip'),
    unarchiveTrip: () => statusAction.run('unarchiveTrip'),
    leaveTrip: leaveSheet.open,
    deleteTrip: deleteSheet.open,
    removeLocalTrip: removalAction.run,
  };

  return { menuActions: listTripActions(tripData, userId), handlers, leaveSheet, deleteSheet };
}
