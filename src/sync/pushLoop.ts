import { Mutex } from 'async-mutex';

import { Backoff } from './backoff';
import { MAX_BATCH_SIZE, selectNextBatch } from './batches';
import { ignoreActionError } from './failures';
import { pushBatch } from './pushBatch';
import type { SyncContext } from './syncContext';

/** Pushes the outbox in order, one request at a time, and backs off after a transient failure. */
export class PushLoop {
  /** When the next attempt starts, or null if the loop is not backing off. */
  nextRetryAt: number | null = null;

  private readonly backoff = new Backoff();
  private readonly mutex = new Mutex();
  private isEnabled = false;
  /** Halves after a failure, so that a slow connection gets a batch through within the timeout. */
  private batchSize = MAX_BATCH_SIZE;

  constructor(
    private readonly context: SyncContext,
    private readonly onRetryChange: () => void,
  ) {}

  /** A change also resets the backoff, because earlier failures were on another connection. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.batchSize = MAX_BATCH_SIZE;
    this.backoff.resetDelay();
    void this.pushNow();
  }

  /** Pushes the pending ops unless the loop is backing off. Ends a backoff that has no ops left. */
  handleOutboxChange(): void {
    if (selectNextBatch(this.context.account.outbox.ops, 1)) {
      void this.drainOutbox();
    } else {
      this.backoff.resetDelay();
      this.cancelRetry();
    }
  }

  /** Skips the backoff delay. Resolves when no op can be pushed or an attempt has failed. */
  pushNow(): Promise<void> {
    this.cancelRetry();
    return this.drainOutbox();
  }

  private drainOutbox(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (let batch = this.selectBatch(); batch; batch = this.selectBatch()) {
        try {
          await pushBatch(this.context, batch);
          this.backoff.resetDelay();
          this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_SIZE);
        } catch (error) {
          ignoreActionError(error);
          this.batchSize = Math.ceil(this.batchSize / 2);
          if (this.selectBatch()) this.scheduleRetry();
        }
      }
    });
  }

  private selectBatch() {
    if (!this.isEnabled || this.backoff.isWaiting) return undefined;
    return selectNextBatch(this.context.account.outbox.ops, this.batchSize);
  }

  private scheduleRetry(): void {
    const delayMs = this.backoff.scheduleRetry(() => void this.pushNow());
    this.nextRetryAt = this.context.getNow() + delayMs;
    this.onRetryChange();
  }

  private cancelRetry(): void {
    if (this.nextRetryAt === null) return;
    this.backoff.cancelRetry();
    this.nextRetryAt = null;
    this.onRetryChange();
  }
}
