import { COLLECTION_NAMES, SCHEMA_VERSION, type CollectionName } from '@/domain/schemas/revisions';

import { EMPTY_CURSOR, type Cursor, type RevisionDelivery } from './cursor';
import { getMaxSchemaVersion } from './parseRevision';

/** How much of one trip this phone has received. */
export interface SyncProgress {
  /** A collection has no cursor until it has arrived once. */
  cursors: Partial<Record<CollectionName, Cursor>>;
  /** The greatest `schemaVersion` received. */
  maxSchemaVersion: number;
}

export const UNDOWNLOADED_PROGRESS: SyncProgress = { cursors: {}, maxSchemaVersion: 0 };

/** A trip that is created on this phone has nothing to download. */
export const NEW_TRIP_PROGRESS: SyncProgress = {
  cursors: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, EMPTY_CURSOR])),
  maxSchemaVersion: 0,
};

export function isDownloaded({ cursors }: SyncProgress): boolean {
  return COLLECTION_NAMES.every((name) => name in cursors);
}

export function isUpdateRequired({ maxSchemaVersion }: SyncProgress): boolean {
  return maxSchemaVersion > SCHEMA_VERSION;
}

/** Holds the cursor once a revision is too new to read, so that an updated app receives it again. */
export function advanceProgress(
  progress: SyncProgress,
  collection: CollectionName,
  { documents, cursor }: RevisionDelivery,
): SyncProgress {
  const maxSchemaVersion = Math.max(progress.maxSchemaVersion, getMaxSchemaVersion(documents));
  const heldCursor = progress.cursors[collection] ?? EMPTY_CURSOR;
  const nextCursor = maxSchemaVersion > SCHEMA_VERSION ? heldCursor : cursor;
  return { cursors: { ...progress.cursors, [collection]: nextCursor }, maxSchemaVersion };
}
