import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/domain/schemas/records';
import { compareRevisions } from '@/domain/schemas/revisions';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';

/** `expense` is the newest revision, which is a tombstone if the expense is deleted. */
export function useExpenseDetail({ trip, revisions }: TripData, expenseId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord(trip.id);
  const expense = useMemo(
    () =>
      revisions.expenses
        .filter(({ id }) => id === expenseId)
        .sort(compareRevisions)
        .at(-1),
    [revisions.expenses, expenseId],
  );
  const deleteAction = useAsyncAction(async (record: Expense) => {
    const message = t('expenses.detail.deletedToast', { title: record.title });
    await deleteRecord({ collection: 'expenses', record }, message);
    if (navigation.isFocused()) navigation.goBack();
  });

  return { expense, deleteExpense: deleteAction.run };
}
