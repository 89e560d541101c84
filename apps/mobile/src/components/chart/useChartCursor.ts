import { SECOND_MS } from '@nightdome/contracts';
import { useEffect, useState } from 'react';

/** Long enough to scroll to another chart and compare it. */
const CURSOR_TIMEOUT_MS = 20 * SECOND_MS;

/** The time that the user selected. It returns to null after a timeout or when `scope` changes. */
export function useChartCursor(scope: string): [number | null, (timeMs: number) => void] {
  const [cursor, setCursor] = useState<{ scope: string; timeMs: number } | null>(null);
  useEffect(() => {
    if (!cursor) return undefined;
    const timer = setTimeout(() => setCursor(null), CURSOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cursor]);
  return [cursor?.scope === scope ? cursor.timeMs : null, (timeMs) => setCursor({ scope, timeMs })];
}
