import type { CollectionName, Revision } from '@/domain/schemas/revisions';

import type { JsonStorage } from './jsonStorage';
import { PAGE_PREFIX } from './storageKeys';

/** Keeps a page of the largest expenses below Android's limit of about 2 MB a value. */
export const PAGE_SIZE = 100;

/** Lists the page keys of every collection of a trip. */
export function listPageKeys(storage: JsonStorage, tripId: string): Promise<string[]> {
  return storage.listKeys(`${PAGE_PREFIX}${tripId}/`);
}

/** The confirmed revisions of one collection, paged so that an append writes a bounded amount. */
export class RevisionPages<C extends CollectionName> {
  private readonly pagesByIndex = new Map<number, readonly Revision<C>[]>();
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: JsonStorage,
    tripId: string,
    collection: C,
  ) {
    this.keyPrefix = `${PAGE_PREFIX}${tripId}/${collection}/`;
  }

  /** An unreadable page counts as empty, so later appends overwrite it. */
  async readRevisions(tripPageKeys: readonly string[]) {
    const keys = tripPageKeys.filter((key) => key.startsWith(this.keyPrefix));
    await Promise.all(
      keys.map(async (key) => {
        const page = await this.storage.readValue<Revision<C>[]>(key);
        const pageIndex = Number(key.slice(this.keyPrefix.length));
        if (Array.isArray(page)) this.pagesByIndex.set(pageIndex, page);
      }),
    );
    return {
      revisions: [...this.pagesByIndex.values()].flatMap((page) => page),
      isComplete: this.pagesByIndex.size === keys.length,
    };
  }

  /** Adds `revisions` to the first pages that hold fewer than PAGE_SIZE. */
  async appendRevisions(revisions: readonly Revision<C>[]): Promise<void> {
    const remainingRevisions = [...revisions];
    const changedPages: [number, Revision<C>[]][] = [];
    for (let pageIndex = 0; remainingRevisions.length > 0; pageIndex++) {
      const page = this.pagesByIndex.get(pageIndex) ?? [];
      const additions = remainingRevisions.splice(0, PAGE_SIZE - page.length);
      if (additions.length > 0) changedPages.push([pageIndex, [...page, ...additions]]);
    }

    await this.storage.writeValues(
      changedPages.map(([pageIndex, page]) => [`${this.keyPrefix}${pageIndex}`, page]),
    );
    for (const [pageIndex, page] of changedPages) this.pagesByIndex.set(pageIndex, page);
  }
}
