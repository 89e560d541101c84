import {
  createSunEphemeris,
  getReportedMagnitude,
  observeSatellites,
  sampleOrbitPath,
  type Satellite,
} from '@nightdome/astronomy';
import {
  OVERFLIGHT_FORECAST_MS,
  OVERFLIGHT_HISTORY_MS,
  type SatelliteOverview,
  type Site,
} from '@nightdome/contracts';

/** A little beyond the naked-eye limit, so that an object is listed while it is still rising. */
const MAX_OVERHEAD_MAG = 7.5;
const MAX_OVERHEAD_COUNT = 24;
/** Ranks an eclipsed object behind the sunlit ones, unless it is as large as a space station. */
const ECLIPSE_PENALTY_MAG = 5;

/** The brightest objects above the horizon at `timeMs`, with their paths around that time. */
export function listOverheadSatellites(
  satellites: readonly Satellite[],
  site: Site,
  timeMs: number,
): Pick<SatelliteOverview, 'aboveHorizonCount' | 'overhead'> {
  const observations = observeSatellites(satellites, site, timeMs);
  const sampling = {
    interval: { startMs: timeMs - OVERFLIGHT_HISTORY_MS, endMs: timeMs + OVERFLIGHT_FORECAST_MS },
    originMs: timeMs,
    getSunEcef: createSunEphemeris(),
  };
  const overhead = observations
    .filter(({ estimatedMag }) => estimatedMag <= MAX_OVERHEAD_MAG)
    .map((observation) => ({
      ...observation,
      rank: observation.estimatedMag + (observation.isEclipsed ? ECLIPSE_PENALTY_MAG : 0),
    }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_OVERHEAD_COUNT)
    .sort((a, b) => Number(a.isEclipsed) - Number(b.isEclipsed))
    .map(({ satellite, azimuthDeg, altitudeDeg, isEclipsed, estimatedMag }) => ({
      satName: satellite.name,
      noradId: satellite.noradId,
      azimuthDeg,
      elevationDeg: altitudeDeg,
      isEclipsed,
      mag: isEclipsed ? null : getReportedMagnitude(satellite, estimatedMag),
      points: sampleOrbitPath(satellite.orbit, sampling),
    }));
  return { aboveHorizonCount: observations.length, overhead };
}
