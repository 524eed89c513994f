import { signInAnonymously } from 'firebase/auth';

import { createUser } from '@test/emulator';

import { callAsUser, callSignedOut, createClient, getFailure } from './support/client';

const TRIP_FUNCTIONS = [
  'createTrip',
  'joinTrip',
  'regenerateInvite',
  'removeMember',
  'leaveTrip',
  'transferOwnership',
] as const;

describe.each([...TRIP_FUNCTIONS, 'deleteAccount'] as const)('%s', (name) => {
  it('refuses a signed-out caller', async () => {
    await expect(callSignedOut(name)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
      details: { reason: 'signedOut' },
    });
  });

  it('refuses a session from another provider', async () => {
    const { auth, callFunction } = createClient();
    await signInAnonymously(auth);

    expect(await getFailure(callFunction(name))).toEqual({ reason: 'signedOut' });
  });
});

it.each([...TRIP_FUNCTIONS, 'requestCode', 'verifyCode'] as const)(
  '%s refuses a malformed request',
  async (name) => {
    const call = callAsUser(await createUser(), name, { tripId: 'trip/members/user' });

    expect(await getFailure(call)).toEqual({ reason: 'invalidRequest' });
  },
);
