import { writeRevisions } from '@test/emulator';
import { buildExpense, buildRevision } from '@test/factories/records';

import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedDinner } from './support/seed';

async function seedExpenses() {
  const group = await seedDinner();
  const taxi = buildExpense({
    title: 'Taxi',
    amountMinor: 360_000,
    payerId: group.asha.id,
    participantIds: group.trip.memberIds,
  });
  await writeRevisions(group.trip.id, { expenses: [buildRevision(taxi)] });
  return group;
}

test('the search field keeps its focus while the list is filtered', async ({ openPhone }) => {
  const page = await openPhone((await seedExpenses()).asha);
  await openTrip(page, 'Expenses');
  await getButton(page, 'Search expenses').click();

  await page.keyboard.type('taxi 3,600');

  await expect(getVisibleText(page, '1 expense · ₹3,600')).toBeVisible();
  await expect(getInput(page, 'Search expenses')).toHaveValue('taxi 3,600');
});

test('the list survives keystrokes that arrive during its render', async ({ openPhone }) => {
  const page = await openPhone((await seedExpenses()).asha);
  await openTrip(page, 'Expenses');
  await getButton(page, 'Search expenses').click();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 3 });

  for (let delayMs = 0; delayMs < 48; delayMs += 4) {
    await getInput(page, 'Search expenses').clear();
    await page.keyboard.type('taxi 3,600', { delay: delayMs });
  }

  await expect(getVisibleText(page, '1 expense · ₹3,600')).toBeVisible();
});

test('Undo of a delete restores the expense on another phone', async ({ openPhone }) => {
  const { asha, rohan } = await seedExpenses();
  const [ashaPage, rohanPage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
  await Promise.all([openTrip(ashaPage, 'Expenses'), openTrip(rohanPage, 'Expenses')]);
  await getButton(rohanPage, /Taxi/).waitFor();
  await getButton(ashaPage, /Taxi/).click();
  await getButton(ashaPage, 'Delete').click();
  await getButton(rohanPage, /Taxi/).waitFor({ state: 'hidden' });

  await getButton(ashaPage, 'Undo').click();

  await expect(getButton(rohanPage, /Taxi/)).toBeVisible();
});

test('a member sees the budget that the owner sets', async ({ openPhone }) => {
  const { asha, rohan } = await seedExpenses();
  const [ashaPage, rohanPage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
  for (const page of [ashaPage, rohanPage]) {
    await openTrip(page, 'Expenses');
    await getButton(page, /Trip total/).click();
  }
  await getButton(ashaPage, 'Set a budget').click();
  await getInput(ashaPage, 'Budget for the whole group').fill('10,000');

  await getButton(ashaPage, 'Save').click();

  await expect(getVisibleText(rohanPage, '₹5,500 left of ₹10,000')).toBeVisible();
});
