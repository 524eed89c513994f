import type { Page } from '@playwright/test';

import { getButton, getInput } from './actions';

/** Opens the form from the Expenses segment and fills it, without saving. */
export async function fillExpense(page: Page, title: string, amountText: string): Promise<void> {
  await getButton(page, 'Add expense').click();
  await getInput(page, 'Amount').fill(amountText);
  await getInput(page, 'Title').fill(title);
}

export async function saveForm(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'detached' });
}

export async function addExpense(page: Page, title: string, amountText: string): Promise<void> {
  await fillExpense(page, title, amountText);
  await saveForm(page);
}
