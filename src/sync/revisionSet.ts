import { compareRevisions, type RevisionMetadata } from '@/domain/schemas/revisions';

/** Merges revisions by last write wins. The result does not depend on the order of arrival. */
export class RevisionSet<R extends RevisionMetadata & { id: string }> {
  private readonly revisionsById = new Map<string, R>();
  private readonly currentByRecordId = new Map<string, R>();
  private cachedRevisions: readonly R[] | null = null;
  private cachedRecords: readonly R[] | null = null;

  get revisions(): readonly R[] {
    this.cachedRevisions ??= Array.from(this.revisionsById.values());
    return this.cachedRevisions;
  }

  /** The current revision of every record that is not deleted. */
  get records(): readonly R[] {
    this.cachedRecords ??= Array.from(this.currentByRecordId.values()).filter(
      (revision) => !revision.deleted,
    );
    return this.cachedRecords;
  }

  /** The result is a tombstone if the record is deleted. */
  findCurrentRevision(recordId: string): R | undefined {
    return this.currentByRecordId.get(recordId);
  }

  /** Ignores a revision whose `revisionId` is already in the set. */
  addRevision(revision: R): void {
    if (this.revisionsById.has(revision.revisionId)) return;
    this.revisionsById.set(revision.revisionId, revision);
    this.cachedRevisions = null;
    this.promoteIfNewest(revision);
  }

  removeRevision({ id, revisionId }: R): void {
    this.revisionsById.delete(revisionId);
    this.currentByRecordId.delete(id);
    this.cachedRevisions = null;
    this.cachedRecords = null;
    for (const revision of this.revisionsById.values()) {
      if (revision.id === id) this.promoteIfNewest(revision);
    }
  }

  private promoteIfNewest(revision: R): void {
    const current = this.currentByRecordId.get(revision.id);
    if (current && compareRevisions(current, revision) > 0) return;
    this.currentByRecordId.set(revision.id, revision);
    this.cachedRecords = null;
  }
}
