/** Runs with `Date.now()`, and so with Jest's fake timers, at an adjustable offset. */
export class FakeClock {
  private offsetMs = 0;

  getNow(): number {
    return Date.now() + this.offsetMs;
  }

  setNow(instant: number): void {
    this.offsetMs = instant - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
