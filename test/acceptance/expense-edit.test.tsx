import { screen } from '@testing-library/react-native';

import type { Expense } from '@/domain/schemas/records';
import { buildExpense, buildRevision } from '@test/factories/records';

import { enterText, openTrip, pressButton } from './support/actions';
import { applyEvent, launchSignedIn, seedTrip } from './support/app';

/** Opens the detail screen of `expense` as Asha. */
async function openExpense(expense: Expense, { server, trip, asha } = seedTrip()) {
  server.addRevisions(trip.id, { expenses: [buildRevision(expense)] });
  await launchSignedIn(server, asha);
  await openTrip('Expenses');
  await pressButton(new RegExp(expense.title));
  return { server, trip, readRevisions: () => server.readRevisions(trip.id, 'expenses') };
}

describe('Edit expense', () => {
  it('keeps 2 of 5 people at ₹450 each after reopening and saving', async () => {
    const group = seedTrip();
    group.server.addGuest(group.trip.id, { displayName: 'Dadi' });
    group.server.addGuest(group.trip.id, { displayName: 'Dadu' });
    const { readRevisions } = await openExpense(
      buildExpense({ participantIds: ['user-b', 'user-c'] }),
      group,
    );
    await pressButton('Edit');
    await enterText('Amount', '900.00');
    await enterText('Title', 'Late dinner');

    await pressButton('Save');

    expect(readRevisions()[1]?.shares).toEqual([
      { userId: 'user-b', shareMinor: 45_000 },
      { userId: 'user-c', shareMinor: 45_000 },
    ]);
  });

  it('closes without a new revision if nothing changed', async () => {
    const { readRevisions } = await openExpense(buildExpense());
    await pressButton('Edit');

    await pressButton('Save');

    expect(screen.queryByRole('heading', { name: 'Edit expense' })).toBeNull();
    expect(readRevisions()).toHaveLength(1);
  });

  it('keeps the payment and the share of a member who left', async () => {
    const group = seedTrip();
    group.server.callFunction('user-c', 'leaveTrip', { tripId: group.trip.id });
    const expense = buildExpense({ amountMinor: 60_000, payerId: 'user-c' });
    const { readRevisions } = await openExpense(expense, group);
    await pressButton('Edit');
    await enterText('Title', 'Late dinner');

    await pressButton('Save');

    expect(readRevisions()[1]).toMatchObject({ ...expense, title: 'Late dinner' });
  });

  it("starts a refund from the original expense's split", async () => {
    const { readRevisions } = await openExpense(
      buildExpense({ participantIds: ['user-b', 'user-c'] }),
    );
    await pressButton('Add a refund');
    await enterText('Amount', '300');

    await pressButton('Save');

    expect(readRevisions()[1]).toMatchObject({
      expenseType: 'refund',
      shares: [
        { userId: 'user-b', shareMinor: 15_000 },
        { userId: 'user-c', shareMinor: 15_000 },
      ],
    });
  });

  it('refuses a note of 501 characters without truncating it', async () => {
    const note = 'x'.repeat(501);
    await openExpense(buildExpense());
    await pressButton('Edit');
    await pressButton('Add a note');
    await enterText('Note', note);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Keep it within 500 characters.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });
});

describe('An expense that another member deletes while its form is open', () => {
  async function deleteDuringEdit() {
    const expense = buildExpense();
    const { server, trip } = await openExpense(expense);
    await pressButton('Edit');
    await enterText('Title', 'Late dinner');
    const tombstone = buildRevision(expense, { deleted: true, authorId: 'user-b', updatedAt: 2 });
    await applyEvent(() => server.addRevisions(trip.id, { expenses: [tombstone] }));
  }

  it('is reported in a banner', async () => {
    await deleteDuringEdit();

    expect(screen.getByText(/^Someone has deleted this expense/)).toBeOnTheScreen();
  });

  it('is restored with the typed change on Save', async () => {
    await deleteDuringEdit();

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Late dinner/ })).toBeOnTheScreen();
  });
});
