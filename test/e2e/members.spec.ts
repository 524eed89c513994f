import type { Page } from '@playwright/test';

import { createUser, readTrip, writeGuest } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';

import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { disableAirplaneMode, enableAirplaneMode } from './support/airplaneMode';
import { expect, test } from './support/fixtures';
import { seedTrip } from './support/seed';

async function openMembers(page: Page): Promise<Page> {
  await openTrip(page, 'Itinerary');
  await getButton(page, 'Members').click();
  await getButton(page, 'Options for Asha').waitFor();
  return page;
}

async function selectTripAction(page: Page, label: string): Promise<void> {
  await openTrip(page, 'Itinerary');
  await getButton(page, 'Trip options').click();
  await getButton(page, label).click();
}

test("removal makes the member's copy read-only", async ({ openPhone }) => {
  const { asha, rohan } = await seedTrip();
  const ownerPage = await openMembers(await openPhone(asha));
  const memberPage = await openMembers(await openPhone(rohan));
  await getButton(ownerPage, 'Options for Rohan').click();
  await getButton(ownerPage, 'Remove from trip').click();

  await getButton(ownerPage, 'Remove').click();

  await expect(getVisibleText(memberPage, /You were removed from this trip/)).toBeVisible();
});

test('an owner leaves after choosing a successor', async ({ openPhone }) => {
  const { asha, rohan, mitali, trip } = await seedTrip();
  const page = await openPhone(asha);
  await selectTripAction(page, 'Leave trip');
  await page.getByRole('radio', { name: 'Rohan' }).click();

  await getButton(page, 'Leave').click();

  await expect
    .poll(() => readTrip(trip.id))
    .toMatchObject({ ownerId: rohan.id, memberIds: [rohan.id, mitali.id] });
});

test('a deleted trip can be removed from the phone', async ({ openPhone }) => {
  const page = await openPhone((await seedTrip()).asha);
  await selectTripAction(page, 'Delete trip');
  await getButton(page, 'Delete for everyone').click();
  await getButton(page, 'Trip options').click();
  await getButton(page.getByRole('dialog'), 'Remove from this phone').click();

  await getButton(page, 'Remove my copy').click();

  await expect(getButton(page, 'Create your first trip')).toBeVisible();
});

test('a guest added offline reaches another phone with their delegate', async ({ openPhone }) => {
  const { asha, rohan } = await seedTrip();
  const observerPage = await openMembers(await openPhone(asha));
  const page = await openMembers(await openPhone(rohan));
  await enableAirplaneMode(page);
  await getButton(page, 'Add someone by name').click();
  await getInput(page, 'Name').fill('Dadi');
  await getButton(page, /^Who settles for them/).click();
  await page.getByRole('radio', { name: 'You' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Options for Dadi').waitFor();

  await disableAirplaneMode(page);

  await expect(getVisibleText(observerPage, 'Rohan settles for Dadi')).toBeVisible();
});

test('"Add another" returns the focus to the name', async ({ openPhone }) => {
  const page = await openMembers(await openPhone((await seedTrip()).asha));
  await getButton(page, 'Add someone by name').click();
  await getInput(page, 'Name').fill('Dadi');

  await getButton(page, 'Add another').click();

  await expect(getInput(page, 'Name')).toBeFocused();
});

test('a new member is linked to a guest once its owner confirms', async ({ openPhone }) => {
  const { rohan, trip } = await seedTrip();
  await writeGuest(trip.id, buildGuest({ displayName: 'Guru', ownerId: rohan.id }));
  const guestOwnerPage = await openMembers(await openPhone(rohan));
  const page = await openPhone(await createUser({ displayName: 'Gurpreet' }));
  await page.goto(`/join/${trip.inviteCode}`);
  await getButton(page, 'See names').click();
  await page.getByRole('radio', { name: 'Guru' }).click();
  await getButton(page, 'Members').click();
  await getButton(guestOwnerPage, 'Answer').click();

  await getButton(guestOwnerPage, 'Yes, same person').click();

  await expect(getVisibleText(page, 'Linked with “Guru”')).toBeVisible();
});
