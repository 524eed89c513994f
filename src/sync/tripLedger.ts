import { COLLECTION_NAMES, type CollectionName } from '@/domain/schemas/revisions';
import { computeTripBalances } from '@/domain/tripBalances';
import type { RevisionLists, TripData } from '@/domain/tripData';
import type { JsonStorage } from '@/storage/jsonStorage';
import { listPageKeys } from '@/storage/revisionPages';

import { CollectionReplica } from './collectionReplica';
import { memoizeLast, reuseIfShallowEqual } from './identity';
import { isRevisionOp, type OutboxOp } from './outboxOp';
import type { TripHeader } from './tripHeader';
import { listUpcomingActivities, type LedgerTotals } from './tripSummary';

/** The revisions of one trip in memory, and the values that are computed from them. */
export class TripLedger {
  readonly collections: { [C in CollectionName]: CollectionReplica<C> };
  private readonly getBalances = memoizeLast(computeTripBalances);
  private readonly getUpcomingActivities = memoizeLast(listUpcomingActivities);
  private data: TripData | undefined;

  constructor(
    private readonly storage: JsonStorage,
    private readonly tripId: string,
  ) {
    this.collections = {
      days: new CollectionReplica(storage, tripId, 'days'),
      activities: new CollectionReplica(storage, tripId, 'activities'),
      expenses: new CollectionReplica(storage, tripId, 'expenses'),
      settlements: new CollectionReplica(storage, tripId, 'settlements'),
      receiptCounts: new CollectionReplica(storage, tripId, 'receiptCounts'),
    };
  }

  /** A collection is incomplete if one of its pages is unreadable. */
  async loadPages(): Promise<{ incompleteCollections: CollectionName[] }> {
    const pageKeys = await listPageKeys(this.storage, this.tripId);
    const incompleteCollections: CollectionName[] = [];
    for (const name of COLLECTION_NAMES) {
      const { isComplete } = await this.collections[name].loadPages(pageKeys);
      if (!isComplete) incompleteCollections.push(name);
    }
    return { incompleteCollections };
  }

  async confirmOps(ops: readonly OutboxOp[]): Promise<void> {
    for (const name of COLLECTION_NAMES) await this.collections[name].confirmOps(ops);
  }

  /** Reuses every part of the previous result that has not changed. */
  buildTripData(header: TripHeader, pendingOps: readonly OutboxOp[]): TripData {
    for (const name of COLLECTION_NAMES) this.collections[name].setPendingOps(pendingOps);
    const records = this.getLists('records');
    const unsyncedRecordIds = new Set(pendingOps.filter(isRevisionOp).map((op) => op.entityId));
    this.data = reuseIfShallowEqual(this.data, {
      ...header,
      records,
      revisions: this.getLists('revisions'),
      balances: this.getBalances(header.roster, records.expenses, records.settlements),
      unsyncedRecordIds: reuseIfShallowEqual(this.data?.unsyncedRecordIds, unsyncedRecordIds),
    });
    return this.data;
  }

  computeTotals({ records, balances }: TripData, userId: string, today: string): LedgerTotals {
    return {
      expenseCount: records.expenses.length,
      netMinor: balances.settlerBalances.get(userId) ?? 0,
      upcomingActivities: this.getUpcomingActivities(records.activities, today),
    };
  }

  private getLists(listName: 'records' | 'revisions'): RevisionLists {
    const { days, activities, expenses, settlements, receiptCounts } = this.collections;
    return reuseIfShallowEqual(this.data?.[listName], {
      days: days.revisionSet[listName],
      activities: activities.revisionSet[listName],
      expenses: expenses.revisionSet[listName],
      settlements: settlements.revisionSet[listName],
      receiptCounts: receiptCounts.revisionSet[listName],
    });
  }
}
