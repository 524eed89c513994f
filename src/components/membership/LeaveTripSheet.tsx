import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { Typography } from '@/components/common/Typography';
import type { SheetControls } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { hasOwnGuests, listSuccessors } from '@/domain/membership/participants';
import type { TripData } from '@/domain/tripData';
import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { ConsequenceSheet } from './ConsequenceSheet';
import { useOpenBalanceWarning } from './useOpenBalanceWarning';

/** Confirms leaving. An owner also picks a successor, to whom the trip is transferred first. */
export function LeaveTripSheet({ tripData, ...controls }: SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const { userId, actions } = useAccount();
  const { trip, roster } = tripData;
  const { getName } = useParticipantNames(roster);
  const balanceWarning = useOpenBalanceWarning(tripData, userId);
  const hasFailedOps = useAccountState((state) =>
    state.outbox.some((op) => op.tripId === trip.id && op.status === 'failed'),
  );
  const [successorId, setSuccessorId] = useState<string>();
  const isOwner = trip.ownerId === userId;
  const successors = listSuccessors(tripData);
  const successor = successors.find(({ id }) => id === successorId);

  async function leaveTrip() {
    if (isOwner && successor) await actions.transferOwnership(trip.id, successor.id);
    await actions.leaveTrip(trip.id);
    showToast({ message: t('members.leave.done') });
  }

  return (
    <ConsequenceSheet
      {...controls}
      title={t('members.leave.title')}
      warningMessage={balanceWarning}
      blockingMessage={hasFailedOps ? t('errors.action.unsyncedChanges') : undefined}
      consequences={[
        { icon: ScaleIcon, text: t('members.leave.ledger') },
        { icon: EyeIcon, text: t('members.leave.readOnly') },
        hasOwnGuests(tripData, userId) && { icon: UsersIcon, text: t('members.leave.guests') },
      ]}
      confirmLabel={t('members.leave.confirm')}
      isDestructive
      isDisabled={isOwner && !successor}
      requiresNetwork
      onConfirm={leaveTrip}
    >
      {isOwner && (
        <View className="gap-2 pb-1">
          <Typography variant="label">{t('members.leave.successorLabel')}</Typography>
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            {successors.map((member) => (
              <Chip
                key={member.id}
                kind="choice"
                label={getName(member.id)}
                leading={<Avatar participant={member} size="small" />}
                isSelected={member === successor}
                onPress={() => setSuccessorId(member.id)}
              />
            ))}
          </View>
        </View>
      )}
    </ConsequenceSheet>
  );
}
