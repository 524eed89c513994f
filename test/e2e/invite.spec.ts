import { buildInviteLink } from '@/domain/invite';
import { createUser, generateEmail } from '@test/emulator';

import { getButton, getInput, getVisibleText, openTrip, signUp } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedTrip } from './support/seed';

test('an invite link opened while signed out resumes after a restart and sign-up', async ({
  openPhone,
}) => {
  const { trip } = await seedTrip();
  const page = await openPhone();
  await page.goto(buildInviteLink('', trip.inviteCode));
  await getVisibleText(page, 'Sign in to join').waitFor();
  await page.reload();

  await signUp(page, generateEmail());

  await expect(page.getByRole('heading', { name: 'Spiti Valley' })).toBeVisible();
});

test('a person who joins by the copied link appears on the open Invite screen', async ({
  openPhone,
}) => {
  const ownerPage = await openPhone((await seedTrip()).asha);
  const joinerPage = await openPhone(await createUser({ displayName: 'Gurpreet' }));
  await openTrip(ownerPage, 'Itinerary');
  await getButton(ownerPage, 'Invite').click();
  await getButton(ownerPage, 'Copy').click();
  await getVisibleText(ownerPage, 'Link copied').waitFor();
  const link = await ownerPage.evaluate(() => navigator.clipboard.readText());
  await getButton(joinerPage, 'I have an invite').click();
  await getInput(joinerPage, 'Invite link or code').fill(link);

  await getButton(joinerPage, 'Join trip').click();

  await expect(getVisibleText(ownerPage, '4 people have joined')).toBeVisible();
});
