import { getButton, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { disableAirplaneMode, enableAirplaneMode } from '@test/e2e/support/airplaneMode';
import { createTrip, writeDocuments, writeMember } from '@test/emulator';
import { buildMember } from '@test/factories/documents';

import { addExpense, COMMIT_URL_PATTERN, denyRequest } from './support/actions';
import { captureScreen, test } from './support/fixtures';

const LISTEN_URL_PATTERN = /Listen\/channel/;

test('offline and retrying', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, t('expenses.add')).waitFor();
  await enableAirplaneMode(page);
  await captureScreen(page, 'offline-no-changes');

  await addExpense(page, t, 'Masala chai', '60');
  await addExpense(
    page,
    t,
    'Helicopter from Kaza to Manali for everyone, with luggage',
    '10000000',
  );
  await addExpense(page, t, 'Diesel', '2400');
  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'offline-trip-list');

  await getButton(page, t('sync.offlineChanges', { count: 3 })).click();
  await captureScreen(page, 'offline-pending-ops');

  await getButton(page, t('common.done')).click();
  await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
  await disableAirplaneMode(page);
  await getButton(page, t('sync.retryNow')).waitFor();
  await captureScreen(page, 'offline-retry-chip');

  await page.route(COMMIT_URL_PATTERN, denyRequest);
  await getButton(page, t('sync.failedChanges', { count: 3 })).click();
  await captureScreen(page, 'offline-failed-ops');

  await getButton(page, t('sync.outbox.discardAll')).click();
  await captureScreen(page, 'offline-discard');

  await getButton(page, t('common.cancel')).click();
  await page.unroute(COMMIT_URL_PATTERN);
  await getButton(page, t('sync.outbox.retryAll')).click();
  await getVisibleText(page, t('sync.outbox.emptyTitle')).waitFor();
  await captureScreen(page, 'offline-synced');
});

test('not downloaded', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await getVisibleText(page, t('trips.list.settled')).waitFor();
  // A listener is added with a POST, so the trip list arrives and the new trip's records do not.
  await page.route(LISTEN_URL_PATTERN, async (route) => {
    if (route.request().method() !== 'POST') await route.continue();
  });
  const trip = await createTrip([demoUsers.rohan, demoUsers.asha], { name: 'Coorg weekend' });
  await openTrip(page, t('trips.home.segments.expenses'), trip.name);
  await enableAirplaneMode(page);
  await getVisibleText(page, t('sync.notices.notDownloaded')).waitFor();
  await captureScreen(page, 'offline-not-downloaded');

  await page.getByRole('tab', { name: t('trips.home.segments.itinerary') }).click();
  await captureScreen(page, 'offline-not-downloaded-itinerary');

  await page.getByRole('tab', { name: t('trips.home.segments.balances') }).click();
  await captureScreen(page, 'offline-not-downloaded-balances');

  await getButton(page, t('trips.home.members')).click();
  await captureScreen(page, 'offline-not-downloaded-members');

  await getButton(page, t('common.back')).click();
  await disableAirplaneMode(page);
  await captureScreen(page, 'offline-downloading');

  await writeMember(trip.id, buildMember({ userId: demoUsers.asha.id, status: 'removed' }));
  await writeDocuments([[`trips/${trip.id}`, { ...trip, memberIds: [trip.ownerId], version: 2 }]]);
  await page.unroute(LISTEN_URL_PATTERN);
  await page.reload();
  await openTrip(page, t('trips.home.segments.balances'), trip.name);
  await getVisibleText(page, t('sync.notices.removed')).waitFor();
  await captureScreen(page, 'offline-removed-before-download');
});

test('read-only', async ({ openPhone, demoUsers, t }) => {
  const trip = await createTrip([demoUsers.rohan, demoUsers.asha], { name: 'Coorg weekend' });
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'), trip.name);
  await getButton(page, t('expenses.add')).waitFor();
  await enableAirplaneMode(page);
  await addExpense(page, t, 'Filter coffee', '120');
  await writeDocuments([[`trips/${trip.id}`, { ...trip, status: 'deleted', version: 2 }]]);
  await disableAirplaneMode(page);
  const failureBanner = getButton(page, t('sync.failedChanges', { count: 1 }));
  await failureBanner.waitFor();
  await captureScreen(page, 'offline-read-only');

  await failureBanner.click();
  await captureScreen(page, 'offline-read-only-op');
});
