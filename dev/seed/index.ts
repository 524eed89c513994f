import { adminFirestore, createUser } from '@test/emulator';

import { seedGoa } from './goa';
import { seedJaisalmer } from './jaisalmer';
import { seedSpiti } from './spiti';
import { DEMO_PROFILES, type DemoUsers } from './users';

async function isSeeded(): Promise<boolean> {
  const query = adminFirestore
    .collection('users')
    .where('phoneOrEmail', '==', DEMO_PROFILES.asha.phoneOrEmail);
  return !(await query.get()).empty;
}

/** Ids are random, so a phone never merges its copy from an earlier run into the new trips. */
export async function seedDemoData(): Promise<void> {
  if (await isSeeded()) return;

  const users: DemoUsers = {
    asha: await createUser(DEMO_PROFILES.asha),
    rohan: await createUser(DEMO_PROFILES.rohan),
    mitali: await createUser(DEMO_PROFILES.mitali),
    gurpreet: await createUser(DEMO_PROFILES.gurpreet),
  };
  await Promise.all([seedSpiti(users), seedGoa(users), seedJaisalmer(users)]);
}
