import { createSkyTransform, type TimeInterval } from '@nightdome/astronomy';
import { createSkySamples, type DirectionSet, type SkySamples } from '../direction-set.ts';
import { createRandom } from '../random.ts';
import type { SkySettings, Transient } from '../types.ts';
import { addAurora } from './aurora.ts';
import { addNightGlow, addScatteredLight, addSunlight } from './clear-sky.ts';
import { applyCloud } from './cloud.ts';
import { addFlash } from './flash.ts';
import { getIllumination, type Illuminant } from './illumination.ts';
import { addMilkyWay } from './milky-way.ts';

/** A layer below this fraction of the sky's radiance is invisible and is skipped. */
const MIN_LAYER_CONTRAST = 0.002;

/** Evaluates everything except point sources, from the farthest layer to the nearest. */
export function sampleDiffuseSky(
  settings: SkySettings,
  directions: DirectionSet,
  exposure: TimeInterval,
  transients: readonly Transient[],
  transientIlluminants: readonly Illuminant[] = [],
): SkySamples {
  const timeMs = (exposure.startMs + exposure.endMs) / 2;
  const samples = createSkySamples(directions.count);
  const light = getIllumination(settings, timeMs);
  const minRadiance =
    MIN_LAYER_CONTRAST * (light.naturalRadiance + light.townRadiance + light.sunRadiance);
  const illuminants = [...light.illuminants, ...transientIlluminants].filter(
    ({ radiance }) => radiance > minRadiance,
  );

  const townAzimuthRad = 2 * Math.PI * createRandom(settings.seed, 'town')();
  addNightGlow(samples, directions, light, settings.appearance, townAzimuthRad);
  if (settings.hasMilkyWay && light.naturalRadiance > minRadiance) {
    addMilkyWay(
      samples,
      directions,
      createSkyTransform(settings.site, timeMs),
      settings.appearance,
    );
  }
  for (const transient of transients) {
    if (transient.kind !== 'aurora') continue;
    addAurora(samples, directions, transient, settings.site.lat, timeMs);
  }
  if (light.sunRadiance > minRadiance) addSunlight(samples, directions, light);
  for (const illuminant of illuminants) addScatteredLight(samples, directions, illuminant);
  applyCloud(samples, directions, { ...light, illuminants }, settings, timeMs);
  for (const transient of transients) {
    if (transient.kind === 'flash') addFlash(samples, directions, transient, exposure);
  }
  return samples;
}
