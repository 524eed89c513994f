import { screen } from '@testing-library/react-native';

import { parseLocalDate } from '@/domain/dates';
import type { RevisionLists } from '@/domain/tripData';
import { buildEdit } from '@test/factories/history';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { pressButton, pressControl, selectTripAction } from './support/actions';
import { applyEvent } from './support/app';
import { openTripWithRevisions } from './support/history';

const updatedAt = parseLocalDate('2027-03-14', '09:05').getTime();
const taxi = buildRevision(
  buildExpense({ title: 'Taxi', amountMinor: 320_000, payerId: 'user-b' }),
  { updatedAt },
);
const { amountMinor, shares } = buildExpense({ amountMinor: 360_000 });
const taxiEdit = buildEdit(taxi, { authorId: 'user-c', amountMinor, shares });
const taxiTombstone = buildEdit(taxi, { authorId: 'user-c', deleted: true });
const activity = buildRevision(buildActivity({ title: 'Key Monastery' }), { updatedAt });

async function openRecentChanges(revisions: Partial<RevisionLists>) {
  await openTripWithRevisions(revisions);
  await selectTripAction('Recent changes');
}

describe('Expense history', () => {
  async function openEditedExpense() {
    const scenario = await openTripWithRevisions({ expenses: [taxi, taxiEdit] });
    await pressButton('Taxi');
    return scenario;
  }

  it('says who changed what and when', async () => {
    await openEditedExpense();

    expect(screen.getByText('Mitali changed ₹3,200 to ₹3,600')).toBeOnTheScreen();
    expect(screen.getByText('Today, 09:06')).toBeOnTheScreen();
  });

  it('restores an earlier version as a revision by the user', async () => {
    const { server, trip, asha } = await openEditedExpense();

    await pressButton('Restore Taxi from Today, 09:05');

    expect(server.readRevisions(trip.id, 'expenses').at(-1)).toMatchObject({
      amountMinor: 320_000,
      authorId: asha.id,
      baseRevisionId: taxiEdit.revisionId,
    });
  });

  it('undoes a restoration', async () => {
    await openEditedExpense();
    await pressButton(/^Restore Taxi/);

    await pressButton('Undo');

    expect(screen.getByText('You changed ₹3,200 to ₹3,600')).toBeOnTheScreen();
  });

  it('offers no Restore in a read-only trip', async () => {
    const { server, trip } = await openEditedExpense();

    await applyEvent(() => server.updateTrip(trip.id, { status: 'deleted' }));

    expect(screen.getByText('Rohan added this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
  });
});

describe('Recent changes', () => {
  it('shows an empty state for a new trip', async () => {
    await openRecentChanges({});

    expect(screen.getByText('No changes yet')).toBeOnTheScreen();
  });

  it.each<[string, Partial<RevisionLists>]>([
    ['Taxi', { expenses: [taxi] }],
    ['Rohan to Asha', { settlements: [buildRevision(buildSettlement())] }],
    ['Key Monastery', { activities: [activity] }],
    ['Kaza', { days: [buildRevision({ id: '2027-03-14', title: 'Kaza' })] }],
  ])('lists the record "%s"', async (expectedTitle, revisions) => {
    await openRecentChanges(revisions);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('renders only the visible rows of a long history', async () => {
    const expenses = Array.from({ length: 500 }, () => buildRevision(buildExpense()));

    await openRecentChanges({ expenses });

    expect(screen.getAllByText('You added this').length).toBeLessThan(50);
  });

  it('opens the history of a deleted expense', async () => {
    await openRecentChanges({ expenses: [taxi, taxiTombstone] });

    await pressButton('Mitali deleted this');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  it('restores a deleted expense', async () => {
    await openRecentChanges({ expenses: [taxi, taxiTombstone] });

    await pressButton('Restore Taxi from Today, 09:06');
    await pressButton('Back');

    expect(screen.getByText('Taxi')).toBeOnTheScreen();
  });

  it('restores a deleted activity', async () => {
    await openRecentChanges({ activities: [activity, buildEdit(activity, { deleted: true })] });

    await pressButton('Restore Key Monastery from Today, 09:06');
    await pressButton('Back');
    await pressControl('tab', 'Itinerary');

    expect(screen.getByText('Key Monastery')).toBeOnTheScreen();
  });

  it('opens the history of an activity in a sheet', async () => {
    await openRecentChanges({ activities: [activity] });

    await pressButton('Key Monastery');

    expect(screen.getByLabelText('History')).toHaveTextContent(/You added this/);
  });
});
