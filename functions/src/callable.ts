import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as HttpsRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';

import { ActionError, type ActionFailure } from '@/domain/actionError';
import {
  CALLABLE_REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
} from '@/domain/schemas/callables';

import { getClientIp } from './clientIp';

/** The mapped type lets TypeScript relate a generic `name` to its own request type. */
const REQUEST_SCHEMAS: { [N in CallableName]: z.ZodType<CallableRequest<N>> } =
  CALLABLE_REQUEST_SCHEMAS;

/** Any other reason is a `failed-precondition`. */
const ERROR_CODES: Partial<Record<ActionFailure['reason'], FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  invalidContact: 'invalid-argument',
  wrongCode: 'invalid-argument',
  deliveryFailed: 'unavailable',
  rateLimited: 'resource-exhausted',
  signedOut: 'unauthenticated',
  invalidInvite: 'not-found',
  removedFromTrip: 'permission-denied',
  notOwner: 'permission-denied',
  notMember: 'permission-denied',
};

export function createHttpsError({ failure, message }: ActionError): HttpsError {
  return new HttpsError(ERROR_CODES[failure.reason] ?? 'failed-precondition', message, failure);
}

function parseRequest<N extends CallableName>(name: N, data: unknown): CallableRequest<N> {
  const result = REQUEST_SCHEMAS[name].safeParse(data ?? {});
  if (!result.success) throw new ActionError({ reason: 'invalidRequest' });
  return result.data;
}

function defineCallable<R>(
  options: CallableOptions,
  handleRequest: (request: HttpsRequest<unknown>) => Promise<R>,
) {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      throw error instanceof ActionError ? createHttpsError(error) : error;
    }
  });
}

/** Defines a function that needs no session. */
export function definePublicCallable<N extends CallableName>(
  name: N,
  handleRequest: (request: CallableRequest<N>, clientIp: string) => Promise<CallableResponses[N]>,
  options: CallableOptions = {},
) {
  return defineCallable(options, ({ data, rawRequest }) =>
    handleRequest(parseRequest(name, data), getClientIp(rawRequest.get('x-forwarded-for'))),
  );
}

/** Defines a function for a user who signed in with a token from `verifyCode`. */
export function defineUserCallable<N extends CallableName>(
  name: N,
  handleRequest: (callerId: string, request: CallableRequest<N>) => Promise<CallableResponses[N]>,
  options: CallableOptions = {},
) {
  return defineCallable(options, ({ auth, data }) => {
    if (auth?.token.firebase.sign_in_provider !== 'custom') {
      throw new ActionError({ reason: 'signedOut' });
    }
    return handleRequest(auth.uid, parseRequest(name, data));
  });
}
