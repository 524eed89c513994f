import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { getButton, getInput, getVisibleText, openTrip } from './support/actions';
import { enableAirplaneMode } from './support/airplaneMode';
import { expect, test } from './support/fixtures';
import { seedDinner, seedTrip } from './support/seed';

const DARK_FOREGROUND_COLOR = 'rgb(248, 250, 252)';

function openSettings(page: Page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function chooseBengaliAndDark(page: Page) {
  await openSettings(page);
  await page.getByRole('radio', { name: 'বাংলা' }).click();
  await page.getByRole('tab', { name: 'ডার্ক' }).click();
  await page.getByRole('tab', { name: 'ডার্ক', selected: true }).waitFor();
}

async function downloadExport(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export file').click();
  const download = await downloadPromise;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

async function listVisibleAmounts(page: Page) {
  const texts = await getVisibleText(page, /₹/).allTextContents();
  return texts.join(' ').match(/[+−-]?₹[\d,.]*\d/g);
}

test('check 11: Bengali and the dark theme apply to other screens at once', async ({
  openPhone,
}) => {
  const page = await openPhone((await seedTrip()).asha);

  await chooseBengaliAndDark(page);
  await page.getByRole('tab', { name: 'ট্রিপ' }).click();

  await expect(page.getByRole('heading', { name: 'আপনার ট্রিপ' })).toBeVisible();
  await expect(getVisibleText(page, 'Spiti Valley')).toHaveCSS('color', DARK_FOREGROUND_COLOR);
});

test('check 11: Bengali and the dark theme persist after a restart', async ({ openPhone }) => {
  const page = await openPhone((await seedTrip()).asha);
  await chooseBengaliAndDark(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'আপনার ট্রিপ' })).toBeVisible();
  await expect(getVisibleText(page, 'Spiti Valley')).toHaveCSS('color', DARK_FOREGROUND_COLOR);
});

test('downloads the statement of one trip', async ({ openPhone }) => {
  const page = await openPhone((await seedDinner()).asha);
  await openSettings(page);
  await getButton(page, 'Export trip data').click();
  await getButton(page, /^What to export/).click();
  await page.getByRole('radio', { name: 'Spiti Valley' }).click();

  const { fileName, text } = await downloadExport(page);

  expect(fileName).toMatch(/^Kafila-Spiti-Valley-[\d-]{10}\.csv$/);
  expect(Papa.parse(text).data).toContainEqual(expect.arrayContaining(['Dinner', '600', '-300']));
});

test('downloads all trips as JSON while offline', async ({ openPhone }) => {
  const { asha, dinner } = await seedDinner({ name: 'ਮਨਾਲੀ' });
  const page = await openPhone(asha);
  await getButton(page, /₹600/).waitFor();
  await enableAirplaneMode(page);
  await openSettings(page);
  await getButton(page, 'Export trip data').click();
  await page.getByRole('radio', { name: 'JSON' }).click();

  const { text } = await downloadExport(page);

  expect(JSON.parse(text)).toMatchObject({
    formatVersion: 1,
    trips: [{ trip: { name: 'ਮਨਾਲੀ' }, records: { expenses: [dinner] } }],
  });
});

test('a profile edit reaches another member', async ({ openPhone }) => {
  const { asha, rohan } = await seedTrip();
  const [ashaPage, rohanPage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
  await openTrip(rohanPage, 'Itinerary');
  await getButton(rohanPage, 'Members').click();
  await openSettings(ashaPage);
  await getButton(ashaPage, /^Edit profile/).click();

  await getInput(ashaPage, 'Your name').fill('Asha Rao');
  await getInput(ashaPage, 'UPI ID (optional)').fill('asha.rao@newbank');
  await getButton(ashaPage, 'Save').click();

  await expect(getVisibleText(rohanPage, 'Asha Rao')).toBeVisible();
  await expect(getVisibleText(rohanPage, 'asha.rao@newbank')).toBeVisible();
});

test('a deleted account becomes "Former member" with unchanged balances', async ({ openPhone }) => {
  const { asha, rohan } = await seedDinner();
  const [ashaPage, rohanPage] = await Promise.all([openPhone(asha), openPhone(rohan)]);
  await openTrip(rohanPage, 'Balances');
  await getVisibleText(rohanPage, /₹600/).waitFor();
  const expectedAmounts = await listVisibleAmounts(rohanPage);
  await openSettings(ashaPage);
  await getButton(ashaPage, 'Delete my account and data').click();
  await getVisibleText(ashaPage, 'What goes').waitFor();

  await getButton(ashaPage, 'Delete my account and data').click();
  await getButton(ashaPage, 'Delete forever').click();
  await getButton(ashaPage, 'Send code').waitFor();

  await expect(getVisibleText(rohanPage, 'Former member').first()).toBeVisible();
  await expect(getVisibleText(rohanPage, 'Asha')).toHaveCount(0);
  expect(await listVisibleAmounts(rohanPage)).toEqual(expectedAmounts);
});
