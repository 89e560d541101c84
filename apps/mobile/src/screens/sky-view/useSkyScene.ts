import { convertSiteToEcef, getEnuOffsetKm, getVectorLength } from '@nightdome/astronomy';
import { type Camera, DAY_MS, MINUTE_MS, SECOND_MS, type Site } from '@nightdome/contracts';
import { useMemo } from 'react';
import {
  createCelestialScene,
  listMeteors,
  listOverflights,
} from '../../components/sky/scene-objects.ts';
import type { SkyScene } from '../../components/sky/sky-scene.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { usePreference } from '../../hooks/usePreference.ts';
import { useOverflights } from '../satellites/useOverflights.ts';

export const SKY_VIEW_LAYERS = ['constellations', 'overflights', 'meteors', 'grid'] as const;
type SkyViewLayer = (typeof SKY_VIEW_LAYERS)[number];

const DEFAULT_LAYERS: SkyViewLayer[] = ['constellations', 'overflights', 'meteors'];
/** The sky turns 0.06° in this time. */
const CELESTIAL_INTERVAL_MS = 15 * SECOND_MS;
const MAX_METEOR_COUNT = 50;
/** Further from the camera, parallax moves a meteor by more than 3°. */
const MAX_METEOR_BASELINE_KM = 5;

interface SkySceneOptions {
  camera: Camera;
  /** The observer's position. */
  site: Site;
  nowMs: number;
  maxStarMagnitude: number;
}

interface CurrentSky {
  scene: SkyScene;
  /** The time of the stars and planets. */
  celestialTimeMs: number;
  areOverflightsUnavailable: boolean;
}

export function useSkyViewLayers(): [SkyViewLayer[], (layers: SkyViewLayer[]) => void] {
  return usePreference('skyView.layers', DEFAULT_LAYERS);
}

/** The enabled layers at `nowMs`. Only overflights and meteors come from the server. */
export function useSkyScene({
  camera,
  site,
  nowMs,
  maxStarMagnitude,
}: SkySceneOptions): CurrentSky {
  const [layers] = useSkyViewLayers();
  const celestialTimeMs = nowMs - (nowMs % CELESTIAL_INTERVAL_MS);
  const { stars, constellations, bodies } = useMemo(
    () => createCelestialScene(site, celestialTimeMs, maxStarMagnitude),
    [site, celestialTimeMs, maxStarMagnitude],
  );

  const hasOverflights = layers.includes('overflights');
  const {
    data: snapshot,
    isError,
    isPaused,
  } = useOverflights(hasOverflights ? camera.id : undefined);

  const baselineKm = getVectorLength(getEnuOffsetKm(site, convertSiteToEcef(camera)));
  const hasMeteors = layers.includes('meteors') && baselineKm <= MAX_METEOR_BASELINE_KM;
  // The query has no `from`, so that its key is constant and the offline cache can answer it.
  const { data: events } = useApiQuery(
    'listEvents',
    { query: { cameraId: camera.id, type: 'meteor', limit: MAX_METEOR_COUNT } },
    { isEnabled: hasMeteors, pollIntervalMs: MINUTE_MS },
  );
  const meteors = useMemo(
    () =>
      listMeteors(
        events?.items.filter(({ at }) => Date.parse(at) > celestialTimeMs - DAY_MS) ?? [],
      ),
    [events, celestialTimeMs],
  );

  const scene: SkyScene = {
    stars,
    bodies,
    hasCompass: true,
    hasGrid: layers.includes('grid'),
    ...(layers.includes('constellations') && { constellations }),
    ...(hasMeteors && { meteors }),
    ...(hasOverflights &&
      snapshot && {
        overflights: listOverflights(snapshot.overflights, site, nowMs - Date.parse(snapshot.at)),
      }),
  };
  return {
    scene,
    celestialTimeMs,
    areOverflightsUnavailable: hasOverflights && (isError || isPaused),
  };
}
