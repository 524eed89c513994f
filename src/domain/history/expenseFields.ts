import { getPayments } from '../balances';
import { getQuoteCurrency } from '../exchange';
import { resolveParticipantId, type Roster } from '../roster';
import type { Expense } from '../schemas/records';
import type { Share } from '../splits';
import { buildAmountValue, buildTextField, type Field, type FieldValue } from './fields';

function listCurrencyFields({ originalAmount, currency: tripCurrency }: Expense): Field[] {
  if (!originalAmount) return [];
  const { amountMinor, currency, exchangeRate: rate, rateBaseCurrency } = originalAmount;
  const currencies = {
    baseCurrency: rateBaseCurrency,
    quoteCurrency: getQuoteCurrency(originalAmount, tripCurrency),
  };
  return [
    { name: 'originalAmount', value: buildAmountValue(amountMinor, currency) },
    { name: 'exchangeRate', value: rate === null ? null : { type: 'rate', rate, ...currencies } },
  ];
}

function listPayerFields(expense: Expense, roster: Roster): Field[] {
  const { coPayers, currency } = expense;
  const name = expense.expenseType === 'refund' ? 'recipient' : 'payer';

  return getPayments(expense).map((payer) => {
    const participantId = resolveParticipantId(roster, payer.userId);
    const value: FieldValue =
      coPayers.length === 0
        ? { type: 'participant', participantId }
        : { type: 'contribution', participantId, amountMinor: payer.paidMinor, currency };
    return { name, value };
  });
}

/** Returns the input of a share, so that a new total does not list every computed share too. */
function getShareValue(expense: Expense, { userId, shareMinor }: Share): FieldValue {
  const { splitMode, weights, currency, originalAmount } = expense;
  if (splitMode === 'even') return { type: 'option', option: 'even' };

  const weight = weights?.find((entry) => entry.userId === userId)?.weight;
  if (weight === undefined) return buildAmountValue(shareMinor, currency);
  if (splitMode === 'shares') return { type: 'shareCount', count: weight };
  if (splitMode === 'percent') return { type: 'percent', basisPoints: weight };
  return buildAmountValue(weight, originalAmount?.currency ?? currency);
}

export function listExpenseFields(expense: Expense, roster: Roster): Field[] {
  const { activityId } = expense;
  return [
    buildTextField('title', expense.title),
    { name: 'expenseType', value: { type: 'option', option: expense.expenseType } },
    { name: 'amount', value: buildAmountValue(expense.amountMinor, expense.currency) },
    ...listCurrencyFields(expense),
    ...listPayerFields(expense, roster),
    { name: 'date', value: { type: 'date', date: expense.date } },
    { name: 'category', value: { type: 'category', category: expense.category } },
    buildTextField('notes', expense.notes),
    { name: 'activity', value: activityId === null ? null : { type: 'activity', activityId } },
    { name: 'splitMode', value: { type: 'option', option: expense.splitMode } },
    ...expense.shares.map((share): Field => ({
      name: 'share',
      participantId: resolveParticipantId(roster, share.userId),
      value: getShareValue(expense, share),
    })),
  ];
}
