import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { useSheet } from '@/hooks/useSheet';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { ParticipantSheet } from './ParticipantSheet';
import { PayersCard } from './PayersCard';

/** Several payers, a note and the refund switch. Each is only a chip until it is used. */
export function ExtraOptions({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const coPayerSheet = useSheet();
  const {
    notes,
    expenseType,
    money: { payerId, coPayerTexts },
  } = form.values;
  const [hasNotesField, setHasNotesField] = useState(notes !== '');
  const isRefund = expenseType === 'refund';
  const candidateIds = form.participantIds.filter((id) => id !== payerId && !(id in coPayerTexts));

  return (
    <>
      {Object.keys(coPayerTexts).length > 0 && <PayersCard form={form} />}
      {hasNotesField && (
        <FormTextField
          control={form.control}
          name="notes"
          label={t('expenseEdit.notes')}
          multiline
          autoFocus={notes === ''}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {candidateIds.length > 0 && (
          <Chip
            kind="action"
            icon={UserPlusIcon}
            label={t(`expenseEdit.${expenseType}.addPayer`)}
            onPress={coPayerSheet.open}
          />
        )}
        {!hasNotesField && (
          <Chip
            kind="action"
            icon={PencilSquareIcon}
            label={t('expenseEdit.addNotes')}
            onPress={() => setHasNotesField(true)}
          />
        )}
        <Chip
          kind="toggle"
          icon={ArrowUturnLeftIcon}
          label={t('expenseEdit.isRefund')}
          isSelected={isRefund}
          onPress={() => form.setValue('expenseType', isRefund ? 'purchase' : 'refund')}
        />
      </View>
      <ParticipantSheet
        {...coPayerSheet.controls}
        form={form}
        title={t(`expenseEdit.${expenseType}.addPayer`)}
        participantIds={candidateIds}
        selectedValue={undefined}
        onSelect={(id) => form.changeMoney({ coPayerTexts: { ...coPayerTexts, [id]: '' } })}
      />
    </>
  );
}
