import { clampValue } from '@nightdome/astronomy';
import { type Nowcast, NOWCAST_STEP_MS } from './forecast-cloud.ts';

/** Interpolates linearly, and holds the first and last values outside the nowcast's hour. */
function getChangePct({ timeMs, changesPct }: Nowcast, targetMs: number): number {
  const position = clampValue((targetMs - timeMs) / NOWCAST_STEP_MS, 0, changesPct.length - 1);
  const [fromPct, toPct] = [changesPct[Math.floor(position)], changesPct[Math.ceil(position)]];
  return fromPct + (toPct - fromPct) * (position % 1);
}

/** Cloud cover at `targetMs`, from a `measurement` that may be newer than `nowcast`. */
export function applyNowcast(
  nowcast: Nowcast | null,
  measurement: { timeMs: number; cloudPct: number },
  targetMs: number,
): number {
  if (!nowcast) return measurement.cloudPct;
  const changePct = getChangePct(nowcast, targetMs) - getChangePct(nowcast, measurement.timeMs);
  return clampValue(measurement.cloudPct + changePct, 0, 100);
}
