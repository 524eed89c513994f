import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { startEmulators } from './emulators';
import { INBOX_HEALTH_PATH, startInbox, type MessageListener } from './inbox';
import { EMULATOR_LOG_PATH } from './paths';
import { checkPrerequisites } from './prerequisites';
import { getFunctionUrl, INBOX_URL } from './settings';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 500;
const LOG_TAIL_LINE_COUNT = 30;

/** Returns an exit code. `signal` aborts on Ctrl-C, on termination and if the emulators exit. */
type BackendTask = (signal: AbortSignal) => Promise<number>;

function isResponding(url: string, signal: AbortSignal): Promise<boolean> {
  return fetch(url, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}

function createEmulatorError(summary: string): Error {
  const logLines = readFileSync(EMULATOR_LOG_PATH, 'utf8').split('\n').slice(-LOG_TAIL_LINE_COUNT);
  return new Error([`${summary} The end of ${EMULATOR_LOG_PATH}:`, ...logLines].join('\n'));
}

/** The functions load last, so a response from one means that every emulator is ready. */
async function waitUntilReady(signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(getFunctionUrl('web'), signal))) {
    signal.throwIfAborted();
    if (Date.now() > deadline) {
      throw createEmulatorError(`The emulators were not ready after ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function runTask(task: BackendTask, onMessage?: MessageListener): Promise<number> {
  const controller = new AbortController();
  const { signal } = controller;
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new Error(`Stopped by ${signalName}.`)));
  }

  if (await isResponding(INBOX_URL + INBOX_HEALTH_PATH, signal)) {
    console.log('Using the backend that is already running.');
    await waitUntilReady(signal);
    return task(signal);
  }

  checkPrerequisites();
  console.log(`Starting the Firebase emulators. Their log is ${EMULATOR_LOG_PATH}.`);
  const stopInbox = await startInbox(onMessage);
  const stopEmulators = startEmulators(() =>
    controller.abort(createEmulatorError('The emulators exited.')),
  );
  try {
    await waitUntilReady(signal);
    return await task(signal);
  } finally {
    stopInbox();
    await stopEmulators();
  }
}

/**
 * Runs `task` against the local backend and exits with its code. Starts the backend unless one is
 * already running, and stops only a backend that it started.
 */
export function runWithBackend(task: BackendTask, onMessage?: MessageListener): void {
  runTask(task, onMessage).then(
    (exitCode) => process.exit(exitCode),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}

/** Runs `command` on this terminal and returns its exit code. An abort awaits the command's exit. */
export async function runCommand(
  command: string,
  args: string[],
  signal: AbortSignal,
  options: SpawnOptions = {},
): Promise<number> {
  signal.throwIfAborted();
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  signal.throwIfAborted();
  return child.exitCode ?? 1;
}
