import { randomUUID } from 'node:crypto';

import type { ReceiptStore } from '@/device/receiptStore';

export class FakeReceiptStore implements ReceiptStore {
  /** The source URI of each stored photo, by id. */
  readonly files = new Map<string, string>();

  save: ReceiptStore['save'] = (uri) => {
    const id = randomUUID();
    this.files.set(id, uri);
    return Promise.resolve({ id, width: 1200, height: 1600 });
  };

  get: ReceiptStore['get'] = (id) => this.files.get(id) ?? null;

  remove: ReceiptStore['remove'] = (id) => {
    this.files.delete(id);
  };
}
