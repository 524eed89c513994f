import type { RevisionDocument } from '@/api/backend';

/** A write can commit after one with a later `syncedAt`, so a query starts this much earlier. */
export const CURSOR_OVERLAP_MS = 60_000;

/** How much of one collection is stored on this phone. */
export interface Cursor {
  /** The greatest `syncedAt` received. */
  syncedAt: number;
  /** How many received documents a query from this cursor matches again. */
  overlapCount: number;
}

export const EMPTY_CURSOR: Cursor = { syncedAt: 0, overlapCount: 0 };

export interface RevisionDelivery {
  /** Empty if every delivered document is known to be stored. */
  documents: readonly RevisionDocument[];
  /** Valid once `documents` and every earlier delivery are stored. */
  cursor: Cursor;
}

function getMinSyncedAt(cursorSyncedAt: number): number {
  return Math.max(0, cursorSyncedAt - CURSOR_OVERLAP_MS);
}

/** Derives cursors from the deliveries of one listener that starts at `startCursor`. */
export class CursorTracker {
  private readonly syncedAtByRevisionId = new Map<string, number>();
  private maxSyncedAt: number;

  constructor(private readonly startCursor: Cursor) {
    this.maxSyncedAt = startCursor.syncedAt;
  }

  /** The lower bound of the listener's query. */
  get minSyncedAt(): number {
    return getMinSyncedAt(this.startCursor.syncedAt);
  }

  trackDocuments(documents: readonly RevisionDocument[]): RevisionDelivery {
    for (const { revisionId, syncedAt } of documents) {
      this.syncedAtByRevisionId.set(revisionId, syncedAt);
      this.maxSyncedAt = Math.max(this.maxSyncedAt, syncedAt);
    }
    const overlapStart = getMinSyncedAt(this.maxSyncedAt);
    const overlapCount = [...this.syncedAtByRevisionId.values()].filter(
      (syncedAt) => syncedAt >= overlapStart,
    ).length;

    // No revision ever leaves a query's result, so an equal count means the same documents. This
    // lets a catch-up that finds nothing new finish without reading a page.
    const isUnchanged = this.syncedAtByRevisionId.size === this.startCursor.overlapCount;
    return {
      documents: isUnchanged ? [] : documents,
      cursor: { syncedAt: this.maxSyncedAt, overlapCount },
    };
  }
}
