import type { Page } from '@playwright/test';

import { createUser, generatePhoneNumber } from '@test/emulator';

import { getButton, getInput, getVisibleText, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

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
