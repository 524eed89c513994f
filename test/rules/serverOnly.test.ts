import {
  allowOnly,
  getDatabase,
  getDecision,
  registerRulesEnvironment,
  seedDocuments,
  seedTrip,
  tryDelete,
  tryGet,
  tryList,
  trySet,
  tryUpdate,
} from './environment';

registerRulesEnvironment();

describe.each(['signInCodes', 'rateLimits'])('%s', (collectionName) => {
  const documentPath = `${collectionName}/member`;
  beforeAll(() => seedDocuments({ [documentPath]: { count: 5 } }));

  it.each(allowOnly([]))('every operation is %s for %s', async (expected, actor) => {
    const decisions = [
      await tryGet(actor, documentPath),
      await tryList(actor, collectionName),
      await trySet(actor, `${collectionName}/new`, { count: 0 }),
      await tryUpdate(actor, documentPath, { count: 0 }),
      await tryDelete(actor, documentPath),
    ];

    expect(decisions).toEqual(Array(5).fill(expected));
  });
});

describe('an unknown collection beneath a trip', () => {
  it('denies a read by the owner', async () => {
    expect(await tryList('owner', `${await seedTrip()}/receipts`)).toBe('denied');
  });

  it('denies a write by the owner', async () => {
    expect(await trySet('owner', `${await seedTrip()}/receipts/new`, { authorId: 'owner' })).toBe(
      'denied',
    );
  });
});

it.each(['members', 'guests', 'expenses'])('denies a query on %s across trips', async (name) => {
  expect(await getDecision(getDatabase('owner').collectionGroup(name).get())).toBe('denied');
});
