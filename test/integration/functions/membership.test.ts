import { readGuest, readMember, readTrip, writeGuest } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';

import { callAsUser, getFailure } from './support/client';
import { createGroup } from './support/fixtures';

describe('regenerateInvite', () => {
  it('changes only the code and the version', async () => {
    const { owner, trip, tripId } = await createGroup();

    const { inviteCode } = await callAsUser(owner, 'regenerateInvite', { tripId });

    expect(await readTrip(tripId)).toEqual({ ...trip, inviteCode, version: trip.version + 1 });
  });

  it('invalidates the old code', async () => {
    const { owner, nonMember, tripId, code } = await createGroup();

    await callAsUser(owner, 'regenerateInvite', { tripId });

    expect(await getFailure(callAsUser(nonMember, 'joinTrip', { code }))).toEqual({
      reason: 'invalidInvite',
    });
  });
});

describe.each([
  { name: 'removeMember', caller: 'owner', status: 'removed' },
  { name: 'leaveTrip', caller: 'member', status: 'left' },
] as const)('$name', ({ name, caller, status }) => {
  let group: Awaited<ReturnType<typeof createGroup>>;

  beforeEach(async () => {
    group = await createGroup();
  });

  function endMembership() {
    return callAsUser(group[caller], name, { tripId: group.tripId, userId: group.member.id });
  }

  it("changes only the status of the member's document", async () => {
    const member = await readMember(group.tripId, group.member.id);

    await endMembership();

    expect(await readMember(group.tripId, group.member.id)).toEqual({ ...member, status });
  });

  it('removes the user from memberIds', async () => {
    await endMembership();

    expect((await readTrip(group.tripId)).memberIds).toEqual([group.owner.id]);
  });

  it("passes the member's guests to the owner", async () => {
    const guest = buildGuest({ ownerId: group.member.id });
    await writeGuest(group.tripId, guest);

    await endMembership();

    expect(await readGuest(group.tripId, guest.id)).toEqual({ ...guest, ownerId: group.owner.id });
  });

  it('changes nothing when repeated', async () => {
    await endMembership();
    const trip = await readTrip(group.tripId);

    await endMembership();

    expect(await readTrip(group.tripId)).toEqual(trip);
  });
});

describe('a removed user', () => {
  async function createGroupAfterRemoval() {
    const group = await createGroup();
    await callAsUser(group.owner, 'removeMember', {
      tripId: group.tripId,
      userId: group.member.id,
    });
    return { ...group, newCode: (await readTrip(group.tripId)).inviteCode };
  }

  it('cannot rejoin with the old code', async () => {
    const { member, code } = await createGroupAfterRemoval();

    expect(await getFailure(callAsUser(member, 'joinTrip', { code }))).toEqual({
      reason: 'invalidInvite',
    });
  });

  it('cannot rejoin with the code that the removal generated', async () => {
    const { member, newCode } = await createGroupAfterRemoval();

    expect(await getFailure(callAsUser(member, 'joinTrip', { code: newCode }))).toEqual({
      reason: 'removedFromTrip',
    });
  });

  it("cannot rejoin after another user's removal", async () => {
    const { owner, member, nonMember, tripId, newCode } = await createGroupAfterRemoval();
    await callAsUser(nonMember, 'joinTrip', { code: newCode });
    await callAsUser(owner, 'removeMember', { tripId, userId: nonMember.id });

    const call = callAsUser(member, 'joinTrip', { code: (await readTrip(tripId)).inviteCode });

    expect(await getFailure(call)).toEqual({ reason: 'removedFromTrip' });
  });

  it('can rejoin after the owner regenerates the invite', async () => {
    const { owner, member, tripId } = await createGroupAfterRemoval();
    const { inviteCode } = await callAsUser(owner, 'regenerateInvite', { tripId });

    await callAsUser(member, 'joinTrip', { code: inviteCode });

    expect((await readMember(tripId, member.id)).status).toBe('active');
  });
});

it('transferOwnership exchanges the roles', async () => {
  const { owner, member, tripId } = await createGroup();

  await callAsUser(owner, 'transferOwnership', { tripId, userId: member.id });

  expect((await readTrip(tripId)).ownerId).toBe(member.id);
  expect((await readMember(tripId, member.id)).role).toBe('owner');
  expect((await readMember(tripId, owner.id)).role).toBe('member');
});

describe('refusals', () => {
  it.each([
    ['regenerateInvite', 'member', 'member', 'notOwner'],
    ['regenerateInvite', 'nonMember', 'nonMember', 'notOwner'],
    ['removeMember', 'member', 'owner', 'notOwner'],
    ['removeMember', 'nonMember', 'member', 'notOwner'],
    ['removeMember', 'owner', 'owner', 'ownerMustTransfer'],
    ['removeMember', 'owner', 'nonMember', 'notMember'],
    ['leaveTrip', 'owner', 'owner', 'ownerMustTransfer'],
    ['leaveTrip', 'nonMember', 'nonMember', 'notMember'],
    ['transferOwnership', 'member', 'member', 'notOwner'],
    ['transferOwnership', 'nonMember', 'nonMember', 'notOwner'],
    ['transferOwnership', 'owner', 'nonMember', 'notMember'],
    ['transferOwnership', 'owner', 'owner', 'invalidRequest'],
  ] as const)('%s by %s for %s fails with %s', async (name, caller, target, reason) => {
    const group = await createGroup();

    const call = callAsUser(group[caller], name, {
      tripId: group.tripId,
      userId: group[target].id,
    });

    expect(await getFailure(call)).toEqual({ reason });
  });

  it.each(['regenerateInvite', 'removeMember', 'leaveTrip', 'transferOwnership'] as const)(
    '%s refuses a deleted trip',
    async (name) => {
      const { owner, member, tripId } = await createGroup({ status: 'deleted' });

      const call = callAsUser(owner, name, { tripId, userId: member.id });

      expect(await getFailure(call)).toEqual({ reason: 'tripDeleted' });
    },
  );

  it('transferOwnership refuses a member who left', async () => {
    const { owner, member, tripId } = await createGroup();
    await callAsUser(member, 'leaveTrip', { tripId });

    const call = callAsUser(owner, 'transferOwnership', { tripId, userId: member.id });

    expect(await getFailure(call)).toEqual({ reason: 'notMember' });
  });
});
