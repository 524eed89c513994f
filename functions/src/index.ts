import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/schemas/callables';

import * as deletion from './account/deletion';
import * as signIn from './auth/signIn';
import { definePublicCallable, defineUserCallable } from './callable';
import { CODE_DELIVERY_SECRETS, HASH_KEY } from './settings';
import * as creation from './trips/creation';
import * as invites from './trips/invites';
import * as membership from './trips/membership';
import { purgeExpiredTrips } from './trips/purge';
import { createWebApp } from './web/app';

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

export const requestCode = definePublicCallable('requestCode', signIn.requestCode, {
  secrets: CODE_DELIVERY_SECRETS,
});
export const verifyCode = definePublicCallable('verifyCode', signIn.verifyCode, {
  secrets: [HASH_KEY],
});

export const createTrip = defineUserCallable('createTrip', creation.createTrip);
export const joinTrip = defineUserCallable('joinTrip', invites.joinTrip, { secrets: [HASH_KEY] });
export const regenerateInvite = defineUserCallable('regenerateInvite', invites.regenerateInvite);
export const removeMember = defineUserCallable('removeMember', membership.removeMember);
export const leaveTrip = defineUserCallable('leaveTrip', membership.leaveTrip);
export const transferOwnership = defineUserCallable(
  'transferOwnership',
  membership.transferOwnership,
);
export const deleteAccount = defineUserCallable('deleteAccount', deletion.deleteAccount, {
  timeoutSeconds: 300,
});

export const purgeDeletedTrips = onSchedule(
  { schedule: 'every day 03:00', timeZone: 'Asia/Kolkata', timeoutSeconds: 540 },
  purgeExpiredTrips,
);

export const web = onRequest(
  { secrets: CODE_DELIVERY_SECRETS, timeoutSeconds: 300 },
  createWebApp(),
);
