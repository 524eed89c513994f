/** Last write wins for the documents that are updated in place. */
import type { Update } from '@/api/backend';

interface Timestamped {
  updatedAt: number;
}

/** Returns an `updatedAt` that replaces `current`, even if this phone's clock is behind. */
export function getNextUpdatedAt(now: number, current: Timestamped | undefined): number {
  return Math.max(now, (current?.updatedAt ?? 0) + 1);
}

export function applyUpdate<D extends Timestamped>(
  document: D,
  update: Update<Partial<NoInfer<D>>>,
): D {
  return update.updatedAt > document.updatedAt ? { ...document, ...update } : document;
}

/**
 * Keeps `stored` only if `received` predates an acknowledged update. A tie goes to `received`,
 * because a server function changes a document without raising `updatedAt`.
 */
export function mergeDocument<D extends Timestamped>(stored: D | undefined, received: D): D {
  return stored && stored.updatedAt > received.updatedAt ? stored : received;
}

/** Keeps the order of `stored`, and those of its documents that `received` does not have yet. */
export function mergeDocuments<D extends Timestamped>(
  stored: readonly D[],
  received: readonly D[],
  idField: keyof D,
): D[] {
  const documentsById = new Map(stored.map((document) => [document[idField], document]));
  for (const document of received) {
    const id = document[idField];
    documentsById.set(id, mergeDocument(documentsById.get(id), document));
  }
  return [...documentsById.values()];
}
