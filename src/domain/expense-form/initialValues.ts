import difference from 'lodash/difference';

import { listClaimedGuestIds } from '../membership/guestClaims';
import { formatPlainAmount } from '../money';
import { BASIS_POINTS_PER_PERCENT } from '../percent';
import { getActiveParticipants } from '../roster';
import type { Activity, Expense } from '../schemas/records';
import type { SplitWeight } from '../splits';
import type { TripData } from '../tripData';
import type { ExpenseFormValues, ParticipantTexts } from './values';

function formatWeights(
  weights: readonly SplitWeight[],
  formatWeight: (weight: number) => string,
): ParticipantTexts {
  return Object.fromEntries(weights.map(({ userId, weight }) => [userId, formatWeight(weight)]));
}

function getInputWeights({ weights, shares }: Expense): SplitWeight[] {
  return weights ?? shares.map(({ userId, shareMinor }) => ({ userId, weight: shareMinor }));
}

/** The user paid, today, split evenly among everyone. `activity` supplies title, date and category. */
export function buildNewExpenseValues(
  tripData: TripData,
  userId: string,
  today: string,
  activity?: Activity,
): ExpenseFormValues {
  const { trip, roster } = tripData;
  const activeIds = getActiveParticipants(roster).map(({ id }) => id);
  return {
    title: activity?.title ?? '',
    notes: '',
    date: activity?.dayId ?? today,
    category: activity?.category ?? 'food',
    expenseType: 'purchase',
    activityId: activity?.id ?? null,
    money: {
      amountText: '',
      currency: trip.currency,
      conversionMode: 'rate',
      rateText: '',
      rateBaseCurrency: trip.currency,
      chargedText: '',
      payerId: userId,
      coPayerTexts: {},
      splitMode: 'even',
      // Until a claim is confirmed, the roster has that person twice.
      evenIds: difference(activeIds, listClaimedGuestIds(tripData)),
      splitTexts: { custom: {}, shares: {}, percent: {} },
    },
  };
}

/** Reconstructs the inputs that `expense` was saved from. */
export function buildEditValues(expense: Expense): ExpenseFormValues {
  const {
    title,
    notes,
    date,
    category,
    expenseType,
    activityId,
    originalAmount,
    payerId,
    splitMode,
  } = expense;
  const { amountMinor, currency } = originalAmount ?? expense;
  const isCharged = originalAmount?.exchangeRate === null;
  const weights = getInputWeights(expense);
  const coPayments = expense.coPayers.map(({ userId, paidMinor, originalPaidMinor }) => ({
    userId,
    weight: originalPaidMinor ?? paidMinor,
  }));
  const formatAmount = (minor: number) => formatPlainAmount(minor, currency);
  const formatPercent = (basisPoints: number) => String(basisPoints / BASIS_POINTS_PER_PERCENT);

  return {
    title,
    notes: notes ?? '',
    date,
    category,
    expenseType,
    activityId,
    money: {
      amountText: formatAmount(amountMinor),
      currency,
      conversionMode: isCharged ? 'charged' : 'rate',
      rateText: originalAmount?.exchangeRate ?? '',
      rateBaseCurrency: originalAmount?.rateBaseCurrency ?? currency,
      chargedText: isCharged ? formatPlainAmount(expense.amountMinor, expense.currency) : '',
      payerId,
      coPayerTexts: formatWeights(coPayments, formatAmount),
      splitMode,
      evenIds: expense.shares.map(({ userId }) => userId),
      splitTexts: {
        custom: splitMode === 'custom' ? formatWeights(weights, formatAmount) : {},
        shares: splitMode === 'shares' ? formatWeights(weights, String) : {},
        percent: splitMode === 'percent' ? formatWeights(weights, formatPercent) : {},
      },
    },
  };
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

function convertCustomSplitToShares(expense: Expense): Expense {
  if (expense.splitMode !== 'custom') return expense;
  const amounts = getInputWeights(expense);
  const divisor = amounts.map(({ weight }) => weight).reduce(getGreatestCommonDivisor);
  const weights = amounts.map(({ userId, weight }) => ({ userId, weight: weight / divisor }));
  return { ...expense, splitMode: 'shares', weights };
}

/** A refund of `expense`. It keeps no input that would be wrong for a part of the amount. */
export function buildRefundValues(expense: Expense, today: string): ExpenseFormValues {
  const values = buildEditValues(convertCustomSplitToShares(expense));
  return {
    ...values,
    expenseType: 'refund',
    date: today,
    notes: '',
    money: { ...values.money, chargedText: '', coPayerTexts: {} },
  };
}
