/**
 * Lets a test run functions/src/ in its own process against the emulators, to change a setting or
 * inject a failure without affecting the shared backend. Import it before any server module.
 */
import '@test/emulator/admin';

import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '../../../../dev/backend/functionSettings';
import { PROJECT_ID } from '../../../../dev/backend/settings';

process.env.GCLOUD_PROJECT = PROJECT_ID;

beforeEach(() => {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
});

afterEach(() => {
  jest.restoreAllMocks();
});
