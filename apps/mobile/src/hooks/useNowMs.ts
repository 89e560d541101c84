import { SECOND_MS } from '@nightdome/contracts';
import { useEffect, useRef, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive.ts';

/** The current Unix time, updated every `intervalMs` while the screen is active. */
export function useNowMs(intervalMs: number = 15 * SECOND_MS): number {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);
  const updatedAtMs = useRef(nowMs);
  useEffect(() => {
    if (!isActive) return;
    const updateTime = (): void => {
      updatedAtMs.current = Date.now();
      setNowMs(updatedAtMs.current);
      timer = setTimeout(updateTime, intervalMs);
    };
    // Resuming with the remaining interval spares a render on each mount and tab change.
    const elapsedMs = Math.abs(Date.now() - updatedAtMs.current);
    let timer = setTimeout(updateTime, Math.max(0, intervalMs - elapsedMs));
    return () => clearTimeout(timer);
  }, [intervalMs, isActive]);
  return nowMs;
}
