import { type SatelliteOverview, SECOND_MS } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';

/** A reply's paths last for four such intervals, so one failed request does not stop the motion. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useSatelliteOverview(
  cameraId: string,
  pollIntervalMs = POLL_INTERVAL_MS,
): UseQueryResult<SatelliteOverview> {
  return useApiQuery('getSatellites', { params: { id: cameraId } }, { pollIntervalMs });
}
