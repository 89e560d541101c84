import type { PixelPoint } from '@nightdome/contracts';
import type { FrameContext } from '../../analysis/frame-context.ts';
import { convertFrameToPlanePx } from '../../luminance/luminance-plane.ts';
import { getAxisOffsets, getCurveLengthPx } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';

/** A thinner crescent has under 2 % of the light of the full Moon. */
const MIN_BRIGHT_MOON_FRACTION = 0.2;
const MIN_SOURCE_RADIUS_DEG = 1;
const MAX_LAMP_ALTITUDE_DEG = 15;
/** Diffraction spikes and blooming begin within this many radii of their source's centre. */
const MAX_SPIKE_START_RADII = 3;
const MAX_SPIKE_LENGTH_RADII = 12;
const MAX_SPIKE_MISS_RADII = 0.4;
const MAX_GLINT_LENGTH_DEG = 5;
const MAX_GLINT_DISTANCE_DEG = 60;
/** Cosine of the angle between a glint and the direction to its source. */
const MAX_GLINT_COSINE = 0.4;

interface GlareSource extends PixelPoint {
  majorRadiusPx: number;
}

export function isMoonBright({ moon }: FrameContext): boolean {
  return (
    moon !== null && moon.altitudeDeg > 0 && moon.illuminatedFraction >= MIN_BRIGHT_MOON_FRACTION
  );
}

/** The Moon and lamps. A round saturated area that can be neither is a fireball's flare. */
function listGlareSources({
  context,
  geometry,
  plane,
  saturatedAreas,
}: StreakScene): GlareSource[] {
  const { moon } = context;
  const minRadiusPx = MIN_SOURCE_RADIUS_DEG * geometry.planePxPerDeg;
  const moonSources = (moon?.pixel ? [moon.pixel] : []).map(({ x, y }) => ({
    x: convertFrameToPlanePx(plane, x),
    y: convertFrameToPlanePx(plane, y),
    majorRadiusPx: minRadiusPx,
  }));
  const isMoonLocated = moon !== null && (moon.pixel !== null || moon.altitudeDeg < 0);
  const areas = saturatedAreas.filter((area) => {
    if (area.isElongated || area.majorRadiusPx < minRadiusPx) return false;
    const isMoon = moonSources.some(
      ({ x, y }) => Math.hypot(x - area.x, y - area.y) < area.majorRadiusPx,
    );
    const altitudeDeg = geometry.getAltitudeDeg(geometry.convertPlaneToFrame(area));
    return isMoon || !isMoonLocated || altitudeDeg < MAX_LAMP_ALTITUDE_DEG;
  });
  return [...moonSources, ...areas];
}

export function isGlareSpike(streak: Streak, scene: StreakScene): boolean {
  const lengthPx = getCurveLengthPx(streak.curve);
  return listGlareSources(scene).some((source) => {
    const { alongPx, acrossPx } = getAxisOffsets(streak.curve, source);
    return (
      acrossPx < MAX_SPIKE_MISS_RADII * source.majorRadiusPx + streak.saturatedWidthPx / 2 &&
      alongPx - lengthPx / 2 < MAX_SPIKE_START_RADII * source.majorRadiusPx &&
      lengthPx < MAX_SPIKE_LENGTH_RADII * Math.max(source.majorRadiusPx, streak.saturatedWidthPx)
    );
  });
}

/** A scratch on the dome glints where it runs along a circle around the source. */
export function isDomeGlint(streak: Streak, scene: StreakScene): boolean {
  if (streak.lengthDeg > MAX_GLINT_LENGTH_DEG) return false;
  if (scene.context.moon !== null && !isMoonBright(scene.context)) return false;
  return listGlareSources(scene).some((source) => {
    const { alongPx, acrossPx } = getAxisOffsets(streak.curve, source);
    const distancePx = Math.hypot(alongPx, acrossPx);
    return (
      distancePx < MAX_GLINT_DISTANCE_DEG * scene.geometry.planePxPerDeg &&
      alongPx < MAX_GLINT_COSINE * distancePx
    );
  });
}
