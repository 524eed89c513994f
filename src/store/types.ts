import type { StoreApi } from 'zustand/vanilla';

import type { CallableResponses } from '@/domain/schemas/callables';
import type {
  GuestChanges,
  MemberChanges,
  Profile,
  ProfileChanges,
  TripChanges,
  TripDetails,
} from '@/domain/schemas/documents';
import type { Locale, ThemePreference } from '@/domain/schemas/fields';
import type { CollectionName, RecordByCollection } from '@/domain/schemas/revisions';
import type { TripData, TripSummary } from '@/domain/tripData';
import type { LocalValueStorage } from '@/storage/localValueStorage';
import type { OutboxOp } from '@/sync/outboxOp';

export type RecordChange = {
  [C in CollectionName]: {
    collection: C;
    /** A revision is accepted too; its metadata is replaced. */
    record: RecordByCollection[C];
    /** Writes a tombstone. Saving the record again without it restores the record. */
    deleted?: boolean;
    /** The revision that the author saw, or null if there was none. Defaults to the current one. */
    baseRevisionId?: string | null;
  };
}[CollectionName];

export interface AccountState {
  profile: Profile;
  tripSummaries: Readonly<Record<string, TripSummary>>;
  /** False until this phone has received the user's trip list once. */
  isTripListDownloaded: boolean;
  /** The trips that `openTrip` has loaded. */
  trips: Readonly<Record<string, TripData>>;
  /** Pending and failed ops, oldest first. */
  outbox: readonly OutboxOp[];
  isOnline: boolean;
  /** When the next push starts, while the outbox is backing off after a network error. */
  nextRetryAt: number | null;
}

/** Actions that await local storage only. They reject with an `ActionError`. */
export interface LocalActions {
  /** Also updates the user's member document in every trip that they are active in. */
  updateProfile: (changes: ProfileChanges) => Promise<void>;
  /** Idempotent for one `tripId`. */
  createTrip: (tripId: string, details: TripDetails) => Promise<void>;
  updateTrip: (tripId: string, changes: TripChanges) => Promise<void>;
  updateOwnMember: (tripId: string, changes: MemberChanges) => Promise<void>;
  /** Creates the guest if `guestId` is new. */
  saveGuest: (tripId: string, guestId: string, changes: GuestChanges) => Promise<void>;
  saveRecords: (tripId: string, changes: readonly RecordChange[]) => Promise<void>;
  /** Queues a failed op again as a new change. */
  retryOp: (opId: string) => Promise<void>;
  discardOp: (opId: string) => Promise<void>;
  /** Removes the read-only copy of a trip, with its ops, local values and photos, from this phone. */
  removeLocalTrip: (tripId: string) => Promise<void>;
}

/** Actions that call a Cloud Function. They reject with an `ActionError`, at once if offline. */
export interface RemoteActions {
  /** Resolves once the trip is in `tripSummaries`. */
  joinTrip: (inviteCode: string) => Promise<CallableResponses['joinTrip']>;
  regenerateInvite: (tripId: string) => Promise<void>;
  removeMember: (tripId: string, userId: string) => Promise<void>;
  leaveTrip: (tripId: string) => Promise<void>;
  transferOwnership: (tripId: string, userId: string) => Promise<void>;
}

export interface SyncActions {
  /** Loads the trip into `trips` and listens to it until every caller has called the result. */
  openTrip: (tripId: string) => () => void;
  /** Returns the trip as stored on this phone, without listening to it. */
  readTrip: (tripId: string) => Promise<TripData>;
  /** Pushes the outbox without waiting for the backoff, and catches up active trips. Never rejects. */
  syncNow: () => Promise<void>;
}

/** One signed-in user's data on this phone. */
export interface Account {
  userId: string;
  store: StoreApi<AccountState>;
  actions: LocalActions & RemoteActions & SyncActions;
  /** Values that are never uploaded, such as receipt records and drafts. */
  localValues: LocalValueStorage;
}

export interface SessionState {
  account: Account | null;
  /** The contact of a session that expired, until the next sign-in. */
  expiredContact: string | null;
  /** The code of an invite link that has been opened but not yet handled. Survives a restart. */
  pendingInviteCode: string | null;
  requestCode: (contact: string) => Promise<CallableResponses['requestCode']>;
  verifyCode: (contact: string, code: string) => Promise<void>;
  setPendingInviteCode: (inviteCode: string | null) => Promise<void>;
  /** Keeps the user's stored data and outbox for their next sign-in. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then the user's stored keys and receipt photos. */
  deleteAccount: () => Promise<void>;
}

export interface PreferencesState {
  locale: Locale;
  theme: ThemePreference;
  /** A random id of this installation. */
  deviceId: string;
  setLocale: (locale: Locale) => Promise<void>;
  setTheme: (theme: ThemePreference) => Promise<void>;
}

export interface Stores {
  preferences: StoreApi<PreferencesState>;
  session: StoreApi<SessionState>;
  /** Stops every listener and timer. */
  dispose: () => void;
}
