import {
  getBodyBrightness,
  getBodyDirection,
  getTonightInterval,
  getTwilightTimes,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  type TimeInterval,
  type TwilightTimes,
} from '@nightdome/astronomy';
import { HOUR_MS, MINUTE_MS, type Site } from '@nightdome/contracts';
import { pairs, range } from 'd3-array';

/** True altitude of the Moon's centre when refraction lifts its upper limb to the horizon. */
const MOONRISE_ALTITUDE_DEG = -0.83;
const MOON_SAMPLE_SPACING_MS = 30 * MINUTE_MS;

export interface NightSky {
  night: TimeInterval;
  twilight: TwilightTimes;
  /** Nautical dusk to dawn. */
  deepDarkness: TimeInterval | null;
  moon: { illuminatedPct: number; isWaxing: boolean; visibleIntervals: TimeInterval[] };
}

function listMoonIntervals(site: Site, { startMs, endMs }: TimeInterval): TimeInterval[] {
  const samples = [...range(startMs, endMs, MOON_SAMPLE_SPACING_MS), endMs].map((timeMs) => ({
    timeMs,
    heightDeg: getBodyDirection('Moon', site, timeMs).altitudeDeg - MOONRISE_ALTITUDE_DEG,
  }));
  const intervals = samples[0].heightDeg > 0 ? [{ startMs, endMs }] : [];
  for (const [from, to] of pairs(samples)) {
    if (from.heightDeg > 0 === to.heightDeg > 0) continue;
    const fraction = from.heightDeg / (from.heightDeg - to.heightDeg);
    const crossingMs = Math.round(from.timeMs + fraction * (to.timeMs - from.timeMs));
    if (to.heightDeg > 0) intervals.push({ startMs: crossingMs, endMs });
    else intervals[intervals.length - 1].endMs = crossingMs;
  }
  return intervals;
}

/** Sun and Moon in the night in progress at `nowMs`, or in the coming one after dawn. */
export function getNightSky(site: Site, nowMs: number): NightSky {
  const night = getTonightInterval(site, nowMs);
  const twilight = getTwilightTimes(site, night);
  const midnightMs = (night.startMs + night.endMs) / 2;
  const [fraction, laterFraction] = [midnightMs, midnightMs + HOUR_MS].map(
    (timeMs) => getBodyBrightness('Moon', timeMs).illuminatedFraction,
  );
  return {
    night,
    twilight,
    deepDarkness: getTwilightTimes(site, night, NAUTICAL_TWILIGHT_ALTITUDE_DEG).darkness,
    moon: {
      illuminatedPct: Math.round(100 * fraction),
      isWaxing: laterFraction > fraction,
      visibleIntervals: twilight.darkness ? listMoonIntervals(site, twilight.darkness) : [],
    },
  };
}
