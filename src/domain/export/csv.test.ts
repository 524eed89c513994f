import fc from 'fast-check';
import Papa from 'papaparse';

import { MAX_AMOUNT_MINOR } from '../limits';
import { parseAmountMinor } from '../money';
import { getAmountCell, serializeRows } from './csv';

function roundTripCell(text: string) {
  return Papa.parse<string[]>(serializeRows([[text]]), { delimiter: ',' }).data;
}

describe('serializeRows', () => {
  it('starts with a byte order mark', () => {
    expect(Buffer.from(serializeRows([['ਮਨਾਲੀ']])).toString('hex', 0, 3)).toBe('efbbbf');
  });

  it.each([
    '=1+1',
    '+91 taxi',
    '-5',
    '@SUM(A1)',
    '＝1+1',
    ' =1+1',
    '\t=1+1',
    '\r=1+1',
    '\n=1+1',
    '=1+1\nsecond line',
  ])('escapes the formula %j', (text) => {
    expect(roundTripCell(text)).toEqual([[`'${text}`]]);
  });

  it.each(['007', '12/3', '10:30', '98765 43210'])('escapes the numeric text %j', (text) => {
    expect(roundTripCell(text)).toEqual([[`'${text}`]]);
  });

  it.each([
    '2027-03-14',
    '3 teas',
    'ਮਨਾਲੀ',
    'Chacha, "Sr"',
    'first line\n=1+1',
    'tea",=1+1',
    'a=b',
  ])('keeps %j unchanged in one cell', (text) => {
    expect(roundTripCell(text)).toEqual([[text]]);
  });

  it('quotes text and leaves a negative number bare', () => {
    expect(serializeRows([['tea;=1+1', -33.34, null, -0]])).toBe('\uFEFF"tea;=1+1",-33.34,,0');
  });
});

describe('getAmountCell', () => {
  it.each(['INR', 'JPY'] as const)('prints every %s amount exactly', (currency) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }), (amountMinor) => {
        const text = String(getAmountCell(amountMinor, currency));

        expect(parseAmountMinor(text, currency)).toEqual({ ok: true, amountMinor });
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
