import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createOptionalTextInput, createRequiredTextInput } from '@/components/forms/fieldSchemas';
import type { Currency } from '@/domain/currency';
import { computeTotal, type TotalFailure } from '@/domain/expense-form/total';
import type { MoneyInputs } from '@/domain/expense-form/values';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { formatAmountMinor, getExpenseRange } from '@/domain/money';
import { expenseSchema } from '@/domain/schemas/records';

function getTotalErrorMessage(
  t: TFunction,
  { errorCode }: TotalFailure,
  currency: Currency,
): string {
  const { minMinor, maxMinor } = getExpenseRange(currency);
  switch (errorCode) {
    case 'belowMinimum':
      return t('expenseEdit.errors.belowMinimum', {
        amount: formatAmountMinor(minMinor, currency),
      });
    case 'aboveMaximum':
      return t('expenseEdit.errors.aboveMaximum', {
        amount: formatAmountMinor(maxMinor, currency),
      });
    case 'invalidRate':
    case 'ambiguousRate':
      return t(`expenseEdit.errors.${errorCode}`);
    default:
      return t(`errors.amount.${errorCode}`);
  }
}

/** Validates the fields that show an error on Save. An invalid split disables Save instead. */
export function createExpenseFormSchema(t: TFunction, tripCurrency: Currency) {
  const { date, category, expenseType, activityId } = expenseSchema.shape;
  return z.object({
    money: z.custom<MoneyInputs>().superRefine((inputs, context) => {
      const total = computeTotal(inputs, tripCurrency);
      if (total.ok) return;
      context.addIssue({
        code: 'custom',
        path: [total.field],
        message: getTotalErrorMessage(t, total, tripCurrency),
      });
    }),
    title: createRequiredTextInput(t, MAX_TITLE_LENGTH, t('expenseEdit.errors.titleRequired')),
    notes: createOptionalTextInput(t, MAX_NOTES_LENGTH),
    date,
    category,
    expenseType,
    activityId,
  });
}
