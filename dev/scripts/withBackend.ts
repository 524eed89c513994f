/** Runs a command against the local backend and exits with the command's exit code. */
import { runCommand, runWithBackend } from '../backend/lifecycle';

const [command, ...args] = process.argv.slice(2);
if (command === undefined) {
  console.error('Usage: tsx dev/scripts/withBackend.ts <command> [arguments…]');
  process.exit(2);
}

const env = { ...process.env, METADATA_SERVER_DETECTION: 'none' };
runWithBackend((signal) => runCommand(command, args, signal, { env }));
