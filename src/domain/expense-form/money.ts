import sumBy from 'lodash/sumBy';

import type { Currency } from '../currency';
import { parseAmountMinor } from '../money';
import { parseFixedPoint, type NumberErrorCode, type ParsedNumber } from '../numbers';
import { BASIS_POINTS_PER_PERCENT } from '../percent';
import type { Expense } from '../schemas/records';
import { splitByWeights, type SplitWeight } from '../splits';
import { computeTotal, type Total } from './total';
import type { MoneyInputs, ParticipantTexts } from './values';

const FULL_BASIS_POINTS = 100 * BASIS_POINTS_PER_PERCENT;

export type ExpenseMoney = Pick<
  Expense,
  'amountMinor' | 'originalAmount' | 'payerId' | 'coPayers' | 'splitMode' | 'shares' | 'weights'
>;

/** One number per participant. A blank or zero input has no entry in `weights`. */
export interface Allocation {
  weights: SplitWeight[];
  weightTotal: number;
  errorCodes: ReadonlyMap<string, NumberErrorCode>;
}

export interface MoneyEvaluation {
  total: Total;
  /** The typed amount in the typed currency, or null if it does not parse. */
  enteredMinor: number | null;
  split: Allocation;
  /** What `split.weightTotal` must equal, or null if it has no known target. */
  splitTarget: number | null;
  coPayments: Allocation;
  /** True if the split and the co-payments are valid, whether or not the total is. */
  isAllocated: boolean;
  /** Null until every input is valid. */
  money: ExpenseMoney | null;
}

function parseAllocation(
  texts: ParticipantTexts,
  participantIds: readonly string[],
  parseText: (text: string) => ParsedNumber,
): Allocation {
  const weights: SplitWeight[] = [];
  const errorCodes = new Map<string, NumberErrorCode>();
  for (const userId of participantIds) {
    const parsed = parseText(texts[userId] ?? '');
    if (parsed.ok && parsed.value > 0) weights.push({ userId, weight: parsed.value });
    if (!parsed.ok && parsed.errorCode !== 'empty') errorCodes.set(userId, parsed.errorCode);
  }
  return { weights, weightTotal: sumBy(weights, ({ weight }) => weight), errorCodes };
}

function parseAmounts(
  texts: ParticipantTexts,
  participantIds: readonly string[],
  currency: Currency,
) {
  return parseAllocation(texts, participantIds, (text) => {
    const parsed = parseAmountMinor(text, currency);
    return parsed.ok ? { ok: true, value: parsed.amountMinor } : parsed;
  });
}

function parseSplit(
  { splitMode, splitTexts, evenIds, currency }: MoneyInputs,
  participantIds: readonly string[],
): Allocation {
  switch (splitMode) {
    case 'even': {
      const weights = participantIds
        .filter((userId) => evenIds.includes(userId))
        .map((userId) => ({ userId, weight: 1 }));
      return { weights, weightTotal: weights.length, errorCodes: new Map() };
    }
    case 'custom':
      return parseAmounts(splitTexts.custom, participantIds, currency);
    case 'shares':
      return parseAllocation(splitTexts.shares, participantIds, (text) => parseFixedPoint(text, 0));
    case 'percent':
      return parseAllocation(splitTexts.percent, participantIds, (text) =>
        parseFixedPoint(text.replace(/%\s*$/, ''), 2),
      );
  }
}

/** Divides the converted total in proportion to the typed payments, so the payments sum to it. */
function buildCoPayers(
  total: Total & { ok: true },
  payerWeight: SplitWeight,
  coPayments: Allocation,
): Expense['coPayers'] {
  const [, ...shares] = splitByWeights(total.amountMinor, [payerWeight, ...coPayments.weights]);
  return coPayments.weights
    .map(({ userId, weight }, index) => ({
      userId,
      paidMinor: shares[index]?.shareMinor ?? 0,
      originalPaidMinor: total.originalAmount ? weight : null,
    }))
    .filter(({ paidMinor }) => paidMinor > 0);
}

/** Evaluates the form's money inputs. `participantIds` are in `joinedAt` order. */
export function evaluateMoney(
  inputs: MoneyInputs,
  participantIds: readonly string[],
  tripCurrency: Currency,
): MoneyEvaluation {
  const { splitMode, payerId, currency } = inputs;
  const total = computeTotal(inputs, tripCurrency);
  const entered = parseAmountMinor(inputs.amountText, currency);
  const enteredMinor = entered.ok ? entered.amountMinor : null;

  const split = parseSplit(inputs, participantIds);
  const splitTarget = {
    even: null,
    shares: null,
    custom: enteredMinor,
    percent: FULL_BASIS_POINTS,
  }[splitMode];
  const isSplitValid =
    split.errorCodes.size === 0 &&
    split.weightTotal > 0 &&
    (splitTarget === null || split.weightTotal === splitTarget);

  const coPayments = parseAmounts(inputs.coPayerTexts, participantIds, currency);
  const areCoPaymentsValid =
    coPayments.errorCodes.size === 0 &&
    (enteredMinor === null || coPayments.weightTotal <= enteredMinor);

  const isAllocated = isSplitValid && areCoPaymentsValid;
  const evaluation = { total, enteredMinor, split, splitTarget, coPayments, isAllocated };
  if (!total.ok || enteredMinor === null || !isAllocated) return { ...evaluation, money: null };

  const areSharesTheInput =
    splitMode === 'even' || (splitMode === 'custom' && !total.originalAmount);
  const money: ExpenseMoney = {
    amountMinor: total.amountMinor,
    originalAmount: total.originalAmount,
    payerId,
    coPayers: buildCoPayers(
      total,
      { userId: payerId, weight: enteredMinor - coPayments.weightTotal },
      coPayments,
    ),
    splitMode,
    shares: splitByWeights(total.amountMinor, split.weights),
    weights: areSharesTheInput ? null : split.weights,
  };
  return { ...evaluation, money };
}
