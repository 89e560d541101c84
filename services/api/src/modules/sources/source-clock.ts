import { SECOND_MS } from '@nightdome/contracts';

/**
 * The clock of a source minus the server's: the smallest offset that the `date` header of a reply
 * allows, given the times of the request. Null without the header, or for a cache's stored reply.
 */
export function measureSourceClockOffsetMs(
  { date, age }: Record<string, unknown>,
  sentAtMs: number,
  receivedAtMs: number,
): number | null {
  const dateMs = Date.parse(String(date));
  if (Number.isNaN(dateMs) || age !== undefined) return null;
  // The header is truncated to whole seconds.
  return Math.min(Math.max(0, dateMs - receivedAtMs), dateMs + SECOND_MS - sentAtMs);
}
