import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import {
  compareRevisions,
  revisionMetadataSchema,
  type Revision,
  type RevisionMetadata,
} from '../schemas/revisions';
import type { RevisionLists } from '../tripData';

export const HISTORY_COLLECTIONS = ['expenses', 'settlements', 'activities', 'days'] as const;
export type HistoryCollection = (typeof HISTORY_COLLECTIONS)[number];

/** One revision, with the revisions of the same record that explain it. */
export type HistoryEntry<C extends HistoryCollection = HistoryCollection> = {
  [Name in C]: {
    collection: Name;
    revision: Revision<Name>;
    /** The revision that the author edited. Undefined for a new record. */
    base: Revision<Name> | undefined;
    /** The newest revision of the record, which is a tombstone if the record is deleted. */
    current: Revision<Name>;
    /** The concurrent revision that overwrote this one with different content. */
    replacedBy: Revision<Name> | undefined;
  };
}[C];

/** A revision tagged with its collection. */
export type RecordVersion<C extends HistoryCollection = HistoryCollection> = {
  [Name in C]: { collection: Name; record: Revision<Name> };
}[C];

const METADATA_KEYS = Object.keys(revisionMetadataSchema.shape);

/** Any two tombstones have equal content. */
export function hasEqualContent(left: RevisionMetadata, right: RevisionMetadata): boolean {
  if (left === right) return true;
  if (left.deleted || right.deleted) return left.deleted === right.deleted;
  return isEqual(omit(left, METADATA_KEYS), omit(right, METADATA_KEYS));
}

export function selectVersion<C extends HistoryCollection>(
  entry: HistoryEntry<C>,
  key: 'revision' | 'current',
): RecordVersion<C> {
  return { collection: entry.collection, record: entry[key] };
}

export function getEntryAction({ revision, base }: HistoryEntry) {
  if (revision.deleted) return 'deleted';
  if (!base) return 'added';
  return base.deleted ? 'restored' : 'edited';
}

export function compareNewestFirst(left: HistoryEntry, right: HistoryEntry): number {
  return compareRevisions(right.revision, left.revision);
}

export function groupByRecord<R extends { id: string }>(revisions: readonly R[]): R[][] {
  const groupsByRecordId = new Map<string, R[]>();
  for (const revision of revisions) {
    const group = groupsByRecordId.get(revision.id);
    if (group) group.push(revision);
    else groupsByRecordId.set(revision.id, [revision]);
  }
  return Array.from(groupsByRecordId.values());
}

/** Returns the entries of `recordRevisions`, which all belong to one record, newest first. */
export function buildEntries<C extends HistoryCollection>(
  collection: C,
  recordRevisions: readonly Revision<C>[],
): HistoryEntry<C>[] {
  const revisions = [...recordRevisions].sort((left, right) => compareRevisions(right, left));
  const current = revisions[0];
  if (!current) return [];
  const revisionsById = new Map(revisions.map((revision) => [revision.revisionId, revision]));

  // Following `base` from `current` visits every revision that was kept. The rest were overwritten.
  let oldestKept = current;
  let nextKept: Revision<C> | undefined = current;

  return revisions.map((revision, index): HistoryEntry<C> => {
    // A base is missing if its op failed or its document is invalid.
    const base =
      revision.baseRevisionId === null
        ? undefined
        : (revisionsById.get(revision.baseRevisionId) ?? revisions[index + 1]);
    if (revision === nextKept) {
      oldestKept = revision;
      nextKept = base;
    }
    const isKept = hasEqualContent(revision, oldestKept) || hasEqualContent(revision, current);
    return { collection, revision, base, current, replacedBy: isKept ? undefined : oldestKept };
  });
}

/** Returns the history of one record, newest first. */
export function listRecordHistory<C extends HistoryCollection>(
  revisions: RevisionLists,
  collection: C,
  recordId: string,
): HistoryEntry<C>[] {
  const recordRevisions = revisions[collection].filter((revision) => revision.id === recordId);
  return buildEntries(collection, recordRevisions);
}
