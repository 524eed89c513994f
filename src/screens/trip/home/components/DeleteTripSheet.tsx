import { useTranslation } from 'react-i18next';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { ConsequenceSheet } from '@/components/membership/ConsequenceSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';

export function DeleteTripSheet({ tripData, ...controls }: SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const transferCount = tripData.balances.transfers.length;

  async function deleteTrip() {
    await actions.updateTrip(tripData.trip.id, { status: 'deleted' });
    showToast({ message: t('members.deleteTrip.done') });
  }

  return (
    <ConsequenceSheet
      {...controls}
      title={t('members.deleteTrip.title')}
      warningMessage={
        transferCount > 0
          ? t('members.deleteTrip.openPayments', { count: transferCount })
          : undefined
      }
      consequences={[
        { icon: LockClosedIcon, text: t('members.deleteTrip.permanent') },
        { icon: EyeIcon, text: t('members.deleteTrip.readOnly') },
      ]}
      confirmLabel={t('members.deleteTrip.confirm')}
      isDestructive
      onConfirm={deleteTrip}
    />
  );
}
