import { SECOND_MS } from '@nightdome/contracts';
import { useEffect, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive.ts';

/** The current Unix time, updated every `intervalMs` while the screen is active. */
export function useNowMs(intervalMs: number = 15 * SECOND_MS): number {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isActive) return;
    const updateTime = (): void => {
      setNowMs(Date.now());
      timer = setTimeout(updateTime, intervalMs);
    };
    let timer = setTimeout(updateTime, 0);
    return () => clearTimeout(timer);
  }, [intervalMs, isActive]);
  return nowMs;
}
