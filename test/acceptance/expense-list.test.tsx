import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { MAX_EXPENSE_COUNT } from '@/domain/limits';
import * as portions from '@/domain/spending/portions';
import {
  buildCoPayer,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { enterText, pressButton, pressControl } from './support/actions';
import { applyEvent } from './support/app';
import { openExpenseList } from './support/expenseList';
import { listTexts } from './support/queries';

const dinner = buildExpense();
const taxi = buildExpense({
  title: 'Taxi',
  category: 'transport',
  amountMinor: 360_000,
  payerId: 'user-b',
  participantIds: ['user-a', 'user-b'],
  date: '2027-03-13',
});

function getButton(name: RegExp) {
  return screen.getByRole('button', { name });
}

function listTitles() {
  return listTexts(/^(Dinner|Taxi)$/);
}

async function enterQuery(query: string) {
  await pressButton('Search expenses');
  await enterText('Search expenses', query);
}

async function selectFilter(chipName: string, optionName: string) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

describe('Expense list', () => {
  it('starts empty', async () => {
    await openExpenseList([]);

    expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
  });

  it('groups expenses by date, newest first', async () => {
    await openExpenseList([taxi, dinner]);

    expect(listTexts(/^(Today|Yesterday|Dinner|Taxi)$/)).toEqual([
      'Today',
      'Dinner',
      'Yesterday',
      'Taxi',
    ]);
  });

  it.each<[string, Parameters<typeof buildExpense>[0], RegExp]>([
    ['the user’s payment', {}, /₹900.*You paid.*you lent ₹600/],
    ['another member’s payment', { payerId: 'user-b' }, /Rohan paid.*your share ₹300/],
    [
      'a split without the user',
      { payerId: 'user-b', participantIds: ['user-c'] },
      /no share for you/,
    ],
    [
      'several payers',
      { coPayers: [buildCoPayer('user-b', 40_000)] },
      /2 people paid.*you lent ₹200/,
    ],
    [
      'a refund',
      { expenseType: 'refund', payerId: 'user-b' },
      /-₹900.*Refund to Rohan.*your share -₹300/,
    ],
  ])('describes %s', async (_, overrides, expectedText) => {
    await openExpenseList([buildExpense(overrides)]);

    expect(getButton(/Dinner/)).toHaveTextContent(expectedText);
  });

  it('excludes a settlement from the trip total', async () => {
    const { server, trip } = await openExpenseList([dinner]);

    await applyEvent(() =>
      server.addRevisions(trip.id, { settlements: [buildRevision(buildSettlement())] }),
    );

    expect(getButton(/Trip total/)).toHaveTextContent('Trip total₹900Your share₹300');
  });

  it('offers no add button in a read-only trip', async () => {
    const { server, trip, asha, rohan } = await openExpenseList([dinner], 'rohan');

    await applyEvent(() =>
      server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id }),
    );

    expect(screen.queryByRole('button', { name: 'Add expense' })).toBeNull();
  });

  it('mounts only the rows near the viewport', async () => {
    await openExpenseList(times(MAX_EXPENSE_COUNT, () => buildExpense()));

    expect(screen.getAllByText('Dinner').length).toBeLessThan(40);
  });

  it('re-renders only the row of a saved expense', async () => {
    await openExpenseList([dinner, taxi]);
    await pressButton(/Taxi/);
    await pressButton('Edit');
    await enterText('Amount', '4000');
    // A row calls summarizePosition once in each render.
    const rowRenderSpy = jest.spyOn(portions, 'summarizePosition');

    await pressButton('Save');

    const renderedIds = new Set(rowRenderSpy.mock.calls.map(([expense]) => expense.id));
    rowRenderSpy.mockRestore();
    expect(renderedIds).toEqual(new Set([taxi.id]));
  });
});

describe('Expense filters', () => {
  beforeEach(() => openExpenseList([dinner, taxi]));

  it('filters by category', async () => {
    await selectFilter('All categories', 'Food');

    expect(listTitles()).toEqual(['Dinner']);
  });

  it('filters by payer', async () => {
    await selectFilter('Everyone', 'Rohan');

    expect(listTitles()).toEqual(['Taxi']);
  });

  it('filters by a person in the split', async () => {
    await selectFilter('Everyone', 'Mitali');

    await pressControl('radio', 'In the split');

    expect(listTitles()).toEqual(['Dinner']);
  });

  it('sums the matches of a search', async () => {
    await enterQuery(' ३६०० ');

    expect(screen.getByText('1 expense · ₹3,600')).toBeOnTheScreen();
  });

  it('reports a search without matches', async () => {
    await enterQuery('pizza');

    expect(screen.getByText('No matching expenses')).toBeOnTheScreen();
  });

  it.each(['Clear filters', 'Close search'])('shows every expense after %s', async (buttonName) => {
    await enterQuery('pizza');

    await pressButton(buttonName);

    expect(listTitles()).toHaveLength(2);
  });

  it('clears the filters when an expense is being added', async () => {
    await enterQuery('pizza');

    await pressButton('Add expense');
    await pressButton('Close');

    expect(listTitles()).toHaveLength(2);
  });
});
