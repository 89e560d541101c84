import type { Clock } from '@nightdome/contracts';
import type { ServerClient } from './server-client.ts';

/**
 * Camera clock minus server clock. The server read its clock at some instant of the round trip, and
 * the smallest offset consistent with that is returned, so a slow link never implies a wrong clock.
 */
export async function measureClockOffsetMs(client: ServerClient, clock: Clock): Promise<number> {
  const sentMs = clock.getTimeMs();
  const serverTimeMs = Date.parse((await client.callRoute('getServerTime')).at);
  const receivedMs = clock.getTimeMs();
  return Math.round(Math.min(Math.max(serverTimeMs, sentMs), receivedMs) - serverTimeMs);
}
