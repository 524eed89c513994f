import omit from 'lodash/omit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { getLocalDate, parseLocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { ParticipantSheet } from './ParticipantSheet';

export function PayerAndDate({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatRelativeDate } = useDateFormatter();
  const payerSheet = useSheet();
  const datePicker = useSheet();
  const {
    date,
    expenseType,
    money: { payerId, coPayerTexts },
  } = form.values;
  const dateText = formatRelativeDate(date);
  const payerText = form.names.isUser(payerId)
    ? t(`expenseEdit.${expenseType}.userIsPayer`)
    : t(`expenseEdit.${expenseType}.otherIsPayer`, { name: form.names.getName(payerId) });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        kind="menu"
        label={payerText}
        leading={
          <Avatar size="small" participant={form.tripData.roster.participantsById.get(payerId)} />
        }
        onPress={payerSheet.open}
      />
      <Chip
        kind="menu"
        icon={CalendarIcon}
        label={dateText}
        aria-label={t('common.fieldValue', { label: t('expenseEdit.date'), value: dateText })}
        onPress={datePicker.open}
      />
      <ParticipantSheet
        {...payerSheet.controls}
        form={form}
        title={t(`expenseEdit.${expenseType}.payerTitle`)}
        participantIds={form.participantIds}
        selectedValue={payerId}
        onSelect={(id) => form.changeMoney({ payerId: id, coPayerTexts: omit(coPayerTexts, id) })}
      />
      <DateTimePicker
        {...datePicker.controls}
        mode="date"
        title={t('expenseEdit.date')}
        initialValue={parseLocalDate(date)}
        onPick={(value) => form.setValue('date', getLocalDate(value))}
      />
    </View>
  );
}
