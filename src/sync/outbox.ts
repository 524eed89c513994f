import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';

import type { JsonStorage } from '@/storage/jsonStorage';
import { OUTBOX_PREFIX } from '@/storage/storageKeys';

import type { FailureReason, OutboxChange, OutboxOp } from './outboxOp';

interface OutboxContext {
  storage: JsonStorage;
  getNow: () => number;
  onChange: () => void;
}

function getOpKey(op: OutboxOp): string {
  return OUTBOX_PREFIX + op.id;
}

/** The durable queue of local changes, one key per op. `ops` changes only after storage has. */
export class Outbox {
  /** Oldest first. */
  ops: readonly OutboxOp[] = [];
  private readonly mutex = new Mutex();

  constructor(private readonly context: OutboxContext) {}

  async loadOps(): Promise<void> {
    const opsById = await this.context.storage.readValues<OutboxOp>(OUTBOX_PREFIX);
    this.setOps(sortBy([...opsById.values()], 'sequence'));
  }

  /** Queues all of `changes`, or none of them if the write fails. */
  addChanges(changes: readonly OutboxChange[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (changes.length === 0) return;
      const firstSequence = (this.ops.at(-1)?.sequence ?? 0) + 1;
      const addedOps = changes.map((change, index): OutboxOp => ({
        ...change,
        sequence: firstSequence + index,
        createdAt: this.context.getNow(),
        status: 'pending',
        failureReason: null,
      }));
      try {
        await this.writeOps(addedOps);
      } catch (error) {
        await this.context.storage.removeValues(addedOps.map(getOpKey));
        throw error;
      }
      this.setOps([...this.ops, ...addedOps]);
    });
  }

  /** Replaces each queued op with the element of `replacements` that has its id. */
  replaceOps(replacements: readonly OutboxOp[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const replacementsById = new Map(replacements.map((op) => [op.id, op]));
      const nextOps = this.ops.map((op) => replacementsById.get(op.id) ?? op);
      await this.writeOps(nextOps.filter((op) => replacementsById.has(op.id)));
      this.setOps(nextOps);
    });
  }

  failOps(ops: readonly OutboxOp[], failureReason: FailureReason): Promise<void> {
    return this.replaceOps(ops.map((op) => ({ ...op, status: 'failed', failureReason })));
  }

  /** Ignores an op that is no longer queued. */
  removeOps(ops: readonly OutboxOp[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const opIds = new Set(ops.map((op) => op.id));
      const removedOps = this.ops.filter((op) => opIds.has(op.id));
      if (removedOps.length === 0) return;
      await this.context.storage.removeValues(removedOps.map(getOpKey));
      this.setOps(this.ops.filter((op) => !opIds.has(op.id)));
    });
  }

  getTripOps(tripId: string): OutboxOp[] {
    return this.ops.filter((op) => op.tripId === tripId);
  }

  private writeOps(ops: readonly OutboxOp[]): Promise<void> {
    return this.context.storage.writeValues(ops.map((op) => [getOpKey(op), op]));
  }

  private setOps(ops: readonly OutboxOp[]): void {
    this.ops = ops;
    this.context.onChange();
  }
}
