import type { Page } from '@playwright/test';

import { writeRevisions } from '@test/emulator';
import { buildEdit } from '@test/factories/history';

import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { disableAirplaneMode, enableAirplaneMode } from './support/airplaneMode';
import { saveForm } from './support/expenses';
import { expect, test } from './support/fixtures';
import { seedDinner } from './support/seed';

async function editOpenExpense(page: Page, inputName: string, text: string): Promise<void> {
  await getButton(page, 'Edit').click();
  await getInput(page, inputName).fill(text);
  await saveForm(page);
}

test('a member whose offline edit was replaced is told and can restore it', async ({
  openPhone,
}) => {
  const { asha, rohan } = await seedDinner();
  const [ashaPage, rohanPage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
  for (const page of [ashaPage, rohanPage]) {
    await openTrip(page, 'Expenses');
    await getButton(page, /^Dinner/).click();
  }
  await enableAirplaneMode(ashaPage);
  await editOpenExpense(ashaPage, 'Amount', '1200');
  await editOpenExpense(rohanPage, 'Title', 'Thali');
  await disableAirplaneMode(ashaPage);
  await getButton(ashaPage, 'Back').click();
  await expect(
    getVisibleText(ashaPage, 'Rohan’s change to “Dinner” replaced yours.'),
  ).toBeVisible();

  await getButton(ashaPage, 'Review').click();
  await getButton(ashaPage, 'Restore mine').click();

  await expect(getVisibleText(rohanPage, 'Title: Thali → Dinner')).toBeVisible();
});

test('Recent changes restores an expense that another member deleted', async ({ openPhone }) => {
  const { asha, rohan, trip, dinner } = await seedDinner();
  await writeRevisions(trip.id, {
    expenses: [buildEdit(dinner, { authorId: rohan.id, deleted: true })],
  });
  const page = await openPhone(asha);
  await openTrip(page, 'Expenses');
  await getButton(page, 'Trip options').click();
  await getButton(page, 'Recent changes').click();

  await getButton(page, /^Restore Dinner/)
    .first()
    .click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Dinner/)).toContainText('You paid');
});
