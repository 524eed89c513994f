import type { Page } from '@playwright/test';

import type { Locale } from '@/domain/schemas/fields';
import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, createUser, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { captureScreen, test } from './support/fixtures';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekhar Rao';

function clickSheetButton(page: Page, name: string): Promise<void> {
  return getButton(page.getByRole('dialog'), name).click();
}

/** Asha added Venkat before the member with `LONG_NAME` joined, who owes ₹1,00,00,000. */
async function seedLateMember(locale: Locale) {
  const asha = await createUser({ upiVpa: 'asha@examplebank', locale });
  const lateMember = await createUser({
    displayName: LONG_NAME,
    upiVpa: 'venkatanarasimha.rajuvaripeta@examplebank',
    locale,
  });
  const trip = await createTrip([asha, lateMember]);
  await writeGuest(trip.id, buildGuest({ displayName: 'Venkat', ownerId: asha.id }));
  await writeGuest(trip.id, buildGuest({ ownerId: asha.id, delegateId: asha.id, joinedAt: 2_000 }));
  const expense = buildExpense({
    amountMinor: 1_000_000_000,
    payerId: asha.id,
    participantIds: [lateMember.id],
  });
  await writeRevisions(trip.id, { expenses: [buildRevision(expense)] });
  return { asha, lateMember };
}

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
  await page.context().setOffline(true);
  await getButton(page, t('members.guest.addAnother')).click();
  await captureScreen(page, 'members-guest-added');

  await getButton(page, t('common.done')).click();
  await captureScreen(page, 'members-offline');

  await openOptions('Gurpreet');
  await clickSheetButton(page, t('members.actions.removeParticipant'));
  await captureScreen(page, 'members-remove-offline');

  await page.context().setOffline(false);
  await clickSheetButton(page, t('members.remove.confirm'));
  await getVisibleText(page, t('members.list.pastTitle')).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'members-past');

  await openOptions('Asha');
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
  await clickSheetButton(page, t('members.actions.removeLocalTrip'));
  await captureScreen(page, 'members-trip-remove-copy');

  await clickSheetButton(page, t('common.cancel'));
  await getButton(page, t('trips.home.members')).click();
  await captureScreen(page, 'members-trip-read-only');
});

test('guest claims', async ({ openPhone, appLocale, t }) => {
  const { asha, lateMember } = await seedLateMember(appLocale);
  const page = await openPhone(lateMember);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getVisibleText(page, t('members.claim.prompt')).waitFor();
  await captureScreen(page, 'members-claim-prompt');

  await getButton(page, t('trips.home.members')).click();
  await captureScreen(page, 'members-claim-entry');

  await getButton(page, t('members.claim.question')).click();
  await captureScreen(page, 'members-claim-question');

  await page.getByRole('radio', { name: 'Venkat' }).click();
  await captureScreen(page, 'members-claim-waiting');

  const ownerPage = await openPhone(asha);
  await openTrip(ownerPage, t('trips.home.segments.expenses'));
  await getButton(ownerPage, t('members.review.open')).click();
  await captureScreen(ownerPage, 'members-claim-review');

  await clickSheetButton(ownerPage, t('members.review.confirm'));
  await getButton(ownerPage, t('trips.home.members')).click();
  const optionsButton = getButton(ownerPage, t('members.list.options', { name: LONG_NAME }));
  await optionsButton.click();
  await clickSheetButton(ownerPage, t('members.actions.unlinkGuest'));
  await captureScreen(ownerPage, 'members-claim-unlink');

  await clickSheetButton(ownerPage, t('common.cancel'));
  await optionsButton.click();
  await clickSheetButton(ownerPage, t('members.actions.removeParticipant'));
  await captureScreen(ownerPage, 'members-remove-long-name');
});
