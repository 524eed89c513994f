import type { Currency } from '../currency';
import { convertAmountMinor, formatRate, RATE_DECIMAL_COUNT } from '../exchange';
import { checkExpenseRange, parseAmountMinor } from '../money';
import { parseFixedPoint, type NumberErrorCode } from '../numbers';
import type { Expense } from '../schemas/records';
import { normalizeInput } from '../text';
import type { MoneyInputs } from './values';

export interface TotalFailure {
  ok: false;
  field: 'amountText' | 'rateText' | 'chargedText';
  errorCode: NumberErrorCode | 'belowMinimum' | 'aboveMaximum' | 'invalidRate' | 'ambiguousRate';
}

export type Total = ({ ok: true } & Pick<Expense, 'amountMinor' | 'originalAmount'>) | TotalFailure;

/** A rate can have three decimals, so the comma of `83,125` may be a decimal or a grouping mark. */
const AMBIGUOUS_RATE_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function convertTotal(inputs: MoneyInputs, enteredMinor: number, tripCurrency: Currency): Total {
  const { currency, rateBaseCurrency } = inputs;
  if (currency === tripCurrency)
    return { ok: true, amountMinor: enteredMinor, originalAmount: null };

  const originalAmount = {
    currency,
    amountMinor: enteredMinor,
    exchangeRate: null,
    rateBaseCurrency,
  };
  if (inputs.conversionMode === 'charged') {
    const charged = parseAmountMinor(inputs.chargedText, tripCurrency);
    return charged.ok ? { ...charged, originalAmount } : { ...charged, field: 'chargedText' };
  }

  if (AMBIGUOUS_RATE_PATTERN.test(normalizeInput(inputs.rateText))) {
    return { ok: false, field: 'rateText', errorCode: 'ambiguousRate' };
  }
  const rate = parseFixedPoint(inputs.rateText, RATE_DECIMAL_COUNT);
  if (!rate.ok || rate.value === 0)
    return { ok: false, field: 'rateText', errorCode: 'invalidRate' };
  return {
    ok: true,
    amountMinor: convertAmountMinor(enteredMinor, {
      fromCurrency: currency,
      toCurrency: tripCurrency,
      scaledRate: rate.value,
      rateBaseCurrency,
    }),
    originalAmount: { ...originalAmount, exchangeRate: formatRate(rate.value) },
  };
}

/** Computes the expense's total in the trip's currency. The range applies to the converted total. */
export function computeTotal(inputs: MoneyInputs, tripCurrency: Currency): Total {
  const entered = parseAmountMinor(inputs.amountText, inputs.currency);
  if (!entered.ok) return { ...entered, field: 'amountText' };
  if (entered.amountMinor === 0)
    return { ok: false, field: 'amountText', errorCode: 'belowMinimum' };

  const total = convertTotal(inputs, entered.amountMinor, tripCurrency);
  const errorCode = total.ok ? checkExpenseRange(total.amountMinor, tripCurrency) : null;
  return errorCode ? { ok: false, field: 'amountText', errorCode } : total;
}
