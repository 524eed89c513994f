/** Requests and responses of the callable Cloud Functions. */
import { z } from 'zod';

import { tripDetailsSchema, type Profile } from './documents';
import { idSchema, instantSchema, localeSchema } from './fields';

export const FUNCTIONS_REGION = 'asia-south1';
export const SIGN_IN_CODE_LENGTH = 6;

const inputTextSchema = z.string().max(300);
const tripRequestSchema = z.object({ tripId: idSchema });
const memberRequestSchema = z.object({ tripId: idSchema, userId: idSchema });

export const CALLABLE_REQUEST_SCHEMAS = {
  requestCode: z.object({ contact: inputTextSchema, locale: localeSchema.default('en') }),
  verifyCode: z.object({
    contact: inputTextSchema,
    code: inputTextSchema,
    locale: localeSchema.default('en'),
  }),
  createTrip: z.object({ tripId: idSchema, details: tripDetailsSchema, updatedAt: instantSchema }),
  joinTrip: z.object({ code: inputTextSchema }),
  regenerateInvite: tripRequestSchema,
  removeMember: memberRequestSchema,
  leaveTrip: tripRequestSchema,
  transferOwnership: memberRequestSchema,
  deleteAccount: z.object({}),
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;
export type CallableRequest<N extends CallableName> = z.infer<(typeof CALLABLE_REQUEST_SCHEMAS)[N]>;

export interface CallableResponses {
  requestCode: { resendDelayMs: number };
  verifyCode: { token: string; profile: Profile };
  createTrip: { inviteCode: string };
  joinTrip: { tripId: string; isAlreadyMember: boolean };
  regenerateInvite: { inviteCode: string };
  removeMember: null;
  leaveTrip: null;
  transferOwnership: null;
  deleteAccount: null;
}
