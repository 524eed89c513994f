import { getButton, getInput, getVisibleText, openTrip, signIn } from '@test/e2e/support/actions';
import { enableAirplaneMode } from '@test/e2e/support/airplaneMode';
import { createTrip, createUser, generatePhoneNumber, readLatestCode } from '@test/emulator';

import { clickSheetButton, suspendRequests } from './support/actions';
import { captureScreen, test } from './support/fixtures';
import { LONG_TRIP_NAME } from './support/longTexts';

test('sign-in', async ({ openPhone, t }) => {
  const page = await openPhone();
  const contact = generatePhoneNumber();
  await getInput(page, t('auth.contactLabel')).fill(contact.slice('+91'.length));
  await captureScreen(page, 'start-welcome');

  await getButton(page, t('auth.sendCode')).click();
  const codeInput = getInput(page, t('auth.code.label'));
  await codeInput.fill('482917');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'start-wrong-code');

  await codeInput.fill(await readLatestCode(contact));
  await getInput(page, t('auth.profile.nameLabel')).fill('Asha');
  await captureScreen(page, 'start-profile');
});

test('first trip', async ({ openPhone, appLocale, t }) => {
  const page = await openPhone(await createUser({ locale: appLocale }));
  await getButton(page, t('trips.list.empty.create')).waitFor();
  await captureScreen(page, 'start-no-trips');

  await getButton(page, t('trips.list.empty.create')).click();
  await captureScreen(page, 'start-new-trip-empty');

  await getButton(page, t('trips.form.create')).click();
  await captureScreen(page, 'start-new-trip-errors');

  await getInput(page, t('trips.form.nameLabel')).fill(LONG_TRIP_NAME);
  await getButton(page, / 12 /).click();
  await getButton(page, / 18 /).click();
  await captureScreen(page, 'start-new-trip');

  await getButton(page, /INR/).click();
  await captureScreen(page, 'start-currency');

  await page.getByRole('radio', { name: 'INR' }).click();
  await enableAirplaneMode(page);
  await getButton(page, t('trips.form.create')).click();
  await getButton(page, t('invite.title')).click();
  await captureScreen(page, 'start-invite-pending');
});

test('trip list and invites', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await getVisibleText(page, t('trips.list.settled')).waitFor();
  await captureScreen(page, 'start-trip-list');

  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, t('invite.title')).click();
  await captureScreen(page, 'start-invite');

  await getVisibleText(page, t('invite.regenerate.label')).click();
  await captureScreen(page, 'start-replace-link');

  await page.goto('/join/2222222222');
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'start-join-failed');

  await getButton(page, t('invite.join.enterAnother')).click();
  await captureScreen(page, 'start-join');

  await getInput(page, t('invite.join.codeLabel')).fill('Spiti');
  await getButton(page, t('invite.join.submit')).click();
  await captureScreen(page, 'start-join-error');
});

test('joining and rejoining', async ({ openPhone, appLocale, t }) => {
  const { inviteCode } = await createTrip([await createUser()], { name: LONG_TRIP_NAME });
  const page = await openPhone(await createUser({ displayName: 'Rohan', locale: appLocale }));
  await suspendRequests(page, /joinTrip/);
  await page.goto(`/join/${inviteCode}`);
  await getVisibleText(page, t('invite.join.joiningTitle')).waitFor();
  await captureScreen(page, 'start-joining');

  await page.unrouteAll();
  await getVisibleText(page, t('invite.join.joined')).waitFor();
  await captureScreen(page, 'start-joined');

  await getButton(page, t('trips.home.menu')).click();
  await clickSheetButton(page, t('members.actions.leaveTrip'));
  await clickSheetButton(page, t('members.leave.confirm'));
  await getVisibleText(page, t('sync.notices.left')).waitFor();
  await page.goto(`/join/${inviteCode}`);
  await getVisibleText(page, t('invite.join.rejoinTitle')).waitFor();
  await captureScreen(page, 'start-rejoin');
});

test('invited while signed out', async ({ openPhone, t }) => {
  const page = await openPhone();
  await page.goto('/join/2222222222');
  await getButton(page, t('auth.sendCode')).click();
  await captureScreen(page, 'start-welcome-invited');
});

test('loading', async ({ openPhone, appLocale, t }) => {
  const page = await openPhone();
  const { phoneOrEmail } = await createUser({ locale: appLocale });
  await page.route(/Firestore\/Listen/, () => undefined);
  await signIn(page, phoneOrEmail, t);
  await captureScreen(page, 'start-loading');

  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'start-loading-timeout');
});
