import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Frame } from '../frames/frame.ts';
import { convertToYuv420, type FrameSize } from '../frames/scale-frame.ts';
import { removeFilesExcept } from './file-access.ts';
import type { FrameRecord } from './frame-log.ts';
import type { ProductWorkspace } from './product-frame.ts';
import { planSegments, SEGMENT_FRAME_COUNT, type Segment } from './timelapse-segments.ts';
import { BASE_FRAMES_PER_SECOND, encodeVideo, joinVideos } from './video-encoder.ts';

/** A night of few frames plays slower, to last about this long. */
const MIN_DURATION_S = 12;
const MAX_SLOWDOWN = 4;

function getSlowdown(frameCount: number): number {
  const slowdown = Math.floor((MIN_DURATION_S * BASE_FRAMES_PER_SECOND) / frameCount);
  return Math.min(MAX_SLOWDOWN, Math.max(1, slowdown));
}

export function getFramesPerSecond(frameCount: number): number {
  return BASE_FRAMES_PER_SECOND / getSlowdown(frameCount);
}

/** One night's timelapse on disk: a spool of raw frames, and the segments encoded from them. */
export class Timelapse {
  private readonly ffmpegPath: string;
  private readonly spoolDirectory: string;
  private readonly segmentDirectory: string;

  constructor({ workDirectory, ffmpegPath }: ProductWorkspace) {
    this.ffmpegPath = ffmpegPath;
    this.spoolDirectory = path.join(workDirectory, 'spool');
    this.segmentDirectory = path.join(workDirectory, 'segments');
    mkdirSync(this.spoolDirectory, { recursive: true });
    mkdirSync(this.segmentDirectory, { recursive: true });
  }

  spoolFrame(record: Pick<FrameRecord, 'index'>, size: FrameSize, yuv: Uint8Array): void {
    writeFileSync(this.getSpoolPath(record, size), yuv);
  }

  isSpoolFull(): boolean {
    return readdirSync(this.spoolDirectory).length >= SEGMENT_FRAME_COUNT;
  }

  /**
   * Encodes the segments whose frames are all in the spool, then empties it whatever the outcome,
   * which bounds its size. `writeVideo` decodes the remaining frames again.
   */
  async flushSpool(records: FrameRecord[], size: FrameSize): Promise<void> {
    const encodedFileNames = readdirSync(this.segmentDirectory);
    const availableRecords = planSegments(records, size, encodedFileNames).flatMap((segment) =>
      segment.records.filter((record) => segment.isEncoded || this.isSpooled(record, size)),
    );
    try {
      for (const segment of planSegments(availableRecords, size, encodedFileNames)) {
        if (!segment.isEncoded) await this.encodeSegment(segment, size);
      }
    } finally {
      removeFilesExcept(this.spoolDirectory, []);
    }
  }

  /** Writes the video of `records`. `loadFrame` supplies those that are not encoded or spooled. */
  async writeVideo(
    records: FrameRecord[],
    size: FrameSize,
    outputPath: string,
    loadFrame: (record: FrameRecord) => Promise<Frame>,
  ): Promise<void> {
    const segments = planSegments(records, size, readdirSync(this.segmentDirectory));
    const fileNames = segments.map(({ fileName }) => fileName);
    removeFilesExcept(this.segmentDirectory, fileNames);
    for (const segment of segments.filter(({ isEncoded }) => !isEncoded)) {
      for (const record of segment.records) {
        if (this.isSpooled(record, size)) continue;
        const frame = await loadFrame(record);
        this.spoolFrame(record, size, convertToYuv420(frame, size, record.videoGain));
      }
      await this.encodeSegment(segment, size);
    }
    const job = { ffmpegPath: this.ffmpegPath, inputDirectory: this.segmentDirectory, outputPath };
    await joinVideos(job, fileNames, getSlowdown(records.length));
  }

  private getSpoolPath(
    { index }: Pick<FrameRecord, 'index'>,
    { width, height }: FrameSize,
  ): string {
    return path.join(this.spoolDirectory, `${index}-${width}x${height}.yuv`);
  }

  private isSpooled(record: FrameRecord, size: FrameSize): boolean {
    const stats = statSync(this.getSpoolPath(record, size), { throwIfNoEntry: false });
    return stats?.size === size.width * size.height * 1.5;
  }

  private async encodeSegment({ fileName, records }: Segment, size: FrameSize): Promise<void> {
    const spoolPaths = records.map((record) => this.getSpoolPath(record, size));
    const outputPath = path.join(this.segmentDirectory, fileName);
    const job = { ffmpegPath: this.ffmpegPath, inputDirectory: this.spoolDirectory, outputPath };
    await encodeVideo(
      job,
      spoolPaths.map((spoolPath) => path.basename(spoolPath)),
      size,
    );
    for (const spoolPath of spoolPaths) rmSync(spoolPath);
  }
}
