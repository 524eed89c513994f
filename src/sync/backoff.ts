const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns the delay before a retry: 2 s after the first failed attempt, doubling up to 60 s. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

/** A retry timer whose delay grows with each consecutive failure. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  /** Counts a failed attempt, and returns the delay after which `retry` is called. */
  scheduleRetry(retry: () => void): number {
    this.cancelRetry();
    this.attemptCount += 1;
    const delayMs = getRetryDelayMs(this.attemptCount);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, delayMs);
    return delayMs;
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  resetDelay(): void {
    this.attemptCount = 0;
  }
}
