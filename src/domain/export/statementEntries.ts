import type { TFunction } from 'i18next';

import { getExpenseSign } from '../balances';
import { getLocalDate } from '../dates';
import { getQuoteCurrency } from '../exchange';
import { formatPlainAmount } from '../money';
import { formatPercent } from '../percent';
import type { Roster } from '../roster';
import type { Expense, Settlement } from '../schemas/records';
import { listPayers } from '../spending/portions';
import { getAmountCell, type Cell } from './csv';

export const ENTRY_COLUMNS = [
  'date',
  'entryType',
  'description',
  'category',
  'amount',
  'paidBy',
  'receivedBy',
  'split',
  'originalAmount',
  'originalCurrency',
  'exchangeRate',
  'notes',
] as const;

export type EntryCells = Partial<Record<(typeof ENTRY_COLUMNS)[number], Cell>>;
export type GetName = (participantId: string) => string;

const LIST_SEPARATOR = '; ';

/** Returns `1 INR = 1.6 NPR`, or null if the expense has no typed rate. */
function formatExchangeRate({ currency, originalAmount }: Expense): string | null {
  if (!originalAmount?.exchangeRate) return null;
  const { rateBaseCurrency, exchangeRate } = originalAmount;
  const quoteCurrency = getQuoteCurrency(originalAmount, currency);
  return `1 ${rateBaseCurrency} = ${exchangeRate} ${quoteCurrency}`;
}

/** Returns `Asha`, or `Asha (600); Rohan (300)` for several payers. */
function formatPayers(expense: Expense, roster: Roster, getName: GetName): string {
  if (expense.coPayers.length === 0) return getName(expense.payerId);
  const payerTexts = listPayers(expense, roster).map(
    ({ participantId, amountMinor }) =>
      `${getName(participantId)} (${formatPlainAmount(amountMinor, expense.currency)})`,
  );
  return payerTexts.join(LIST_SEPARATOR);
}

/** Returns `Even`, `Shares: Asha (2); Rohan (1)` or `Percent: Asha (62.5%); Rohan (37.5%)`. */
function formatSplit({ splitMode, weights }: Expense, modeLabel: string, getName: GetName): string {
  if (weights === null || splitMode === 'custom') return modeLabel;
  const weightTexts = weights.map(({ userId, weight }) => {
    const value = splitMode === 'percent' ? formatPercent(weight) : weight;
    return `${getName(userId)} (${value})`;
  });
  return `${modeLabel}: ${weightTexts.join(LIST_SEPARATOR)}`;
}

/** Formats records as the cells of `ENTRY_COLUMNS`. Labels are translated once, not per row. */
export function createEntryFormatter(t: TFunction, roster: Roster, getName: GetName) {
  const categories = t('common.categories', { returnObjects: true });
  const entryTypes = t('exporting.csv.entryTypes', { returnObjects: true });
  const splitModes = t('exporting.csv.splitModes', { returnObjects: true });
  const methods = t('exporting.csv.methods', { returnObjects: true });

  function formatExpense(expense: Expense): EntryCells {
    const { expenseType, originalAmount } = expense;
    const sign = getExpenseSign(expense);
    const payers = formatPayers(expense, roster, getName);
    return {
      date: expense.date,
      entryType: entryTypes[expenseType],
      description: expense.title,
      category: categories[expense.category],
      amount: getAmountCell(sign * expense.amountMinor, expense.currency),
      paidBy: expenseType === 'purchase' ? payers : null,
      receivedBy: expenseType === 'refund' ? payers : null,
      split: formatSplit(expense, splitModes[expense.splitMode], getName),
      originalAmount:
        originalAmount && getAmountCell(sign * originalAmount.amountMinor, originalAmount.currency),
      originalCurrency: originalAmount?.currency,
      exchangeRate: formatExchangeRate(expense),
      notes: expense.notes,
    };
  }

  function formatSettlement(settlement: Settlement): EntryCells {
    const { upiTxnRef } = settlement;
    return {
      date: getLocalDate(settlement.createdAt),
      entryType: entryTypes[settlement.status],
      description: methods[settlement.method],
      amount: getAmountCell(settlement.amountMinor, settlement.currency),
      paidBy: getName(settlement.fromId),
      receivedBy: getName(settlement.toId),
      // The label keeps a spreadsheet from reading the reference as a number.
      notes: upiTxnRef && t('exporting.csv.upiReference', { reference: upiTxnRef }),
    };
  }

  return { formatExpense, formatSettlement };
}
