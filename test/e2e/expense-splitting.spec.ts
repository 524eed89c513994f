import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { addExpense, fillExpense } from './support/expenses';
import { expect, test } from './support/fixtures';
import { seedTrip } from './support/seed';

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

test("a new expense changes another member's balances without a refresh", async ({ openPhone }) => {
  const { asha, rohan } = await seedTrip();
  const ashaPage = await openPhone(asha);
  const rohanPage = await openPhone(rohan);
  await openTrip(ashaPage, 'Expenses');
  await openTrip(rohanPage, 'Balances');

  await addExpense(ashaPage, 'Dinner', '900');

  await expect(rohanPage.getByRole('group', { name: 'You pay Asha' })).toContainText('₹300');
});
