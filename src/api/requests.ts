import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { ActionError, actionFailureSchema, type ActionFailure } from '@/domain/actionError';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Any other code, including the `unknown` of a network error, leaves the outcome open. */
const REASON_BY_FIRESTORE_CODE: Partial<Record<string, ActionFailure['reason']>> = {
  'permission-denied': 'invalidRequest',
  'invalid-argument': 'invalidRequest',
  'not-found': 'invalidRequest',
  unauthenticated: 'signedOut',
};

function getFailure(error: unknown): ActionFailure | undefined {
  if (error instanceof FunctionsError) return actionFailureSchema.safeParse(error.details).data;
  const reason = error instanceof FirebaseError ? REASON_BY_FIRESTORE_CODE[error.code] : undefined;
  return reason && { reason };
}

export function convertFirebaseError(error: unknown): ActionError {
  return new ActionError(getFailure(error) ?? { reason: 'unreachable' }, { cause: error });
}

/** Returns the result of `request`. Rejects with an `ActionError` if it fails or times out. */
export async function awaitResponse<T>(
  request: Promise<T>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`no response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw convertFirebaseError(error);
  } finally {
    clearTimeout(timer);
  }
}
