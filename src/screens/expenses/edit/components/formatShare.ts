import { formatAmountMinor } from '@/domain/money';

import type { ExpenseForm } from '../hooks/useExpenseForm';

/** Returns the participant's share as it would be saved, or undefined if they have none yet. */
export function formatShare(form: ExpenseForm, participantId: string): string | undefined {
  const share = form.evaluation.money?.shares.find(({ userId }) => userId === participantId);
  return share && formatAmountMinor(share.shareMinor, form.tripData.trip.currency);
}
