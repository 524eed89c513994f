import type { Locator, Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import { readLatestCode } from '@test/emulator';

/** A string `name` matches the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Skips the screens below the top one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function signIn(page: Page, contact: string, t = createI18n('en').t): Promise<void> {
  await getInput(page, t('auth.contactLabel')).fill(contact);
  await getButton(page, t('auth.sendCode')).click();
  const codeInput = getInput(page, t('auth.code.label'));
  await codeInput.waitFor();
  await codeInput.fill(await readLatestCode(contact));
  await codeInput.waitFor({ state: 'detached' });
}

/** Signs in with a new `contact` and completes the profile. */
export async function signUp(page: Page, contact: string): Promise<void> {
  await signIn(page, contact);
  await getInput(page, 'Your name').fill('Gurpreet');
  await getButton(page, 'Continue').click();
}

/** Opens a trip from the trip list. */
export async function openTrip(
  page: Page,
  segmentName: string,
  tripName = 'Spiti Valley',
): Promise<void> {
  await getVisibleText(page, tripName).click();
  await page.getByRole('tab', { name: segmentName, exact: true }).click();
}
