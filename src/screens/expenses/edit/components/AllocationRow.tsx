import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { FieldError } from '@/components/forms/FieldError';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import type { NumberErrorCode } from '@/domain/numbers';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import type { ExpenseForm } from '../hooks/useExpenseForm';

interface AllocationRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  form: ExpenseForm;
  participantId: string;
  errorCode?: NumberErrorCode;
}

/** One person in the split or among the payers, above the error of their input. */
export function AllocationRow({ form, participantId, errorCode, ...rowProps }: AllocationRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { roster, guests } = form.tripData;
  const participant = roster.participantsById.get(participantId);
  const label = form.names.getLabel(participantId);
  // A merged guest has the name of their member, who can have a row too.
  const hasMemberRow =
    participant?.id !== participantId && form.participantIds.includes(participant?.id ?? '');
  const guestName = guests.find(({ id }) => id === participantId)?.displayName;

  return (
    <View>
      <ListRow
        isDense
        title={hasMemberRow && guestName ? `${label} (${guestName})` : label}
        leading={!isNarrow && <Avatar participant={participant} />}
        {...rowProps}
      />
      <FieldError message={errorCode && t(`errors.amount.${errorCode}`)} />
    </View>
  );
}

export function AllocationInput(props: TextFieldProps) {
  return (
    <TextField
      isLabelHidden
      isCompact
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      style={{ textAlign: 'right' }}
      className="w-32"
      {...props}
    />
  );
}
