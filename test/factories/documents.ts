import { randomUUID } from 'node:crypto';

import {
  GUEST_ID_PREFIX,
  type Guest,
  type Member,
  type Profile,
  type Trip,
  type TripDetails,
} from '@/domain/schemas/documents';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-a',
    displayName: 'Asha',
    phoneOrEmail: 'asha@example.com',
    upiVpa: null,
    locale: 'en',
    theme: 'system',
    createdAt: 1,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildTripDetails(overrides: Partial<TripDetails> = {}): TripDetails {
  return {
    name: 'Spiti Valley',
    startDate: '2027-03-12',
    endDate: '2027-03-18',
    currency: 'INR',
    coverId: 'mountains',
    budgetMinor: null,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    ...buildTripDetails(),
    status: 'active',
    ownerId: 'user-a',
    inviteCode: '7KQM4XWD9R',
    memberIds: ['user-a'],
    version: 1,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    userId: 'user-a',
    displayName: 'Asha',
    upiVpa: null,
    role: 'member',
    status: 'active',
    delegateId: null,
    claimedGuestId: null,
    joinedAt: 1,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildGuest(overrides: Partial<Guest> = {}): Guest {
  return {
    id: GUEST_ID_PREFIX + randomUUID(),
    displayName: 'Dadi',
    upiVpa: null,
    ownerId: 'user-a',
    delegateId: null,
    linkedUserId: null,
    declinedUserIds: [],
    deleted: false,
    joinedAt: 1_000,
    updatedAt: 1,
    ...overrides,
  };
}
