import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, createUser, writeDocuments, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import { buildExpense, buildRevision, buildSettlement } from '@test/factories/records';

import { scrollIntoView, submitPayment } from './support/actions';
import { captureScreen, test } from './support/fixtures';
import { LONG_NAME } from './support/longTexts';

test('paying by UPI', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('balances.transfer.pay')).waitFor();
  await captureScreen(page, 'balances-overview');

  await getButton(page, t('balances.transfer.pay')).click();
  await captureScreen(page, 'balances-upi-app');

  await getButton(page, 'Return to Kafila').click();
  await captureScreen(page, 'balances-question');

  await getButton(page, t('payments.question.no')).click();
  await captureScreen(page, 'balances-declined');

  await getButton(page, t('payments.manual.recordUpi')).click();
  await getInput(page, t('common.amount')).fill('2000');
  await captureScreen(page, 'balances-record');

  await submitPayment(page, t);
  await getVisibleText(page, t('payments.pendingCount', { pendingCount: 1 })).click();
  await captureScreen(page, 'balances-payments');

  await getButton(page, t('payments.undo.label')).click();
  await captureScreen(page, 'balances-undo');

  await getButton(page, t('payments.undo.keep')).click();
  await getButton(page, t('payments.restore.label')).click();
  await captureScreen(page, 'balances-restore');

  await getButton(page, t('payments.restore.keep')).click();
  await getButton(page, t('payments.reference.add')).click();
  await captureScreen(page, 'balances-reference');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('balances.transfer.request')).click();
  await captureScreen(page, 'balances-request');

  await page.reload();
  await openTrip(page, t('trips.home.segments.balances'), 'Jaisalmer');
  await captureScreen(page, 'balances-settled');
});

test('paying on iOS', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await page.goto('/?scenario=ios-upi-apps');
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('balances.transfer.pay')).click();
  await captureScreen(page, 'balances-choose-app');

  await getButton(page, 'PhonePe').click();
  await getButton(page, 'Return to Kafila').click();
  await getButton(page, t('payments.status.pending')).click();
  await captureScreen(page, 'balances-pending');
});

test('paying without a link', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('balances.transfer.copyDetails')).click();
  await captureScreen(page, 'balances-copy-and-pay');

  await getButton(page, t('payments.copy.vpa.label')).click();
  await captureScreen(page, 'balances-copied');
});

test('a family with long names and large amounts', async ({ openPhone, appLocale, t }) => {
  const asha = await createUser({ displayName: 'Asha', locale: appLocale });
  const rohan = await createUser({ displayName: 'Rohan' });
  const venkat = await createUser({ displayName: LONG_NAME });
  const trip = await createTrip([asha, rohan, venkat]);
  const dadi = buildGuest({ ownerId: asha.id, delegateId: asha.id });
  const page = await openPhone(asha);
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('payments.add')).waitFor();
  await captureScreen(page, 'balances-empty');

  await getButton(page, t('payments.add')).click();
  await getInput(page, t('common.amount')).fill('1,23,500');
  await getButton(page, t('payments.form.submit')).click();
  await captureScreen(page, 'balances-record-error');

  await page.getByRole('button', { name: t('payments.form.choose') }).click();
  await captureScreen(page, 'balances-record-payee');

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'balances-record-long-name');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.discard.confirm')).click();
  const participantIds = [asha.id, rohan.id, venkat.id, dadi.id];
  const expenses = [
    buildExpense({ title: 'Charter', amountMinor: 999_999_950, payerId: asha.id, participantIds }),
    buildExpense({
      title: 'Pokhara hotel',
      category: 'stay',
      amountMinor: 3_400_000,
      originalAmount: {
        currency: 'NPR',
        amountMinor: 5_440_000,
        exchangeRate: '1.6',
        rateBaseCurrency: 'INR',
      },
      payerId: rohan.id,
      coPayers: [{ userId: dadi.id, paidMinor: 1_000_000, originalPaidMinor: 1_600_000 }],
      participantIds,
    }),
    buildExpense({
      title: 'Paragliding',
      category: 'sight',
      expenseType: 'refund',
      amountMinor: 900_000,
      payerId: asha.id,
      participantIds,
    }),
  ];
  const settlements = [rohan, asha].map(({ id }) =>
    buildSettlement({ fromId: rohan.id, toId: asha.id, createdBy: id, createdAt: Date.now() }),
  );
  await writeGuest(trip.id, dadi);
  await writeRevisions(trip.id, {
    expenses: expenses.map((expense) => buildRevision(expense)),
    settlements: settlements.map((settlement) => buildRevision(settlement)),
  });
  await getButton(page, t('payments.duplicate.cancel')).waitFor();
  await captureScreen(page, 'balances-duplicate');

  await getVisibleText(page, t('balances.combined', { personCount: 2 })).click();
  await captureScreen(page, 'balances-detail');

  await scrollIntoView(getVisibleText(page, t('balances.detail.lines')));
  await captureScreen(page, 'balances-detail-lines');

  await getButton(page, t('common.back')).click();
  await scrollIntoView(getButton(page, t('balances.transfer.request')).last());
  await captureScreen(page, 'balances-no-vpa');
});

test('settling the last debt', async ({ openPhone, appLocale, t }) => {
  const asha = await createUser({ displayName: 'Asha', locale: appLocale });
  const rohan = await createUser({ displayName: 'Rohan' });
  const trip = await createTrip([asha, rohan, await createUser({ displayName: 'Mitali' })]);
  const expense = buildRevision(buildExpense({ payerId: rohan.id, participantIds: [asha.id] }));
  await writeRevisions(trip.id, { expenses: [expense] });
  const page = await openPhone(asha);
  await openTrip(page, t('trips.home.segments.balances'));
  await getButton(page, t('balances.missingVpa.ask')).waitFor();
  await captureScreen(page, 'balances-payee-without-vpa');

  await getButton(page, /^Mitali/).click();
  await captureScreen(page, 'balances-detail-empty');

  await getButton(page, t('common.back')).click();
  await getVisibleText(page, t('payments.subtitle')).click();
  await captureScreen(page, 'balances-payments-empty');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('balances.transfer.markSettled')).click();
  await submitPayment(page, t);
  await getVisibleText(page, t('balances.settled.title')).waitFor();
  await captureScreen(page, 'balances-just-settled');

  const newerRevision = { ...expense, schemaVersion: 2 };
  await writeDocuments([[`trips/${trip.id}/expenses/newer-revision`, newerRevision]]);
  await getVisibleText(page, t('balances.unavailable.updateRequired.title')).waitFor();
  await captureScreen(page, 'balances-update-required');
});
