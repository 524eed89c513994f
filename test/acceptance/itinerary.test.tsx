import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';

import { shiftDate } from '@/domain/dates';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';

import { enterText, openTrip, pressButton, pressControl } from './support/actions';
import { applyEvent, launchSignedIn, seedTrip, setOnline } from './support/app';
import { getRowTop, openItinerary, pickTime } from './support/itinerary';

async function addActivity(title: string, startTime?: string) {
  await pressButton('Add activity');
  await enterText('Title', title);
  if (startTime) await pickTime('Start time', startTime);
  await pressButton('Save');
}

function swipeActivity(title: string) {
  return applyEvent(() => fireEvent(screen.getByText(title), 'swipeableOpen'));
}

describe('Itinerary', () => {
  it('check 3: orders the timeline 09:00, 14:00, Anytime', async () => {
    await openItinerary();

    await addActivity('Lunch', '14:00');
    await addActivity('Taxi', '09:00');
    await addActivity('Postcards');

    const labels = sortBy(screen.getAllByText(/^(09:00|14:00|Anytime)$/), getRowTop);
    expect(labels.flatMap(({ children }) => children)).toEqual(['09:00', '14:00', 'Anytime']);
  });

  it("check 9: shows another member's new activity without a refresh", async () => {
    const { server, trip } = await openItinerary();
    const activity = buildRevision(buildActivity({ createdBy: 'user-b' }));

    await applyEvent(() => server.addRevisions(trip.id, { activities: [activity] }));

    expect(screen.getByRole('button', { name: 'Key Monastery' })).toBeOnTheScreen();
  });

  it('opens on today', async () => {
    await openItinerary();

    expect(screen.getByRole('tab', { name: 'Sunday 14 March' })).toBeSelected();
  });

  it('marks the current time', async () => {
    await openItinerary([{ startTime: '09:00' }]);

    expect(screen.getByLabelText('Now, 12:10')).toBeOnTheScreen();
  });

  it('preselects the visible day for a new activity', async () => {
    await openItinerary();
    await pressControl('tab', 'Saturday 13 March');

    await pressButton('Add activity');

    expect(screen.getByRole('button', { name: 'Day: Saturday 13 March' })).toBeOnTheScreen();
  });

  it('marks overlapping activities', async () => {
    await openItinerary([
      { startTime: '13:00', endTime: '14:30' },
      { startTime: '14:00', endTime: '15:00' },
    ]);

    expect(screen.getAllByText('Overlaps')).toHaveLength(2);
  });

  it("shows an activity's cost", async () => {
    await openItinerary([{ id: 'visit' }], {
      expenses: [buildRevision(buildExpense({ activityId: 'visit' }))],
    });

    expect(screen.getByRole('button', { name: 'Key Monastery' })).toHaveTextContent(/₹900/);
  });

  it("shows a day's spending", async () => {
    await openItinerary([], { expenses: [buildRevision(buildExpense())] });

    expect(screen.getByText('Sunday 14 March · ₹900 spent')).toBeOnTheScreen();
  });

  it('deletes a swiped activity', async () => {
    await openItinerary([{ title: 'Key Monastery' }]);

    await swipeActivity('Key Monastery');

    expect(screen.queryByRole('button', { name: 'Key Monastery' })).toBeNull();
  });

  it('restores a deleted activity with Undo', async () => {
    await openItinerary([{ title: 'Key Monastery' }]);
    await swipeActivity('Key Monastery');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Key Monastery' })).toBeOnTheScreen();
  });

  it('marks an activity that was added offline', async () => {
    const { services } = await openItinerary();
    await setOnline(services, false);

    await addActivity('Postcards');

    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  it("opens a place in the platform's maps app", async () => {
    const { services } = await openItinerary([{ place: 'Kaza' }]);

    await pressControl('link', 'Open Kaza in maps');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({ android: 'geo:0,0?q=Kaza', ios: 'https://maps.apple.com/?q=Kaza' }),
    );
  });

  it('reports a missing maps app', async () => {
    const { services } = await openItinerary([{ place: 'Kaza' }]);
    services.links.openUrl.mockRejectedValue(new Error('no handler for the URL'));

    await pressControl('link', 'Open Kaza in maps');

    expect(screen.getByText('No maps app found on this phone.')).toBeOnTheScreen();
  });

  it('saves a day title', async () => {
    await openItinerary();
    await pressButton('Day 3');
    await pressButton('Edit day title');
    await enterText('Day title', ' Kaza to Kibber ');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Day 3 · Kaza to Kibber' })).toBeOnTheScreen();
  });

  it('shares one day', async () => {
    const { services } = await openItinerary([{ title: 'Key Monastery' }]);
    await pressButton('Day 3');

    await pressButton('Share this day');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      'Spiti Valley · 12–18 Mar\n\nDay 3\nSunday 14 March\n• Anytime · Key Monastery',
    );
  });

  it('shares the whole plan', async () => {
    const { services } = await openItinerary([{ title: 'Key Monastery' }]);

    await pressButton('Share the whole plan');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Day 1.*Key Monastery.*Day 7/s),
    );
  });

  it('keeps an activity visible when a concurrent edit leaves it outside the dates', async () => {
    const { server, trip } = await openItinerary([{ dayId: '2027-03-16' }]);

    await applyEvent(() => server.updateTrip(trip.id, { endDate: '2027-03-15' }));

    expect(screen.getByRole('heading', { name: 'Outside the trip’s dates' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Key Monastery' })).toBeOnTheScreen();
  });

  it('offers no edit control in a read-only trip', async () => {
    const { server, trip } = await openItinerary([{ title: 'Key Monastery' }]);

    await applyEvent(() => server.updateTrip(trip.id, { status: 'deleted' }));

    expect(screen.getByText('Key Monastery')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', { name: /Add activity|Key Monastery|Nothing planned/ }),
    ).toEqual([]);
  });

  it('mounts only the rows near the viewport of 1,000 activities in 60 days', async () => {
    const { server, trip, asha } = seedTrip({ startDate: '2027-03-01', endDate: '2027-04-29' });
    const activities = range(1_000).map((index) =>
      buildRevision(
        buildActivity({ title: `Stop ${index}`, dayId: shiftDate(trip.startDate, index % 60) }),
      ),
    );
    server.addRevisions(trip.id, { activities });
    await launchSignedIn(server, asha);

    await openTrip('Itinerary');

    expect(screen.getAllByText(/^Stop \d+$/).length).toBeLessThan(40);
  });
});
