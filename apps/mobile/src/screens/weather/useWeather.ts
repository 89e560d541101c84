import { MINUTE_MS, type Weather } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';

export function useWeather(cameraId: string): UseQueryResult<Weather> {
  return useApiQuery('getWeather', { params: { id: cameraId } }, { pollIntervalMs: MINUTE_MS });
}
