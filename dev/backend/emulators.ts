import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './functionSettings';
import { EMULATOR_LOG_PATH, FUNCTIONS_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { EMULATOR_PORTS, PROJECT_ID } from './settings';

/** The CLI's default of 10 s is too short for a busy machine. */
const DISCOVERY_TIMEOUT_SECONDS = '120';

/** The emulator reads `*.local` files beside the functions. Git and deployment ignore them. */
function writeSettingsFile(fileName: string, settings: Record<string, string>): void {
  const lines = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  writeFileSync(path.join(FUNCTIONS_DIRECTORY, fileName), lines.join(''));
}

/** Builds the functions and spawns the emulators. Returns a function that stops them. */
export function startEmulators(onUnexpectedExit: () => void): () => Promise<void> {
  writeSettingsFile('.env.local', FUNCTION_PARAMETERS);
  writeSettingsFile('.secret.local', FUNCTION_SECRETS);
  execFileSync(process.execPath, ['build.mjs'], { cwd: FUNCTIONS_DIRECTORY, stdio: 'inherit' });

  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  const emulatorNames = Object.keys(EMULATOR_PORTS).join(',');
  // `cat` ends when its input pipe closes, so the emulators stop even if this process is killed.
  const child = spawn(
    'firebase',
    ['emulators:exec', '--only', emulatorNames, '--project', PROJECT_ID, 'cat'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: DISCOVERY_TIMEOUT_SECONDS,
      },
      stdio: ['pipe', logFile, logFile],
      // Keeps the terminal's Ctrl-C from the CLI, which leaves Java running after a second SIGINT.
      detached: true,
    },
  );
  const exitEvent = once(child, 'exit');
  child.on('exit', onUnexpectedExit);

  return async () => {
    child.off('exit', onUnexpectedExit);
    child.kill('SIGINT');
    await exitEvent;
  };
}
