import type { RevisionDocument } from '@/api/backend';
import type { Guest, Member, Profile, Trip } from '@/domain/schemas/documents';
import type { CollectionName } from '@/domain/schemas/revisions';

import { buildMember } from '../../factories/documents';
import { FakeClock } from '../fakeClock';

export { generateInviteCode } from '../../../functions/src/trips/inviteCode';

export type ServerTrip = Trip & { inviteCode: string };

export interface TripEntry {
  trip: ServerTrip;
  members: Map<string, Member>;
  guests: Map<string, Guest>;
  revisions: Map<string, RevisionDocument & { collection: CollectionName }>;
  blockedUserIds: Set<string>;
}

export function updateTrip(entry: TripEntry, changes: Partial<ServerTrip>): void {
  entry.trip = { ...entry.trip, ...changes, version: entry.trip.version + 1 };
}

export function updateMember(entry: TripEntry, userId: string, changes: Partial<Member>): void {
  entry.members.set(userId, buildMember({ ...entry.members.get(userId), ...changes, userId }));
}

/** The fake server's documents. They are replaced on change and never mutated. */
export class Database {
  readonly clock = new FakeClock();
  readonly profiles = new Map<string, Profile>();
  readonly trips = new Map<string, TripEntry>();
  readonly userIdsByToken = new Map<string, string>();
  readonly signInCodes = new Map<
    string,
    { code: string; expiresAt: number; attemptCount: number }
  >();

  /** `profiles` become the members, in join order. */
  createTrip(trip: ServerTrip, profiles: readonly Profile[]): void {
    const entry: TripEntry = {
      trip,
      members: new Map(),
      guests: new Map(),
      revisions: new Map(),
      blockedUserIds: new Set(),
    };
    profiles.forEach(({ id, displayName, upiVpa }, index) => {
      const role = id === trip.ownerId ? 'owner' : 'member';
      updateMember(entry, id, { displayName, upiVpa, role, joinedAt: index + 1 });
    });
    this.trips.set(trip.id, entry);
  }

  setRevision(
    entry: TripEntry,
    collection: CollectionName,
    { revisionId, ...fields }: { revisionId: string },
  ): void {
    const syncedAt = this.clock.getNow();
    entry.revisions.set(revisionId, { collection, revisionId, syncedAt, fields });
  }
}
