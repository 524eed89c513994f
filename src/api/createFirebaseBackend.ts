import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import {
  FUNCTIONS_REGION,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
} from '@/domain/schemas/callables';

import type { Backend } from './backend';
import { createAuthApi } from './createAuthApi';
import { createDocumentApi } from './createDocumentApi';
import { createListenerApi } from './createListenerApi';
import { awaitResponse } from './requests';

/** Allows for a cold start of the function. */
const CALLABLE_TIMEOUT_MS = 60_000;

/** Auth must already be initialized on `app`. */
export function createFirebaseBackend(app: FirebaseApp): Backend {
  const functions = getFunctions(app, FUNCTIONS_REGION);

  async function callFunction<N extends CallableName>(name: N, request: CallableRequest<N>) {
    const callable = httpsCallable<CallableRequest<N>, CallableResponses[N]>(functions, name);
    const { data } = await awaitResponse(callable(request), CALLABLE_TIMEOUT_MS);
    return data;
  }

  return {
    ...createAuthApi(app),
    ...createDocumentApi(app),
    ...createListenerApi(app),
    callFunction,
  };
}
