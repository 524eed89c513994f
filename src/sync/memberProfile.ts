/** Copies the profile's name and VPA to the user's member documents, which other members read. */
import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import type { Update } from '@/api/backend';
import type { Member, MemberChanges, ProfileChanges } from '@/domain/schemas/documents';

import type { AccountReplica } from './accountReplica';
import { getNextUpdatedAt } from './documentMerge';
import type { OutboxChange } from './outboxOp';
import type { TripReplica } from './tripReplica';

const SHARED_FIELDS = ['displayName', 'upiVpa'] as const;

interface MemberContext {
  account: AccountReplica;
  createId: () => string;
}

/** Returns undefined until the trip's members are downloaded. */
export function findOwnMember(account: AccountReplica, trip: TripReplica): Member | undefined {
  return trip.header.members.find((member) => member.userId === account.userId);
}

export function buildMemberChange(
  { account, createId }: MemberContext,
  tripId: string,
  payload: Update<MemberChanges>,
): OutboxChange {
  return { id: createId(), entity: 'member', tripId, entityId: account.userId, payload };
}

/** Returns one change for each active trip if `update` changes the name or the VPA. */
export function fanOutProfileUpdate(
  context: MemberContext,
  update: Update<ProfileChanges>,
): OutboxChange[] {
  const { account } = context;
  const fields = pick(update, SHARED_FIELDS);
  if (isEmpty(fields)) return [];
  return account.trips
    .filter((trip) => trip.header.access === 'active')
    .map((trip) => {
      const updatedAt = getNextUpdatedAt(update.updatedAt, findOwnMember(account, trip));
      return buildMemberChange(context, trip.tripId, { ...fields, updatedAt });
    });
}

/** Updates a member document that missed a profile edit because its trip was not on the phone. */
export async function repairOwnMember(context: MemberContext, trip: TripReplica): Promise<void> {
  const { profile, outbox } = context.account;
  const member = findOwnMember(context.account, trip);
  const fields = pick(profile, SHARED_FIELDS);
  const isOutdated = member && member.updatedAt < profile.updatedAt && !isMatch(member, fields);
  const hasMemberOp = outbox.getTripOps(trip.tripId).some((op) => op.entity === 'member');
  if (!isOutdated || hasMemberOp || trip.header.access !== 'active') return;

  const update = { ...fields, updatedAt: profile.updatedAt };
  await outbox.addChanges([buildMemberChange(context, trip.tripId, update)]);
}
