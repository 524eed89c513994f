import type { Roster } from './roster';
import type { Guest, Member, Trip } from './schemas/documents';
import type { Activity } from './schemas/records';
import type { CollectionName, Revision } from './schemas/revisions';
import type { TripBalances } from './tripBalances';

/** The user's access to a trip. Any value but `active` leaves a read-only copy on the phone. */
export type TripAccess = 'active' | 'left' | 'removed' | 'deleted';

export type RevisionLists = { [C in CollectionName]: readonly Revision<C>[] };

/**
 * A loaded trip: the server's state with the user's pending changes applied. Every object and
 * list keeps its identity until its content changes.
 */
export interface TripData {
  trip: Trip;
  access: TripAccess;
  members: readonly Member[];
  guests: readonly Guest[];
  roster: Roster;
  /** The current revision of every record that is not deleted, unordered. */
  records: RevisionLists;
  /** Every revision, including tombstones and replaced edits, unordered. */
  revisions: RevisionLists;
  balances: TripBalances;
  /** Ids of the records whose newest local change is still in the outbox. */
  unsyncedRecordIds: ReadonlySet<string>;
  /** False until every collection has arrived once. True for a trip created on this phone. */
  isDownloaded: boolean;
  /** True if the trip has a revision with a `schemaVersion` that this app cannot read. */
  isUpdateRequired: boolean;
}

export type ActivityPreview = Pick<Activity, 'id' | 'title' | 'dayId' | 'startTime' | 'category'>;

/** What the trip list shows. It is stored separately, so a launch reads no revisions. */
export interface TripSummary {
  trip: Trip;
  access: TripAccess;
  participantCount: number;
  expenseCount: number;
  /** The user's entry in `settlerBalances`. Null while it is unknown: not downloaded or unreadable. */
  netMinor: number | null;
  /** True if another participant settles for the user. */
  hasDelegate: boolean;
  /** The first activities, in itinerary order, from the day on which the summary was computed. */
  upcomingActivities: ActivityPreview[];
}
