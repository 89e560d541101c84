import path from 'node:path';
import { siteSchema, systemClock, type Site } from '@nightdome/contracts';
import { findActiveCamera } from '../../services/api/src/modules/cameras/camera-queries.ts';
import { openEnrollmentFile } from '../../services/camera-agent/src/state/enrollment.ts';
import type { DevContext, DevFakeCamera } from '../dev-context.ts';
import { runInBackground } from '../lifecycle.ts';
import { startSampleReceivers } from '../receivers/sample-receivers.ts';
import type { Scene } from '../scenes/scenes.ts';
import { getSceneWeather } from '../scenes/weather.ts';
import { ensureCamera } from '../seed/cameras.ts';
import { createFisheyeLens, DARK_SITE } from '../simulator/index.ts';
import { startFakeCamera, type FakeCamera } from './fake-camera.ts';
import { createLiveFrameSource } from './frame-sources.ts';
import { createRadioRouter } from './radio-router.ts';
import type { renderSubframe } from './render-subframe.ts';
import { HOME_WIFI } from './simulated-wifi.ts';

const RENDER_MODULE_URL = new URL('render-subframe.ts', import.meta.url);
const SCENE: Scene = {
  name: 'Garden',
  seed: 21,
  site: DARK_SITE,
  lens: createFisheyeLens(640, 640, { azimuthOffsetDeg: 20 }),
  skyBrightness: 21.3,
  climate: { cloudPct: 15, tempC: 6, humidityPct: 78 },
  transport: 'syncApi',
  sharing: { shared: false, publicPage: false, inNetwork: false },
};

interface LiveFakeCamera {
  camera: FakeCamera;
  close(): Promise<unknown>;
}

/** The development server's port can differ from that of its previous run. */
function updateServerUrl(stateDirectory: string, serverUrl: string): void {
  const file = openEnrollmentFile(stateDirectory);
  const enrollment = file.readValue();
  if (enrollment) file.writeValue({ ...enrollment, serverUrl });
}

/** The camera shows the sky of whatever location its owner has entered. */
async function startLiveCamera(dev: DevContext, directoryName: string): Promise<LiveFakeCamera> {
  let camera: FakeCamera | null = null;
  const getSite = (): Site => {
    const row = findActiveCamera(dev.server.context, camera?.agent.getCameraId() ?? '');
    return siteSchema.parse(row ?? SCENE.site);
  };
  const frameSource = createLiveFrameSource(systemClock, (request) => {
    const scene = { ...SCENE, site: getSite() };
    const { tempC, humidityPct } = getSceneWeather(scene, request.startMs);
    if (camera) camera.board.air = { tempC, humidityPct, hasFault: false };
    const input = { scene, ...request };
    return dev.thread.runFunction<typeof renderSubframe>(
      RENDER_MODULE_URL,
      'renderSubframe',
      input,
    );
  });
  const stateDirectory = path.join(dev.dataDirectory, 'fake-cameras', directoryName);
  updateServerUrl(stateDirectory, dev.serverUrl);
  const receivers = await startSampleReceivers(getSite, systemClock);
  camera = await startFakeCamera({
    clock: systemClock,
    stateDirectory,
    frameSource,
    receivers: receivers.environment,
  });
  return { camera, close: () => Promise.all([camera.close(), receivers.close()]) };
}

async function pairWithDemoAccount(dev: DevContext, camera: FakeCamera): Promise<void> {
  if (camera.agent.getCameraId()) return;
  const { deviceId } = camera.label;
  const { name, site } = SCENE;
  const { id } = await ensureCamera(dev, {
    kind: 'own',
    name,
    ...site,
    deviceId,
    inNetwork: false,
  });
  await camera.pairWithServer({ url: dev.serverUrl, context: dev.server.context }, id);
}

/** Starts one camera that is paired with the demo account, and one that waits to be paired. */
export async function startDevFakeCamera(dev: DevContext): Promise<DevFakeCamera> {
  const [demo, spare] = await Promise.all(
    ['demo', 'spare'].map((name) => startLiveCamera(dev, name)),
  );
  // The server answers only after start-up, which waits for this function.
  void runInBackground('Pairing the demo camera', () => pairWithDemoAccount(dev, demo.camera));
  return {
    label: spare.camera.label,
    details: { 'Wi-Fi name': HOME_WIFI.ssid, 'Wi-Fi password': HOME_WIFI.password },
    handler: createRadioRouter([spare.camera, demo.camera]),
    close: async () => void (await Promise.all([demo.close(), spare.close()])),
  };
}
