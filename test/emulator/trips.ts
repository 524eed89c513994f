import { millisecondsInDay } from 'date-fns/constants';

import { parseLocalDate } from '@/domain/dates';
import {
  guestSchema,
  memberSchema,
  tripSchema,
  type Guest,
  type Member,
  type Profile,
  type Trip,
} from '@/domain/schemas/documents';
import { COLLECTION_NAMES } from '@/domain/schemas/revisions';
import type { RevisionLists } from '@/domain/tripData';

import { generateInviteCode } from '../../functions/src/trips/inviteCode';
import { buildMember, buildTrip } from '../factories/documents';
import { adminFirestore, writeDocuments } from './admin';

export type CreatedTrip = Trip & { inviteCode: string };

/** Creates a trip with `profiles` as its active members in join order. The first is the owner. */
export async function createTrip(
  profiles: readonly Profile[],
  overrides: Partial<Trip> = {},
): Promise<CreatedTrip> {
  const [owner] = profiles;
  if (!owner) throw new RangeError('profiles is empty, expected at least the owner');

  const trip = {
    ...buildTrip({ ownerId: owner.id, memberIds: profiles.map(({ id }) => id), ...overrides }),
    inviteCode: overrides.inviteCode ?? generateInviteCode(),
  };
  const createdAt =
    Math.min(Date.now(), parseLocalDate(trip.startDate).getTime()) - 14 * millisecondsInDay;
  const members = profiles.map(({ id, displayName, upiVpa }, index) =>
    buildMember({
      userId: id,
      displayName,
      upiVpa,
      role: id === trip.ownerId ? 'owner' : 'member',
      joinedAt: createdAt + index,
    }),
  );
  await Promise.all(members.map((member) => writeMember(trip.id, member)));
  await writeDocuments([[`trips/${trip.id}`, trip]]);
  return trip;
}

/** Writes the member document only. The trip's `memberIds` stays as it is. */
export function writeMember(tripId: string, member: Member): Promise<void> {
  return writeDocuments([[`trips/${tripId}/members/${member.userId}`, member]]);
}

export function writeGuest(tripId: string, guest: Guest): Promise<void> {
  return writeDocuments([[`trips/${tripId}/guests/${guest.id}`, guest]]);
}

export function writeRevisions(tripId: string, revisions: Partial<RevisionLists>): Promise<void> {
  const documents: [string, object][] = [];
  for (const collectionName of COLLECTION_NAMES) {
    for (const { revisionId, ...fields } of revisions[collectionName] ?? []) {
      documents.push([`trips/${tripId}/${collectionName}/${revisionId}`, fields]);
    }
  }
  return writeDocuments(documents);
}

async function readDocument(path: string): Promise<unknown> {
  return (await adminFirestore.doc(path).get()).data();
}

export async function readTrip(tripId: string): Promise<Trip> {
  return tripSchema.parse(await readDocument(`trips/${tripId}`));
}

export async function readMember(tripId: string, userId: string): Promise<Member> {
  return memberSchema.parse(await readDocument(`trips/${tripId}/members/${userId}`));
}

export async function readGuest(tripId: string, guestId: string): Promise<Guest> {
  return guestSchema.parse(await readDocument(`trips/${tripId}/guests/${guestId}`));
}
