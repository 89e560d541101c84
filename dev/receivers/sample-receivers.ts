import {
  addVectors,
  applyMatrix,
  convertEcefToGeodetic,
  convertSiteToEcef,
  getEnuAxes,
  RADIANS_PER_DEGREE,
  rotateVector,
  transposeMatrix,
} from '@nightdome/astronomy';
import { type Clock, SECOND_MS, type Site } from '@nightdome/contracts';
import { startHttpListener } from '../http-listener.ts';

const AIRWAY_LENGTH_KM = 140;
const AIRCRAFT_SPEED_KM_S = 0.23;
const AIRWAYS = [
  { headingDeg: 110, sideOffsetKm: 6, heightFt: 36_000, phase: 0 },
  { headingDeg: 285, sideOffsetKm: 14, heightFt: 33_000, phase: 0.35 },
  { headingDeg: 20, sideOffsetKm: -9, heightFt: 39_000, phase: 0.7 },
];
const BALLOON_FLIGHT_S = 5400;

/** The point `alongKm` in the direction `headingDeg` from `site`, and `sideKm` to the right. */
function offsetSite(
  site: Site,
  headingDeg: number,
  alongKm: number,
  sideKm: number,
): { lat: number; lon: number } {
  const offsetEnuKm = rotateVector(
    [sideKm, alongKm, 0],
    [0, 0, -1],
    headingDeg * RADIANS_PER_DEGREE,
  );
  const offsetEcefKm = applyMatrix(transposeMatrix(getEnuAxes(site)), offsetEnuKm);
  const { lat, lon } = convertEcefToGeodetic(addVectors(convertSiteToEcef(site), offsetEcefKm));
  return { lat, lon };
}

/** An `aircraft.json` with one invented flight on each of three airways near `site`. */
export function createAircraftFeed(site: Site, timeMs: number): object {
  const now = timeMs / SECOND_MS;
  const aircraft = AIRWAYS.map(({ headingDeg, sideOffsetKm, heightFt, phase }, airwayIndex) => {
    const flightProgress = (now * AIRCRAFT_SPEED_KM_S) / AIRWAY_LENGTH_KM + phase;
    const flightNumber = 100 * (airwayIndex + 1) + (Math.floor(flightProgress) % 100);
    const alongKm = ((flightProgress % 1) - 0.5) * AIRWAY_LENGTH_KM;
    return {
      hex: `~000${flightNumber}`,
      flight: `DEMO${flightNumber} `,
      ...offsetSite(site, headingDeg, alongKm, sideOffsetKm),
      alt_baro: heightFt - 400,
      alt_geom: heightFt,
      seen_pos: 0,
    };
  });
  return { now, aircraft };
}

/** A telemetry archive with one invented radiosonde that rises while it drifts past `site`. */
export function createRadiosondeFeed(site: Site, timeMs: number): object {
  const timestamp = timeMs / SECOND_MS;
  const flightProgress = timestamp / BALLOON_FLIGHT_S;
  const fraction = flightProgress % 1;
  const id = `DEMO${Math.floor(flightProgress) % 1000}`;
  const position = offsetSite(site, 80, -15 + 55 * fraction, -8);
  const telemetry = { id, type: 'RS41', ...position, alt: 6000 + 27_000 * fraction };
  return { [id]: { timestamp, latest_telem: telemetry, path: [] } };
}

export interface SampleReceivers {
  /** The agent's receiver variables. */
  environment: { AIRCRAFT_FEED: string; RADIOSONDE_URL: string };
  close(): Promise<void>;
}

/** Serves stand-ins for readsb and radiosonde_auto_rx on a free loopback port. */
export async function startSampleReceivers(
  getSite: () => Site,
  clock: Clock,
): Promise<SampleReceivers> {
  const { url, close } = await startHttpListener((request, response) => {
    const createFeed =
      request.url === '/get_telemetry_archive' ? createRadiosondeFeed : createAircraftFeed;
    response.end(JSON.stringify(createFeed(getSite(), clock.getTimeMs())));
  });
  return {
    environment: { AIRCRAFT_FEED: `${url}/data/aircraft.json`, RADIOSONDE_URL: url },
    close,
  };
}
