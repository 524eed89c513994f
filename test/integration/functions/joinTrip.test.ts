import times from 'lodash/times';

import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import type { Guest } from '@/domain/schemas/documents';
import { adminFirestore, createUser, readMember, readTrip, writeDocuments } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';

import { callAsUser, getFailure } from './support/client';
import { createGroup } from './support/fixtures';

function addGuests(tripId: string, guestCount: number, overrides: Partial<Guest> = {}) {
  const guests = times(guestCount, () => buildGuest(overrides));
  return writeDocuments(guests.map((guest) => [`trips/${tripId}/guests/${guest.id}`, guest]));
}

it("adds a member with the caller's name and UPI ID", async () => {
  const { nonMember, tripId, code } = await createGroup();

  expect(await callAsUser(nonMember, 'joinTrip', { code })).toEqual({
    tripId,
    isAlreadyMember: false,
  });
  expect(await readMember(tripId, nonMember.id)).toMatchObject({
    displayName: nonMember.displayName,
    upiVpa: nonMember.upiVpa,
    role: 'member',
    status: 'active',
    updatedAt: 0,
  });
});

it("updates the trip's memberIds and version but not its updatedAt", async () => {
  const { nonMember, trip, code } = await createGroup();

  await callAsUser(nonMember, 'joinTrip', { code });

  expect(await readTrip(trip.id)).toEqual({
    ...trip,
    memberIds: [...trip.memberIds, nonMember.id],
    version: trip.version + 1,
  });
});

it('accepts a pasted link in lower case', async () => {
  const { nonMember, tripId, code } = await createGroup();
  const link = `https://kafila.example/join/${code.toLowerCase()}`;

  expect(await callAsUser(nonMember, 'joinTrip', { code: link })).toMatchObject({ tripId });
});

it('changes nothing for an active member', async () => {
  const { owner, trip, tripId, code } = await createGroup();

  expect(await callAsUser(owner, 'joinTrip', { code })).toEqual({ tripId, isAlreadyMember: true });
  expect(await readTrip(tripId)).toEqual(trip);
});

it('readmits a member who left, with their joinedAt and their current profile', async () => {
  const { member, tripId, code } = await createGroup();
  const originalMember = await readMember(tripId, member.id);
  await callAsUser(member, 'leaveTrip', { tripId });
  await adminFirestore.doc(`users/${member.id}`).update({ upiVpa: 'new@examplebank' });

  await callAsUser(member, 'joinTrip', { code });

  expect(await readMember(tripId, member.id)).toEqual({
    ...originalMember,
    upiVpa: 'new@examplebank',
  });
});

it.each(['AAAAAAAAAA', 'short', ''])('refuses the code %j', async (code) => {
  expect(await getFailure(callAsUser(await createUser(), 'joinTrip', { code }))).toEqual({
    reason: 'invalidInvite',
  });
});

it('refuses a deleted trip', async () => {
  const { nonMember, code } = await createGroup({ status: 'deleted' });

  expect(await getFailure(callAsUser(nonMember, 'joinTrip', { code }))).toEqual({
    reason: 'tripDeleted',
  });
});

it('refuses a trip whose members and guests reach the limit', async () => {
  const { nonMember, tripId, code } = await createGroup();
  await addGuests(tripId, MAX_PARTICIPANT_COUNT - 2);

  expect(await getFailure(callAsUser(nonMember, 'joinTrip', { code }))).toEqual({
    reason: 'tripFull',
  });
});

it('does not count removed guests towards the limit', async () => {
  const { nonMember, tripId, code } = await createGroup();
  await addGuests(tripId, MAX_PARTICIPANT_COUNT - 2, { deleted: true });

  expect(await getFailure(callAsUser(nonMember, 'joinTrip', { code }))).toBeNull();
});

describe('two simultaneous joins', () => {
  it('add both users', async () => {
    const { nonMember, trip, code } = await createGroup();
    const users = [nonMember, await createUser()];

    await Promise.all(users.map((user) => callAsUser(user, 'joinTrip', { code })));

    const expectedIds = [...trip.memberIds, ...users.map(({ id }) => id)];
    expect((await readTrip(trip.id)).memberIds.sort()).toEqual(expectedIds.sort());
  });

  it('add one user once', async () => {
    const { nonMember, trip, code } = await createGroup();

    await Promise.all(times(2, () => callAsUser(nonMember, 'joinTrip', { code })));

    expect((await readTrip(trip.id)).memberIds).toEqual([...trip.memberIds, nonMember.id]);
  });

  it('cannot exceed the limit', async () => {
    const { nonMember, tripId, code } = await createGroup();
    await addGuests(tripId, MAX_PARTICIPANT_COUNT - 3);
    const users = [nonMember, await createUser()];

    const failures = await Promise.all(
      users.map((user) => getFailure(callAsUser(user, 'joinTrip', { code }))),
    );

    expect(failures.filter(Boolean)).toEqual([{ reason: 'tripFull' }]);
  });
});
