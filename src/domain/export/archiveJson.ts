import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { getSettlerId } from '../roster';
import type { Profile } from '../schemas/documents';
import { compareRevisions, type Revision } from '../schemas/revisions';
import type { TripData } from '../tripData';
import type { ExportContent } from './exportContent';

/** Increases when a field is removed or changes its meaning. */
const FORMAT_VERSION = 1;

export type Archive = ReturnType<typeof buildArchive>;

interface ArchiveOptions {
  exportedAt: number;
  /** Null for a single trip, whose file may be shared and must not reveal the user's contact. */
  profile: Profile | null;
}

function listBalances({ roster, balances }: TripData) {
  return [...balances.netBalances].map(([participantId, netMinor]) => ({
    participantId,
    netMinor,
    settlerId: getSettlerId(roster, participantId),
  }));
}

function sortRevisions(revisions: readonly Revision[]): Revision[] {
  return [...revisions].sort(compareRevisions);
}

/** Lists the revisions that are not a current record: replaced edits and tombstones. */
function listHistory({ records, revisions }: TripData) {
  const currentRecords = Object.values<readonly Revision[]>(records).flat();
  const currentIds = new Set(currentRecords.map(({ revisionId }) => revisionId));
  return mapValues(revisions, (collection: readonly Revision[]) =>
    sortRevisions(collection.filter(({ revisionId }) => !currentIds.has(revisionId))),
  );
}

function buildArchivedTrip(tripData: TripData) {
  const { trip, access, members, guests, records, balances, unsyncedRecordIds } = tripData;
  return {
    // The invite code would let any reader of the file join the trip.
    trip: omit(trip, 'inviteCode'),
    access,
    members,
    guests,
    balances: listBalances(tripData),
    transfers: balances.transfers,
    unsyncedRecordIds: [...unsyncedRecordIds],
    records: mapValues(records, sortRevisions),
    history: listHistory(tripData),
  };
}

function buildArchive(content: ExportContent, { exportedAt, profile }: ArchiveOptions) {
  return {
    format: 'kafila-export',
    formatVersion: FORMAT_VERSION,
    exportedAt,
    profile,
    omittedTrips: content.omittedTrips.map(({ id, name }) => ({ id, name })),
    trips: content.trips.map(buildArchivedTrip),
  };
}

/** Serializes everything that the trips hold. `docs/exports.md` describes the format. */
export function buildArchiveJson(content: ExportContent, options: ArchiveOptions): string {
  return JSON.stringify(buildArchive(content, options));
}
