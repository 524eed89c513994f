import { screen } from '@testing-library/react-native';

import type { RevisionLists } from '@/domain/tripData';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';
import { FakeServer } from '@test/fakes/fakeServer';

import { enterText, openTrip, pressButton, selectTripAction } from './support/actions';
import { applyEvent, launchSignedIn } from './support/app';
import { openItinerary } from './support/itinerary';

const TRAIN = buildActivity({ title: 'Train', dayId: '2027-03-16' });

/** Changes the dates of a trip of 12–18 March that has a train and a day title on the 16th. */
async function submitDates(startLabel: string, endLabel: string) {
  const days = [buildRevision({ id: TRAIN.dayId, title: 'To Delhi' })];
  const itinerary = await openItinerary([TRAIN], { days });
  await selectTripAction('Edit trip');
  await pressButton(startLabel);
  await pressButton(endLabel);
  await pressButton('Save');
  return itinerary;
}

const postponeByWeek = () => submitDates('Friday 19 March', 'Thursday 25 March');
const shortenTrip = () => submitDates('Friday 12 March', 'Monday 15 March');

describe('Edit trip', () => {
  it('renames the trip', async () => {
    await openItinerary([TRAIN]);
    await selectTripAction('Edit trip');
    await enterText('Trip name', 'Spiti in spring');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Spiti in spring' })).toBeOnTheScreen();
  });

  it('keeps activities on their dates when the trip starts a day earlier', async () => {
    const { server, trip, readNewRevisions } = await submitDates(
      'Thursday 11 March',
      'Thursday 18 March',
    );

    expect(server.readTrip(trip.id).startDate).toBe('2027-03-11');
    expect(readNewRevisions()).toEqual([]);
  });

  it('shifts the activities of a postponed trip', async () => {
    const { readNewRevisions } = await postponeByWeek();

    await pressButton('Shift the plan');

    expect(readNewRevisions()).toMatchObject([{ ...TRAIN, dayId: '2027-03-23', deleted: false }]);
  });

  it('shifts the day titles of a postponed trip', async () => {
    const { server, trip } = await postponeByWeek();

    await pressButton('Shift the plan');

    expect(server.readRevisions(trip.id, 'days').slice(1)).toMatchObject([
      { id: '2027-03-16', title: null },
      { id: '2027-03-23', title: 'To Delhi' },
    ]);
  });

  it('keeps an edit that arrives while the question is open', async () => {
    const { server, trip, readNewRevisions } = await postponeByWeek();
    const edit = buildRevision(
      { ...TRAIN, title: 'Shatabdi' },
      { authorId: 'user-b', updatedAt: 2 },
    );
    await applyEvent(() => server.addRevisions(trip.id, { activities: [edit] }));

    await pressButton('Shift the plan');

    expect(readNewRevisions().at(-1)).toMatchObject({ title: 'Shatabdi', dayId: '2027-03-23' });
  });

  it('asks about the activities that a declined shift leaves outside', async () => {
    await postponeByWeek();

    await pressButton('Keep activities on their dates');

    expect(
      screen.getByRole('heading', { name: '1 activity is outside the new dates' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Move to Mon 15 Mar', { dayId: '2027-03-15', deleted: false }],
    ['Delete 1 activity', { deleted: true }],
  ])('shortens the trip with "%s"', async (answer, expectedRevision) => {
    const { server, trip, readNewRevisions } = await shortenTrip();

    await pressButton(answer);

    expect(server.readTrip(trip.id).endDate).toBe('2027-03-15');
    expect(readNewRevisions()).toMatchObject([expectedRevision]);
  });

  it('saves nothing when the question is cancelled', async () => {
    const { server, trip, readNewRevisions } = await shortenTrip();

    await pressButton('Cancel');

    expect(server.readTrip(trip.id).endDate).toBe('2027-03-18');
    expect(readNewRevisions()).toEqual([]);
  });

  it('locks the currency of a trip with a second member', async () => {
    await openItinerary();

    await selectTripAction('Edit trip');

    expect(screen.getByRole('button', { name: /^Currency:/ })).toBeDisabled();
  });

  it.each<[string, boolean, Partial<RevisionLists>]>([
    ['no records', false, {}],
    ['an expense', true, { expenses: [buildRevision(buildExpense())] }],
    ['a settlement', true, { settlements: [buildRevision(buildSettlement())] }],
  ])(
    'sets the currency lock of a one-member trip with %s to %s',
    async (_name, isLocked, revisions) => {
      const server = new FakeServer();
      const owner = server.addUser({ id: 'user-a' });
      server.addRevisions(server.addTrip([owner]).id, revisions);
      await launchSignedIn(server, owner);
      await openTrip('Itinerary');

      await selectTripAction('Edit trip');

      expect(
        screen.getByRole('button', { name: /^Currency:/, disabled: isLocked }),
      ).toBeOnTheScreen();
    },
  );
});
