import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { selectLocale } from '@/domain/locale';
import type { Profile } from '@/domain/schemas/documents';
import type { Locale } from '@/domain/schemas/fields';
import { createI18n } from '@/i18n/createI18n';

import { signIn } from './actions';

interface Fixtures {
  /** The language that the app takes from the browser's locale. */
  appLocale: Locale;
  t: TFunction;
  /** Opens the app in a browser context of its own, signed in as `profile` if it is given. */
  openPhone: (profile?: Profile) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  appLocale: ({ locale }, provide) => provide(selectLocale(locale?.split('-') ?? [])),
  t: ({ appLocale }, provide) => provide(createI18n(appLocale).t),

  async openPhone({ browser, t }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (profile) => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      // A development server must not reload the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      if (profile) await signIn(page, profile.phoneOrEmail, t);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
