import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { parseLocalDate } from '@/domain/dates';
import { MAX_EXPENSE_COUNT } from '@/domain/limits';
import type { Expense } from '@/domain/schemas/records';
import { buildExpense } from '@test/factories/records';

import { enterText, pressButton, pressControl, pressThreeTimes } from './support/actions';
import { openExpenseList } from './support/expenseList';
import { addExpense, fillExpense } from './support/expenses';

/** Returns the `shareMinor` values of the last of `expenses`. */
function listLatestShares(expenses: readonly Expense[]) {
  return expenses.at(-1)?.shares.map(({ shareMinor }) => shareMinor);
}

async function enterSplit(mode: 'Custom' | 'Shares' | 'Percent', texts: Record<string, string>) {
  await pressControl('tab', mode);
  for (const [name, text] of Object.entries(texts)) {
    await enterText(`${mode === 'Custom' ? 'Amount' : mode} for ${name}`, text);
  }
}

async function selectNepaleseRupees() {
  await pressButton('Currency: INR');
  await pressControl('radio', 'Nepalese rupee');
}

describe('Even split', () => {
  it('check 4: splits ₹100 among 3 as 3334, 3333 and 3333 paise', async () => {
    const { readExpenses } = await openExpenseList();

    await addExpense('Chai', '100.00');

    expect(listLatestShares(readExpenses())).toEqual([3334, 3333, 3333]);
  });

  it('shows no decimals for yen', async () => {
    await openExpenseList([], 'asha', { currency: 'JPY' });

    await fillExpense('Ramen', '1,000');

    expect(screen.getByRole('checkbox', { name: 'You' })).toHaveTextContent(/¥334$/);
  });
});

describe('New expense', () => {
  it('dates an expense at 00:45 with the local date', async () => {
    const { readExpenses } = await openExpenseList();
    jest.setSystemTime(parseLocalDate('2027-05-12', '00:45'));

    await addExpense('Maggi', '60');

    expect(readExpenses()).toMatchObject([{ date: '2027-05-12' }]);
  });

  it('saves the chosen payer, date and category', async () => {
    const { readExpenses } = await openExpenseList();
    await fillExpense('Hotel advance', '900');
    await pressButton('You paid');
    await pressControl('radio', 'Rohan');
    await pressButton('Date: Today');
    await enterText('date picker', '2027-01-10');
    await pressControl('radio', 'Stay');

    await pressButton('Save');

    expect(readExpenses()).toMatchObject([
      { payerId: 'user-b', date: '2027-01-10', category: 'stay' },
    ]);
  });

  it('saves one record for three taps on Save', async () => {
    const { readExpenses } = await openExpenseList();
    await fillExpense('Chai', '60');

    await pressThreeTimes(screen.getByRole('button', { name: 'Save' }));

    expect(readExpenses()).toHaveLength(1);
  });

  it('refuses the 5,001st expense and keeps the typed values', async () => {
    const { readExpenses } = await openExpenseList(times(MAX_EXPENSE_COUNT, () => buildExpense()));

    await addExpense('Chai', '60');

    expect(screen.getByRole('alert')).toHaveTextContent(/A trip can hold 5,000 expenses/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chai');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
    expect(readExpenses()).toHaveLength(MAX_EXPENSE_COUNT);
  });
});

describe('Amount', () => {
  it.each([
    ['1', 100],
    ['₹1,00,00,000', 1_000_000_000],
  ])('saves %s', async (amountText, amountMinor) => {
    const { readExpenses } = await openExpenseList();

    await addExpense('Chai', amountText);

    expect(readExpenses()).toMatchObject([{ amountMinor }]);
  });

  it.each([
    ['0.99', 'The total must be at least ₹1.'],
    ['1,00,00,000.01', 'The total can be at most ₹1,00,00,000.'],
    ['10.005', 'Use at most 2 digits after the decimal point.'],
    ['1e3', 'Use digits only, like 1250.50.'],
    ['-5', 'Leave out the minus sign.'],
    ['', 'Enter an amount.'],
  ])('refuses %j with its cause', async (amountText, expectedMessage) => {
    const { readExpenses } = await openExpenseList();

    await addExpense('Chai', amountText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readExpenses()).toEqual([]);
  });
});

describe('Custom split', () => {
  it('check 5: disables Save and shows "remaining ₹50.00" at ₹450 of ₹500', async () => {
    await openExpenseList();
    await fillExpense('Chai and momos', '500');

    await enterSplit('Custom', { Asha: '150', Rohan: '200', Mitali: '100' });

    expect(screen.getByText('remaining ₹50.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('disables Save at ₹0.01 over', async () => {
    await openExpenseList();
    await fillExpense('Lunch', '750');

    await enterSplit('Custom', { Asha: '250', Rohan: '250', Mitali: '250.01' });

    expect(screen.getByText('₹0.01 over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('enables Save when nothing remains', async () => {
    await openExpenseList();
    await fillExpense('Lunch', '300.30');

    await enterSplit('Custom', { Asha: '100.10', Rohan: '200.20' });

    expect(screen.getByText('remaining ₹0.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('Shares and percentages', () => {
  it('starts from the weights last used in the trip', async () => {
    const { readExpenses } = await openExpenseList();
    await fillExpense('Hotel', '1000');
    await pressControl('tab', 'Shares');
    await pressButton('One more share for Asha');
    await pressButton('Save');
    await fillExpense('Meals', '400');
    await pressControl('tab', 'Shares');

    await pressButton('Save');

    expect(listLatestShares(readExpenses())).toEqual([20_000, 10_000, 10_000]);
  });

  it('counts the remaining percentage', async () => {
    await openExpenseList();
    await fillExpense('Van', '1000');

    await enterSplit('Percent', { Asha: '50', Rohan: '37.5' });

    expect(screen.getByText('remaining 12.5%')).toBeOnTheScreen();
  });
});

describe('Several payers', () => {
  it("saves a co-payer's amount", async () => {
    const { readExpenses } = await openExpenseList();
    await fillExpense('Van', '33,000');
    await pressButton('Add a payer');
    await pressControl('radio', 'Rohan');
    await enterText('Paid by Rohan', '13,000');

    await pressButton('Save');

    expect(readExpenses()).toMatchObject([
      { payerId: 'user-a', coPayers: [{ userId: 'user-b', paidMinor: 1_300_000 }] },
    ]);
  });
});

describe('Another currency', () => {
  async function addNepaleseExpense() {
    await fillExpense('Momos', '302');
    await selectNepaleseRupees();
    await enterText('NPR for 1 INR', '1.6');
    await enterSplit('Custom', { Asha: '101', Rohan: '101', Mitali: '100' });
    await pressButton('Save');
  }

  it('splits NPR 302 at 1.6 as ₹63.13, ₹63.12 and ₹62.50', async () => {
    const { readExpenses } = await openExpenseList();

    await addNepaleseExpense();

    expect(listLatestShares(readExpenses())).toEqual([6313, 6312, 6250]);
  });

  it('takes the amount charged as the total', async () => {
    const { readExpenses } = await openExpenseList();
    await fillExpense('Momos', '302');
    await selectNepaleseRupees();
    await pressControl('tab', 'Amount charged');
    await enterText('What your bank or card charged', '195.40');

    await pressButton('Save');

    expect(readExpenses()).toMatchObject([{ amountMinor: 19_540 }]);
  });

  it('accepts a rate in the other direction', async () => {
    await openExpenseList();
    await fillExpense('Tea', '160');
    await selectNepaleseRupees();
    await pressButton('Swap the currencies');

    await enterText('INR for 1 NPR', '0.625');

    expect(screen.getByText('Counts as ₹100 in this trip')).toBeOnTheScreen();
  });

  it('offers the stored rate for the next expense', async () => {
    await openExpenseList();
    await addNepaleseExpense();
    await fillExpense('Tea', '160');

    await selectNepaleseRupees();

    expect(screen.getByText('Counts as ₹100 in this trip')).toBeOnTheScreen();
  });
});

describe('Full disk', () => {
  async function saveOnFullDisk() {
    const scenario = await openExpenseList();
    scenario.services.keyValueStore.isFull = true;
    await addExpense('Tea', '60');
    return scenario;
  }

  it('keeps the form open with an error', async () => {
    await saveOnFullDisk();

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea');
  });

  it('saves the expense once when space is available again', async () => {
    const { services, readExpenses } = await saveOnFullDisk();
    services.keyValueStore.isFull = false;

    await pressButton('Save');

    expect(readExpenses()).toMatchObject([{ title: 'Tea' }]);
  });
});
