import { useState } from 'react';

import { getLocalDate } from '@/domain/dates';
import {
  buildEditValues,
  buildNewExpenseValues,
  buildRefundValues,
} from '@/domain/expense-form/initialValues';
import { listFormParticipantIds } from '@/domain/expense-form/participants';
import type { ExpenseFormValues } from '@/domain/expense-form/values';
import type { ReceiptPhoto } from '@/domain/receipts';
import type { Revision } from '@/domain/schemas/revisions';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { RootStackParams } from '@/navigation/routes';
import { PHOTO_TARGET_KEY } from '@/storage/receiptKeys';

/** What the form started from. It is fixed at mount, so an incoming change cannot alter the form. */
export interface ExpenseSource {
  expenseId: string;
  initialValues: ExpenseFormValues;
  participantIds: string[];
  /** Undefined for a new expense. */
  original?: Revision<'expenses'>;
  /** Set if the form resumes a stored draft. */
  draftPhotos?: readonly ReceiptPhoto[];
}

export function useExpenseSource(
  tripData: TripData,
  params: RootStackParams['ExpenseEdit'],
): ExpenseSource {
  const { createId, getNow } = useServices();
  const { userId, localValues } = useAccount();
  const { records, revisions, roster } = tripData;

  function readSource(): Omit<ExpenseSource, 'participantIds'> {
    const target = localValues.getValue(PHOTO_TARGET_KEY);
    if (target?.draft && target.expenseId === params.expenseId) {
      const { values, photos, baseRevisionId } = target.draft;
      const original = revisions.expenses.find(({ revisionId }) => revisionId === baseRevisionId);
      return { expenseId: target.expenseId, initialValues: values, original, draftPhotos: photos };
    }

    const original = records.expenses.find(({ id }) => id === params.expenseId);
    if (original)
      return { expenseId: original.id, initialValues: buildEditValues(original), original };

    const today = getLocalDate(getNow());
    const refundedExpense = records.expenses.find(({ id }) => id === params.refundedExpenseId);
    const activity = records.activities.find(({ id }) => id === params.activityId);
    return {
      expenseId: createId(),
      initialValues: refundedExpense
        ? buildRefundValues(refundedExpense, today)
        : buildNewExpenseValues(tripData, userId, today, activity),
    };
  }

  const [source] = useState(() => {
    const fields = readSource();
    return {
      ...fields,
      participantIds: listFormParticipantIds(roster, fields.initialValues.money),
    };
  });
  return source;
}
