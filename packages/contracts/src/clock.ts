/** Source of wall-clock time. Entry points hand one in, so that tests can control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };
