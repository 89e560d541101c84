import { type CameraSettings, SECOND_MS } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const ACKNOWLEDGEMENT_POLL_INTERVAL_MS = SECOND_MS;

export function isWaitingForCamera(settings: CameraSettings | undefined): boolean {
  return settings !== undefined && settings.acknowledgedVersion < settings.version;
}

/** Polls faster while a camera that `isOnline` has not acknowledged the last save. */
export function useCameraSettings(id: string, isOnline: boolean): UseQueryResult<CameraSettings> {
  const input = { params: { id } };
  const query = useApiQuery('getCameraSettings', input, { pollIntervalMs: POLL_INTERVAL_MS });
  useApiQuery('getCameraSettings', input, {
    isEnabled: isOnline && isWaitingForCamera(query.data),
    pollIntervalMs: ACKNOWLEDGEMENT_POLL_INTERVAL_MS,
  });
  return query;
}
