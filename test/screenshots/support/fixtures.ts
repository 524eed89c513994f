import type { Page } from '@playwright/test';

import { test as e2eTest } from '@test/e2e/support/fixtures';
import { createUser, generatePhoneNumber } from '@test/emulator';

import { seedGoa } from '../../../dev/seed/goa';
import { seedJaisalmer } from '../../../dev/seed/jaisalmer';
import { seedSpiti } from '../../../dev/seed/spiti';
import { DEMO_PROFILES, type DemoUsers } from '../../../dev/seed/users';

const ANIMATION_DURATION_MS = 600;
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

interface Fixtures {
  /** Private copies of the demo users, in the project's language, with the three demo trips. */
  demoUsers: DemoUsers;
}

export const test = e2eTest.extend<Fixtures>({
  openPhone: ({ openPhone }, provide) =>
    provide(async (profile) => {
      const page = await openPhone(profile);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      return page;
    }),

  async demoUsers({ appLocale }, provide) {
    const createDemoUser = (name: keyof DemoUsers) =>
      createUser({
        ...DEMO_PROFILES[name],
        phoneOrEmail: generatePhoneNumber(),
        locale: appLocale,
      });
    const users = {
      asha: await createDemoUser('asha'),
      rohan: await createDemoUser('rohan'),
      mitali: await createDemoUser('mitali'),
      gurpreet: await createDemoUser('gurpreet'),
    };
    await Promise.all([seedSpiti(users), seedGoa(users), seedJaisalmer(users)]);
    await provide(users);
  },
});

/** Writes `screenshots/<project>/<name>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
