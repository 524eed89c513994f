import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Locale } from '@/domain/schemas/fields';
import type { Activity } from '@/domain/schemas/records';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, createUser, writeDocuments, writeRevisions } from '@test/emulator';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';

import { getDate } from '../../dev/seed/records';
import { scrollIntoView } from './support/actions';
import { captureScreen, test } from './support/fixtures';

const LONG_TITLE =
  'Heritage haveli by the lake with the whole family, two rooms and a rooftop table';

function formatDate(t: TFunction, dayOffset: number): string {
  return createDateFormatter(t, getDate(0)).formatLongDate(getDate(dayOffset));
}

function selectDay(page: Page, t: TFunction, dayOffset: number): Promise<void> {
  return page.getByRole('tab', { name: formatDate(t, dayOffset) }).click();
}

/** An upcoming trip with long texts, the largest amount, multi-day and out-of-range activities. */
async function seedEdgeCases(locale: Locale) {
  const owner = await createUser({ locale });
  const trip = await createTrip([owner], { startDate: getDate(10), endDate: getDate(14) });
  const activities: Partial<Activity>[] = [
    {
      id: 'haveli',
      title: LONG_TITLE,
      category: 'stay',
      startTime: '14:00',
      endTime: '11:00',
      endDayOffset: 2,
      place: 'Near Gangaur Ghat, Old City, Udaipur, Rajasthan',
      notes: 'Booking 48213. Ask for the ground floor for Dadi.',
    },
    { title: 'Boat ride', startTime: '17:00' },
    { title: 'Spice market', category: 'other', dayId: getDate(16) },
  ];
  const expense = buildExpense({
    amountMinor: 1_000_000_000,
    activityId: 'haveli',
    date: trip.startDate,
    payerId: owner.id,
    participantIds: [owner.id],
  });
  await writeRevisions(trip.id, {
    days: [buildRevision({ id: trip.startDate, title: LONG_TITLE }, { authorId: owner.id })],
    activities: activities.map((overrides) =>
      buildRevision(buildActivity({ dayId: trip.startDate, createdBy: owner.id, ...overrides })),
    ),
    expenses: [buildRevision(expense)],
  });
  return { owner, trip };
}

test('timeline and forms', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, /^Taxi from Kaza/).waitFor();
  await captureScreen(page, 'itinerary-today');

  await getVisibleText(page, 'Kaza to Kibber').click();
  await captureScreen(page, 'itinerary-day-menu');

  await getButton(page, t('itinerary.day.editTitle')).click();
  await captureScreen(page, 'itinerary-day-title');

  await getButton(page, t('common.close')).click();
  await getButton(page, /^Taxi from Kaza/).click();
  await captureScreen(page, 'itinerary-edit-activity');

  await getButton(page, t('itinerary.form.startTime.clear')).click();
  await page.getByRole('switch').click();
  await getInput(page, t('itinerary.form.placeLabel')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'itinerary-time-error');

  await getButton(page, t('itinerary.activity.delete')).click();
  await captureScreen(page, 'itinerary-undo');

  await getButton(page, t('common.undo')).click();
  await getButton(page, t('itinerary.addActivity')).click();
  await captureScreen(page, 'itinerary-new-activity');

  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'itinerary-title-error');

  await page.getByRole('button', { name: formatDate(t, 0) }).click();
  await captureScreen(page, 'itinerary-day-sheet');
});

test('timeline states', async ({ openPhone, appLocale, t }) => {
  const { owner, trip } = await seedEdgeCases(appLocale);
  const page = await openPhone(owner);
  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, 'Boat ride').waitFor();
  await captureScreen(page, 'itinerary-long-text');

  await selectDay(page, t, 12);
  await captureScreen(page, 'itinerary-continued');

  await selectDay(page, t, 16);
  await captureScreen(page, 'itinerary-outside-dates');

  await scrollIntoView(getButton(page, t('itinerary.share.plan')));
  await captureScreen(page, 'itinerary-end');

  await writeDocuments([[`trips/${trip.id}`, { ...trip, status: 'deleted', version: 2 }]]);
  await getButton(page, t('itinerary.addActivity')).waitFor({ state: 'detached' });
  await selectDay(page, t, 12);
  await captureScreen(page, 'itinerary-read-only');
});

test('edit trip', async ({ openPhone, appLocale, t }) => {
  const owner = await createUser({ locale: appLocale });
  const trip = await createTrip([owner], { startDate: '2027-03-13', endDate: '2027-03-14' });
  const page = await openPhone(owner);
  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, t('itinerary.addActivity')).waitFor();
  await captureScreen(page, 'itinerary-empty');

  const titles = [
    'Key Monastery',
    'Chicham Bridge',
    'Hikkim post office',
    'Stargazing',
    'Pin Valley',
  ];
  await writeRevisions(trip.id, {
    activities: titles.map((title) => buildRevision(buildActivity({ title, createdBy: owner.id }))),
  });
  await getButton(page, 'Stargazing').waitFor();
  await getButton(page, t('trips.home.menu')).click();
  await getVisibleText(page, t('itinerary.tripEdit.title')).click();
  await getButton(page, / 20 /).click();
  await captureScreen(page, 'itinerary-edit-trip');

  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'itinerary-shift-plan');

  await getButton(page, t('itinerary.tripEdit.shift.confirm')).click();
  await captureScreen(page, 'itinerary-shorten');
});
