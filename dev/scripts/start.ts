/** `npm run dev`: the local backend with demo trips, and Expo. */
import { formatContactAddress } from '@/domain/contact';

import type { InboxMessage } from '../backend/inboxMessage';
import { runCommand, runWithBackend } from '../backend/lifecycle';
import { DEV_DIRECTORY } from '../backend/paths';
import { EXPO_PORT } from '../backend/settings';
import { seedDemoData } from '../seed';
import { DEMO_PROFILES } from '../seed/users';

function printCode({ channel, address, code, text }: InboxMessage): void {
  console.log(`\n  Code for ${formatContactAddress(address)} (${channel}): ${code ?? text}\n`);
}

function printInstructions(): void {
  const loginLines = Object.values(DEMO_PROFILES).map(
    ({ displayName, phoneOrEmail }) => `    ${formatContactAddress(phoneOrEmail)}  ${displayName}`,
  );
  console.log(`
Kafila's backend is ready.

  Phone:    scan the QR code below with Expo Go, on the same network as this computer.
  Browser:  http://localhost:${EXPO_PORT} (use a private window for a second person)

  Sign in with any mobile number or e-mail address, or as a member of the demo trips:
${loginLines.join('\n')}

  Sign-in codes are printed in this terminal; nothing is sent.
  Ctrl-C stops everything and discards the server's data.
`);
}

runWithBackend(async (signal) => {
  await seedDemoData();
  printInstructions();
  return runCommand('expo', ['start', '--go', '--port', String(EXPO_PORT)], signal, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}, printCode);
