import { useEffect } from 'react';
import { usePlatform } from '../platform/usePlatform.ts';
import { useIsScreenActive } from './useIsScreenActive.ts';

/** Keeps the display on while this screen is active. */
export function useWakeLock(): void {
  const { wakeLock } = usePlatform();
  const isActive = useIsScreenActive();
  useEffect(() => (isActive ? wakeLock.acquire() : undefined), [isActive, wakeLock]);
}
