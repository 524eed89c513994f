import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';

import type { RevisionDocument } from '@/api/backend';
import type { CollectionName, Revision } from '@/domain/schemas/revisions';
import type { JsonStorage } from '@/storage/jsonStorage';
import { RevisionPages } from '@/storage/revisionPages';

import type { OutboxOp } from './outboxOp';
import { parseRevision } from './parseRevision';
import { RevisionSet } from './revisionSet';

/** One collection of one trip: its confirmed revisions and those that are still in the outbox. */
export class CollectionReplica<C extends CollectionName> {
  readonly revisionSet = new RevisionSet<Revision<C>>();
  private readonly pages: RevisionPages<C>;
  private readonly confirmedIds = new Set<string>();
  private pendingRevisions: readonly Revision<C>[] = [];

  constructor(
    storage: JsonStorage,
    tripId: string,
    private readonly collection: C,
  ) {
    this.pages = new RevisionPages(storage, tripId, collection);
  }

  async loadPages(tripPageKeys: readonly string[]): Promise<{ isComplete: boolean }> {
    const { revisions, isComplete } = await this.pages.readRevisions(tripPageKeys);
    this.addConfirmedRevisions(revisions);
    return { isComplete };
  }

  setPendingOps(ops: readonly OutboxOp[]): void {
    const revisions = this.getRevisions(ops);
    for (const revision of differenceBy(this.pendingRevisions, revisions, 'revisionId')) {
      if (!this.confirmedIds.has(revision.revisionId)) this.revisionSet.removeRevision(revision);
    }
    for (const revision of revisions) this.revisionSet.addRevision(revision);
    this.pendingRevisions = revisions;
  }

  /** Stores the revisions of those `ops` that belong to this collection. */
  confirmOps(ops: readonly OutboxOp[]): Promise<void> {
    return this.storeRevisions(this.selectUnconfirmed(this.getRevisions(ops)));
  }

  /** Stores the valid documents and skips the others. */
  storeDocuments(documents: readonly RevisionDocument[]): Promise<void> {
    const revisions = this.selectUnconfirmed(documents).map((document) =>
      parseRevision(this.collection, document),
    );
    return this.storeRevisions(compact(revisions));
  }

  private getRevisions(ops: readonly OutboxOp[]): Revision<C>[] {
    return ops.filter((op) => op.entity === this.collection).map((op) => op.payload as Revision<C>);
  }

  private selectUnconfirmed<T extends { revisionId: string }>(items: readonly T[]): T[] {
    return uniqBy(items, 'revisionId').filter((item) => !this.confirmedIds.has(item.revisionId));
  }

  private async storeRevisions(revisions: readonly Revision<C>[]): Promise<void> {
    await this.pages.appendRevisions(revisions);
    this.addConfirmedRevisions(revisions);
  }

  private addConfirmedRevisions(revisions: readonly Revision<C>[]): void {
    for (const revision of revisions) {
      this.confirmedIds.add(revision.revisionId);
      this.revisionSet.addRevision(revision);
    }
  }
}
