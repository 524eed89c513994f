import { Mutex } from 'async-mutex';
import omit from 'lodash/omit';

import { ActionError } from '@/domain/actionError';
import { getLocalDate } from '@/domain/dates';
import type { CollectionName } from '@/domain/schemas/revisions';
import type { TripData, TripSummary } from '@/domain/tripData';
import type { JsonStorage } from '@/storage/jsonStorage';

import { EMPTY_CURSOR, type Cursor, type RevisionDelivery } from './cursor';
import { ignoreActionError } from './failures';
import { reuseIfEqual, reuseIfShallowEqual } from './identity';
import type { Outbox } from './outbox';
import { isPendingOp, isRevisionOp, type OutboxOp } from './outboxOp';
import type { StoredTrip, TripCheckpoint } from './storedTrip';
import { advanceProgress } from './syncProgress';
import { applyOp, isCreatedOnServer, type TripDocuments } from './tripDocuments';
import { buildTripHeader, type TripHeader } from './tripHeader';
import { TripLedger } from './tripLedger';
import { buildTripSummary, getTotalsFingerprint } from './tripSummary';

interface TripContext {
  userId: string;
  storage: JsonStorage;
  outbox: Outbox;
  getNow: () => number;
  onChange: () => void;
}

/**
 * This phone's copy of one trip. `header`, `summary` and `data` are the confirmed state with the
 * pending ops applied. Revision pages are read only when something needs them.
 */
export class TripReplica {
  header: TripHeader;
  summary: TripSummary;
  /** Null while the revisions are not in memory. */
  data: TripData | null = null;
  /** Increases when cursors are reset, which invalidates the listeners that started from them. */
  cursorEpoch = 0;

  private readonly mutex = new Mutex();
  private checkpoint: TripCheckpoint;
  private pendingOps: readonly OutboxOp[];
  private ledger: TripLedger | null = null;
  private isLedgerPinned = false;
  private isRemoved = false;

  constructor(
    private readonly context: TripContext,
    private readonly stored: StoredTrip,
  ) {
    this.checkpoint = stored.checkpoint;
    this.pendingOps = this.listPendingOps();
    this.header = buildTripHeader(stored.documents, this.checkpoint.progress, this.pendingOps);
    this.summary = buildTripSummary(this.header, this.checkpoint.totals, context.userId);
    this.refreshTotals();
  }

  get tripId(): string {
    return this.stored.tripId;
  }

  get confirmedDocuments(): TripDocuments {
    return this.stored.documents;
  }

  /** True if the server is expected to let the user read the trip. */
  get isReadableOnServer(): boolean {
    const { documents } = this.stored;
    return !this.isRemoved && isCreatedOnServer(documents) && documents.membership === 'active';
  }

  getCursor(collection: CollectionName): Cursor {
    return this.checkpoint.progress.cursors[collection] ?? EMPTY_CURSOR;
  }

  async loadLedger(): Promise<TripLedger> {
    return this.ledger ?? this.runExclusive(() => this.readLedger());
  }

  async loadData(): Promise<TripData> {
    return (await this.loadLedger()).buildTripData(this.header, this.pendingOps);
  }

  /** Loads the revisions and exempts them from `unloadLedger`. */
  pinLedger(): void {
    this.isLedgerPinned = true;
    this.loadLedger().catch(ignoreActionError);
  }

  unloadLedger(): Promise<void> {
    return this.runExclusive(() => {
      if (this.isLedgerPinned) return;
      this.ledger = null;
      this.data = null;
    });
  }

  /** Applies the current outbox. The caller reports the change. */
  refreshPendingOps(): void {
    const pendingOps = reuseIfShallowEqual(this.pendingOps, this.listPendingOps());
    if (pendingOps === this.pendingOps) return;
    this.pendingOps = pendingOps;
    this.refreshState();
  }

  updateDocuments(getNextDocuments: (documents: TripDocuments) => TripDocuments): Promise<void> {
    return this.runExclusive(async () => {
      await this.stored.saveDocuments(getNextDocuments(this.stored.documents));
      this.publishState();
    });
  }

  /** Stores acknowledged ops as confirmed state. */
  async confirmOps(ops: readonly OutboxOp[]): Promise<void> {
    await this.updateDocuments((documents) => ops.reduce(applyOp, documents));
    if (!ops.some(isRevisionOp)) return;
    await this.runExclusive(async () => {
      const ledger = await this.readLedgerForWrite();
      await ledger.confirmOps(ops);
    });
  }

  /** Stores the delivered revisions, removes the ops that they confirm, then moves the cursor. */
  storeDelivery(collection: CollectionName, delivery: RevisionDelivery, cursorEpoch: number) {
    return this.runExclusive(async () => {
      if (delivery.documents.length > 0) {
        const ledger = await this.readLedgerForWrite();
        await ledger.collections[collection].storeDocuments(delivery.documents);
        const revisionIds = new Set(delivery.documents.map((document) => document.revisionId));
        const { outbox } = this.context;
        await outbox.removeOps(
          outbox.getTripOps(this.tripId).filter(({ id }) => revisionIds.has(id)),
        );
      }
      if (cursorEpoch === this.cursorEpoch) {
        const progress = advanceProgress(this.checkpoint.progress, collection, delivery);
        this.checkpoint = { ...this.checkpoint, progress };
      }
      this.publishState();
    });
  }

  removeFromStorage(): Promise<void> {
    return this.runExclusive(async () => {
      await this.stored.removeKeys();
      this.isRemoved = true;
    });
  }

  private runExclusive<T>(task: () => T | Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => {
      if (this.isRemoved) throw new ActionError({ reason: 'notMember' });
      return task();
    });
  }

  private listPendingOps(): OutboxOp[] {
    return this.context.outbox.getTripOps(this.tripId).filter(isPendingOp);
  }

  /** The caller holds `mutex`. */
  private async readLedger(): Promise<TripLedger> {
    if (this.ledger) return this.ledger;
    const ledger = new TripLedger(this.context.storage, this.tripId);
    const { incompleteCollections } = await ledger.loadPages();
    if (incompleteCollections.length > 0) {
      const { progress } = this.checkpoint;
      const cursors = omit(progress.cursors, incompleteCollections);
      this.checkpoint = { ...this.checkpoint, progress: { ...progress, cursors } };
      this.cursorEpoch += 1;
    }
    this.ledger = ledger;
    this.publishState();
    return ledger;
  }

  /** A cursor reset must be stored before a write replaces the unreadable page that caused it. */
  private async readLedgerForWrite(): Promise<TripLedger> {
    const ledger = await this.readLedger();
    await this.stored.saveCheckpoint(this.checkpoint);
    return ledger;
  }

  private publishState(): void {
    this.refreshState();
    this.context.onChange();
  }

  private refreshState(): void {
    const { documents } = this.stored;
    this.header = buildTripHeader(
      documents,
      this.checkpoint.progress,
      this.pendingOps,
      this.header,
    );
    this.data = this.ledger?.buildTripData(this.header, this.pendingOps) ?? null;
    this.refreshTotals();
    const summary = buildTripSummary(this.header, this.checkpoint.totals, this.context.userId);
    this.summary = reuseIfEqual(this.summary, summary);
    // Nothing awaits this write: an older checkpoint only makes the next launch repeat work.
    this.runExclusive(() => this.stored.saveCheckpoint(this.checkpoint)).catch(ignoreActionError);
  }

  private refreshTotals(): void {
    const { userId, getNow } = this.context;
    const totalsFingerprint = getTotalsFingerprint(this.header, this.pendingOps, userId);
    if (this.ledger && this.data) {
      const totals = this.ledger.computeTotals(this.data, userId, getLocalDate(getNow()));
      this.checkpoint = { ...this.checkpoint, totals, totalsFingerprint };
    } else if (totalsFingerprint !== this.checkpoint.totalsFingerprint) {
      this.loadLedger().catch(ignoreActionError);
    }
  }
}
