import type { Page } from '@playwright/test';

/** The Firestore SDK requests this public image to test connectivity after a transport error. */
const CONNECTIVITY_PROBE_PATTERN = /\/images\/cleardot\.gif/;

export async function enableAirplaneMode(page: Page): Promise<void> {
  await page.route(CONNECTIVITY_PROBE_PATTERN, (route) => route.abort());
  await page.context().setOffline(true);
}

export function disableAirplaneMode(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
