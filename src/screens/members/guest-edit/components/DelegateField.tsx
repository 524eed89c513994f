import { useTranslation } from 'react-i18next';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { Avatar } from '@/components/common/Avatar';
import { PickerField } from '@/components/forms/PickerField';
import { DelegateSheet } from '@/components/membership/DelegateSheet';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { useSheet } from '@/hooks/useSheet';

interface DelegateFieldProps {
  tripData: TripData;
  guestId: string;
  delegateId: string | null;
  onChange: (delegateId: string | null) => void;
}

export function DelegateField({ tripData, guestId, delegateId, onChange }: DelegateFieldProps) {
  const { t } = useTranslation();
  const { roster } = tripData;
  const { getLabel } = useParticipantNames(roster);
  const delegateSheet = useSheet();
  const delegate = delegateId === null ? undefined : roster.participantsById.get(delegateId);

  return (
    <>
      <PickerField
        label={t('members.guest.delegateLabel')}
        valueText={delegate ? getLabel(delegate.id) : t('members.delegate.guest.none')}
        icon={delegate ? undefined : UsersIcon}
        leading={delegate && <Avatar participant={delegate} size="small" />}
        hint={t('members.guest.delegateHint')}
        onPress={delegateSheet.open}
      />
      <DelegateSheet
        {...delegateSheet.controls}
        tripData={tripData}
        participantId={guestId}
        selectedValue={delegateId}
        onSelect={onChange}
      />
    </>
  );
}
