import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { disableAirplaneMode, enableAirplaneMode } from '@test/e2e/support/airplaneMode';

import { clickSheetButton } from './support/actions';
import { captureScreen, test } from './support/fixtures';

test('members and guests', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  const openOptions = (name: string) =>
    getButton(page, t('members.list.options', { name })).click();
  await openTrip(page, t('trips.home.segments.itinerary'));
  await getButton(page, t('trips.home.members')).click();
  await getButton(page, t('invite.addGuest')).waitFor();
  await captureScreen(page, 'members-no-guests');

  await openOptions('Gurpreet');
  await captureScreen(page, 'members-menu');

  await clickSheetButton(page, t('members.actions.transferOwnership'));
  await captureScreen(page, 'members-transfer');

  await clickSheetButton(page, t('common.cancel'));
  await getButton(page, t('invite.addGuest')).click();
  await getInput(page, t('members.guest.nameLabel')).fill('Rohan');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'members-guest-error');

  await getInput(page, t('members.guest.nameLabel')).fill('Dadi');
  await getButton(page, new RegExp(t('members.guest.delegateLabel'))).click();
  await captureScreen(page, 'members-guest-delegate');

  await page.getByRole('radio', { name: t('common.you'), exact: true }).click();
  await enableAirplaneMode(page);
  await getButton(page, t('members.guest.addAnother')).click();
  await captureScreen(page, 'members-guest-added');

  await getButton(page, t('common.done')).click();
  await captureScreen(page, 'members-offline');

  await openOptions('Gurpreet');
  await clickSheetButton(page, t('members.actions.removeParticipant'));
  await captureScreen(page, 'members-remove-offline');

  await disableAirplaneMode(page);
  await clickSheetButton(page, t('members.remove.confirm'));
  await getVisibleText(page, t('members.list.pastTitle')).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'members-past');

  await openOptions('Asha');
  await captureScreen(page, 'members-own-menu');

  await clickSheetButton(page, t('members.actions.chooseDelegate'));
  await captureScreen(page, 'members-own-delegate');
});

test('trip menu', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  const openMenu = () => getButton(page, t('trips.home.menu')).click();
  await openTrip(page, t('trips.home.segments.itinerary'));
  await openMenu();
  await captureScreen(page, 'members-trip-menu');

  await clickSheetButton(page, t('members.actions.archiveTrip'));
  await captureScreen(page, 'members-trip-archive');

  await clickSheetButton(page, t('common.cancel'));
  await openMenu();
  await clickSheetButton(page, t('members.actions.deleteTrip'));
  await captureScreen(page, 'members-trip-delete');

  await clickSheetButton(page, t('common.cancel'));
  await openMenu();
  await clickSheetButton(page, t('members.actions.leaveTrip'));
  await captureScreen(page, 'members-trip-leave');

  await page.getByRole('radio', { name: 'Rohan' }).click();
  await clickSheetButton(page, t('members.leave.confirm'));
  await openMenu();
  await captureScreen(page, 'members-trip-menu-read-only');

  await clickSheetButton(page, t('members.actions.removeLocalTrip'));
  await captureScreen(page, 'members-trip-remove-copy');

  await clickSheetButton(page, t('common.cancel'));
  await getButton(page, t('trips.home.members')).click();
  await captureScreen(page, 'members-trip-read-only');

  await getButton(page, t('common.back')).click();
  await page.getByRole('tab', { name: t('trips.home.segments.balances') }).click();
  await captureScreen(page, 'balances-read-only');

  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'start-trip-list-read-only');
});
