import type { Page } from '@playwright/test';

export function enableAirplaneMode(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function disableAirplaneMode(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
