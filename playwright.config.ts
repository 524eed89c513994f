import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

// The seeds and the browser must agree on today's date.
process.env.TZ = 'Asia/Kolkata';

const PREVIEW_PORT = 8082;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

/** The preview of a running `npm run dev`. Without it, the dev entry is exported and served. */
const previewUrl = process.env.E2E_PREVIEW_URL;

function createScreenshotProject(name: string, use: Project['use']): Project {
  return {
    name,
    testDir: 'test/screenshots',
    timeout: 300_000,
    use: { deviceScaleFactor: 2, ...use },
  };
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // The Firestore emulator can omit a write that commits while a listener attaches.
  retries: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-IN',
    timezoneId: process.env.TZ,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Keeps every request on this machine. The Firestore SDK probes a public host after an error.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject('screens-en-light', { locale: 'en-IN' }),
    createScreenshotProject('screens-bn-dark', { locale: 'bn-IN', colorScheme: 'dark' }),
    createScreenshotProject('screens-hi-320', { locale: 'hi-IN', viewport: SMALL_VIEWPORT }),
    createScreenshotProject('screens-pa-320', { locale: 'pa-IN', viewport: SMALL_VIEWPORT }),
  ],
  webServer: previewUrl
    ? []
    : {
        cwd: 'dev',
        command: `npx expo export --platform web && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1' },
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
