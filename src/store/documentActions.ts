/** Local actions on the documents that are updated in place. */
import isEmpty from 'lodash/isEmpty';

import { ActionError } from '@/domain/actionError';
import { isCurrencyLocked } from '@/domain/currencyLock';
import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import { getActiveParticipants } from '@/domain/roster';
import {
  guestSchema,
  memberSchema,
  profileSchema,
  tripDetailsSchema,
  tripSchema,
  type GuestChanges,
  type MemberChanges,
  type ProfileChanges,
  type TripChanges,
  type TripDetails,
} from '@/domain/schemas/documents';
import { idSchema } from '@/domain/schemas/fields';
import { getNextUpdatedAt } from '@/sync/documentMerge';
import { buildMemberChange, fanOutProfileUpdate, findOwnMember } from '@/sync/memberProfile';
import type { TripHeader } from '@/sync/tripHeader';

import { getWritableTrip, parseInput, type ActionContext } from './actionContext';

const profileChangesSchema = profileSchema
  .pick({ displayName: true, upiVpa: true, locale: true, theme: true })
  .partial();
const tripChangesSchema = tripSchema
  .omit({
    id: true,
    ownerId: true,
    inviteCode: true,
    memberIds: true,
    version: true,
    updatedAt: true,
  })
  .partial();
const memberChangesSchema = memberSchema
  .pick({ displayName: true, upiVpa: true, delegateId: true, claimedGuestId: true })
  .partial();
const guestChangesSchema = guestSchema
  .pick({
    displayName: true,
    upiVpa: true,
    delegateId: true,
    linkedUserId: true,
    declinedUserIds: true,
    deleted: true,
  })
  .partial();

function pickChangedFields<T extends object>(changes: T, current: NoInfer<T> | undefined) {
  const changedFields: Partial<T> = {};
  for (const field in changes) {
    const value = changes[field];
    if (value !== undefined && value !== current?.[field]) changedFields[field] = value;
  }
  return changedFields;
}

export async function updateProfile(context: ActionContext, changes: ProfileChanges) {
  const { account, createId, getNow } = context;
  const fields = pickChangedFields(parseInput(profileChangesSchema, changes), account.profile);
  if (isEmpty(fields)) return;

  const payload = { ...fields, updatedAt: getNextUpdatedAt(getNow(), account.profile) };
  await account.outbox.addChanges([
    { id: createId(), entity: 'profile', tripId: null, entityId: account.userId, payload },
    ...fanOutProfileUpdate(context, payload),
  ]);
}

export async function createTrip(context: ActionContext, tripId: string, details: TripDetails) {
  await context.account.createTrip({
    id: context.createId(),
    entity: 'newTrip',
    tripId: parseInput(idSchema, tripId),
    entityId: tripId,
    payload: { ...parseInput(tripDetailsSchema, details), updatedAt: context.getNow() },
  });
}

export async function updateTrip(context: ActionContext, tripId: string, changes: TripChanges) {
  const { account, createId, getNow } = context;
  const replica = getWritableTrip(account, tripId);
  const { trip } = replica.summary;
  if (trip.ownerId !== account.userId) throw new ActionError({ reason: 'notOwner' });
  const fields = pickChangedFields(parseInput(tripChangesSchema, changes), trip);
  if (isEmpty(fields)) return;

  parseInput(tripDetailsSchema, { ...trip, ...fields });
  if (fields.currency) {
    if (isCurrencyLocked(await replica.loadData()))
      throw new ActionError({ reason: 'invalidRequest' });
    // The budget is an amount in the previous currency.
    fields.budgetMinor = changes.budgetMinor ?? null;
  }

  const payload = { ...fields, updatedAt: getNextUpdatedAt(getNow(), trip) };
  await account.outbox.addChanges([
    { id: createId(), entity: 'trip', tripId, entityId: tripId, payload },
  ]);
}

export async function updateOwnMember(
  context: ActionContext,
  tripId: string,
  changes: MemberChanges,
) {
  const { account, getNow } = context;
  const member = findOwnMember(account, getWritableTrip(account, tripId));
  const fields = pickChangedFields(parseInput(memberChangesSchema, changes), member);
  if (isEmpty(fields)) return;

  const payload = { ...fields, updatedAt: getNextUpdatedAt(getNow(), member) };
  await account.outbox.addChanges([buildMemberChange(context, tripId, payload)]);
}

function buildGuest(context: ActionContext, header: TripHeader, id: string, fields: GuestChanges) {
  const now = context.getNow();
  const lastJoinedAt = header.roster.participants.at(-1)?.joinedAt ?? 0;
  return parseInput(guestSchema, {
    id,
    upiVpa: null,
    delegateId: null,
    linkedUserId: null,
    declinedUserIds: [],
    deleted: false,
    ...fields,
    ownerId: context.account.userId,
    joinedAt: Math.max(now, lastJoinedAt + 1),
    updatedAt: now,
  });
}

export async function saveGuest(
  context: ActionContext,
  tripId: string,
  guestId: string,
  changes: GuestChanges,
) {
  const { account, createId, getNow } = context;
  const { header } = getWritableTrip(account, tripId);
  const guest = header.guests.find(({ id }) => id === guestId);
  if (guest && guest.ownerId !== account.userId) throw new ActionError({ reason: 'notOwner' });

  const fields = pickChangedFields(parseInput(guestChangesSchema, changes), guest);
  const addsParticipant = !guest || fields.deleted === false;
  if (addsParticipant && getActiveParticipants(header.roster).length >= MAX_PARTICIPANT_COUNT) {
    throw new ActionError({ reason: 'tripFull' });
  }

  const target = { id: createId(), tripId, entityId: guestId };
  if (!guest) {
    const payload = buildGuest(context, header, guestId, fields);
    await account.outbox.addChanges([{ ...target, entity: 'newGuest', payload }]);
  } else if (!isEmpty(fields)) {
    const payload = { ...fields, updatedAt: getNextUpdatedAt(getNow(), guest) };
    await account.outbox.addChanges([{ ...target, entity: 'guest', payload }]);
  }
}
