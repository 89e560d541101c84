import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { SECOND_MS, type Site, type TrailExclusionReason } from '@nightdome/contracts';
import {
  buildNightProducts as buildProducts,
  type NightProductsRequest,
  type ProductWorkspace,
} from '@nightdome/imaging';
import { median, pairs } from 'd3-array';
import { compareFileNames } from '../modules/nights/archive/archive-files.ts';
import {
  createProgressPrinter,
  printScanSummary,
} from '../modules/nights/archive/progress-output.ts';
import {
  type ArchiveFrame,
  scanArchive,
  type SkippedFile,
} from '../modules/nights/archive/scan-archive.ts';
import { findTimeZone } from '../modules/sites/local-time.ts';

const MAX_ENCODER_FAILURE_COUNT = 2;

interface CommandOptions {
  outputDirectory: string;
  lat?: number;
  lon?: number;
}

interface CommandResult {
  imageCount: number;
  skippedFiles: SkippedFile[];
  /** Frames that are in the timelapse and the keogram, but not in the star trails. */
  trailExclusions: Array<{ file: string; reason: TrailExclusionReason }>;
}

function getSite({ lat, lon }: CommandOptions): Site | null {
  if (lat !== undefined && lon !== undefined) return { lat, lon, elevationM: 0 };
  if (lat === undefined && lon === undefined) return null;
  throw new Error('--lat and --lon must be given together');
}

/** File times faster than any camera come from a copy or an extraction, and mean nothing. */
function hasCopyTimes(frames: ArchiveFrame[]): boolean {
  const intervalsMs = pairs(frames, (earlier, later) => later.takenAtMs - earlier.takenAtMs);
  return (
    frames.every(({ timeSource }) => timeSource === 'fileTime') &&
    (median(intervalsMs) ?? 0) < SECOND_MS
  );
}

function spaceFramesByName(frames: ArchiveFrame[]): ArchiveFrame[] {
  console.error('warning: the frames have no capture times; they are ordered by name, 1 s apart');
  return frames
    .toSorted((first, second) => compareFileNames(first.file, second.file))
    .map((frame, index) => ({ ...frame, takenAtMs: frames[0].takenAtMs + index * SECOND_MS }));
}

async function buildWithRetries(
  workspace: ProductWorkspace,
  request: NightProductsRequest,
): Promise<CommandResult> {
  const { products, skippedFrames = [] } = (await buildProducts(workspace, request)) ?? {};
  const skippedFiles = skippedFrames.map(({ id, reason }) => ({ file: id, reason }));
  if (!products) throw createNoFramesError(skippedFiles);
  if (!products.timelapseError) {
    const trailExclusions = products.trailExclusions.map(({ id, reason }) => ({
      file: id,
      reason,
    }));
    return { imageCount: products.frames.length, skippedFiles, trailExclusions };
  }
  const { code, message } = products.timelapseError;
  if (code === 'encoderMissing' || request.encoderFailureCount >= MAX_ENCODER_FAILURE_COUNT) {
    throw new Error(`Wrote keogram.jpg and startrails.jpg, but not timelapse.mp4: ${message}`);
  }
  console.error(`warning: ${message}; retrying at a smaller size`);
  return buildWithRetries(workspace, {
    ...request,
    encoderFailureCount: request.encoderFailureCount + 1,
  });
}

function createNoFramesError([{ file, reason }]: SkippedFile[]): Error {
  return new Error(`No frame is usable; the first, ${file}, was skipped as ${reason}`);
}

/** The working state can reach a gigabyte, so it is also removed when the command is interrupted. */
async function withWorkDirectory<Result>(
  parentDirectory: string,
  operation: (workDirectory: string) => Promise<Result>,
): Promise<Result> {
  mkdirSync(parentDirectory, { recursive: true });
  const workDirectory = mkdtempSync(path.join(parentDirectory, '.work-'));
  const removeDirectory = (signal?: NodeJS.Signals): void => {
    process.off('SIGINT', removeDirectory).off('SIGTERM', removeDirectory);
    rmSync(workDirectory, { recursive: true, force: true });
    if (signal) process.kill(process.pid, signal);
  };
  process.on('SIGINT', removeDirectory).on('SIGTERM', removeDirectory);
  return operation(workDirectory).finally(removeDirectory);
}

export async function buildNightProducts(
  directory: string,
  options: CommandOptions,
): Promise<CommandResult> {
  const { outputDirectory } = options;
  const site = getSite(options);
  const timeZone = site ? findTimeZone(site) : Intl.DateTimeFormat().resolvedOptions().timeZone;
  const archive = await scanArchive(directory, timeZone);
  if (archive.frames.length === 0) throw createNoFramesError(archive.skippedFiles);
  printScanSummary(archive, timeZone);

  const hasTimes = !hasCopyTimes(archive.frames);
  const frames = hasTimes ? archive.frames : spaceFramesByName(archive.frames);
  const ffmpegPath = process.env.FFMPEG_PATH || 'ffmpeg';
  const result = await withWorkDirectory(outputDirectory, (workDirectory) =>
    buildWithRetries(
      { workDirectory, site: hasTimes ? site : null, ffmpegPath },
      {
        frames: frames.map((frame) => ({ ...frame, id: frame.file })),
        outputPaths: {
          keogram: path.join(outputDirectory, 'keogram.jpg'),
          startrails: path.join(outputDirectory, 'startrails.jpg'),
          timelapse: path.join(outputDirectory, 'timelapse.mp4'),
        },
        timeZone,
        encoderFailureCount: 0,
        onProgress: createProgressPrinter('Read'),
      },
    ),
  );
  return { ...result, skippedFiles: [...archive.skippedFiles, ...result.skippedFiles] };
}
