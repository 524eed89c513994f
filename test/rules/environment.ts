import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { millisecondsInDay } from 'date-fns/constants';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import memoize from 'lodash/memoize';

import type { Trip } from '@/domain/schemas/documents';
import { buildMember, buildTrip } from '@test/factories/documents';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/backend/settings';

/** Each name is also the actor's uid. `otherProvider` has the uid `member` and a password token. */
const ACTORS = [
  'signedOut',
  'otherProvider',
  'nonMember',
  'leftMember',
  'removedMember',
  'member',
  'owner',
] as const;

export type Actor = (typeof ACTORS)[number];
export type Decision = 'allowed' | 'denied';
export type FieldCase = [description: string, fields: object];

export const ACTIVE_MEMBERS: Actor[] = ['member', 'owner'];
/** The `updatedAt` of every seeded document. */
export const STORED_UPDATED_AT = 1_000;

/** Timestamps that the rules deny in any write. */
export const INVALID_TIMESTAMP_CASES: FieldCase[] = [
  ['an updatedAt over a year ahead', { updatedAt: Date.now() + 366 * millisecondsInDay }],
  ['a fractional updatedAt', { updatedAt: STORED_UPDATED_AT + 0.5 }],
  ['a syncedAt from the client', { syncedAt: new Date(0) }],
];

let environment: RulesTestEnvironment;

/** Loads the rules into a project of this test file's own. */
export function registerRulesEnvironment(): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID()}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8'),
      },
    });
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
}

function createContext(actor: Actor) {
  if (actor === 'signedOut') return environment.unauthenticatedContext();
  if (actor === 'otherProvider') {
    return environment.authenticatedContext('member', {
      firebase: { sign_in_provider: 'password' },
    });
  }
  return environment.authenticatedContext(actor, { firebase: { sign_in_provider: 'custom' } });
}

export const getDatabase = memoize((actor: Actor) => createContext(actor).firestore());

/** Returns one table row for each actor. */
export function allowOnly(allowedActors: Actor[]): [Decision, Actor][] {
  return ACTORS.map((actor) => [allowedActors.includes(actor) ? 'allowed' : 'denied', actor]);
}

export function getDecision(request: Promise<unknown>): Promise<Decision> {
  return request.then(
    () => 'allowed',
    (error: Error & { code?: string }) => {
      if (error.code === 'permission-denied') return 'denied';
      throw error;
    },
  );
}

function addTimestamps(fields: object) {
  return { updatedAt: STORED_UPDATED_AT + 1, syncedAt: serverTimestamp(), ...fields };
}

export function tryGet(actor: Actor, documentPath: string) {
  return getDecision(getDatabase(actor).doc(documentPath).get({ source: 'server' }));
}

export function tryList(actor: Actor, collectionPath: string) {
  return getDecision(getDatabase(actor).collection(collectionPath).get({ source: 'server' }));
}

/** Adds a valid `updatedAt` and `syncedAt` unless `fields` has them. */
export function trySet(actor: Actor, documentPath: string, fields: object) {
  return getDecision(getDatabase(actor).doc(documentPath).set(addTimestamps(fields)));
}

/** Adds a valid `updatedAt` and `syncedAt` unless `changes` has them. */
export function tryUpdate(actor: Actor, documentPath: string, changes: object) {
  return getDecision(getDatabase(actor).doc(documentPath).update(addTimestamps(changes)));
}

export function tryDelete(actor: Actor, documentPath: string) {
  return getDecision(getDatabase(actor).doc(documentPath).delete());
}

export function getUserId(actor: Actor): string {
  return actor === 'otherProvider' ? 'member' : actor;
}

export function seedDocuments(fieldsByPath: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const batch = database.batch();
    for (const [documentPath, fields] of Object.entries(fieldsByPath)) {
      batch.set(
        database.doc(documentPath),
        addTimestamps({ ...fields, updatedAt: STORED_UPDATED_AT }),
      );
    }
    await batch.commit();
  });
}

/** Seeds a trip with an owner and a member of each status, and returns its path. */
export async function seedTrip(overrides: Partial<Trip> = {}): Promise<string> {
  const trip = buildTrip({ ownerId: 'owner', memberIds: ACTIVE_MEMBERS, ...overrides });
  const tripPath = `trips/${trip.id}`;
  await seedDocuments({
    [tripPath]: trip,
    [`${tripPath}/members/owner`]: buildMember({ userId: 'owner', role: 'owner' }),
    [`${tripPath}/members/member`]: buildMember({ userId: 'member' }),
    [`${tripPath}/members/leftMember`]: buildMember({ userId: 'leftMember', status: 'left' }),
    [`${tripPath}/members/removedMember`]: buildMember({
      userId: 'removedMember',
      status: 'removed',
    }),
  });
  return tripPath;
}
