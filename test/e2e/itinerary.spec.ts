import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { getLocalDate, shiftDate } from '@/domain/dates';
import type { Activity } from '@/domain/schemas/records';
import { readTrip, writeRevisions } from '@test/emulator';
import { buildActivity, buildRevision } from '@test/factories/records';

import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { expect, test as baseTest } from './support/fixtures';
import { seedTrip } from './support/seed';

type OpenItinerary = (
  activities?: Partial<Activity>[],
  tripOverrides?: Parameters<typeof seedTrip>[0],
) => Promise<Awaited<ReturnType<typeof seedTrip>> & { page: Page }>;

const test = baseTest.extend<{ openItinerary: OpenItinerary }>({
  openItinerary: ({ openPhone }, provide) =>
    provide(async (activityOverrides = [], tripOverrides) => {
      const group = await seedTrip(tripOverrides);
      const activities = activityOverrides.map((overrides) =>
        buildRevision(buildActivity({ createdBy: group.asha.id, ...overrides })),
      );
      await writeRevisions(group.trip.id, { activities });
      const page = await openPhone(group.asha);
      await openTrip(page, 'Itinerary');
      return { ...group, page };
    }),
});

async function addActivity(page: Page, title: string, startTime?: string) {
  await getButton(page, 'Add activity').click();
  await getInput(page, 'Title').fill(title);
  if (startTime) {
    await getButton(page, /^Start time:/).click();
    await getInput(page, 'Start time').fill(startTime);
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Save').click();
}

/** A virtualized list recycles elements, so their document order is not their visual order. */
function listTextsFromTop(page: Page, pattern: RegExp) {
  return getVisibleText(page, pattern).evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent),
  );
}

async function shortenTrip(page: Page) {
  await getButton(page, 'Trip options').click();
  await getButton(page, /^Edit trip/).click();
  await getButton(page, /^Friday 12 March/).click();
  await getButton(page, /^Saturday 13 March/).click();
  await getButton(page, 'Save').click();
}

function getSelectedDayTab(page: Page) {
  return page.getByRole('tab', { name: /\d/, selected: true });
}

test('check 3: orders the timeline 09:00, 14:00, Anytime', async ({ openItinerary }) => {
  const { page } = await openItinerary();

  await addActivity(page, 'Lunch', '14:00');
  await addActivity(page, 'Taxi', '09:00');
  await addActivity(page, 'Postcards');

  await expect
    .poll(() => listTextsFromTop(page, /^(09:00|14:00|Anytime)$/))
    .toEqual(['09:00', '14:00', 'Anytime']);
});

test('check 9: a second member sees a new activity without refreshing', async ({
  openItinerary,
  openPhone,
}) => {
  const { page, rohan } = await openItinerary();
  const secondPage = await openPhone(rohan);
  await openTrip(secondPage, 'Itinerary');

  await addActivity(page, 'Stargazing');

  await expect(getButton(secondPage, 'Stargazing')).toBeInViewport();
});

test('shortening moves an activity to the new last day', async ({ openItinerary }) => {
  const { page, trip } = await openItinerary([{ title: 'Train', dayId: '2027-03-17' }]);
  await shortenTrip(page);

  await getButton(page, /^Move to Sat 13 Mar/).click();

  await expect.poll(() => readTrip(trip.id)).toMatchObject({ endDate: '2027-03-13' });
  await expect
    .poll(() => listTextsFromTop(page, /^(Day \d|Outside.*|Train)$/))
    .toEqual(['Day 1', 'Day 2', 'Train']);
});

test('shortening deletes an activity on request', async ({ openItinerary }) => {
  const { page } = await openItinerary([{ title: 'Train', dayId: '2027-03-17' }]);
  await shortenTrip(page);

  await getButton(page, 'Delete 1 activity').click();

  await expect
    .poll(() => listTextsFromTop(page, /^(Day \d|Outside.*|Train)$/))
    .toEqual(['Day 1', 'Day 2']);
});

test('the day strip follows the scroll to the last day', async ({ openItinerary }) => {
  const { page } = await openItinerary();
  await page.getByRole('tab', { name: 'Friday 12 March' }).click();
  await getVisibleText(page, /^Day 1$/).hover();

  await page.mouse.wheel(0, 5_000);

  await expect(getSelectedDayTab(page)).toHaveAccessibleName(/^Thursday 18 March/);
});

test('a swipe deletes an activity', async ({ openItinerary }) => {
  const { page } = await openItinerary([{ title: 'Train', dayId: '2027-03-12' }], {
    endDate: '2027-03-12',
  });
  const { right, top } = await getButton(page, 'Train').evaluate((card) =>
    card.getBoundingClientRect(),
  );
  await page.mouse.move(right - 20, top + 20);

  await page.mouse.down();
  await page.mouse.move(right - 220, top + 20, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Nothing planned yet')).toBeVisible();
});

test('a 60-day trip with 1,000 activities mounts only the rows near today', async ({
  openItinerary,
}) => {
  const startDate = shiftDate(getLocalDate(Date.now()), -30);
  const activities = range(1_000).map((index) => ({
    title: `Stop ${index}`,
    dayId: shiftDate(startDate, index % 60),
  }));

  const { page } = await openItinerary(activities, {
    startDate,
    endDate: shiftDate(startDate, 59),
  });

  await expect(getVisibleText(page, /^Today$/)).toBeInViewport();
  await expect(getButton(page, /^Stop \d+$/).first()).toBeVisible();
  expect(await getButton(page, /^Stop \d+$/).count()).toBeLessThan(40);
});
