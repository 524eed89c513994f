import { serverTimestamp } from 'firebase/firestore';
import times from 'lodash/times';

import { MAX_SHARE_COUNT } from '@/domain/limits';
import type { Trip } from '@/domain/schemas/documents';
import { COLLECTION_NAMES } from '@/domain/schemas/revisions';
import { MAX_BATCH_SIZE } from '@/sync/batches';

import {
  ACTIVE_MEMBERS,
  allowOnly,
  getDatabase,
  getDecision,
  getUserId,
  registerRulesEnvironment,
  seedDocuments,
  seedTrip,
  tryDelete,
  tryGet,
  tryList,
  trySet,
} from './environment';
import { buildRevisionFields, ORIGINAL_AMOUNT } from './sampleRevisions';

registerRulesEnvironment();

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const fields = buildRevisionFields(collectionName);

  async function seedCollection(status: Trip['status'] = 'active') {
    return `${await seedTrip({ status })}/${collectionName}`;
  }

  async function seedRevision(authorId = 'member', status: Trip['status'] = 'active') {
    const revisionPath = `${await seedCollection(status)}/stored`;
    await seedDocuments({ [revisionPath]: { ...fields, authorId } });
    return revisionPath;
  }

  it.each(allowOnly(ACTIVE_MEMBERS))(
    'a query on syncedAt is %s for %s',
    async (expected, actor) => {
      const query = getDatabase(actor)
        .collection(await seedCollection())
        .where('syncedAt', '>=', new Date(0));

      expect(await getDecision(query.get())).toBe(expected);
    },
  );

  it.each(allowOnly(ACTIVE_MEMBERS))("getting one's own is %s for %s", async (expected, actor) => {
    expect(await tryGet(actor, await seedRevision(getUserId(actor)))).toBe(expected);
  });

  it.each(allowOnly(ACTIVE_MEMBERS))('create is %s for %s', async (expected, actor) => {
    const revisionPath = `${await seedCollection()}/new`;

    expect(await trySet(actor, revisionPath, { ...fields, authorId: getUserId(actor) })).toBe(
      expected,
    );
  });

  it.each(allowOnly(ACTIVE_MEMBERS))(
    "a retry of one's own is %s for %s",
    async (expected, actor) => {
      const authorId = getUserId(actor);

      expect(await trySet(actor, await seedRevision(authorId), { ...fields, authorId })).toBe(
        expected,
      );
    },
  );

  it.each(allowOnly([]))("deleting one's own is %s for %s", async (expected, actor) => {
    expect(await tryDelete(actor, await seedRevision(getUserId(actor)))).toBe(expected);
  });

  it("allows a tombstone for another member's record", async () => {
    const storedPath = await seedRevision('owner');
    const tombstone = { ...fields, baseRevisionId: 'stored', deleted: true };

    expect(await trySet('member', `${storedPath}-next`, tombstone)).toBe('allowed');
  });

  it('denies a forged authorId', async () => {
    expect(await trySet('owner', `${await seedCollection()}/new`, fields)).toBe('denied');
  });

  it.each(['member', 'owner'])(
    "denies overwriting another's revision with authorId %s",
    async (authorId) => {
      expect(await trySet('owner', await seedRevision('member'), { ...fields, authorId })).toBe(
        'denied',
      );
    },
  );

  it.each([{ deleted: true }, { updatedAt: 5_000 }, { syncedAt: new Date(0) }])(
    "denies changing one's own revision with %j",
    async (changes) => {
      expect(await trySet('member', await seedRevision(), { ...fields, ...changes })).toBe(
        'denied',
      );
    },
  );

  it.each([
    ['allowed', 'archived'],
    ['denied', 'deleted'],
  ] as const)('create is %s in a trip with status %s', async (expected, status) => {
    expect(await trySet('member', `${await seedCollection(status)}/new`, fields)).toBe(expected);
  });

  it('denies a create in a trip that does not exist', async () => {
    expect(await trySet('member', `trips/purged/${collectionName}/new`, fields)).toBe('denied');
  });

  it('allows a retry in a deleted trip', async () => {
    expect(await trySet('member', await seedRevision('member', 'deleted'), fields)).toBe('allowed');
  });

  it('stays readable in a deleted trip', async () => {
    expect(await tryList('member', await seedCollection('deleted'))).toBe('allowed');
  });
});

describe('a batch of MAX_BATCH_SIZE expenses with every optional field', () => {
  const fields = buildRevisionFields('expenses', {
    originalAmount: ORIGINAL_AMOUNT,
    coPayers: [{ userId: 'user-0', paidMinor: 100, originalPaidMinor: 160 }],
    shares: times(MAX_SHARE_COUNT, (index) => ({ userId: `user-${index}`, shareMinor: 900 })),
    weights: times(MAX_SHARE_COUNT, (index) => ({ userId: `user-${index}`, weight: 1 })),
    notes: 'Paid at the counter',
    activityId: 'activity',
    baseRevisionId: 'base',
    syncedAt: serverTimestamp(),
  });

  function commitBatch(tripPath: string) {
    const database = getDatabase('member');
    const batch = database.batch();
    for (let index = 0; index < MAX_BATCH_SIZE; index++) {
      batch.set(database.doc(`${tripPath}/expenses/revision-${index}`), fields);
    }
    return batch.commit();
  }

  it('is allowed', async () => {
    expect(await getDecision(commitBatch(await seedTrip()))).toBe('allowed');
  });

  it('can be retried', async () => {
    const tripPath = await seedTrip();
    await commitBatch(tripPath);

    expect(await getDecision(commitBatch(tripPath))).toBe('allowed');
  });
});
