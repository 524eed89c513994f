import type { LedgerExpense } from '@/domain/balances';
import type { TripMembership } from '@/domain/membership/participants';
import { buildRoster } from '@/domain/roster';
import type { Guest, Member } from '@/domain/schemas/documents';
import { computeTripBalances } from '@/domain/tripBalances';

import { buildGuest, buildMember, buildTrip } from './documents';

export interface MembershipOverrides extends Partial<
  Pick<TripMembership, 'trip' | 'access' | 'isDownloaded' | 'isUpdateRequired'>
> {
  asha?: Partial<Member>;
  rohan?: Partial<Member>;
  mitali?: Partial<Member>;
  dadi?: Partial<Guest>;
  expenses?: LedgerExpense[];
}

/** Builds Asha (`user-a`, owner), Rohan (`user-b`), Mitali (`user-c`) and Asha's guest Dadi (`guest-d`). */
export function buildMembership(overrides: MembershipOverrides = {}): TripMembership {
  const { asha, rohan, mitali, dadi, expenses = [], ...tripFields } = overrides;
  const members = [
    buildMember({ userId: 'user-a', displayName: 'Asha', role: 'owner', joinedAt: 1, ...asha }),
    buildMember({ userId: 'user-b', displayName: 'Rohan', joinedAt: 2, ...rohan }),
    buildMember({ userId: 'user-c', displayName: 'Mitali', joinedAt: 3, ...mitali }),
  ];
  const guests = [buildGuest({ id: 'guest-d', joinedAt: 4, ...dadi })];
  const roster = buildRoster(members, guests);
  return {
    trip: buildTrip(),
    access: 'active',
    members,
    guests,
    roster,
    balances: computeTripBalances(roster, expenses, []),
    isDownloaded: true,
    isUpdateRequired: false,
    ...tripFields,
  };
}
