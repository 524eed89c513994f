import { screen, within } from '@testing-library/react-native';

import { splitByWeights } from '@/domain/splits';
import {
  buildCoPayer,
  buildExpense,
  buildOriginalAmount,
  buildRevision,
} from '@test/factories/records';

import { pressButton } from './support/actions';
import { applyEvent, setOnline } from './support/app';
import { openExpenseList } from './support/expenseList';

const EDIT_CONTROLS = { name: /^(Edit|Delete|Add a refund)$/ };

async function openDetail(overrides?: Parameters<typeof buildExpense>[0], userName?: 'rohan') {
  const expense = buildExpense(overrides);
  const group = await openExpenseList([expense], userName);
  await pressButton(/Dinner/);
  return { ...group, expense };
}

async function openDeletedDetail() {
  const { server, trip, expense } = await openDetail();
  const tombstone = buildRevision(expense, { deleted: true, authorId: 'user-b', updatedAt: 2 });
  await applyEvent(() => server.addRevisions(trip.id, { expenses: [tombstone] }));
}

function getShareRow(name: string) {
  return screen.getByRole('listitem', { name });
}

describe('Expense detail', () => {
  it('lists each share to the paisa', async () => {
    await openDetail({ amountMinor: 10_000 });

    expect(getShareRow('You')).toHaveTextContent(/₹33\.34/);
    expect(getShareRow('Rohan')).toHaveTextContent(/₹33\.33/);
    expect(getShareRow('Mitali')).toHaveTextContent(/₹33\.33/);
  });

  it.each([
    ['shares', 2, 1, /2 shares₹600/],
    ['percent', 6_250, 3_750, /62\.5%₹562\.50/],
  ] as const)(
    'shows the weights of a %s split',
    async (splitMode, ownWeight, otherWeight, expectedText) => {
      const weights = [
        { userId: 'user-a', weight: ownWeight },
        { userId: 'user-b', weight: otherWeight },
      ];

      await openDetail({ splitMode, weights, shares: splitByWeights(90_000, weights) });

      expect(getShareRow('You')).toHaveTextContent(expectedText);
    },
  );

  it('shows the amount that a co-payer paid', async () => {
    await openDetail({ coPayers: [buildCoPayer('user-b', 25_000)] });

    expect(screen.getByText('₹250')).toBeOnTheScreen();
  });

  it.each([
    ['1.6', 'INR', 'NPR 1,440 at 1 INR = 1.6 NPR'],
    ['0.625', 'NPR', 'NPR 1,440 at 1 NPR = 0.625 INR'],
    [null, 'INR', 'Converted from NPR 1,440'],
  ] as const)(
    'shows a foreign amount with the rate %s per %s',
    async (exchangeRate, rateBaseCurrency, expectedText) => {
      await openDetail({ originalAmount: buildOriginalAmount({ exchangeRate, rateBaseCurrency }) });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the notes', async () => {
    await openDetail({ notes: 'Includes the tip' });

    expect(screen.getByText('Includes the tip')).toBeOnTheScreen();
  });

  it('keeps the share of a member who left', async () => {
    const { server, trip, mitali } = await openDetail();

    await applyEvent(() => server.callFunction(mitali.id, 'leaveTrip', { tripId: trip.id }));

    expect(getShareRow('Mitali')).toHaveTextContent(/No longer in the trip₹300/);
  });

  it('adds the share of a merged guest to their member', async () => {
    const { server, trip } = await openDetail({ participantIds: ['user-a', 'user-b', 'guest-1'] });

    await applyEvent(() => {
      server.addGuest(trip.id, { id: 'guest-1', linkedUserId: 'user-b' });
      server.updateMember(trip.id, 'user-b', { claimedGuestId: 'guest-1' });
    });

    expect(getShareRow('Rohan')).toHaveTextContent(/₹600/);
  });

  it('offers no refund of a refund', async () => {
    await openDetail({ expenseType: 'refund' });

    expect(screen.queryByRole('button', { name: 'Add a refund' })).toBeNull();
  });

  it('offers no edit control in a read-only trip', async () => {
    const { server, trip, asha, rohan } = await openDetail({}, 'rohan');

    await applyEvent(() =>
      server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id }),
    );

    expect(screen.queryAllByRole('button', EDIT_CONTROLS)).toHaveLength(0);
  });
});

describe('Deleting an expense', () => {
  it('returns to the list without the expense', async () => {
    await openDetail();

    await pressButton('Delete');

    expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
  });

  it('restores the expense on Undo', async () => {
    await openDetail();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /Dinner/ })).toBeOnTheScreen();
  });

  it('marks an expense that was restored offline as unsynced', async () => {
    const { services } = await openDetail();
    await setOnline(services, false);
    await pressButton('Delete');

    await pressButton('Undo');

    const row = screen.getByRole('button', { name: /Dinner/ });
    expect(within(row).getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  it('marks an open expense that another member deletes', async () => {
    await openDeletedDetail();

    expect(screen.getByText(/This expense was deleted/)).toBeOnTheScreen();
  });

  it('offers no edit control for a deleted expense', async () => {
    await openDeletedDetail();

    expect(screen.queryAllByRole('button', EDIT_CONTROLS)).toHaveLength(0);
  });
});
