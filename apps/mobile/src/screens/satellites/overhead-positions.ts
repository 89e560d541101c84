import { observePath, type PathObservation } from '@nightdome/astronomy';
import { type SatelliteOverview, SECOND_MS, type Site } from '@nightdome/contracts';

export interface OverheadPosition extends PathObservation {
  satName: string;
  noradId: number;
  mag: number | null;
  isRising: boolean;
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
    };
  });
}
