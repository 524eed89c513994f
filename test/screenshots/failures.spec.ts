import { getButton, getVisibleText, openTrip } from '@test/e2e/support/actions';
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

test('expired session', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await adminAuth.updateUser(demoUsers.asha.id, { disabled: true });
  await page.reload();
  await getVisibleText(page, t('errors.action.signedOut')).waitFor();
  await captureScreen(page, 'failure-session');
});

test('no UPI app', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.balances'));
  // The stand-in UPI app is a dialog.
  await page.evaluate(() => {
    HTMLDialogElement.prototype.showModal = () => {
      throw new Error('no app handles the link');
    };
  });
  await getButton(page, t('balances.transfer.pay')).click();
  await captureScreen(page, 'failure-no-upi-app');
});
