import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { parseInviteCode } from '@/domain/invite';
import type { Profile } from '@/domain/schemas/documents';
import { createUser, readMember, readTrip } from '@test/emulator';
import { buildTripDetails } from '@test/factories/documents';

import { callAsUser, getFailure } from './support/client';

const REQUEST_UPDATED_AT = 500;

let owner: Profile;
let tripId: string;

beforeEach(async () => {
  owner = await createUser({ displayName: 'Asha', upiVpa: 'asha@examplebank' });
  tripId = randomUUID();
});

function callCreateTrip(caller: Profile, overrides: object = {}) {
  return callAsUser(caller, 'createTrip', {
    tripId,
    details: buildTripDetails(),
    updatedAt: REQUEST_UPDATED_AT,
    ...overrides,
  });
}

it("creates the trip with the request's updatedAt and version 1", async () => {
  const { inviteCode } = await callCreateTrip(owner);

  expect(await readTrip(tripId)).toEqual({
    id: tripId,
    ...buildTripDetails(),
    status: 'active',
    ownerId: owner.id,
    inviteCode,
    memberIds: [owner.id],
    version: 1,
    updatedAt: REQUEST_UPDATED_AT,
  });
});

it('returns a code that the app can parse', async () => {
  const { inviteCode } = await callCreateTrip(owner);

  expect(parseInviteCode(inviteCode)).toBe(inviteCode);
});

it("creates the owner's member document from their profile", async () => {
  await callCreateTrip(owner);

  expect(await readMember(tripId, owner.id)).toMatchObject({
    displayName: 'Asha',
    upiVpa: 'asha@examplebank',
    role: 'owner',
    status: 'active',
    updatedAt: 0,
  });
});

it('changes nothing when the owner repeats the call', async () => {
  const firstResponse = await callCreateTrip(owner);
  const trip = await readTrip(tripId);

  expect(await callCreateTrip(owner, { details: buildTripDetails({ name: 'Ladakh' }) })).toEqual(
    firstResponse,
  );
  expect(await readTrip(tripId)).toEqual(trip);
});

it("refuses the id of another user's trip", async () => {
  await callCreateTrip(owner);

  expect(await getFailure(callCreateTrip(await createUser()))).toEqual({ reason: 'notOwner' });
});

it.each([
  ['61 days', { details: buildTripDetails({ startDate: '2027-03-01', endDate: '2027-04-30' }) }],
  ['an empty name', { details: buildTripDetails({ name: '' }) }],
  ['an updatedAt over a year ahead', { updatedAt: Date.now() + 366 * millisecondsInDay }],
])('refuses %s', async (_description, overrides) => {
  expect(await getFailure(callCreateTrip(owner, overrides))).toEqual({ reason: 'invalidRequest' });
});

it("sets the owner's joinedAt to the request's updatedAt", async () => {
  await callCreateTrip(owner);

  expect((await readMember(tripId, owner.id)).joinedAt).toBe(REQUEST_UPDATED_AT);
});
