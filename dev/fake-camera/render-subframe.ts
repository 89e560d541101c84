import type { YuvImage } from '@nightdome/imaging';
import { createSceneSimulator } from '../scenes/render-scene.ts';
import type { Scene } from '../scenes/scenes.ts';
import type { Exposure, SkySimulator } from '../simulator/index.ts';
import { convertFrameToYuv } from './yuv-conversion.ts';

const simulators = new Map<string, SkySimulator>();

/** Runs on the background thread. */
export function renderSubframe({
  scene,
  ...request
}: Exposure & { scene: Scene; startMs: number }): YuvImage {
  const key = JSON.stringify(scene);
  const simulator = simulators.get(key) ?? createSceneSimulator(scene);
  simulators.set(key, simulator);
  return convertFrameToYuv(simulator.renderFrame(request));
}
