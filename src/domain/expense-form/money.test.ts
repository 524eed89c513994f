import fc from 'fast-check';
import pick from 'lodash/pick';
import sum from 'lodash/sum';
import zipObject from 'lodash/zipObject';

import { buildExpense, buildSettlement } from '@test/factories/records';

import { computeNetBalances, suggestTransfers } from '../balances';
import { formatPlainAmount } from '../money';
import { expenseSchema } from '../schemas/records';
import { splitByWeights } from '../splits';
import { buildEditValues } from './initialValues';
import { evaluateMoney } from './money';
import { SPLIT_MODES, type MoneyInputs } from './values';

const PARTICIPANT_IDS = ['user-a', 'user-b', 'user-c'];
const DEFAULT_INPUTS = buildEditValues(buildExpense()).money;

function evaluateInputs(overrides: Partial<MoneyInputs>) {
  return evaluateMoney({ ...DEFAULT_INPUTS, ...overrides }, PARTICIPANT_IDS, 'INR');
}

function computeShares(overrides: Partial<MoneyInputs>) {
  return evaluateInputs(overrides).money?.shares.map(({ shareMinor }) => shareMinor);
}

function buildSplit(splitMode: MoneyInputs['splitMode'], texts: string[]) {
  return {
    splitMode,
    splitTexts: { ...DEFAULT_INPUTS.splitTexts, [splitMode]: zipObject(PARTICIPANT_IDS, texts) },
  };
}

const NEPALESE_RUPEES = { currency: 'NPR', rateText: '1.6', rateBaseCurrency: 'INR' } as const;

describe('evaluateMoney', () => {
  it('gives the remainder of an even split by join order, not by selection order', () => {
    const { money } = evaluateInputs({ amountText: '100.01', evenIds: ['user-c', 'user-a'] });

    expect(money?.shares[0]).toEqual({ userId: 'user-a', shareMinor: 5001 });
  });

  it('adds decimal amounts exactly', () => {
    expect(
      computeShares({ amountText: '300.30', ...buildSplit('custom', ['100.10', '200.20', '']) }),
    ).toEqual([10_010, 20_020]);
  });

  it('splits by shares', () => {
    expect(
      computeShares({ amountText: '100.01', ...buildSplit('shares', ['2', '2', '1']) }),
    ).toEqual([4001, 4000, 2000]);
  });

  it('splits by percentages', () => {
    expect(
      computeShares({ amountText: '10', ...buildSplit('percent', ['33.33', '33.33%', '33.34']) }),
    ).toEqual([333, 333, 334]);
  });

  it('converts the total once and then splits it', () => {
    const inputs = {
      amountText: '302',
      ...NEPALESE_RUPEES,
      ...buildSplit('custom', ['101', '101', '100']),
    };

    expect(computeShares(inputs)).toEqual([6313, 6312, 6250]);
  });

  it('takes the amount charged as the total', () => {
    const { money } = evaluateInputs({
      amountText: '10',
      currency: 'USD',
      conversionMode: 'charged',
      chargedText: '861.40',
    });

    expect(money).toMatchObject({
      amountMinor: 86_140,
      originalAmount: { amountMinor: 1000, exchangeRate: null },
    });
  });

  it('applies the amount range to the converted total', () => {
    expect(evaluateInputs({ amountText: '1.50', ...NEPALESE_RUPEES }).total).toMatchObject({
      errorCode: 'belowMinimum',
    });
  });

  it.each<[string, Partial<MoneyInputs>]>([
    ['nobody is selected', { evenIds: [] }],
    [
      'custom amounts exceed the total',
      { amountText: '750', ...buildSplit('custom', ['250', '250', '250.01']) },
    ],
    ['a custom amount is negative', buildSplit('custom', ['900', '-5', ''])],
    ['every share is 0', buildSplit('shares', ['0', '0', ''])],
    ['percentages sum to 99', buildSplit('percent', ['33', '33', '33'])],
    ['co-payments exceed the total', { coPayerTexts: { 'user-b': '900.01' } }],
    [
      'the comma of the rate is ambiguous',
      { currency: 'USD', rateBaseCurrency: 'USD', rateText: '1,625' },
    ],
    ['the rate is 0', { ...NEPALESE_RUPEES, rateText: '0' }],
  ])('returns no money when %s', (_, overrides) => {
    expect(evaluateInputs(overrides).money).toBeNull();
  });
});

describe('any valid combination of split, payers, currency and type', () => {
  const expenseArbitrary = fc
    .record({
      enteredMinor: fc.integer({ min: 10_000, max: 100_000 }),
      currency: fc.constantFrom('INR', 'NPR', 'JPY'),
      conversionMode: fc.constantFrom('rate', 'charged'),
      rateHundredths: fc.integer({ min: 2, max: 9999 }),
      splitMode: fc.constantFrom(...SPLIT_MODES),
      weights: fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(9), fc.nat(9)),
      coPaidMinor: fc.nat(10_000),
      expenseType: fc.constantFrom('purchase', 'refund'),
    })
    .map(
      ({
        enteredMinor,
        currency,
        conversionMode,
        rateHundredths,
        splitMode,
        weights,
        coPaidMinor,
        expenseType,
      }) => {
        const divideTotal = (total: number) =>
          splitByWeights(
            total,
            weights.map((weight) => ({ userId: '', weight })),
          ).map(({ shareMinor }) => shareMinor);
        const textsByMode = {
          even: [],
          custom: divideTotal(enteredMinor).map((minor) => formatPlainAmount(minor, currency)),
          shares: weights.map(String),
          percent: divideTotal(10_000).map((basisPoints) => String(basisPoints / 100)),
        };
        const { money } = evaluateInputs({
          amountText: formatPlainAmount(enteredMinor, currency),
          currency,
          conversionMode,
          rateText: String(rateHundredths / 100),
          chargedText: String(rateHundredths),
          coPayerTexts: { 'user-b': formatPlainAmount(coPaidMinor, currency) },
          ...buildSplit(splitMode, textsByMode[splitMode]),
        });
        if (!money) throw new Error(`valid inputs for ${enteredMinor} ${currency} were rejected`);
        return buildExpense({ ...money, expenseType });
      },
    );
  const parameters = { seed: 1, numRuns: 1000 };

  it('satisfies the expense schema, including the sum of shares', () => {
    fc.assert(
      fc.property(expenseArbitrary, (expense) => {
        expect(expenseSchema.safeParse(expense).error).toBeUndefined();
      }),
      parameters,
    );
  });

  it('is unchanged by reopening and saving', () => {
    fc.assert(
      fc.property(expenseArbitrary, (expense) => {
        expect(evaluateInputs(buildEditValues(expense).money).money).toEqual(
          pick(expense, [
            'amountMinor',
            'originalAmount',
            'payerId',
            'coPayers',
            'splitMode',
            'shares',
            'weights',
          ]),
        );
      }),
      parameters,
    );
  });

  it('gives nets that sum to 0', () => {
    fc.assert(
      fc.property(fc.array(expenseArbitrary), (expenses) => {
        expect(sum([...computeNetBalances(expenses, []).values()])).toBe(0);
      }),
      parameters,
    );
  });

  it('gives transfers that clear every net', () => {
    fc.assert(
      fc.property(fc.array(expenseArbitrary), (expenses) => {
        const settlements = suggestTransfers(computeNetBalances(expenses, [])).map(buildSettlement);

        expect(
          [...computeNetBalances(expenses, settlements).values()].filter((net) => net !== 0),
        ).toEqual([]);
      }),
      parameters,
    );
  });
});
