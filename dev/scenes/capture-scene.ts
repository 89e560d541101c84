import {
  ingestImage,
  type IngestResult,
} from '../../services/api/src/modules/images/ingest-image.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { getElementsDirectory } from '../local-server.ts';
import type { Exposure } from '../simulator/index.ts';
import type { renderSceneFrame } from './render-scene.ts';
import type { Scene } from './scenes.ts';
import { getSceneWeather, type SceneWeather } from './weather.ts';

const RENDER_MODULE_URL = new URL('render-scene.ts', import.meta.url);

export interface SceneFrame extends Exposure, SceneWeather {
  bytes: Buffer;
  startMs: number;
}

/** Renders the frame of `scene` that starts at `startMs`, without blocking the main thread. */
export async function captureSceneFrame(
  { thread, dataDirectory }: DevContext,
  scene: Scene,
  startMs: number,
): Promise<SceneFrame> {
  const { jpeg, ...exposure } = await thread.runFunction<typeof renderSceneFrame>(
    RENDER_MODULE_URL,
    'renderSceneFrame',
    { scene, startMs, elementsDirectory: getElementsDirectory(dataDirectory) },
  );
  return { bytes: Buffer.from(jpeg), startMs, ...exposure, ...getSceneWeather(scene, startMs) };
}

/** Renders a past frame and ingests it as an archive image. A repeated call adds nothing. */
export async function ingestSceneFrame(
  dev: DevContext,
  { scene, row }: SeededCamera,
  startMs: number,
): Promise<IngestResult> {
  const { bytes, exposureMs, gain, tempC, humidityPct } = await captureSceneFrame(
    dev,
    scene,
    startMs,
  );
  return ingestImage(dev.server.context, row, {
    bytes,
    senderKey: `scene-${startMs}`,
    takenAtMs: startMs,
    timeSource: 'fileName',
    window: { startMs, endMs: startMs + exposureMs },
    exposureMs,
    gain,
    sensorValues: { tempC, humidityPct, meterSkyBrightness: null },
    isArchive: true,
  });
}
