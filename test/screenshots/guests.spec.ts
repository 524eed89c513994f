import type { Locale } from '@/domain/schemas/fields';
import { getButton, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, createUser, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { clickSheetButton } from './support/actions';
import { captureScreen, test } from './support/fixtures';
import { LONG_NAME } from './support/longTexts';

/** Asha added Venkat before the member with `LONG_NAME` joined. The two share ₹1,00,00,000. */
async function seedLateMember(locale: Locale) {
  const asha = await createUser({ upiVpa: 'asha@examplebank', locale });
  const lateMember = await createUser({
    displayName: LONG_NAME,
    upiVpa: 'venkatanarasimha.rajuvaripeta@examplebank',
    locale,
  });
  const trip = await createTrip([asha, lateMember]);
  const guest = buildGuest({ displayName: 'Venkat', ownerId: asha.id, delegateId: asha.id });
  await writeGuest(trip.id, guest);
  await writeGuest(trip.id, buildGuest({ ownerId: asha.id, joinedAt: 2_000 }));
  const expense = buildExpense({
    amountMinor: 1_000_000_000,
    payerId: asha.id,
    participantIds: [lateMember.id, guest.id],
  });
  await writeRevisions(trip.id, { expenses: [buildRevision(expense)] });
  return { asha, lateMember };
}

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
  await captureScreen(page, 'members-claim-keep-delegate');

  await clickSheetButton(page, t('members.delegate.user.none'));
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

test('editing and removing a guest', async ({ openPhone, appLocale, t }) => {
  const { asha } = await seedLateMember(appLocale);
  const page = await openPhone(asha);
  const optionsButton = getButton(page, t('members.list.options', { name: 'Venkat' }));
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, t('trips.home.members')).click();
  await optionsButton.click();
  await captureScreen(page, 'members-guest-menu');

  await clickSheetButton(page, t('members.actions.editGuest'));
  await captureScreen(page, 'members-guest-edit');

  await getButton(page, t('common.close')).click();
  await optionsButton.click();
  await clickSheetButton(page, t('members.actions.removeParticipant'));
  await captureScreen(page, 'members-guest-remove');

  await clickSheetButton(page, t('members.remove.confirm'));
  await captureScreen(page, 'members-guest-removed');
});
