import type { TFunction } from 'i18next';

import type { Roster } from '@/domain/roster';
import type { Expense } from '@/domain/schemas/records';
import { listPayers } from '@/domain/spending/portions';

import type { ParticipantNames } from './participantNames';

/** Returns `You paid`, `Rohan paid`, `2 people paid` or the same for a refund. */
export function describePayers(
  t: TFunction,
  expense: Expense,
  roster: Roster,
  names: ParticipantNames,
): string {
  const { expenseType } = expense;
  const payers = listPayers(expense, roster);
  if (payers.length > 1) {
    return t(`expenses.payer.${expenseType}.several`, { payerCount: payers.length });
  }
  const payerId = payers[0]?.participantId ?? expense.payerId;
  return names.isUser(payerId)
    ? t(`expenses.payer.${expenseType}.you`)
    : t(`expenses.payer.${expenseType}.named`, { name: names.getName(payerId) });
}
