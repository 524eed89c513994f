import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { adminAuth, createUser } from '@test/emulator';

import { captureScreen, test } from './support/fixtures';

test('render error', async ({ openPhone, appLocale, t }) => {
  const page = await openPhone(await createUser({ locale: appLocale }));
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('randomUUID failed');
    };
  });
  await getButton(page, t('trips.form.newTitle')).click();
  await getVisibleText(page, t('errors.crash.title')).waitFor();
  await captureScreen(page, 'failure-render');
});

test('missing settings', async ({ openPhone, t }) => {
  const page = await openPhone();
  await page.goto('/?scenario=missing-settings');
  await getVisibleText(page, t('errors.missingSettings.title')).waitFor();
  await captureScreen(page, 'failure-settings');
});

test('expired session', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await adminAuth.updateUser(demoUsers.asha.id, { disabled: true });
  await page.reload();
  await getVisibleText(page, t('errors.action.signedOut')).waitFor();
  await captureScreen(page, 'failure-session');
});

test('no UPI app', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await page.goto('/?scenario=no-other-apps');
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('balances.transfer.pay')).click();
  await captureScreen(page, 'failure-no-upi-app');
});

test('full storage', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, /Taxi from Kaza/).click();
  await getButton(page, t('common.edit')).click();
  await getInput(page, t('common.amount')).fill('3800');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('errors.action.storageFailed')).waitFor();
  await captureScreen(page, 'failure-storage');
});
