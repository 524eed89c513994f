/** Calls the Functions emulator through the client SDK. */
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import { ActionError, actionFailureSchema, type ActionFailure } from '@/domain/actionError';
import {
  FUNCTIONS_REGION,
  type CallableName,
  type CallableResponses,
} from '@/domain/schemas/callables';
import type { Profile } from '@/domain/schemas/documents';
import { createCustomToken } from '@test/emulator';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../../../dev/backend/settings';

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function createClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' }, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);

  async function callFunction<N extends CallableName>(name: N, request: object = {}) {
    return (await httpsCallable<object, CallableResponses[N]>(functions, name)(request)).data;
  }
  return { auth, callFunction };
}

export async function createSignedInClient(user: Profile) {
  const client = createClient();
  await signInWithCustomToken(client.auth, await createCustomToken(user.id));
  return client;
}

export function callSignedOut<N extends CallableName>(name: N, request?: object) {
  return createClient().callFunction(name, request);
}

export async function callAsUser<N extends CallableName>(user: Profile, name: N, request?: object) {
  const { callFunction } = await createSignedInClient(user);
  return callFunction(name, request);
}

/** Returns the failure of a callable or of an in-process handler, or null if it succeeds. */
export async function getFailure(call: Promise<unknown>): Promise<ActionFailure | null> {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof ActionError) return error.failure;
    if (error instanceof FunctionsError && error.details) {
      return actionFailureSchema.parse(error.details);
    }
    throw error;
  }
}
