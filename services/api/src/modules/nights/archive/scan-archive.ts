import { statSync } from 'node:fs';
import path from 'node:path';
import type { TimeInterval } from '@nightdome/astronomy';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type SkipReason,
  type TimeSource,
} from '@nightdome/contracts';
import { inspectImage } from '@nightdome/imaging';
import { extent, sort } from 'd3-array';
import { type CaptureTime, EARLIEST_TIME_MS } from '../../images/capture-time.ts';
import { resolveWallClock } from '../../sites/local-time.ts';
import { listFrameFiles } from './archive-files.ts';
import { parseFileNameTime } from './file-name-time.ts';

/** A file time this close to a candidate shows which pass of a repeated hour is meant. */
const MAX_WRITE_DELAY_MS = 10 * MINUTE_MS;
/** A file time this far from all stated times is the time of a copy, not of an exposure. */
const MAX_FILE_TIME_DISTANCE_MS = 12 * HOUR_MS;
const MAX_EXPOSURE_MS = 2 * MINUTE_MS;

export interface ArchiveFrame extends CaptureTime {
  /** Relative to the archive. */
  file: string;
  filePath: string;
}

export interface SkippedFile {
  file: string;
  reason: SkipReason | 'implausibleTime';
}

export interface Archive {
  /** In time order. */
  frames: ArchiveFrame[];
  skippedFiles: SkippedFile[];
  /** Frames in a repeated hour that were put in its first pass for lack of evidence. */
  ambiguousFiles: string[];
}

interface DatedFile extends Omit<ArchiveFrame, 'window'> {
  /** Null where the time may be that of either end of the exposure. */
  isStampedAtEnd: boolean | null;
  /** The distance to the other possible time, or 0. */
  ambiguityMs: number;
}

/** The times that the name, else the EXIF block, allows: none, one, or two in a repeated hour. */
async function readStatedTimes(
  filePath: string,
  timeZone: string,
): Promise<{ timesMs: number[]; timeSource: TimeSource; isStampedAtEnd: boolean | null }> {
  const nameTime = parseFileNameTime(filePath);
  if (nameTime) {
    const timesMs = resolveWallClock(nameTime.wallClockMs, timeZone);
    return { timesMs, timeSource: 'fileName', isStampedAtEnd: nameTime.isStampedAtEnd };
  }
  const exifTime = (await inspectImage(filePath).catch(() => null))?.exifTime;
  if (!exifTime) return { timesMs: [], timeSource: 'fileTime', isStampedAtEnd: true };
  const { wallClockMs, utcOffsetMinutes } = exifTime;
  const timesMs =
    utcOffsetMinutes === null
      ? resolveWallClock(wallClockMs, timeZone)
      : [wallClockMs - utcOffsetMinutes * MINUTE_MS];
  return { timesMs, timeSource: 'exif', isStampedAtEnd: null };
}

/** Null for a dangling link. */
async function dateFile(
  directory: string,
  file: string,
  timeZone: string,
): Promise<DatedFile | null> {
  const filePath = path.join(directory, file);
  const modifiedAtMs = statSync(filePath, { throwIfNoEntry: false })?.mtime.getTime();
  if (modifiedAtMs === undefined) return null;
  const { timesMs, ...source } = await readStatedTimes(filePath, timeZone);
  const confirmedMs = timesMs.filter(
    (timeMs) => Math.abs(timeMs - modifiedAtMs) < MAX_WRITE_DELAY_MS,
  );
  const [takenAtMs = modifiedAtMs, laterMs = takenAtMs] =
    confirmedMs.length > 0 ? confirmedMs : timesMs;
  return { file, filePath, ...source, takenAtMs, ambiguityMs: laterMs - takenAtMs };
}

/** An exposure lies between its own stamp and that of a neighbouring frame. */
function getExposureWindow(files: DatedFile[], index: number): TimeInterval {
  const { takenAtMs, isStampedAtEnd, ambiguityMs } = files[index];
  const previousMs = Math.max(files[index - 1]?.takenAtMs ?? 0, takenAtMs - MAX_EXPOSURE_MS);
  const nextMs = Math.min(files[index + 1]?.takenAtMs ?? Infinity, takenAtMs + MAX_EXPOSURE_MS);
  return {
    startMs: isStampedAtEnd === false ? takenAtMs : previousMs,
    // Stamps are truncated to whole seconds.
    endMs: (isStampedAtEnd ? takenAtMs : nextMs) + SECOND_MS + ambiguityMs,
  };
}

/** Finds and dates the frames under `directory`. Local times are read in `timeZone`. */
export async function scanArchive(directory: string, timeZone: string): Promise<Archive> {
  const datedFiles: DatedFile[] = [];
  const skippedFiles: SkippedFile[] = [];
  for (const file of listFrameFiles(directory)) {
    const datedFile = await dateFile(directory, file, timeZone);
    if (datedFile && datedFile.takenAtMs >= EARLIEST_TIME_MS) datedFiles.push(datedFile);
    else skippedFiles.push({ file, reason: datedFile ? 'implausibleTime' : 'unreadable' });
  }

  const statedFiles = datedFiles.filter(({ timeSource }) => timeSource !== 'fileTime');
  const referenceFiles = 2 * statedFiles.length >= datedFiles.length ? statedFiles : datedFiles;
  const [firstMs = 0, lastMs = 0] = extent(referenceFiles, ({ takenAtMs }) => takenAtMs);
  const plausibleFiles: DatedFile[] = [];
  for (const datedFile of sort(datedFiles, ({ takenAtMs }) => takenAtMs)) {
    const { file, takenAtMs } = datedFile;
    const distanceMs = Math.max(firstMs - takenAtMs, takenAtMs - lastMs);
    if (distanceMs <= MAX_FILE_TIME_DISTANCE_MS) plausibleFiles.push(datedFile);
    else skippedFiles.push({ file, reason: 'implausibleTime' });
  }

  return {
    frames: plausibleFiles.map(({ isStampedAtEnd, ambiguityMs, ...frame }, index) => ({
      ...frame,
      window: getExposureWindow(plausibleFiles, index),
    })),
    skippedFiles,
    ambiguousFiles: plausibleFiles
      .filter(({ ambiguityMs }) => ambiguityMs > 0)
      .map(({ file }) => file),
  };
}
