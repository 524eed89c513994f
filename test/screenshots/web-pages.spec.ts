import type { Page } from '@playwright/test';

import { createUser, generatePhoneNumber, readLatestCode } from '@test/emulator';

import { getFunctionUrl } from '../../dev/backend/settings';
import { captureScreen, test } from './support/fixtures';

const WEB_URL = getFunctionUrl('web');
const PATHS_BY_NAME = {
  home: '/',
  invite: '/join/7KQM4XWD9R',
  'invalid-invite': '/join/0',
  privacy: '/privacy',
  'not-found': '/missing',
};

async function submitText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button').first().click();
}

test('static pages', async ({ page }) => {
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await page.goto(WEB_URL + path);
    await captureScreen(page, `web-${name}`);
  }
});

test('account deletion', async ({ page }) => {
  const { phoneOrEmail } = await createUser({ phoneOrEmail: generatePhoneNumber() });
  await page.goto(`${WEB_URL}/delete-account`);
  await captureScreen(page, 'web-delete');

  await submitText(page, '12345');
  await captureScreen(page, 'web-delete-error');

  await submitText(page, phoneOrEmail);
  await captureScreen(page, 'web-delete-code');

  await submitText(page, await readLatestCode(phoneOrEmail));
  await captureScreen(page, 'web-delete-done');

  await page.goto(`${WEB_URL}/delete-account`);
  await submitText(page, phoneOrEmail);
  await submitText(page, await readLatestCode(phoneOrEmail));
  await captureScreen(page, 'web-delete-no-account');
});
