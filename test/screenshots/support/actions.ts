import type { Locator, Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput, getVisibleText } from '@test/e2e/support/actions';

export const COMMIT_URL_PATTERN = /documents:commit/;

export function clickSheetButton(page: Page, name: string): Promise<void> {
  return getButton(page.getByRole('dialog'), name).click();
}

export async function scrollIntoView(locator: Locator): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  await locator.evaluate((element) => element.scrollIntoView());
}

export async function addExpense(page: Page, t: TFunction, title: string, amountText: string) {
  await getButton(page, t('expenses.add')).click();
  await getInput(page, t('common.amount')).fill(amountText);
  await getInput(page, t('expenseEdit.title')).fill(title);
  await getButton(page, t('common.save')).click();
  await getButton(page, t('common.save')).waitFor({ state: 'detached' });
}

/** Submits the payment form and waits until its toast no longer covers the screen. */
export async function submitPayment(page: Page, t: TFunction): Promise<void> {
  const toast = getVisibleText(page, t('payments.saved.confirmed'));
  await getButton(page, t('payments.form.submit')).click();
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

/** Responds with an error that both Firestore and Functions clients read as a final refusal. */
export function denyRequest(route: Route): Promise<void> {
  const error = { status: 'PERMISSION_DENIED', details: { reason: 'invalidRequest' } };
  return route.fulfill({ status: 403, json: { error } });
}

/** Leaves the requests that match `urlPattern` pending. Calling the result denies them. */
export async function suspendRequests(page: Page, urlPattern: RegExp) {
  const routes: Route[] = [];
  await page.route(urlPattern, (route) => routes.push(route));
  return async function denyRequests() {
    await Promise.all(routes.splice(0).map(denyRequest));
  };
}
