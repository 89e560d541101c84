import { SECOND_MS } from '@nightdome/contracts';
import { loadSatelliteSources } from '../seed/satellites.ts';
import {
  createSkySimulator,
  type Exposure,
  type MovingSource,
  type SkySimulator,
  VIVID_APPEARANCE,
} from '../simulator/index.ts';
import { listSceneEvents } from './events.ts';
import type { Scene } from './scenes.ts';
import { getSceneWeather } from './weather.ts';

const MAX_EXPOSURE_MS = 25 * SECOND_MS;
/** At their real magnitudes, few satellites leave a visible trail in frames this small. */
const SATELLITE_BRIGHTENING_MAG = 2.5;
/** Closer to a real camera than the simulator's default. */
const NOISE_SCALE = 3;

export interface SceneFrameRequest {
  scene: Scene;
  startMs: number;
  elementsDirectory: string;
}

const simulatorsBySceneName = new Map<string, SkySimulator>();

function brightenSatellite(satellite: MovingSource): MovingSource {
  return {
    ...satellite,
    getMagnitude: (timeMs, site) =>
      satellite.getMagnitude(timeMs, site) - SATELLITE_BRIGHTENING_MAG,
  };
}

export function createSceneSimulator(
  scene: Scene,
  satellites: readonly MovingSource[] = [],
): SkySimulator {
  const { site, lens, seed, skyBrightness } = scene;
  return createSkySimulator({
    site,
    lens,
    seed,
    skyBrightness,
    appearance: VIVID_APPEARANCE,
    noiseScale: NOISE_SCALE,
    cloud: {
      coverPct: (timeMs) => getSceneWeather(scene, timeMs).cloudPct,
      windEastMS: 5 * Math.cos(seed),
      windNorthMS: 5 * Math.sin(seed),
      heightKm: 3,
    },
    transients: (interval) => [
      ...listSceneEvents(scene, interval),
      ...satellites
        .filter((satellite) => satellite.getTrueEnu(interval.startMs, site)[2] > 0)
        .map(brightenSatellite),
    ],
  });
}

/** Runs on the background thread. */
export async function renderSceneFrame({
  scene,
  startMs,
  elementsDirectory,
}: SceneFrameRequest): Promise<Exposure & { jpeg: Uint8Array }> {
  const simulator =
    simulatorsBySceneName.get(scene.name) ??
    createSceneSimulator(scene, loadSatelliteSources(elementsDirectory));
  simulatorsBySceneName.set(scene.name, simulator);
  const exposure = simulator.getExposure(startMs, MAX_EXPOSURE_MS);
  return { ...exposure, jpeg: await simulator.renderJpeg({ startMs, ...exposure }) };
}
