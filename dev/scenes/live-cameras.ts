import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { NewCamera } from '@nightdome/contracts';
import {
  findActiveCamera,
  updateCameraRow,
} from '../../services/api/src/modules/cameras/camera-queries.ts';
import { imageSources } from '../../services/api/src/modules/sources/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { ensureCamera } from '../seed/cameras.ts';
import { createSyncApiClient } from '../stand-ins/sync-api-client.ts';
import { startTypeACamera } from '../stand-ins/type-a-camera.ts';
import { startTypeBCamera } from '../stand-ins/type-b-camera.ts';
import { captureSceneFrame, type SceneFrame } from './capture-scene.ts';
import { FRAME_INTERVAL_MS, type Scene } from './scenes.ts';

/** A seeded camera with the stand-in that delivers its frames. */
export interface LiveCamera extends SeededCamera {
  /** The URL that the server polls; null for a camera that pushes. */
  sourceUrl: string | null;
  publishFrame(frame: SceneFrame): void | Promise<void>;
  close?(): Promise<void>;
}

function getCredentials({ server }: DevContext, scene: Scene): { apiUser: string; apiKey: string } {
  return {
    apiUser: 'allsky',
    apiKey: hash('sha256', server.context.config.secretKey + scene.name),
  };
}

function describeCamera(dev: DevContext, scene: Scene, imageUrl?: string): NewCamera {
  const fields = { name: scene.name, ...scene.site, inNetwork: scene.sharing.inNetwork };
  return imageUrl
    ? { kind: 'typeB', imageUrl, ...fields }
    : { kind: 'typeA', ...getCredentials(dev, scene), ...fields };
}

async function startPushingCamera(dev: DevContext, scene: Scene): Promise<LiveCamera> {
  const row = await ensureCamera(dev, describeCamera(dev, scene), scene.sharing);
  const client = createSyncApiClient({
    ...getCredentials(dev, scene),
    serverUrl: dev.serverUrl,
    cameraId: row.id,
    clock: dev.server.context.clock,
  });
  let isRegistered = false;
  return {
    scene,
    row,
    sourceUrl: null,
    async publishFrame(frame) {
      if (!isRegistered) await client.pushCamera(scene.site);
      isRegistered = true;
      await client.pushImage(frame);
    },
  };
}

async function startPolledCamera(dev: DevContext, scene: Scene): Promise<LiveCamera> {
  const { context } = dev.server;
  // A stable port keeps the address valid for cameras that a developer has added by hand.
  const preferredPort = (context.config.port + scene.seed) % 2 ** 16;
  const startStandIn = scene.transport === 'imageUrl' ? startTypeBCamera : startTypeACamera;
  const standIn = await startStandIn(preferredPort);
  const address =
    'imageUrl' in standIn ? { imageUrl: standIn.imageUrl } : { baseUrl: standIn.baseUrl };
  const { id } = await ensureCamera(
    dev,
    describeCamera(dev, scene, address.imageUrl),
    scene.sharing,
  );
  return {
    scene,
    row: updateCameraRow(context, id, address),
    sourceUrl: address.imageUrl ?? address.baseUrl,
    publishFrame({ bytes, startMs, exposureMs }) {
      standIn.publishImage(bytes, startMs + exposureMs);
      // An immediate poll shows the first frame after a start without the polling delay.
      context.database
        .insert(imageSources)
        .values({ cameraId: id, nextPollAtMs: 0 })
        .onConflictDoUpdate({ target: imageSources.cameraId, set: { nextPollAtMs: 0 } })
        .run();
    },
    close: standIn.close,
  };
}

export function startLiveCamera(dev: DevContext, scene: Scene): Promise<LiveCamera> {
  return scene.transport === 'syncApi'
    ? startPushingCamera(dev, scene)
    : startPolledCamera(dev, scene);
}

/** Publishes each frame of `camera` once its interval has ended, until shutdown or deletion. */
export async function runCaptureLoop(dev: DevContext, camera: LiveCamera): Promise<void> {
  const {
    server: { context },
    signal,
  } = dev;
  for (let startMs = -Infinity; ;) {
    const lastCompleteIndex = Math.floor(context.clock.getTimeMs() / FRAME_INTERVAL_MS) - 1;
    startMs = Math.max(startMs + FRAME_INTERVAL_MS, lastCompleteIndex * FRAME_INTERVAL_MS);
    const frame = await captureSceneFrame(dev, camera.scene, startMs);
    if (!findActiveCamera(context, camera.row.id)) return;
    try {
      await camera.publishFrame(frame);
    } catch (error) {
      if (!signal.aborted) console.error(`${camera.scene.name}: ${(error as Error).message}`);
    }
    const delayMs = startMs + 2 * FRAME_INTERVAL_MS - context.clock.getTimeMs();
    await setTimeout(Math.max(0, delayMs), undefined, { signal });
  }
}
