import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Site } from '@nightdome/contracts';
import {
  addProductFrame,
  buildNightProducts,
  type Frame,
  type NightProductsRequest,
  type NightProductsResult,
  type ProductWorkspace,
} from '@nightdome/imaging';
import { getWorkerSettings } from '../../workers/worker-settings.ts';
import type { FrameTask } from '../images/worker-tasks.ts';
import {
  getProductDirectory,
  getWorkDirectory,
  mapProductFiles,
  type NightLocation,
} from './night-files.ts';

interface BuildTask extends Omit<NightProductsRequest, 'outputPaths' | 'onProgress'> {
  night: NightLocation;
  site: Site;
  version: number;
}

function getWorkspace(night: NightLocation, site: Site): ProductWorkspace {
  const { dataDirectory, ffmpegPath } = getWorkerSettings();
  return { workDirectory: getWorkDirectory(dataDirectory, night), site, ffmpegPath };
}

/** Called in the camera's worker thread for each night frame. */
export async function addFrameToNight(
  { image, site }: FrameTask,
  displayFrame: Frame,
): Promise<void> {
  const workspace = getWorkspace({ cameraId: image.cameraId, date: image.nightDate }, site);
  await addProductFrame(workspace, image, displayFrame);
}

async function buildProducts({
  night,
  site,
  version,
  ...request
}: BuildTask): Promise<NightProductsResult | null> {
  const directory = getProductDirectory(getWorkerSettings().dataDirectory, night);
  await mkdir(directory, { recursive: true });
  const outputPaths = mapProductFiles(version, (fileName) => path.join(directory, fileName));
  return buildNightProducts(getWorkspace(night, site), { ...request, outputPaths });
}

export const nightTasks = { buildProducts };
