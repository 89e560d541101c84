import { HOUR_MS } from '@nightdome/contracts';
import { sort } from 'd3-array';
import type { Frame } from '../frames/frame.ts';
import { convertToYuv420 } from '../frames/scale-frame.ts';
import { DEFLICKER_NEIGHBOR_COUNT, getDeflickerGain } from './deflicker.ts';
import {
  appendFrameRecord,
  appendKeogramColumn,
  getCommonestSize,
  readFrameRecords,
  readRecentFrameRecords,
  type FrameRecord,
} from './frame-log.ts';
import { extractKeogramColumn } from './keogram.ts';
import { isTwilightAt, type ProductFrame, type ProductWorkspace } from './product-frame.ts';
import { countPointSources, measureSkyLevels } from './sky-statistics.ts';
import { Timelapse } from './timelapse.ts';
import { addToTrailLayer } from './trail-layers.ts';
import { FLASH_NEIGHBOR_COUNT, isBrighterThanNeighbors } from './trail-selection.ts';
import { getVideoSize, VideoEncoderError } from './video-encoder.ts';

const MAX_NEIGHBOR_DISTANCE_MS = HOUR_MS;

/** Nearest first, on either side, so that a backlog may arrive in any direction. */
function findNeighbors(records: FrameRecord[], timeMs: number): FrameRecord[] {
  const getDistanceMs = ({ takenAtMs }: FrameRecord): number => Math.abs(takenAtMs - timeMs);
  return sort(records, getDistanceMs).filter(
    (record) => getDistanceMs(record) <= MAX_NEIGHBOR_DISTANCE_MS,
  );
}

/**
 * Adds the 8-bit `displayFrame` to a night's keogram, star trails and timelapse. All state is in
 * `workspace.workDirectory`. Frames may come in any order and more than once, but not concurrently.
 */
export async function addProductFrame(
  workspace: ProductWorkspace,
  { id, takenAtMs }: ProductFrame,
  displayFrame: Frame,
): Promise<void> {
  const { workDirectory, site } = workspace;
  const timelapse = new Timelapse(workspace);
  const recentRecords = readRecentFrameRecords(workDirectory);
  if (recentRecords.some((record) => record.id === id)) return;

  const neighbors = findNeighbors(recentRecords, takenAtMs);
  const { tileLevels, skyLevel } = measureSkyLevels(displayFrame);
  const videoGain = getDeflickerGain(
    skyLevel,
    neighbors.slice(0, DEFLICKER_NEIGHBOR_COUNT).map((neighbor) => neighbor.skyLevel),
  );
  const index = appendKeogramColumn(workDirectory, extractKeogramColumn(displayFrame));
  const videoSize = getVideoSize(displayFrame);
  const yuv = convertToYuv420(displayFrame, videoSize, videoGain);
  const starCount = countPointSources(yuv, videoSize);
  timelapse.spoolFrame({ index }, videoSize, yuv);

  const isTwilight = site !== null && isTwilightAt(site, takenAtMs);
  // Stacking cannot be undone, so a possible flash waits until the following frames are known.
  const mayBeFlash = isBrighterThanNeighbors(tileLevels, neighbors.slice(0, FLASH_NEIGHBOR_COUNT));
  const { pixels, ...format } = displayFrame;
  const record: FrameRecord = {
    id,
    takenAtMs,
    ...format,
    index,
    tileLevels,
    skyLevel,
    videoGain,
    starCount,
    isTwilight,
    isStacked: !isTwilight && !mayBeFlash,
  };
  if (record.isStacked) addToTrailLayer(workDirectory, record, displayFrame);
  appendFrameRecord(workDirectory, record);

  if (!timelapse.isSpoolFull()) return;
  const records = readFrameRecords(workDirectory);
  try {
    await timelapse.flushSpool(records, getVideoSize(getCommonestSize(records)));
  } catch (error) {
    // The next build repeats the encoding and reports a failure that persists.
    if (!(error instanceof VideoEncoderError)) throw error;
  }
}
