import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openTrip } from './support/actions';
import { expect, test } from './support/fixtures';
import { attachFromGallery } from './support/receipts';
import { seedDinner } from './support/seed';

async function openDinner(page: Page) {
  await openTrip(page, 'Expenses');
  await getButton(page, /Dinner/).click();
}

async function openViewer(page: Page) {
  await openDinner(page);
  await attachFromGallery(page);
  await getButton(page, 'Receipt 1 of 1').click();
  await page.getByRole('heading', { name: 'Receipt 1 of 1' }).waitFor();
  return page.locator('img').filter({ visible: true });
}

test('check 10: another member sees "Receipt on another phone" and no image', async ({
  openPhone,
}) => {
  const { asha, rohan } = await seedDinner();
  const ashaPage = await openPhone(asha);
  const rohanPage = await openPhone(rohan);
  await openDinner(ashaPage);
  await attachFromGallery(ashaPage);

  await openDinner(rohanPage);

  await expect(getVisibleText(rohanPage, 'Receipt on another phone')).toBeVisible();
  await expect(rohanPage.locator('img')).toHaveCount(0);
});

test('check 12: a denied camera shows an explanation with a settings link', async ({
  openPhone,
}) => {
  // The browser context grants only the clipboard, which denies the camera.
  const page = await openPhone((await seedDinner()).asha);
  await openDinner(page);
  await getButton(page, 'Add a receipt').click();

  await getButton(page, 'Take a photo').click();

  await expect(
    getButton(page.getByRole('dialog', { name: 'Camera access is off' }), 'Open settings'),
  ).toBeVisible();
});

test('a 2400 × 3200 photo is stored 1600 pixels high', async ({ openPhone }) => {
  const page = await openPhone((await seedDinner()).asha);

  const image = await openViewer(page);

  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});

test('a double tap zooms the viewer', async ({ openPhone }) => {
  const page = await openPhone((await seedDinner()).asha);
  const image = await openViewer(page);
  await image.waitFor();

  await page.mouse.dblclick(195, 422, { delay: 30 });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(700);
});

test('a receipt is still attached after a restart', async ({ openPhone }) => {
  const page = await openPhone((await seedDinner()).asha);
  await openViewer(page);

  await page.reload();

  await openDinner(page);
  await expect(getButton(page, 'Receipt 1 of 1')).toBeVisible();
});
