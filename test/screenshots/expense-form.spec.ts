import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput, openTrip } from '@test/e2e/support/actions';
import { attachFromGallery } from '@test/e2e/support/receipts';

import { scrollIntoView } from './support/actions';
import { captureScreen, test } from './support/fixtures';

async function openExpenseForm(page: Page, t: TFunction) {
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, t('expenses.add')).click();
  await getInput(page, t('common.amount')).fill('500');
  await getInput(page, t('expenseEdit.title')).fill('Chai and momos');
}

test('splits', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openExpenseForm(page, t);
  await captureScreen(page, 'form-even');

  await page.getByRole('tab', { name: t('expenseEdit.split.modes.custom') }).click();
  for (const [name, text] of Object.entries({
    Asha: '150',
    Rohan: '120',
    Mitali: '100',
    Gurpreet: '80',
  })) {
    await getInput(page, t('expenseEdit.split.inputs.custom', { name })).fill(text);
  }
  await captureScreen(page, 'form-custom');

  await page.getByRole('tab', { name: t('expenseEdit.split.modes.percent') }).click();
  await getInput(page, t('expenseEdit.split.inputs.percent', { name: 'Asha' })).fill('110');
  await getInput(page, t('expenseEdit.split.inputs.percent', { name: 'Rohan' })).fill('1.234');
  await captureScreen(page, 'form-percent');

  await page.getByRole('tab', { name: t('expenseEdit.split.modes.shares') }).click();
  await getInput(page, t('common.amount')).fill('1,00,00,000.01');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'form-error');

  await getButton(page, /INR/).click();
  await page.getByRole('radio', { name: 'NPR' }).click();
  await getInput(page, t('common.amount')).fill('54,400');
  await getInput(page, t('expenseEdit.conversion.rateLabel', { base: 'INR', quote: 'NPR' })).fill(
    '1.6',
  );
  await captureScreen(page, 'form-currency');

  await getButton(page, t('expenseEdit.purchase.addPayer')).click();
  await captureScreen(page, 'form-payer-sheet');

  await page.getByRole('radio', { name: 'Gurpreet' }).click();
  await getInput(page, t('expenseEdit.purchase.coPayerAmount', { name: 'Gurpreet' })).fill('20000');
  await getButton(page, t('expenseEdit.addNotes')).click();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-extras');

  await getButton(page, t('common.close')).click();
  await captureScreen(page, 'form-discard');
});

test('missing fields', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, t('expenses.add')).click();
  await captureScreen(page, 'form-empty');

  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'form-missing-fields');

  await getButton(page, t('expenseEdit.split.selectNone')).click();
  await scrollIntoView(page.getByRole('switch'));
  await captureScreen(page, 'form-no-participants');
});

test('refund', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, /Taxi from Kaza/).click();
  await getButton(page, t('expenses.detail.addRefund')).click();
  await captureScreen(page, 'form-refund');

  await getButton(page, /INR/).click();
  await page.getByRole('radio', { name: 'USD' }).click();
  await page.getByRole('tab', { name: t('expenseEdit.conversion.charged') }).click();
  await getInput(page, t('common.amount')).fill('20');
  await getInput(page, t('expenseEdit.conversion.chargedLabel')).fill('1,712.40');
  await captureScreen(page, 'form-charged-amount');

  await getButton(page, t('expenseEdit.refund.otherIsPayer', { name: 'Rohan' })).click();
  await captureScreen(page, 'form-recipient-sheet');
});

test('receipts', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openExpenseForm(page, t);
  await getButton(page, t('receipts.add')).click();
  await captureScreen(page, 'receipts-source');

  await getButton(page, t('receipts.camera')).click();
  await captureScreen(page, 'receipts-permission');

  await getButton(page, t('common.cancel')).click();
  await attachFromGallery(page, 2, t);
  await getButton(page, t('receipts.remove', { number: 2 })).waitFor();
  await captureScreen(page, 'receipts-form');

  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'receipts-list');

  await getButton(page, /Chai and momos/)
    .first()
    .click();
  await captureScreen(page, 'receipts-detail');

  await getButton(page, t('receipts.position', { number: 1, total: 2 })).click();
  await captureScreen(page, 'receipts-viewer');

  await getButton(page, t('common.delete')).click();
  await captureScreen(page, 'receipts-delete');
});
