import { type CloudGrid, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { type CloudSnapshot, UNKNOWN_CLOUD } from './cloud-plane.ts';

/** Wind and cloud shapes stay similar for about this long. */
export const CLOUD_HISTORY_MS = 12 * MINUTE_MS;
/** In a shorter time, typical cloud moves by less than a grid cell. */
const MIN_SPACING_MS = 25 * SECOND_MS;

/** Recent cloud grids of one orientation, in time order. */
export interface CloudHistory {
  isOriented: boolean;
  snapshots: CloudSnapshot[];
}

/** Returns `history` itself if `timeMs` precedes its newest snapshot or follows it too closely. */
export function extendCloudHistory(
  history: CloudHistory | undefined,
  { isOriented, cells }: CloudGrid,
  timeMs: number,
): CloudHistory {
  if (history?.snapshots.some((snapshot) => timeMs - snapshot.timeMs < MIN_SPACING_MS))
    return history;
  const comparable = history?.isOriented === isOriented ? history.snapshots : [];
  return {
    isOriented,
    snapshots: [
      ...comparable.filter((snapshot) => timeMs - snapshot.timeMs <= CLOUD_HISTORY_MS),
      { timeMs, cells: new Int8Array(cells.map((cloudPct) => cloudPct ?? UNKNOWN_CLOUD)) },
    ],
  };
}
