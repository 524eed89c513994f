import { CURSOR_OVERLAP_MS, CursorTracker, EMPTY_CURSOR } from './cursor';

const cursor = { syncedAt: 500_000, overlapCount: 1 };
const storedDocument = buildDocument('stored', cursor.syncedAt);

function buildDocument(revisionId: string, syncedAt: number) {
  return { revisionId, syncedAt, fields: {} };
}

it('starts the query one overlap before the cursor', () => {
  expect(new CursorTracker(cursor).minSyncedAt).toBe(440_000);
});

it('counts the documents that the next query will match again', () => {
  const delivery = new CursorTracker(EMPTY_CURSOR).trackDocuments([
    buildDocument('newest', 500_000),
    buildDocument('inside', 500_000 - CURSOR_OVERLAP_MS),
    buildDocument('outside', 500_000 - CURSOR_OVERLAP_MS - 1),
  ]);

  expect(delivery.cursor).toEqual({ syncedAt: 500_000, overlapCount: 2 });
});

it('delivers nothing if the result has only the stored overlap', () => {
  const delivery = new CursorTracker(cursor).trackDocuments([storedDocument]);

  expect(delivery).toEqual({ documents: [], cursor });
});

it('delivers a new document whose syncedAt is below the cursor', () => {
  const documents = [buildDocument('late', cursor.syncedAt - 1), storedDocument];

  expect(new CursorTracker(cursor).trackDocuments(documents).documents).toEqual(documents);
});

it('counts a document once if a retry writes it again', () => {
  const tracker = new CursorTracker(cursor);
  tracker.trackDocuments([storedDocument]);

  const delivery = tracker.trackDocuments([{ ...storedDocument, syncedAt: 502_000 }]);

  expect(delivery.cursor).toEqual({ syncedAt: 502_000, overlapCount: 1 });
});
