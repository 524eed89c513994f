import { ActionError } from '@/domain/actionError';
import { MAX_EXPENSE_COUNT } from '@/domain/limits';
import {
  RECORD_SCHEMAS,
  SCHEMA_VERSION,
  type CollectionName,
  type RecordByCollection,
  type RevisionMetadata,
} from '@/domain/schemas/revisions';
import { getNextUpdatedAt } from '@/sync/documentMerge';
import type { RevisionChange } from '@/sync/outboxOp';

import { getWritableTrip, parseInput, type ActionContext } from './actionContext';
import type { RecordChange } from './types';

function buildRevisionChange<C extends CollectionName>(
  tripId: string,
  collection: C,
  record: RecordByCollection[C],
  metadata: RevisionMetadata,
): RevisionChange<C> {
  const payload = { ...parseInput(RECORD_SCHEMAS[collection], record), ...metadata };
  return { id: metadata.revisionId, entity: collection, tripId, entityId: record.id, payload };
}

/** A `RecordChange` whose record is not yet known to belong to its collection. */
type UncheckedChange = Pick<RecordChange, keyof RecordChange>;

/** Queues one revision for each of `changes`, or none if any is refused. */
export async function saveRecords(
  { account, createId, getNow }: ActionContext,
  tripId: string,
  changes: readonly UncheckedChange[],
): Promise<void> {
  const trip = getWritableTrip(account, tripId);
  const { collections } = await trip.loadLedger();
  const revisionChanges: RevisionChange[] = [];
  const addedRevisionsByPath = new Map<string, RevisionMetadata>();
  let addedExpenseCount = 0;

  for (const { collection, record, deleted = false, baseRevisionId } of changes) {
    if ('currency' in record && record.currency !== trip.header.trip.currency) {
      throw new ActionError({ reason: 'invalidRequest' });
    }
    const recordPath = `${collection}/${record.id}`;
    const current =
      addedRevisionsByPath.get(recordPath) ??
      collections[collection].revisionSet.findCurrentRevision(record.id);
    const metadata: RevisionMetadata = {
      revisionId: createId(),
      baseRevisionId: baseRevisionId === undefined ? (current?.revisionId ?? null) : baseRevisionId,
      authorId: account.userId,
      updatedAt: getNextUpdatedAt(getNow(), current),
      deleted,
      schemaVersion: SCHEMA_VERSION,
    };
    revisionChanges.push(buildRevisionChange(tripId, collection, record, metadata));
    addedRevisionsByPath.set(recordPath, metadata);

    const wasListed = current?.deleted === false;
    if (collection === 'expenses') addedExpenseCount += Number(!deleted) - Number(wasListed);
  }

  const expenseCount = trip.summary.expenseCount + addedExpenseCount;
  if (addedExpenseCount > 0 && expenseCount > MAX_EXPENSE_COUNT) {
    throw new ActionError({ reason: 'tooManyExpenses' });
  }
  await account.outbox.addChanges(revisionChanges);
}
