import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput, getVisibleText } from '@test/e2e/support/actions';
import { enableAirplaneMode } from '@test/e2e/support/airplaneMode';
import { createTrip, createUser, writeDocuments, writeRevisions } from '@test/emulator';
import { buildExpense, buildRevision } from '@test/factories/records';

import { scrollIntoView, suspendRequests } from './support/actions';
import { captureScreen, test } from './support/fixtures';
import { LONG_NAME, LONG_TRIP_NAME } from './support/longTexts';

function openSettings(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('trips.tabs.Settings') }).click();
}

function openScopeSheet(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('exporting.scope') }).click();
}

test('settings', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await getVisibleText(page, t('trips.list.settled')).waitFor();
  await openSettings(page, t);
  await captureScreen(page, 'settings-home');

  await page.getByRole('button', { name: t('settings.editProfile') }).click();
  await captureScreen(page, 'settings-profile');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('settings.privacy.title')).click();
  await captureScreen(page, 'settings-privacy');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('exporting.title')).click();
  await captureScreen(page, 'settings-export');

  await openScopeSheet(page, t);
  await captureScreen(page, 'settings-export-trips');

  await page.getByRole('radio', { name: 'Spiti Valley' }).click();
  await getButton(page, t('exporting.submit')).click();
  await captureScreen(page, 'settings-export-done');

  await getVisibleText(page, t('exporting.done')).waitFor({ state: 'hidden' });
  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.signOut.label')).click();
  await captureScreen(page, 'settings-sign-out');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('settings.deletion.label')).click();
  await captureScreen(page, 'settings-delete');

  await getButton(page, t('settings.deletion.label')).click();
  await captureScreen(page, 'settings-delete-confirm');

  const denyRequests = await suspendRequests(page, /deleteAccount/);
  await getButton(page, t('settings.deletion.confirm')).click();
  await scrollIntoView(getButton(page, t('settings.deletion.pending')));
  await captureScreen(page, 'settings-delete-pending');

  await denyRequests();
  await getVisibleText(page, t('errors.action.invalidRequest')).waitFor();
  await captureScreen(page, 'settings-delete-failed');

  await page.unrouteAll();
  await getButton(page, t('settings.deletion.label')).click();
  await getButton(page, t('settings.deletion.confirm')).click();
  await getVisibleText(page, t('settings.deletion.done')).waitFor();
  await captureScreen(page, 'settings-delete-done');
});

for (const status of ['pending', 'failed']) {
  test(`${status} export`, async ({ openPhone, demoUsers, t }) => {
    const page = await openPhone(demoUsers.asha);
    await page.goto(`/?scenario=${status}-export`);
    await getVisibleText(page, t('trips.list.settled')).waitFor();
    await openSettings(page, t);
    await getButton(page, t('exporting.title')).click();
    await getButton(page, t('exporting.submit')).click();
    await captureScreen(page, `settings-export-${status}`);
  });
}

test('settings without trips, offline', async ({ openPhone, appLocale, t }) => {
  const page = await openPhone(await createUser({ locale: appLocale }));
  await getButton(page, t('trips.list.empty.create')).waitFor();
  await enableAirplaneMode(page);
  await openSettings(page, t);
  await page.getByRole('button', { name: t('settings.editProfile') }).click();
  await getInput(page, t('auth.profile.nameLabel')).fill('');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'settings-profile-error');

  await getInput(page, t('auth.profile.nameLabel')).fill(LONG_NAME);
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'settings-home-long-name');

  await getButton(page, t('exporting.title')).click();
  await getVisibleText(page, t('settings.profile.saved')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'settings-export-empty');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.signOut.label')).click();
  await captureScreen(page, 'settings-sign-out-unsynced');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('settings.deletion.label')).click();
  await scrollIntoView(getButton(page, t('settings.deletion.label')));
  await captureScreen(page, 'settings-delete-offline');
});

test('settings with an incomplete trip', async ({ openPhone, appLocale, t }) => {
  const members = await Promise.all([createUser({ locale: appLocale }), createUser()]);
  const [user, friend] = members;
  const trip = await createTrip(members, { name: LONG_TRIP_NAME });
  const expense = buildExpense({ amountMinor: 1e9, payerId: user.id, participantIds: [friend.id] });
  await writeRevisions(trip.id, { expenses: [buildRevision(expense)] });
  const unreadableTrip = await createTrip(members, { name: 'Goa reunion', coverId: 'beach' });
  await writeDocuments([[`trips/${unreadableTrip.id}/expenses/newer`, { schemaVersion: 2 }]]);

  const page = await openPhone(user);
  await openSettings(page, t);
  await getButton(page, t('settings.deletion.label')).click();
  await getButton(page, /₹/).waitFor();
  await captureScreen(page, 'settings-delete-unknown-balance');

  await getButton(page, t('settings.deletion.exportFirst')).click();
  await page.getByRole('radio', { name: 'JSON' }).click();
  await enableAirplaneMode(page);
  await captureScreen(page, 'settings-export-omitted');

  await openScopeSheet(page, t);
  await page.getByRole('radio', { name: 'Goa reunion' }).click();
  await captureScreen(page, 'settings-export-incomplete');
});
