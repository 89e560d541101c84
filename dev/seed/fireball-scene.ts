import { MINUTE_MS, SECOND_MS, type Site } from '@nightdome/contracts';
import type { ServerContext } from '../../services/api/src/context.ts';
import type { CameraRow } from '../../services/api/src/modules/cameras/tables.ts';
import { startFakeCamera } from '../fake-camera/fake-camera.ts';
import {
  createFireball,
  createFisheyeLens,
  createSkySimulator,
  type SkyAppearance,
  type SkySimulator,
} from '../simulator/index.ts';

/** A slow fireball over the Alps that ends low enough for a fall area. */
export const FIREBALL_PATH = {
  start: { lat: 46.6, lon: 12.3, heightKm: 86 },
  end: { lat: 46.33, lon: 12.98, heightKm: 25 },
  speedKmS: 14,
};

export const FIREBALL_SITES = [
  { name: 'Lienz', lat: 46.829, lon: 12.769, elevationM: 673 },
  { name: 'Belluno', lat: 46.142, lon: 12.217, elevationM: 390 },
  { name: 'Villach', lat: 46.611, lon: 13.856, elevationM: 501 },
];

const CALIBRATION_EXPOSURE_MS = 30 * SECOND_MS;
/** Subframes start before the fireball, and out of step with it. */
const LEAD_TIME_MS = 1400;

export interface FireballCaptureOptions {
  startMs: number;
  frameSizePx: number;
  exposureMs: number;
  appearance?: SkyAppearance;
}

/** A clear sky, through a lens whose mounting differs from site to site. */
export function createSiteSimulator(
  site: Site,
  frameSizePx: number,
  appearance?: SkyAppearance,
): SkySimulator {
  const seed = Math.round(site.elevationM);
  const mounting = { azimuthOffsetDeg: seed % 360, tiltEastDeg: Math.sin(seed) };
  return createSkySimulator({
    site,
    seed,
    appearance,
    hasMoon: false,
    lens: createFisheyeLens(frameSizePx, frameSizePx, mounting),
  });
}

/** Pairs a fake camera as `row`. It calibrates on the stars, films the fireball and uploads. */
export async function captureFireball(
  server: { url: string; context: ServerContext },
  row: CameraRow,
  { startMs, frameSizePx, exposureMs, appearance }: FireballCaptureOptions,
): Promise<void> {
  const simulator = createSiteSimulator(row, frameSizePx, appearance);
  const fireball = createFireball({ ...FIREBALL_PATH, startMs });
  const camera = await startFakeCamera({ clock: server.context.clock });
  try {
    await camera.pairWithServer(server, row.id);
    await camera.captureScene(simulator, {
      startMs: startMs - LEAD_TIME_MS - MINUTE_MS,
      durationMs: MINUTE_MS,
      exposureMs: CALIBRATION_EXPOSURE_MS,
    });
    await camera.captureScene(simulator, {
      startMs: startMs - LEAD_TIME_MS,
      durationMs: fireball.endMs - startMs + 2 * LEAD_TIME_MS,
      exposureMs,
      transients: [fireball],
    });
    await camera.flushUploads();
  } finally {
    await camera.close();
  }
}
