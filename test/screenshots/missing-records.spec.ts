import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, createUser, writeRevisions } from '@test/emulator';
import { buildEdit } from '@test/factories/history';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';

import {
  addExpense,
  COMMIT_URL_PATTERN,
  denyRequest,
  suspendRequests,
  submitPayment,
} from './support/actions';
import { captureScreen, test } from './support/fixtures';

test('a refused trip', async ({ openPhone, appLocale, t }) => {
  const page = await openPhone(await createUser({ locale: appLocale }));
  await page.route(/createTrip/, denyRequest);
  await getButton(page, t('trips.list.empty.create')).click();
  await getInput(page, t('trips.form.nameLabel')).fill('Coorg weekend');
  await getButton(page, / 12 /).click();
  await getButton(page, t('trips.form.create')).click();
  await getButton(page, t('sync.failedChanges', { count: 1 })).click();
  await getButton(page, t('sync.outbox.discard')).click();
  await captureScreen(page, 'missing-trip-discard');

  await getButton(page, t('sync.outbox.confirmDiscard')).click();
  await getVisibleText(page, t('trips.missing.title')).waitFor();
  await captureScreen(page, 'missing-trip');
});

test('a refused expense', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  const denyRequests = await suspendRequests(page, COMMIT_URL_PATTERN);
  await addExpense(page, t, 'Masala chai', '60');
  await getButton(page, /^Masala chai/).click();
  await denyRequests();
  await getVisibleText(page, t('expenses.detail.missing.title')).waitFor();
  await captureScreen(page, 'missing-expense');
});

test('a refused payment', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.balances'));
  const denyRequests = await suspendRequests(page, COMMIT_URL_PATTERN);
  await getButton(page, t('balances.transfer.copyDetails')).click();
  await getButton(page, t('payments.manual.recordUpi')).click();
  await submitPayment(page, t);
  await getVisibleText(page, t('payments.pendingCount', { pendingCount: 1 })).click();
  await getButton(page, t('payments.reference.add')).click();
  await denyRequests();
  await getVisibleText(page, t('payments.reference.missingTitle')).waitFor();
  await captureScreen(page, 'missing-payment');
});

test('an expense deleted during its edit', async ({ openPhone, appLocale, t }) => {
  const user = await createUser({ locale: appLocale });
  const trip = await createTrip([user]);
  const expense = buildRevision(buildExpense({ payerId: user.id, participantIds: [user.id] }));
  await writeRevisions(trip.id, { expenses: [expense] });
  const page = await openPhone(user);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, /^Dinner/).click();
  await getButton(page, t('common.edit')).click();
  await writeRevisions(trip.id, { expenses: [buildEdit(expense, { deleted: true })] });
  await getVisibleText(page, t('expenseEdit.deletedElsewhere')).waitFor();
  await captureScreen(page, 'missing-edited-expense');
});

test('an activity deleted during its edit', async ({ openPhone, appLocale, t }) => {
  const user = await createUser({ locale: appLocale });
  const trip = await createTrip([user]);
  const activity = buildRevision(buildActivity({ createdBy: user.id, dayId: trip.startDate }));
  await writeRevisions(trip.id, { activities: [activity] });
  const page = await openPhone(user);
  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, activity.title).click();
  await writeRevisions(trip.id, { activities: [buildEdit(activity, { deleted: true })] });
  await getVisibleText(page, t('itinerary.form.deletedElsewhere')).waitFor();
  await captureScreen(page, 'missing-edited-activity');
});
