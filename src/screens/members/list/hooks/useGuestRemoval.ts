import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useParticipantNames } from '@/hooks/useParticipantNames';

export function useGuestRemoval({ trip, roster }: TripData) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { getName } = useParticipantNames(roster);

  const restoreAction = useAsyncAction(async (guestId: string) => {
    await actions.saveGuest(trip.id, guestId, { deleted: false });
    showToast({ message: t('members.remove.restored', { name: getName(guestId) }) });
  });

  async function removeGuest(guestId: string) {
    await actions.saveGuest(trip.id, guestId, { deleted: true });
    showToast({
      message: t('members.remove.done', { name: getName(guestId) }),
      action: { label: t('common.undo'), onPress: () => restoreAction.run(guestId) },
    });
  }

  return { removeGuest, restoreAction };
}
