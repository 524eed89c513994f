import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { FieldError } from '@/components/forms/FieldError';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import type { NumberErrorCode } from '@/domain/numbers';

import type { ExpenseForm } from '../hooks/useExpenseForm';

interface AllocationRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  form: ExpenseForm;
  participantId: string;
  errorCode?: NumberErrorCode;
}

/** One person in the split or among the payers, above the error of their input. */
export function AllocationRow({ form, participantId, errorCode, ...rowProps }: AllocationRowProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        isDense
        title={form.names.getLabel(participantId)}
        leading={<Avatar participant={form.tripData.roster.participantsById.get(participantId)} />}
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
