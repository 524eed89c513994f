import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import noop from 'lodash/noop';

import { awaitResponse, convertFirebaseError } from './requests';

it.each([
  ['permission-denied', 'invalidRequest'],
  ['unauthenticated', 'signedOut'],
  ['unknown', 'unreachable'],
  ['resource-exhausted', 'unreachable'],
])('maps the Firestore code %s to the reason %s', (code, expectedReason) => {
  expect(convertFirebaseError(new FirebaseError(code, '')).failure.reason).toBe(expectedReason);
});

it('takes the failure from the details of a callable error', () => {
  const failure = { reason: 'wrongCode', remainingAttemptCount: 2 };

  const error = convertFirebaseError(new FunctionsError('invalid-argument', '', failure));

  expect(error.failure).toEqual(failure);
});

it('maps a callable error without details to unreachable', () => {
  expect(convertFirebaseError(new FunctionsError('internal')).failure.reason).toBe('unreachable');
});

it('rejects with unreachable when a request times out', async () => {
  const response = awaitResponse(new Promise(noop), 0);

  await expect(response).rejects.toHaveProperty('failure.reason', 'unreachable');
});
