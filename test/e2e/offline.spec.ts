import type { Page } from '@playwright/test';

import { getVisibleText, openTrip } from './support/actions';
import { disableAirplaneMode, enableAirplaneMode } from './support/airplaneMode';
import { addExpense } from './support/expenses';
import { test as baseTest, expect } from './support/fixtures';
import { seedTrip } from './support/seed';

const test = baseTest.extend<{ phones: Record<'offlinePage' | 'onlinePage', Page> }>({
  /** Two members' phones on the Expenses segment of one trip. */
  async phones({ openPhone }, provide) {
    const { asha, rohan } = await seedTrip();
    const [offlinePage, onlinePage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
    for (const page of [offlinePage, onlinePage]) {
      await openTrip(page, 'Expenses');
      await getVisibleText(page, 'No expenses yet').waitFor();
    }
    await enableAirplaneMode(offlinePage);
    await provide({ offlinePage, onlinePage });
  },
});

/** A phone has the app's own files installed, so only those load. The backend stays unreachable. */
async function restartOffline(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a routed page as a public site, which needs permission to call the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.reload();
}

test('check 8: an expense added offline appears at once', async ({ phones: { offlinePage } }) => {
  await addExpense(offlinePage, 'Masala chai', '60');

  await expect(getVisibleText(offlinePage, /^Masala chai$/)).toBeVisible();
  await expect(getVisibleText(offlinePage, 'Offline. 1 change is saved')).toBeVisible();
});

test('check 8: an expense added offline reaches a second phone on reconnect', async ({
  phones: { offlinePage, onlinePage },
}) => {
  await addExpense(offlinePage, 'Masala chai', '60');
  await getVisibleText(onlinePage, 'No expenses yet').waitFor();

  await disableAirplaneMode(offlinePage);

  await expect(getVisibleText(onlinePage, 'Masala chai')).toBeVisible();
  await expect(offlinePage.getByRole('img', { name: 'Not synced yet' })).toBeHidden();
});

test('an expense that was unsynced across a restart reaches a second phone once', async ({
  phones: { offlinePage, onlinePage },
}) => {
  await addExpense(offlinePage, 'Masala chai', '60');
  await restartOffline(offlinePage);
  await openTrip(offlinePage, 'Expenses');
  await getVisibleText(offlinePage, 'Masala chai').waitFor();
  await getVisibleText(offlinePage, 'Offline. 1 change is saved').waitFor();

  await disableAirplaneMode(offlinePage);

  await expect(offlinePage.getByRole('img', { name: 'Not synced yet' })).toBeHidden();
  await expect(getVisibleText(onlinePage, 'Masala chai')).toHaveCount(1);
});
