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
  type Actor,
  type Decision,
} from './environment';
import { buildRevisionFields } from './sampleRevisions';

registerRulesEnvironment();

describe.each(['signInCodes', 'rateLimits'])('%s', (collectionName) => {
  const documentPath = `${collectionName}/member`;
  beforeAll(() => seedDocuments({ [documentPath]: { count: 5 } }));

  describe.each<[string, (actor: Actor) => Promise<Decision>]>([
    ['get', (actor) => tryGet(actor, documentPath)],
    ['list', (actor) => tryList(actor, collectionName)],
    ['create', (actor) => trySet(actor, `${collectionName}/new`, { count: 0 })],
    ['update', (actor) => tryUpdate(actor, documentPath, { count: 0 })],
    ['delete', (actor) => tryDelete(actor, documentPath)],
  ])('%s', (_operation, tryOperation) => {
    it.each(allowOnly([]))('is %s for %s', async (expected, actor) => {
      expect(await tryOperation(actor)).toBe(expected);
    });
  });
});

describe('an unknown collection beneath a trip', () => {
  it('denies a read by the owner', async () => {
    expect(await tryList('owner', `${await seedTrip()}/receipts`)).toBe('denied');
  });

  it('denies an otherwise valid revision by the owner', async () => {
    const fields = buildRevisionFields('receiptCounts', { authorId: 'owner' });

    expect(await trySet('owner', `${await seedTrip()}/receipts/new`, fields)).toBe('denied');
  });
});

it.each(['members', 'guests', 'expenses'])('denies a query on %s across trips', async (name) => {
  expect(await getDecision(getDatabase('owner').collectionGroup(name).get())).toBe('denied');
});
