import { buildExpense } from '@test/factories/records';

import { buildExpenseListRows } from './listRows';

const rows = buildExpenseListRows([
  buildExpense({ id: 'early', date: '2027-03-14', createdAt: 1 }),
  buildExpense({ id: 'backdated', date: '2027-03-13', createdAt: 3 }),
  buildExpense({
    id: 'late',
    date: '2027-03-14',
    createdAt: 2,
    expenseType: 'refund',
    amountMinor: 30_000,
  }),
]);

describe('buildExpenseListRows', () => {
  it('orders by date and then by createdAt, newest first', () => {
    expect(rows.map((row) => row.key)).toEqual([
      'date:2027-03-14',
      'late',
      'early',
      'date:2027-03-13',
      'backdated',
    ]);
  });

  it('subtracts refunds from the total of a date', () => {
    expect(rows[0]).toMatchObject({ totalMinor: 60_000 });
  });

  it('marks the first and last expense of each date', () => {
    expect(rows.filter((row) => row.type === 'expense')).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { isFirst: true, isLast: true },
    ]);
  });

  it('orders expenses with equal createdAt independently of the input order', () => {
    const [first, second] = [buildExpense(), buildExpense()];

    expect(buildExpenseListRows([first, second])).toEqual(buildExpenseListRows([second, first]));
  });
});
