import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { formatPlainAmount } from '../money';
import { getActiveParticipants, resolveParticipantId, type Roster } from '../roster';
import type { Activity, Expense } from '../schemas/records';
import type { SplitWeight } from '../splits';
import type { TripData } from '../tripData';
import { BASIS_POINTS_PER_PERCENT } from './money';
import type { ExpenseFormValues, MoneyInputs, ParticipantTexts } from './values';

type TripContext = Pick<TripData, 'trip' | 'roster'>;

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
  { trip, roster }: TripContext,
  userId: string,
  today: string,
  activity?: Activity,
): ExpenseFormValues {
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
      evenIds: getActiveParticipants(roster).map(({ id }) => id),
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

/** A refund of `expense`. Custom amounts become shares, so a part refund keeps their proportions. */
export function buildRefundValues(expense: Expense, today: string): ExpenseFormValues {
  const refund: Expense = {
    ...expense,
    expenseType: 'refund',
    date: today,
    notes: null,
    coPayers: [],
  };
  if (expense.splitMode !== 'custom') return buildEditValues(refund);

  const amounts = getInputWeights(expense);
  const divisor = amounts.map(({ weight }) => weight).reduce(getGreatestCommonDivisor);
  const weights = amounts.map(({ userId, weight }) => ({ userId, weight: weight / divisor }));
  return buildEditValues({ ...refund, splitMode: 'shares', weights });
}

/**
 * Returns the weights of the trip's latest split by shares. Someone who was left out of it gets
 * 0, and someone who joined after it gets 1.
 */
export function suggestShareTexts(
  expenses: readonly Expense[],
  roster: Roster,
  participantIds: readonly string[],
): ParticipantTexts {
  const latest = maxBy(
    expenses.filter(
      ({ splitMode, expenseType }) => splitMode === 'shares' && expenseType === 'purchase',
    ),
    (expense) => expense.createdAt,
  );

  function suggestWeight(participantId: string): number {
    const participant = roster.participantsById.get(participantId);
    if (!latest || !participant) return 1;
    const entry = latest.weights?.find(
      ({ userId }) => resolveParticipantId(roster, userId) === participant.id,
    );
    return entry?.weight ?? (participant.joinedAt > latest.createdAt ? 1 : 0);
  }
  return Object.fromEntries(participantIds.map((id) => [id, String(suggestWeight(id))]));
}

/**
 * Lists the form's rows in `joinedAt` order: everyone whom `inputs` name, and every other active
 * participant. A merged guest keeps the guest's id, so undoing the link restores their expenses.
 */
export function listFormParticipantIds(roster: Roster, inputs: MoneyInputs): string[] {
  const namedIds = union(
    [inputs.payerId],
    inputs.evenIds,
    ...[inputs.coPayerTexts, ...Object.values(inputs.splitTexts)].map((texts) =>
      Object.keys(texts),
    ),
  );
  const resolvedIds = namedIds.map((id) => resolveParticipantId(roster, id));
  const otherIds = getActiveParticipants(roster)
    .map(({ id }) => id)
    .filter((id) => !resolvedIds.includes(id));
  return sortBy([...namedIds, ...otherIds], (id) => roster.participantsById.get(id)?.joinIndex);
}
