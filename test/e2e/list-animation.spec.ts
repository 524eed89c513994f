import type { Page } from '@playwright/test';

import { writeRevisions } from '@test/emulator';
import { buildEdit } from '@test/factories/history';
import { buildActivity, buildRevision } from '@test/factories/records';

import { getButton, getVisibleText, openTrip } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedDinner, seedTrip } from './support/seed';

/** FlashList suspends its offset correction for up to this long after `scrollToIndex`. */
const CORRECTION_PAUSE_MS = 300;

/** Returns an array that receives the text of each element that starts an animation. */
async function recordAnimatedTexts(page: Page): Promise<string[]> {
  const texts: string[] = [];
  await page.exposeFunction('recordText', (text: string) => texts.push(text));
  // A string, because `recordText` has no type in the page.
  await page.evaluate(
    "addEventListener('animationstart', ({ target }) => recordText(target.textContent))",
  );
  return texts;
}

async function openExpenses(page: Page): Promise<Page> {
  await openTrip(page, 'Expenses');
  await getButton(page, /^Dinner/).hover();
  return page;
}

for (const { title, animatedTitle } of [
  { title: 'an added row animates in', animatedTitle: 'Taxi' },
  { title: 'the row below an added row animates to its new position', animatedTitle: 'Dinner' },
]) {
  test(title, async ({ openPhone }) => {
    const { asha, trip, dinner } = await seedDinner();
    const animatedTexts = await recordAnimatedTexts(await openExpenses(await openPhone(asha)));

    await writeRevisions(trip.id, {
      expenses: [buildRevision({ ...dinner, id: 'taxi', title: 'Taxi', createdAt: 2 })],
    });

    await expect.poll(() => animatedTexts).toContainEqual(expect.stringContaining(animatedTitle));
  });
}

test('a deleted row animates out', async ({ openPhone }) => {
  const { asha, trip, dinner } = await seedDinner();
  const animatedTexts = await recordAnimatedTexts(await openExpenses(await openPhone(asha)));

  await writeRevisions(trip.id, { expenses: [buildEdit(dinner, { deleted: true })] });

  await expect.poll(() => animatedTexts).toContainEqual(expect.stringContaining('Dinner'));
});

test('an activity added to an earlier day does not move the visible day', async ({ openPhone }) => {
  const { asha, trip } = await seedTrip();
  const page = await openPhone(asha);
  await openTrip(page, 'Itinerary');
  await page.getByRole('tab', { name: 'Saturday 13 March' }).click();
  const dayHeading = getVisibleText(page, /^Day 2$/);
  await expect(getVisibleText(page, /^Day 1$/)).not.toBeInViewport();
  await dayHeading.hover();
  await page.waitForTimeout(CORRECTION_PAUSE_MS);
  const expectedBox = await dayHeading.boundingBox();
  const activity = buildActivity({ title: 'Train', dayId: trip.startDate, createdBy: asha.id });

  await writeRevisions(trip.id, { activities: [buildRevision(activity)] });
  await getButton(page, 'Train').waitFor({ state: 'attached' });

  // A hover waits until the element has stopped moving.
  await dayHeading.hover();
  expect(await dayHeading.boundingBox()).toEqual(expectedBox);
});
