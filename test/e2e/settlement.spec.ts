import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openTrip } from './support/actions';
import { disableAirplaneMode, enableAirplaneMode } from './support/airplaneMode';
import { test as baseTest, expect } from './support/fixtures';
import { seedDinner } from './support/seed';

interface Fixtures {
  /** Opens Balances on a new phone, in a trip where Asha paid ₹900 for the three members. */
  openBalances: (userName: 'asha' | 'rohan') => Promise<Page>;
}

const test = baseTest.extend<Fixtures>({
  async openBalances({ openPhone }, provide) {
    const group = await seedDinner();
    await provide(async (userName) => {
      const page = await openPhone(group[userName]);
      await openTrip(page, 'Balances');
      return page;
    });
  },
});

function getCard(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

async function settleOffline(page: Page, title: string) {
  await getButton(getCard(page, title), 'Mark as settled').click();
  await enableAirplaneMode(page);
  await getButton(page, 'Record payment').click();
  await getVisibleText(page, 'Payment recorded').waitFor();
}

test('check 6: suggests B→A ₹300 and C→A ₹300', async ({ openBalances }) => {
  const page = await openBalances('asha');

  await expect(getCard(page, 'Rohan pays you')).toContainText('₹300');
  await expect(getCard(page, 'Mitali pays you')).toContainText('₹300');
});

test('check 7: the UPI app opens with the payee and amount prefilled', async ({ openBalances }) => {
  const page = await openBalances('rohan');

  await getButton(page, 'Pay via UPI').click();

  await expect(page.getByRole('dialog', { name: 'UPI app' })).toContainText(
    'UPI ID: asha@examplebank Amount: ₹300.00',
  );
});

test('check 7: Yes brings the net of the payer to 0 on both phones', async ({ openBalances }) => {
  const creditorPage = await openBalances('asha');
  const debtorPage = await openBalances('rohan');
  await getButton(debtorPage, 'Pay via UPI').click();
  await getButton(debtorPage, 'Return to Kafila').click();

  await getButton(debtorPage, 'Yes').click();

  await expect(getButton(debtorPage, 'You: settled up')).toBeVisible();
  await expect(getButton(creditorPage, 'Rohan: settled up')).toBeVisible();
});

test('asks for the result after a restart while the UPI app is open', async ({ openBalances }) => {
  const page = await openBalances('rohan');
  await getButton(page, 'Pay via UPI').click();
  await getButton(page, 'Return to Kafila').waitFor();

  await page.reload();

  await expect(getVisibleText(page, 'Did the payment succeed?')).toBeInViewport();
});

test('one tap cancels a payment that both people recorded offline', async ({ openBalances }) => {
  const creditorPage = await openBalances('asha');
  const debtorPage = await openBalances('rohan');
  await settleOffline(creditorPage, 'Rohan pays you');
  await settleOffline(debtorPage, 'You pay Asha');
  await disableAirplaneMode(creditorPage);
  await disableAirplaneMode(debtorPage);

  await getButton(debtorPage, 'Cancel duplicate').click();

  await expect(getButton(debtorPage, 'You: settled up')).toBeVisible();
  await expect(getButton(creditorPage, 'Rohan: settled up')).toBeVisible();
});
