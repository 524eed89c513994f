/** Documents that their one owner updates in place. */
import { z } from 'zod';

import { countDays } from '../dates';
import { MAX_SHARE_COUNT, MAX_TRIP_DAY_COUNT, MAX_TRIP_NAME_LENGTH } from '../limits';
import {
  amountMinorSchema,
  COVER_IDS,
  createTextSchema,
  currencySchema,
  dateSchema,
  displayNameSchema,
  idSchema,
  instantSchema,
  localeSchema,
  THEME_PREFERENCES,
  vpaSchema,
} from './fields';

/** `users/{id}` */
export const profileSchema = z.object({
  id: idSchema,
  /** Null until the user completes the first sign-in. */
  displayName: displayNameSchema.nullable(),
  phoneOrEmail: z.string(),
  upiVpa: vpaSchema.nullable(),
  locale: localeSchema,
  theme: z.enum(THEME_PREFERENCES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const tripDetailsShape = {
  name: createTextSchema(MAX_TRIP_NAME_LENGTH),
  startDate: dateSchema,
  endDate: dateSchema,
  currency: currencySchema,
  coverId: z.enum(COVER_IDS),
  budgetMinor: amountMinorSchema.nullable(),
};

export const tripDetailsSchema = z
  .object(tripDetailsShape)
  .refine(
    (details) => countDays(details) >= 1 && countDays(details) <= MAX_TRIP_DAY_COUNT,
    `startDate to endDate must span 1 to ${MAX_TRIP_DAY_COUNT} days`,
  );

/** `trips/{id}` */
export const tripSchema = z.object({
  id: idSchema,
  ...tripDetailsShape,
  status: z.enum(['active', 'archived', 'deleted']),
  ownerId: idSchema,
  /** Null until the server has created the trip. */
  inviteCode: z.string().nullable(),
  /** The active members. */
  memberIds: z.array(idSchema),
  version: z.int().nonnegative(),
  updatedAt: instantSchema,
});

const participantShape = {
  /** Null after account deletion. */
  displayName: displayNameSchema.nullable(),
  upiVpa: vpaSchema.nullable(),
  /** The participant who settles for this one. */
  delegateId: idSchema.nullable(),
  joinedAt: instantSchema,
  updatedAt: instantSchema,
};

/** `trips/{tripId}/members/{userId}` */
export const memberSchema = z.object({
  userId: idSchema,
  ...participantShape,
  role: z.enum(['owner', 'member']),
  status: z.enum(['active', 'left', 'removed']),
  claimedGuestId: idSchema.nullable(),
});

/** No uid has this prefix, so a guest document cannot take a member's participant id. */
export const GUEST_ID_PREFIX = 'guest-';

/** `trips/{tripId}/guests/{id}`: a participant without an account. */
export const guestSchema = z.object({
  id: idSchema.startsWith(GUEST_ID_PREFIX),
  ...participantShape,
  ownerId: idSchema,
  linkedUserId: idSchema.nullable(),
  /** The members whose claim to be this guest the owner has declined. */
  declinedUserIds: z.array(idSchema).max(MAX_SHARE_COUNT),
  deleted: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type TripDetails = z.infer<typeof tripDetailsSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Guest = z.infer<typeof guestSchema>;

/** The fields of each document that its owner may change. */
export type ProfileChanges = Partial<Pick<Profile, 'displayName' | 'upiVpa' | 'locale' | 'theme'>>;
export type TripChanges = Partial<TripDetails & Pick<Trip, 'status'>>;
export type MemberChanges = Partial<
  Pick<Member, 'displayName' | 'upiVpa' | 'delegateId' | 'claimedGuestId'>
>;
export type GuestChanges = Partial<
  Pick<
    Guest,
    'displayName' | 'upiVpa' | 'delegateId' | 'linkedUserId' | 'declinedUserIds' | 'deleted'
  >
>;
