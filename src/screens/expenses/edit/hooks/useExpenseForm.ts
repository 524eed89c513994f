import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { evaluateMoney } from '@/domain/expense-form/money';
import type { ExpenseFormValues, MoneyInputs } from '@/domain/expense-form/values';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { createExpenseFormSchema } from '../createExpenseFormSchema';
import type { ExpenseSource } from './useExpenseSource';

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

/** The form's values, their live evaluation and their setters. */
export function useExpenseForm(
  tripData: TripData,
  { initialValues, participantIds }: ExpenseSource,
) {
  const { t } = useTranslation();
  const tripCurrency = tripData.trip.currency;
  const { control, handleSubmit, setValue, setFocus, getValues, clearErrors } = useForm({
    resolver: zodResolver(createExpenseFormSchema(t, tripCurrency)),
    defaultValues: initialValues,
  });
  const values = useWatch({ control }) as ExpenseFormValues;

  function changeMoney(changes: Partial<MoneyInputs>) {
    setValue('money', { ...getValues('money'), ...changes });
    clearErrors('money');
  }

  return {
    tripData,
    participantIds,
    names: useParticipantNames(tripData.roster),
    values,
    evaluation: evaluateMoney(values.money, participantIds, tripCurrency),
    control,
    handleSubmit,
    setValue,
    setFocus,
    changeMoney,
  };
}
