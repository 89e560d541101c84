import type { Clock } from '@nightdome/contracts';

/** A clock that is stopped until a test sets it or calls `resume`. */
export class TestClock implements Clock {
  private baseTimeMs: number;
  private resumedAtMs: number | null = null;

  constructor(timeMs: number) {
    this.baseTimeMs = timeMs;
  }

  getTimeMs() {
    const elapsedMs = this.resumedAtMs === null ? 0 : performance.now() - this.resumedAtMs;
    return this.baseTimeMs + Math.floor(elapsedMs);
  }

  addTime(durationMs: number) {
    this.baseTimeMs += durationMs;
  }

  /** Lets the clock run at real speed. */
  resume() {
    this.resumedAtMs ??= performance.now();
  }
}
