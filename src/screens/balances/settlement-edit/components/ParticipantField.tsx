import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { PickerField } from '@/components/forms/PickerField';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { listBalanceHolderIds } from '@/domain/settling/balanceGroups';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { useSheet } from '@/hooks/useSheet';

import type { SettlementForm } from '../hooks/useSettlementForm';

interface ParticipantFieldProps {
  tripData: TripData;
  form: SettlementForm;
  name: 'fromId' | 'toId';
  label: string;
}

export function ParticipantField({
  tripData: { roster, balances },
  form,
  name,
  label,
}: ParticipantFieldProps) {
  const { t } = useTranslation();
  const { getLabel } = useParticipantNames(roster);
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const { isSubmitted } = formState;
  const sheet = useSheet();
  const isEmpty = field.value === '';

  function selectParticipant(participantId: string) {
    field.onChange(participantId);
    // The error of an identical payer and payee is on `toId`, whichever of the two changes.
    if (isSubmitted) void form.trigger('toId');
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={isEmpty ? t('payments.form.choose') : getLabel(field.value)}
        isEmpty={isEmpty}
        leading={<Avatar participant={roster.participantsById.get(field.value)} size="small" />}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.controls}
        title={label}
        choices={listBalanceHolderIds(roster, balances).map((id) => ({
          value: id,
          label: getLabel(id),
          leading: <Avatar participant={roster.participantsById.get(id)} />,
        }))}
        selectedValue={field.value}
        onSelect={selectParticipant}
      />
    </>
  );
}
