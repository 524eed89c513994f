import { useTranslation } from 'react-i18next';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { ConsequenceSheet } from '@/components/membership/ConsequenceSheet';
import { useOpenBalanceWarning } from '@/components/membership/useOpenBalanceWarning';
import type { SheetControls } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { hasOwnGuests } from '@/domain/membership/participants';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { useGuestRemoval } from '../hooks/useGuestRemoval';

export interface ParticipantSheetProps extends SheetControls {
  tripData: TripData;
  participantId: string;
}

export function MemberRemovalSheet({
  tripData,
  participantId,
  ...controls
}: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const name = useParticipantNames(tripData.roster).getName(participantId);
  const balanceWarning = useOpenBalanceWarning(tripData, participantId);
  const hasGuests = hasOwnGuests(tripData, participantId);

  async function removeMember() {
    await actions.removeMember(tripData.trip.id, participantId);
    showToast({ message: t('members.remove.done', { name }) });
  }

  return (
    <ConsequenceSheet
      {...controls}
      title={t('members.remove.title', { name })}
      warningMessage={balanceWarning}
      consequences={[
        { icon: ScaleIcon, text: t('members.remove.ledger') },
        { icon: EyeIcon, text: t('members.remove.readOnly') },
        { icon: LinkIcon, text: t('members.remove.invite') },
        hasGuests && { icon: UsersIcon, text: t('members.remove.guests') },
      ]}
      confirmLabel={t('members.remove.confirm')}
      isDestructive
      requiresNetwork
      onConfirm={removeMember}
    />
  );
}

export function GuestRemovalSheet({ tripData, participantId, ...controls }: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { removeGuest } = useGuestRemoval(tripData);
  const name = useParticipantNames(tripData.roster).getName(participantId);
  const balanceWarning = useOpenBalanceWarning(tripData, participantId);

  return (
    <ConsequenceSheet
      {...controls}
      title={t('members.remove.title', { name })}
      warningMessage={balanceWarning}
      consequences={[
        { icon: ScaleIcon, text: t('members.remove.ledger') },
        { icon: UserMinusIcon, text: t('members.remove.newExpenses') },
      ]}
      confirmLabel={t('members.remove.confirm')}
      isDestructive
      onConfirm={() => removeGuest(participantId)}
    />
  );
}

export function OwnershipTransferSheet({
  tripData,
  participantId,
  ...controls
}: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const name = useParticipantNames(tripData.roster).getName(participantId);

  async function transferOwnership() {
    await actions.transferOwnership(tripData.trip.id, participantId);
    showToast({ message: t('members.transfer.done', { name }) });
  }

  return (
    <ConsequenceSheet
      {...controls}
      title={t('members.transfer.title', { name })}
      consequences={[
        { icon: KeyIcon, text: t('members.transfer.permissions') },
        { icon: UserIcon, text: t('members.transfer.ownRole') },
      ]}
      confirmLabel={t('members.transfer.confirm')}
      requiresNetwork
      onConfirm={transferOwnership}
    />
  );
}
