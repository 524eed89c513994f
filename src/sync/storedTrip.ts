import isEqual from 'lodash/isEqual';

import type { JsonStorage } from '@/storage/jsonStorage';
import { listPageKeys } from '@/storage/revisionPages';
import { CHECKPOINT_PREFIX, TRIP_PREFIX } from '@/storage/storageKeys';

import { UNDOWNLOADED_PROGRESS, type SyncProgress } from './syncProgress';
import type { TripDocuments } from './tripDocuments';
import { EMPTY_TOTALS, type LedgerTotals } from './tripSummary';

/** One value, so that stored cursors are never ahead of the stored totals. */
export interface TripCheckpoint {
  progress: SyncProgress;
  totals: LedgerTotals;
  /** Null until `totals` has been computed. */
  totalsFingerprint: string | null;
}

function buildCheckpoint(progress: SyncProgress): TripCheckpoint {
  return { progress, totals: EMPTY_TOTALS, totalsFingerprint: null };
}

/** The two values of a trip that a launch reads. A field changes only after storage has. */
export class StoredTrip {
  private constructor(
    private readonly storage: JsonStorage,
    public documents: TripDocuments,
    public checkpoint: TripCheckpoint,
  ) {}

  static async loadAll(storage: JsonStorage): Promise<StoredTrip[]> {
    const [documentsByTripId, checkpointsByTripId] = await Promise.all([
      storage.readValues<TripDocuments>(TRIP_PREFIX),
      storage.readValues<TripCheckpoint>(CHECKPOINT_PREFIX),
    ]);
    return [...documentsByTripId].map(([tripId, documents]) => {
      const checkpoint = checkpointsByTripId.get(tripId) ?? buildCheckpoint(UNDOWNLOADED_PROGRESS);
      return new StoredTrip(storage, documents, checkpoint);
    });
  }

  static async create(storage: JsonStorage, documents: TripDocuments, progress: SyncProgress) {
    const checkpoint = buildCheckpoint(progress);
    await storage.writeValue(TRIP_PREFIX + documents.trip.id, documents);
    await storage.writeValue(CHECKPOINT_PREFIX + documents.trip.id, checkpoint);
    return new StoredTrip(storage, documents, checkpoint);
  }

  get tripId(): string {
    return this.documents.trip.id;
  }

  async saveDocuments(documents: TripDocuments): Promise<void> {
    if (isEqual(documents, this.documents)) return;
    await this.storage.writeValue(TRIP_PREFIX + this.tripId, documents);
    this.documents = documents;
  }

  async saveCheckpoint(checkpoint: TripCheckpoint): Promise<void> {
    if (isEqual(checkpoint, this.checkpoint)) return;
    await this.storage.writeValue(CHECKPOINT_PREFIX + this.tripId, checkpoint);
    this.checkpoint = checkpoint;
  }

  /** The order ensures that a kill leaves no cursor without its pages and no page without a trip. */
  async removeKeys(): Promise<void> {
    await this.storage.removeValues([CHECKPOINT_PREFIX + this.tripId]);
    await this.storage.removeValues(await listPageKeys(this.storage, this.tripId));
    await this.storage.removeValues([TRIP_PREFIX + this.tripId]);
  }
}
