import {
  convertEnuToHorizontal,
  convertEquatorialToVector,
  convertHorizontalToEnu,
  createSkyTransform,
  getCrossProduct,
  METEOR_SHOWERS,
  normalizeVector,
  RADIANS_PER_DEGREE,
  rotateVector,
} from '@nightdome/astronomy';
import { DAY_MS, type HorizontalDirection, MINUTE_MS, type Site } from '@nightdome/contracts';
import { range } from 'd3-array';

/** The Geminids peak on 14 December, and after midnight their radiant is high at every scene. */
const [GEMINIDS] = METEOR_SHOWERS.filter(({ code }) => code === 'GEM');
const RADIANT = convertEquatorialToVector(GEMINIDS.peakRadiant);
const FRAME_COUNT = 24;
const FRAME_SPACING_MS = 6 * MINUTE_MS;

/** The start times of the frames that follow solar midnight in the peak night of `year`. */
export function listShowerFrameTimesMs(site: Site, year: number): number[] {
  const midnightMs = Date.UTC(year, 11, 14) - (site.lon / 360) * DAY_MS;
  const firstIndex = Math.ceil(midnightMs / FRAME_SPACING_MS);
  return range(firstIndex, firstIndex + FRAME_COUNT).map((index) => index * FRAME_SPACING_MS);
}

/** The end of a track of `lengthDeg` that starts at `from` and points away from the radiant. */
export function getShowerTrackEnd(
  site: Site,
  timeMs: number,
  from: HorizontalDirection,
  lengthDeg: number,
): HorizontalDirection {
  const radiantEnu = createSkyTransform(site, timeMs).convertJ2000ToTrueEnu(RADIANT);
  const fromEnu = convertHorizontalToEnu(from);
  const axis = normalizeVector(getCrossProduct(radiantEnu, fromEnu));
  return convertEnuToHorizontal(rotateVector(fromEnu, axis, lengthDeg * RADIANS_PER_DEGREE));
}
