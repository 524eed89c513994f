import { buildRoster } from '@/domain/roster';
import type { Expense, Settlement } from '@/domain/schemas/records';
import { computeTripBalances } from '@/domain/tripBalances';
import type { TripData } from '@/domain/tripData';

import { buildMember, buildTrip } from './documents';
import { buildRevisionLists } from './history';
import { buildRevision } from './records';

export interface ExportedTripOverrides extends Partial<Omit<TripData, 'roster' | 'balances'>> {
  expenses?: readonly Expense[];
  settlements?: readonly Settlement[];
}

export const EMPTY_REVISION_LISTS = buildRevisionLists({});

/** Builds a loaded trip. Its members are Asha, Rohan and Mitali unless overridden. */
export function buildExportedTrip({
  members = [
    buildMember({ userId: 'user-a', displayName: 'Asha' }),
    buildMember({ userId: 'user-b', displayName: 'Rohan' }),
    buildMember({ userId: 'user-c', displayName: 'Mitali' }),
  ],
  guests = [],
  expenses = [],
  settlements = [],
  records = {
    ...EMPTY_REVISION_LISTS,
    expenses: expenses.map((expense) => buildRevision(expense)),
    settlements: settlements.map((settlement) => buildRevision(settlement)),
  },
  ...overrides
}: ExportedTripOverrides = {}): TripData {
  const roster = buildRoster(members, guests);
  return {
    trip: buildTrip(),
    access: 'active',
    members,
    guests,
    roster,
    records,
    revisions: records,
    balances: computeTripBalances(roster, records.expenses, records.settlements),
    unsyncedRecordIds: new Set(),
    isDownloaded: true,
    isUpdateRequired: false,
    ...overrides,
  };
}
