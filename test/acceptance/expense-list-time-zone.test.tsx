import { runInThisContext } from 'node:vm';

import { screen } from '@testing-library/react-native';

import { buildExpense } from '@test/factories/records';

import { pressButton } from './support/actions';
import { openExpenseList } from './support/expenseList';

/** Jest gives a test a copy of `process.env`. Only the original sets the zone of `Date`. */
const environment = runInThisContext('process.env') as NodeJS.ProcessEnv;

describe('An expense dated 1 June, viewed in Toronto', () => {
  beforeAll(() => {
    environment.TZ = 'America/Toronto';
    // Verifies that the zone applies: midnight UTC on 1 June is 31 May in Toronto.
    expect(new Date('2027-06-01').getDate()).toBe(31);
  });

  afterAll(() => {
    environment.TZ = process.env.TZ;
  });

  beforeEach(() =>
    openExpenseList([buildExpense({ date: '2027-06-01' })], 'asha', {
      startDate: '2027-05-31',
      endDate: '2027-06-02',
    }),
  );

  it('is listed under 1 June', () => {
    expect(screen.getByRole('heading', { name: 'Tue 1 Jun' })).toBeOnTheScreen();
  });

  it('shows 1 June in its detail', async () => {
    await pressButton(/Dinner/);

    expect(screen.getByText('You paid · Tue 1 Jun')).toBeOnTheScreen();
  });

  it('counts as spending on 1 June', async () => {
    await pressButton(/Trip total/);

    expect(screen.getByLabelText('31 May: ₹0, 1 Jun: ₹900, 2 Jun: ₹0')).toBeOnTheScreen();
  });
});
