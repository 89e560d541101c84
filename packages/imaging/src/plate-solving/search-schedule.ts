import { MINUTE_MS, SECOND_MS } from '@nightdome/contracts';

const FIRST_DELAY_MS = 20 * SECOND_MS;
const MAX_DELAY_MS = 45 * MINUTE_MS;
const DELAY_GROWTH = 3;
/** This many more sources than any failed search had mean that the sky is clearing. */
const CLEARING_FACTOR = 1.3;
const CLEARING_SOURCE_COUNT = 8;

/** The blind searches that failed since the last good frame. */
export interface FailedSearches {
  count: number;
  lastAtMs: number;
  maxSourceCount: number;
}

/** Backs off exponentially, because an overcast camera fails all night. */
export function isSearchDue(
  failures: FailedSearches | null,
  timeMs: number,
  sourceCount: number,
): boolean {
  if (!failures) return true;
  const delayMs = Math.min(
    FIRST_DELAY_MS * (DELAY_GROWTH ** (failures.count - 1) - 1),
    MAX_DELAY_MS,
  );
  return (
    Math.abs(timeMs - failures.lastAtMs) >= delayMs ||
    sourceCount > CLEARING_FACTOR * failures.maxSourceCount + CLEARING_SOURCE_COUNT
  );
}

export function addFailedSearch(
  failures: FailedSearches | null,
  timeMs: number,
  sourceCount: number,
): FailedSearches {
  // The maximum decays, so that one frame full of raindrops does not hide a later clearing.
  const maxSourceCount = Math.max(sourceCount, (failures?.maxSourceCount ?? 0) / 2);
  return { count: (failures?.count ?? 0) + 1, lastAtMs: timeMs, maxSourceCount };
}
