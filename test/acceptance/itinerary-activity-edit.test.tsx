import { screen } from '@testing-library/react-native';

import { buildActivity, buildRevision } from '@test/factories/records';

import { enterText, pressButton, pressControl, pressThreeTimes } from './support/actions';
import { applyEvent } from './support/app';
import { openItinerary, pickTime } from './support/itinerary';

const ACTIVITY = buildActivity({ createdBy: 'user-b' });

async function openNewActivity() {
  const itinerary = await openItinerary();
  await pressButton('Add activity');
  await enterText('Title', 'Night bus');
  return itinerary;
}

async function openOvernightActivity() {
  await openNewActivity();
  await pickTime('Start time', '20:30');
  await pickTime('End time', '08:00');
}

async function openSavedActivity() {
  const itinerary = await openItinerary([ACTIVITY]);
  await pressButton('Key Monastery');
  return itinerary;
}

function enableLaterEnd() {
  return pressControl('switch', 'Ends on a later day');
}

describe('Activity edit', () => {
  it('saves every field', async () => {
    const { readNewRevisions } = await openNewActivity();
    await pressControl('radio', 'Transport');
    await pressButton(/^Day:/);
    await pressControl('radio', 'Monday 15 March');
    await pickTime('Start time', '20:30');
    await pickTime('End time', '08:00');
    await enableLaterEnd();
    await pressButton(/^Last day:/);
    await pressControl('radio', 'Wednesday 17 March');
    await enterText('Place', ' Bus stand ');
    await enterText('Notes', 'Seats 4 to 7');

    await pressButton('Save');

    expect(readNewRevisions()).toMatchObject([
      {
        title: 'Night bus',
        category: 'transport',
        dayId: '2027-03-15',
        startTime: '20:30',
        endTime: '08:00',
        endDayOffset: 2,
        place: 'Bus stand',
        notes: 'Seats 4 to 7',
      },
    ]);
  });

  it.each([
    ['Title', 'Give the activity a title.', '  '],
    ['Title', 'Keep it within 80 characters.', 'a'.repeat(81)],
    ['Notes', 'Keep it within 500 characters.', 'a'.repeat(501)],
  ])('validates %s with "%s"', async (label, expectedMessage, text) => {
    await openNewActivity();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('refuses an end before the start', async () => {
    await openOvernightActivity();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/The end must be after the start/);
  });

  it('refuses an end without a start', async () => {
    await openOvernightActivity();

    await pressButton('Clear start time');

    expect(screen.getByRole('alert')).toHaveTextContent(/Set a start time too/);
  });

  it('clears the time error when the activity ends on a later day', async () => {
    await openOvernightActivity();
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await enableLaterEnd();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an overnight activity on both days', async () => {
    await openOvernightActivity();
    await enableLaterEnd();

    await pressButton('Save');

    expect(screen.getAllByRole('button', { name: 'Night bus' })).toHaveLength(2);
  });

  it('saves one record for three taps', async () => {
    const { readNewRevisions } = await openNewActivity();

    await pressThreeTimes(screen.getByRole('button', { name: 'Save' }));

    expect(readNewRevisions()).toHaveLength(1);
  });

  it("saves an edit of another member's activity as a revision of the editor", async () => {
    const { readNewRevisions } = await openSavedActivity();
    await enterText('Title', 'Key Gompa');

    await pressButton('Save');

    expect(readNewRevisions()).toMatchObject([
      { id: ACTIVITY.id, title: 'Key Gompa', createdBy: 'user-b', authorId: 'user-a' },
    ]);
  });

  it('closes without a new revision if nothing changed', async () => {
    const { readNewRevisions } = await openSavedActivity();

    await pressButton('Save');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(readNewRevisions()).toEqual([]);
  });

  it('deletes the activity', async () => {
    const { readNewRevisions } = await openSavedActivity();

    await pressButton('Delete activity');

    expect(readNewRevisions()).toMatchObject([{ id: ACTIVITY.id, deleted: true }]);
  });

  it('reports a deletion by another member while the form is open', async () => {
    const { server, trip } = await openSavedActivity();
    const tombstone = buildRevision(ACTIVITY, { deleted: true, updatedAt: 2 });

    await applyEvent(() => server.addRevisions(trip.id, { activities: [tombstone] }));

    expect(screen.getByText(/Someone has deleted this activity/)).toBeOnTheScreen();
  });

  it('prefills an expense with edits that were not yet saved', async () => {
    await openSavedActivity();
    await enterText('Title', 'Key Gompa');

    await pressButton('Add expense');

    expect(screen.getByRole('heading', { name: 'New expense' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Key Gompa')).toBeOnTheScreen();
  });
});
