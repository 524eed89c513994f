import type { Update } from '@/api/backend';
import type { Guest, Member, Profile, Trip, TripDetails } from '@/domain/schemas/documents';
import type { TripAccess } from '@/domain/tripData';

import { applyUpdate } from './documentMerge';
import type { OutboxOp } from './outboxOp';

/** The confirmed documents of one trip. */
export interface TripDocuments {
  trip: Trip;
  /** The status of the user's member document, or `deleted` once the server has purged it. */
  membership: TripAccess;
  members: readonly Member[];
  guests: readonly Guest[];
}

/** Returns the documents that `createTrip` will write, with a version below the server's first. */
export function buildNewTripDocuments(
  tripId: string,
  details: Update<TripDetails>,
  owner: Profile,
): TripDocuments {
  const trip: Trip = {
    ...details,
    id: tripId,
    status: 'active',
    ownerId: owner.id,
    inviteCode: null,
    memberIds: [owner.id],
    version: 0,
  };
  const member: Member = {
    userId: owner.id,
    displayName: owner.displayName,
    upiVpa: owner.upiVpa,
    role: 'owner',
    status: 'active',
    delegateId: null,
    claimedGuestId: null,
    joinedAt: details.updatedAt,
    updatedAt: 0,
  };
  return { trip, membership: 'active', members: [member], guests: [] };
}

export function isCreatedOnServer({ trip }: TripDocuments): boolean {
  return trip.inviteCode !== null;
}

/** Applies a received trip unless it is stale. Only an active member can receive one. */
export function applyTrip(documents: TripDocuments, trip: Trip): TripDocuments {
  const isStale =
    trip.version <= documents.trip.version || trip.updatedAt < documents.trip.updatedAt;
  return isStale ? documents : { ...documents, trip, membership: 'active' };
}

/** Also updates the user's member document, whose listener has lost access. */
export function endMembership(
  documents: TripDocuments,
  userId: string,
  membership: Exclude<TripAccess, 'active'>,
): TripDocuments {
  const members = documents.members.map((member) =>
    member.userId === userId && membership !== 'deleted'
      ? { ...member, status: membership }
      : member,
  );
  return { ...documents, membership, members };
}

export function applyOp(documents: TripDocuments, op: OutboxOp): TripDocuments {
  const { trip, members, guests } = documents;
  switch (op.entity) {
    case 'trip':
      return { ...documents, trip: applyUpdate(trip, op.payload) };
    case 'member':
      return {
        ...documents,
        members: members.map((member) =>
          member.userId === op.entityId ? applyUpdate(member, op.payload) : member,
        ),
      };
    case 'newGuest':
      return guests.some((guest) => guest.id === op.entityId)
        ? documents
        : { ...documents, guests: [...guests, op.payload] };
    case 'guest':
      return {
        ...documents,
        guests: guests.map((guest) =>
          guest.id === op.entityId ? applyUpdate(guest, op.payload) : guest,
        ),
      };
    default:
      return documents;
  }
}
