import { observePath, type PathObservation } from '@nightdome/astronomy';
import { type SatelliteOverview, SECOND_MS, type Site } from '@nightdome/contracts';

const TRAIL_DURATION_MS = 30 * SECOND_MS;

export interface OverheadPosition extends PathObservation {
  satName: string;
  noradId: number;
  mag: number | null;
  isRising: boolean;
  /** Where the object was `TRAIL_DURATION_MS` ago. */
  trailStart: PathObservation;
}

/** The objects of `overview` that are above the horizon of `site` at `nowMs`. */
export function listOverheadPositions(
  overview: SatelliteOverview,
  site: Site,
  nowMs: number,
): OverheadPosition[] {
  const offsetMs = nowMs - Date.parse(overview.at);
  return overview.overhead.flatMap(({ satName, noradId, mag, points }) => {
    const current = observePath(points, offsetMs, site);
    if (!current || current.altitudeDeg < 0) return [];
    const next = observePath(points, offsetMs + SECOND_MS, site) ?? current;
    return {
      ...current,
      satName,
      noradId,
      mag: current.isEclipsed ? null : mag,
      isRising: next.altitudeDeg > current.altitudeDeg,
      trailStart: observePath(points, offsetMs - TRAIL_DURATION_MS, site) ?? current,
    };
  });
}
