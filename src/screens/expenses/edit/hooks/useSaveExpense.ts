import isEqual from 'lodash/isEqual';

import { buildEditValues } from '@/domain/expense-form/initialValues';
import type { Expense } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';

import type { DraftPhotos } from './useDraftPhotos';
import type { ExpenseForm } from './useExpenseForm';
import type { ExpenseSource } from './useExpenseSource';

export function useSaveExpense(form: ExpenseForm, source: ExpenseSource, draftPhotos: DraftPhotos) {
  const { expenseId, original, initialValues } = source;
  const { trip } = form.tripData;
  const { userId, actions } = useAccount();
  const { getNow } = useServices();
  const saveAndExit = useFormExit(draftPhotos.isDirty || !isEqual(form.values, initialValues));

  const submitForm = form.handleSubmit(async ({ money: moneyInputs, ...details }) => {
    const { money } = form.evaluation;
    if (!money || draftPhotos.isCapturing) return;
    const newRecordFields = {
      id: expenseId,
      currency: trip.currency,
      createdBy: userId,
      createdAt: getNow(),
    };
    // Untouched inputs keep the stored shares, so a corrected title changes no shareMinor.
    const record: Expense =
      original && isEqual(moneyInputs, buildEditValues(original).money)
        ? { ...original, ...details }
        : { ...newRecordFields, ...original, ...details, ...money };

    await saveAndExit(async () => {
      if (!isEqual(record, original)) {
        await actions.saveRecords(trip.id, [
          { collection: 'expenses', record, baseRevisionId: original?.revisionId },
        ]);
      }
      await draftPhotos.savePhotos();
    });
  });

  return useAsyncAction(submitForm, 'inline');
}
