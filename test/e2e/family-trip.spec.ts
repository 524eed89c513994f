/** Two families and a single traveller: eleven people, of whom five have the app. */
import type { Page } from '@playwright/test';

import { buildInviteLink } from '@/domain/invite';
import { createTrip, createUser } from '@test/emulator';

import { getButton, getInput, openTrip } from './support/actions';
import { fillExpense, saveForm } from './support/expenses';
import { expect, test } from './support/fixtures';

const FAMILY_A_GUESTS = ['A3', 'A4', 'A5'];
const FAMILY_B_GUESTS = ['B3', 'B4', 'B5'];
const ADULTS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'C'];
/** The people who install the app after A1 has added them by name. */
const JOINERS = [
  { name: 'A2', delegateName: 'A1' },
  { name: 'B1' },
  { name: 'B2', delegateName: 'B1' },
  { name: 'C' },
];

function getPerson(page: Page, role: 'radio' | 'checkbox', name: string) {
  return page.getByRole(role, { name: new RegExp(`^${name}\\b`) });
}

async function choosePerson(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await getPerson(page, 'radio', name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addGuest(page: Page, name: string, delegateName?: string) {
  await getButton(page, 'Add someone by name').click();
  await getInput(page, 'Name').fill(name);
  if (delegateName) await choosePerson(page, /^Who settles for them/, delegateName);
  await saveForm(page);
}

async function addEveryoneByName(page: Page) {
  await getButton(page, 'Members').click();
  for (const { name } of JOINERS) await addGuest(page, name);
  for (const name of FAMILY_A_GUESTS) await addGuest(page, name, 'You');
  for (const name of FAMILY_B_GUESTS) await addGuest(page, name, 'B1');
  await getButton(page, 'Back').click();
}

async function fillWeightedExpense(page: Page, title: string, amountText: string) {
  await fillExpense(page, title, amountText);
  await page.getByRole('tab', { name: 'Shares' }).click();
}

async function addHotelAdvance(page: Page) {
  await fillWeightedExpense(page, 'Hotel advance', '57,000');
  for (const name of ADULTS) await getButton(page, `One more share for ${name}`).click();
  await getButton(page, 'Date: Today').click();
  await getInput(page, 'Date').fill('2027-01-12');
  await getButton(page, 'Done').click();
  await saveForm(page);
}

async function claimGuest(joinerPage: Page, ownerPage: Page, name: string) {
  await choosePerson(joinerPage, 'See names', name);
  await getButton(ownerPage, 'Answer').click();
  await getButton(ownerPage, 'Yes, same person').click();
  await expect(ownerPage.getByRole('dialog')).toHaveCount(0);
}

async function chooseDelegate(page: Page, name: string, delegateName: string) {
  await getButton(page, 'Members').click();
  await getButton(page, `Options for ${name}`).click();
  await choosePerson(page, /^Who settles for you/, delegateName);
}

async function addRemainingExpenses(page: Page) {
  await fillExpense(page, 'Overnight bus', '16,500');
  await choosePerson(page, 'You paid', 'B1');
  await saveForm(page);

  await fillExpense(page, 'Van', '33,000');
  await choosePerson(page, 'Add a payer', 'B1');
  await getInput(page, 'Paid by B1').fill('13,000');
  await saveForm(page);

  await fillWeightedExpense(page, 'Hotel balance', '38,000');
  await saveForm(page);

  await fillWeightedExpense(page, 'Meals', '19,000');
  await choosePerson(page, 'You paid', 'A3');
  await saveForm(page);

  await fillExpense(page, 'Paragliding', '12,000');
  await choosePerson(page, 'You paid', 'C');
  await getButton(page, 'Clear all').click();
  for (const name of ['A2', 'B1', 'B2', 'C']) await getPerson(page, 'checkbox', name).click();
  await saveForm(page);

  await getButton(page, /Paragliding/).click();
  await getButton(page, 'Add a refund').click();
  await getInput(page, 'Amount').fill('9,000');
  await choosePerson(page, 'C received', 'B1');
  await saveForm(page);
  await getButton(page, 'Back').click();

  await fillExpense(page, 'Flights', '1,80,000');
  await getPerson(page, 'checkbox', 'C').click();
  await saveForm(page);

  await fillWeightedExpense(page, 'Nepal', '54,400');
  await choosePerson(page, 'You paid', 'B2');
  await getButton(page, 'Currency: INR').click();
  await page.getByRole('radio', { name: 'Nepalese rupee' }).click();
  await getInput(page, 'NPR for 1 INR').fill('1.6');
  await getInput(page, 'Shares for C').fill('0');
  await saveForm(page);
}

test('a family trip entered through the screens settles in two transfers', async ({
  openPhone,
}) => {
  test.setTimeout(600_000);
  const owner = await createUser({ displayName: 'A1' });
  const trip = await createTrip([owner]);
  const page = await openPhone(owner);
  await openTrip(page, 'Expenses');
  await addEveryoneByName(page);
  await addHotelAdvance(page);
  for (const { name, delegateName } of JOINERS) {
    const joinerPage = await openPhone(await createUser({ displayName: name }));
    await joinerPage.goto(buildInviteLink('', trip.inviteCode));
    await claimGuest(joinerPage, page, name);
    if (delegateName) await chooseDelegate(joinerPage, name, delegateName);
  }

  await addRemainingExpenses(page);

  await expect(getButton(page, /Trip total/)).toContainText('₹3,80,500');
  await page.getByRole('tab', { name: 'Balances' }).click();
  await page.setViewportSize({ width: 390, height: 1600 });
  await expect(getButton(page, /^You.*get back.*₹1,28,750/)).toBeVisible();
  await expect(getButton(page, /^B1.*owe.*₹1,23,500/)).toBeVisible();
  await expect(getButton(page, /^C.*owes.*₹5,250/)).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([
    /B1 pays you.*₹1,23,500/,
    /C pays you.*₹5,250/,
  ]);
});
