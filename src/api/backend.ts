import type { Unsubscribe } from '@/device/types';
import type { CallableName, CallableRequest, CallableResponses } from '@/domain/schemas/callables';
import type {
  Guest,
  GuestChanges,
  Member,
  MemberChanges,
  Profile,
  ProfileChanges,
  Trip,
  TripChanges,
} from '@/domain/schemas/documents';
import type { CollectionName, Revision } from '@/domain/schemas/revisions';

/** The changed fields of a document. The server denies an `updatedAt` older than the stored one. */
export type Update<Changes> = Changes & { updatedAt: number };

export interface RevisionWrite {
  collection: CollectionName;
  revision: Revision;
}

export interface RevisionQuery {
  tripId: string;
  collection: CollectionName;
  minSyncedAt: number;
}

/** A revision as received. `fields` is not validated. */
export interface RevisionDocument {
  revisionId: string;
  /** The server's time of the latest write, in whole milliseconds since the Unix epoch. */
  syncedAt: number;
  fields: Record<string, unknown>;
}

export interface Observer<T> {
  onNext: (value: T) => void;
  /** The listener delivers nothing after an error. */
  onError: (error: unknown) => void;
}

export interface AuthApi {
  signIn: (token: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Calls `listener` once the persisted user is restored, and again after each change. */
  subscribeToUserId: (listener: (userId: string | null) => void) => Unsubscribe;
  /** Refreshes the ID token. Resolves with false if the server has ended the session. */
  checkSession: () => Promise<boolean>;
}

/** Single requests that are never cached or queued. A fetch returns null for a missing document. */
export interface DocumentApi {
  fetchProfile: (userId: string) => Promise<Profile | null>;
  fetchTrip: (tripId: string) => Promise<Trip | null>;
  fetchMember: (tripId: string, userId: string) => Promise<Member | null>;
  fetchGuest: (tripId: string, guestId: string) => Promise<Guest | null>;
  updateProfile: (userId: string, update: Update<ProfileChanges>) => Promise<void>;
  updateTrip: (tripId: string, update: Update<TripChanges>) => Promise<void>;
  updateMember: (tripId: string, userId: string, update: Update<MemberChanges>) => Promise<void>;
  createGuest: (tripId: string, guest: Guest) => Promise<void>;
  updateGuest: (tripId: string, guestId: string, update: Update<GuestChanges>) => Promise<void>;
  /** Commits all of `writes` or none. */
  writeRevisions: (tripId: string, writes: readonly RevisionWrite[]) => Promise<void>;
}

/** Listeners deliver only snapshots that are current with the server, so none while offline. */
export interface ListenerApi {
  listenToProfile: (userId: string, observer: Observer<Profile>) => Unsubscribe;
  /** Delivers the trips in which the user is an active member. */
  listenToTrips: (userId: string, observer: Observer<Trip[]>) => Unsubscribe;
  listenToMembers: (tripId: string, observer: Observer<Member[]>) => Unsubscribe;
  listenToGuests: (tripId: string, observer: Observer<Guest[]>) => Unsubscribe;
  /** Delivers every match first, then the documents written since the previous delivery. */
  listenToRevisions: (query: RevisionQuery, observer: Observer<RevisionDocument[]>) => Unsubscribe;
  /** Reopens the listeners' connection without waiting for its backoff. */
  reconnect: () => Promise<void>;
}

/**
 * The server. Every request has a timeout and rejects with an `ActionError`. Its reason is
 * `unreachable` if the outcome is unknown and `invalidRequest` if security rules denied it.
 */
export interface Backend extends AuthApi, DocumentApi, ListenerApi {
  callFunction: <N extends CallableName>(
    name: N,
    request: CallableRequest<N>,
  ) => Promise<CallableResponses[N]>;
}
