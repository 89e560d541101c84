import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Detection, ImageUpload } from '@nightdome/contracts';
import { least, sort } from 'd3-array';
import type { Logger } from 'pino';
import writeFileAtomic from 'write-file-atomic';
import type { DiskSpace } from '../hardware.ts';
import {
  decodeUpload,
  encodeUpload,
  parseQueueFileName,
  type QueueFile,
  type Upload,
} from './queue-file.ts';

/** The queue leaves the smaller of these two free for the operating system. */
const DISK_RESERVE_FRACTION = 0.05;
const DISK_RESERVE_BYTES = 1024 ** 3;
/** A detection may be reported 20 stacks after its own, so the last frames are not yet plain. */
export const PROTECTED_FRAME_COUNT = 21;

export interface UploadQueueOptions {
  directory: string;
  limitBytes: number;
  readDiskSpace: (directory: string) => Promise<DiskSpace>;
  logger: Logger;
}

/** The files of one stack that are still to be uploaded; an image precedes its detections. */
interface QueuedFrame {
  files: QueueFile[];
  refusalCount: number;
}

function hasDetection({ files }: QueuedFrame): boolean {
  return files.some(({ kind }) => kind === 'detection');
}

/** Uploads on disk. A file is removed only after the server has accepted it. */
export class UploadQueue {
  fileCount = 0;
  private readonly options: UploadQueueOptions;
  /** Keyed by the frame's time, in order of arrival. */
  private readonly frames = new Map<number, QueuedFrame>();
  private newestFrameTimeMs = NaN;
  private totalBytes = 0;

  private constructor(options: UploadQueueOptions) {
    this.options = options;
  }

  /** Indexes the directory and deletes the temporary files that a power cut left in it. */
  static async open(options: UploadQueueOptions): Promise<UploadQueue> {
    const queue = new UploadQueue(options);
    await mkdir(options.directory, { recursive: true });
    const files: QueueFile[] = [];
    for (const name of await readdir(options.directory)) {
      const file = parseQueueFileName(name, (await stat(queue.getPath(name))).size);
      if (file) files.push(file);
      else await rm(queue.getPath(name), { recursive: true });
    }
    sort(files, ({ frameTimeMs }) => frameTimeMs).forEach((file) => queue.indexFile(file));
    return queue;
  }

  async addImage(metadata: ImageUpload, jpeg: Uint8Array): Promise<void> {
    await this.dropOldestPlainFrames(jpeg.length);
    await this.writeUpload({ kind: 'image', metadata, jpeg });
  }

  /** Queued events are never dropped, so a new one is refused when they alone fill the queue. */
  async addDetection(metadata: Detection, jpeg: Uint8Array): Promise<void> {
    await this.dropOldestPlainFrames(jpeg.length);
    if (this.totalBytes > this.options.limitBytes) {
      throw new Error(`Events fill the upload queue's limit of ${this.options.limitBytes} bytes`);
    }
    await this.writeUpload({ kind: 'detection', metadata, jpeg });
  }

  /** The newest frame, then frames with events, then the rest from the oldest. */
  getNextFile(): QueueFile | null {
    const frame =
      this.frames.get(this.newestFrameTimeMs) ??
      least(this.frames.values(), (entry) => 2 * entry.refusalCount - Number(hasDetection(entry)));
    return frame?.files[0] ?? null;
  }

  /** Returns null when the file is corrupt or was dropped meanwhile. */
  async readUpload(file: QueueFile): Promise<Upload | null> {
    const content = await readFile(this.getPath(file.name)).catch(() => null);
    return content && decodeUpload(file, content);
  }

  /** Moves the frame of `file` behind the others, so that it cannot block the backlog. */
  deferFile({ frameTimeMs }: QueueFile): void {
    const frame = this.frames.get(frameTimeMs);
    if (frame) frame.refusalCount++;
    if (frameTimeMs === this.newestFrameTimeMs) this.newestFrameTimeMs = NaN;
  }

  async removeFile(file: QueueFile): Promise<void> {
    const frame = this.frames.get(file.frameTimeMs);
    if (!frame?.files.includes(file)) return;
    frame.files = frame.files.filter((other) => other !== file);
    if (frame.files.length === 0) this.frames.delete(file.frameTimeMs);
    this.fileCount--;
    this.totalBytes -= file.sizeBytes;
    await rm(this.getPath(file.name), { force: true });
  }

  private getPath(fileName: string): string {
    return path.join(this.options.directory, fileName);
  }

  private async writeUpload(upload: Upload): Promise<void> {
    const { file, content } = encodeUpload(upload);
    await writeFileAtomic(this.getPath(file.name), content);
    this.indexFile(file);
  }

  private indexFile(file: QueueFile): void {
    const frame = this.frames.get(file.frameTimeMs) ?? { files: [], refusalCount: 0 };
    if (frame.files.some(({ name }) => name === file.name)) return;
    if (file.kind === 'image') {
      frame.files.unshift(file);
      this.newestFrameTimeMs = file.frameTimeMs;
    } else {
      frame.files.push(file);
    }
    this.frames.set(file.frameTimeMs, frame);
    this.fileCount++;
    this.totalBytes += file.sizeBytes;
  }

  private async dropOldestPlainFrames(incomingBytes: number): Promise<void> {
    const { directory, limitBytes, readDiskSpace, logger } = this.options;
    const disk = await readDiskSpace(directory);
    const reserveBytes = Math.min(disk.totalBytes * DISK_RESERVE_FRACTION, DISK_RESERVE_BYTES);
    const capacityBytes = Math.min(limitBytes, this.totalBytes + disk.freeBytes - reserveBytes);
    for (const frame of [...this.frames.values()].slice(0, -PROTECTED_FRAME_COUNT)) {
      if (this.totalBytes + incomingBytes <= capacityBytes) return;
      for (const file of hasDetection(frame) ? [] : frame.files) {
        logger.warn({ file: file.name }, 'Upload queue is full; dropping the oldest plain frame');
        await this.removeFile(file);
      }
    }
  }
}
