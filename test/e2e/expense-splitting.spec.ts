import type { Page } from '@playwright/test';

import { buildInviteLink } from '@/domain/invite';
import { createUser, generateEmail, generatePhoneNumber, writeRevisions } from '@test/emulator';
import { buildExpense, buildRevision } from '@test/factories/records';

import { getButton, getInput, getVisibleText, openTrip, signIn } from './support/actions';
import { addExpense, fillExpense } from './support/expenses';
import { expect, test } from './support/fixtures';
import { seedTrip } from './support/seed';

async function signUp(page: Page, contact: string) {
  await signIn(page, contact);
  await getInput(page, 'Your name').fill('Gurpreet');
  await getButton(page, 'Continue').click();
}

async function showCalendarMonth(page: Page, monthName: string) {
  await getButton(page, 'Next month').waitFor();
  while (!(await page.getByText(new RegExp(`^${monthName} \\d{4}$`)).isVisible())) {
    await getButton(page, 'Next month').click();
  }
}

test('check 1: a new user sees the empty trip list', async ({ openPhone }) => {
  const page = await openPhone();

  await signUp(page, generatePhoneNumber());

  await expect(getButton(page, 'Create your first trip')).toBeVisible();
});

test('check 2: a trip from 1 to 3 March has 3 empty days', async ({ openPhone }) => {
  const page = await openPhone(await createUser());
  await getButton(page, 'Create your first trip').click();
  await getInput(page, 'Trip name').fill('Manali');
  await showCalendarMonth(page, 'March');
  await getButton(page, / 1 March/).click();
  await getButton(page, / 3 March/).click();

  await getButton(page, 'Create trip').click();

  await expect(getVisibleText(page, 'Nothing planned yet')).toHaveCount(3);
});

test('check 4: ₹100 among 3 is 33.34, 33.33 and 33.33', async ({ openPhone }) => {
  const page = await openPhone((await seedTrip()).asha);
  await openTrip(page, 'Expenses');

  await addExpense(page, 'Chai', '100.00');

  await getButton(page, /Chai/).click();
  await expect(page.getByRole('listitem')).toContainText([
    /You.*₹33\.34/,
    /Rohan.*₹33\.33/,
    /Mitali.*₹33\.33/,
  ]);
});

test('check 5: ₹450 of ₹500 disables Save and shows what remains', async ({ openPhone }) => {
  const page = await openPhone((await seedTrip()).asha);
  await openTrip(page, 'Expenses');
  await fillExpense(page, 'Chai and momos', '500');
  await page.getByRole('tab', { name: 'Custom' }).click();

  await getInput(page, 'Amount for Asha').fill('200');
  await getInput(page, 'Amount for Rohan').fill('250');

  await expect(getVisibleText(page, 'remaining ₹50.00')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('check 6: ₹900 paid by A for three suggests two transfers of ₹300', async ({ openPhone }) => {
  const { trip, asha } = await seedTrip();
  const expense = buildExpense({ payerId: asha.id, participantIds: trip.memberIds });
  await writeRevisions(trip.id, { expenses: [buildRevision(expense)] });
  const page = await openPhone(asha);

  await openTrip(page, 'Balances');

  await expect(page.getByRole('group', { name: 'Rohan pays you' })).toContainText('₹300');
  await expect(page.getByRole('group', { name: 'Mitali pays you' })).toContainText('₹300');
});

test('an invite link opened while signed out resumes after a restart and sign-up', async ({
  openPhone,
}) => {
  const { trip } = await seedTrip();
  const page = await openPhone();
  await page.goto(buildInviteLink('', trip.inviteCode));
  await getVisibleText(page, 'Sign in to join').waitFor();
  await page.reload();

  await signUp(page, generateEmail());

  await expect(page.getByRole('heading', { name: 'Spiti Valley' })).toBeVisible();
});

test('a person who joins by the copied link appears on the open Invite screen', async ({
  openPhone,
}) => {
  const ownerPage = await openPhone((await seedTrip()).asha);
  const joinerPage = await openPhone(await createUser({ displayName: 'Gurpreet' }));
  await openTrip(ownerPage, 'Itinerary');
  await getButton(ownerPage, 'Invite').click();
  await getButton(ownerPage, 'Copy').click();
  await getVisibleText(ownerPage, 'Link copied').waitFor();
  const link = await ownerPage.evaluate(() => navigator.clipboard.readText());
  await getButton(joinerPage, 'I have an invite').click();
  await getInput(joinerPage, 'Invite link or code').fill(link);

  await getButton(joinerPage, 'Join trip').click();

  await expect(getVisibleText(ownerPage, '4 people have joined')).toBeVisible();
});

test("a new expense changes another member's balances without a refresh", async ({ openPhone }) => {
  const { asha, rohan } = await seedTrip();
  const ashaPage = await openPhone(asha);
  const rohanPage = await openPhone(rohan);
  await openTrip(ashaPage, 'Expenses');
  await openTrip(rohanPage, 'Balances');

  await addExpense(ashaPage, 'Dinner', '900');

  await expect(rohanPage.getByRole('group', { name: 'You pay Asha' })).toContainText('₹300');
});
