import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildExpense } from '@test/factories/records';

import { enterText, pressButton } from './support/actions';
import { applyEvent, setOnline } from './support/app';
import { openExpenseList } from './support/expenseList';

const BUDGET_LABEL = 'Budget for the whole group';

/** ₹1,500 of food, and a ₹6,000 advance for a stay of which ₹1,500 is refunded. */
const expenses = [
  buildExpense({ amountMinor: 150_000 }),
  buildExpense({ category: 'stay', amountMinor: 600_000, payerId: 'user-b', date: '2027-01-10' }),
  buildExpense({
    category: 'stay',
    amountMinor: 150_000,
    payerId: 'user-b',
    date: '2027-01-11',
    expenseType: 'refund',
  }),
];

async function openSpending(budgetMinor: number | null = null, userName?: 'rohan') {
  const group = await openExpenseList(expenses, userName, { budgetMinor });
  await pressButton(/Trip total/);
  return group;
}

describe('Spending', () => {
  it.each([
    ['summary', 'Trip total', /₹6,000/],
    ['summary', 'Your share', /₹2,000/],
    ['summary', 'Before the trip', /₹4,500/],
    ['listitem', 'Stay', /75%₹4,500/],
    ['listitem', 'Rohan', /₹2,000paid ₹4,500/],
  ])('shows the %s %s net of refunds', async (role, name, expectedText) => {
    await openSpending();

    expect(screen.getByRole(role, { name })).toHaveTextContent(expectedText);
  });

  it('labels the bar of a day with its total', async () => {
    await openSpending();
    const chart = screen.getByLabelText(/14 Mar: ₹1,500/);

    await applyEvent(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } }));

    expect(within(chart).getByText('1.5k')).toBeOnTheScreen();
  });
});

describe('Budget', () => {
  it.each([
    [1_000_000, '₹4,000 left of ₹10,000'],
    [600_000, '₹0 left of ₹6,000'],
    [500_000, '₹1,000 over ₹5,000'],
  ])('compares the total with budgetMinor %d', async (budgetMinor, expectedText) => {
    await openSpending(budgetMinor);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lets the owner set a budget before the first expense', async () => {
    const { server, trip } = await openExpenseList([]);
    await pressButton('Set a budget');
    await enterText(BUDGET_LABEL, ' Rs. ६०,०००/- ');

    await pressButton('Save');

    expect(server.readTrip(trip.id).budgetMinor).toBe(6_000_000);
  });

  it('shows a budget that was changed offline', async () => {
    const { services } = await openSpending(500_000);
    await setOnline(services, false);
    await pressButton('Edit budget');
    await enterText(BUDGET_LABEL, '8000');

    await pressButton('Save');

    expect(screen.getByText('₹2,000 left of ₹8,000')).toBeOnTheScreen();
  });

  it('names the cause of an invalid amount', async () => {
    await openSpending();
    await pressButton('Set a budget');
    await enterText(BUDGET_LABEL, '0');

    await pressButton('Save');

    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('removes the budget', async () => {
    const { server, trip } = await openSpending(500_000);
    await pressButton('Edit budget');

    await pressButton('Remove budget');

    expect(server.readTrip(trip.id).budgetMinor).toBeNull();
  });

  it('restores a removed budget on Undo', async () => {
    const { server, trip } = await openSpending(500_000);
    await pressButton('Edit budget');
    await pressButton('Remove budget');

    await pressButton('Undo');

    expect(server.readTrip(trip.id).budgetMinor).toBe(500_000);
  });

  it.each([null, 500_000])('offers a member no control for budgetMinor %s', async (budgetMinor) => {
    await openSpending(budgetMinor, 'rohan');

    expect(screen.queryByRole('button', { name: /budget/ })).toBeNull();
  });
});
