import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  getBodyBrightness,
  getBodyDirection,
  getSunAltitudeDeg,
} from '@nightdome/astronomy';
import { sort } from 'd3-array';
import { type Scene, SCENES } from './scenes.ts';
import { getSceneWeather } from './weather.ts';

/** Weights of twilight and of a full Moon, in the percentage of cloud that hides as many stars. */
const TWILIGHT_PENALTY_PER_DEG = 30;
const FULL_MOON_PENALTY = 40;

function getVisibilityPenalty(scene: Scene, timeMs: number): number {
  const twilightDeg = getSunAltitudeDeg(scene.site, timeMs) - ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG;
  const isMoonUp = getBodyDirection('Moon', scene.site, timeMs).altitudeDeg > 0;
  return (
    TWILIGHT_PENALTY_PER_DEG * Math.max(0, twilightDeg) +
    (isMoonUp ? FULL_MOON_PENALTY * getBodyBrightness('Moon', timeMs).illuminatedFraction : 0) +
    getSceneWeather(scene, timeMs).cloudPct
  );
}

/** All scenes, beginning with the darkest and clearest sky at `timeMs`. */
export function sortScenesByVisibility(timeMs: number): Scene[] {
  return sort(SCENES, (scene) => getVisibilityPenalty(scene, timeMs));
}
