import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { getCurrencySymbol } from '@/domain/currency';
import type { MoneyInputs } from '@/domain/expense-form/values';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { AllocationInput, AllocationRow } from './AllocationRow';
import { formatShare } from './formatShare';
import { ShareStepper } from './ShareStepper';

/** One input per participant: an amount, a number of shares or a percentage. */
export function TypedSplit({
  form,
  mode,
}: {
  form: ExpenseForm;
  mode: keyof MoneyInputs['splitTexts'];
}) {
  const { t } = useTranslation();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const { participantIds } = form;
  const { splitTexts, currency } = form.values.money;
  const isInputTheShare = mode === 'custom' && currency === form.tripData.trip.currency;

  function changeText(participantId: string, text: string) {
    form.changeMoney({
      splitTexts: { ...splitTexts, [mode]: { ...splitTexts[mode], [participantId]: text } },
    });
  }

  function renderInput(participantId: string, index: number) {
    const name = form.names.getName(participantId);
    const isLast = index === participantIds.length - 1;
    const inputProps = {
      ref: (input: TextInput | null) => {
        inputsRef.current[index] = input;
      },
      label: t(`expenseEdit.split.inputs.${mode}`, { name }),
      value: splitTexts[mode][participantId] ?? '',
      onChangeText: (text: string) => changeText(participantId, text),
      returnKeyType: isLast ? 'done' : 'next',
      submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
      onSubmitEditing: () => inputsRef.current[index + 1]?.focus(),
    } as const;

    return mode === 'shares' ? (
      <ShareStepper name={name} {...inputProps} />
    ) : (
      <AllocationInput
        prefix={mode === 'percent' ? '%' : getCurrencySymbol(currency)}
        {...inputProps}
      />
    );
  }

  return (
    <View>
      {participantIds.map((participantId, index) => (
        <AllocationRow
          key={participantId}
          form={form}
          participantId={participantId}
          subtitle={isInputTheShare ? undefined : formatShare(form, participantId)}
          errorCode={form.evaluation.split.errorCodes.get(participantId)}
          trailing={renderInput(participantId, index)}
        />
      ))}
    </View>
  );
}
