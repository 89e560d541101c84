import { randomUUID } from 'node:crypto';
import {
  closeSync,
  fsync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  writeFile,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

// Only calls that wait for the disk use the thread pool, whose overhead exceeds a small call's cost.
const flushDescriptor = promisify(fsync);
const writeDescriptor = promisify(writeFile);

export type MediaCategory = 'frames' | 'renditions' | 'thumbnails' | 'products' | 'events';

export function createMediaKey(
  cameraId: string,
  nightDate: string,
  category: MediaCategory,
  fileName: string,
): string {
  return `${cameraId}/${nightDate}/${category}/${fileName}`;
}

/** Path of the file with `key`, or of the directory for a prefix of a key. */
export function getMediaPath(dataDirectory: string, key: string): string {
  return path.join(dataDirectory, 'media', key);
}

/** On the same file system as the media, so that a rename from it is atomic. */
export function getTemporaryDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'tmp');
}

export function createTemporaryPath(dataDirectory: string): string {
  return path.join(getTemporaryDirectory(dataDirectory), randomUUID());
}

export async function withDescriptor(
  filePath: string,
  flags: 'r' | 'w',
  operation: (descriptor: number) => Promise<void>,
): Promise<void> {
  const descriptor = openSync(filePath, flags);
  await operation(descriptor).finally(() => closeSync(descriptor));
}

/** Moves the finished file at `sourcePath` to `key`, atomically and durably. */
export async function publishMediaFile(
  dataDirectory: string,
  key: string,
  sourcePath: string,
): Promise<void> {
  const filePath = getMediaPath(dataDirectory, key);
  await withDescriptor(sourcePath, 'r', flushDescriptor);
  mkdirSync(path.dirname(filePath), { recursive: true });
  renameSync(sourcePath, filePath);
  await withDescriptor(path.dirname(filePath), 'r', flushDescriptor);
}

export async function writeMediaFile(
  dataDirectory: string,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = createTemporaryPath(dataDirectory);
  try {
    await withDescriptor(temporaryPath, 'w', (descriptor) => writeDescriptor(descriptor, bytes));
    await publishMediaFile(dataDirectory, key, temporaryPath);
  } catch (error) {
    rmSync(temporaryPath, { force: true });
    throw error;
  }
}

/** Atomic but not flushed: for files that can be derived again. */
export function replaceFileSync(dataDirectory: string, filePath: string, bytes: Uint8Array): void {
  const temporaryPath = createTemporaryPath(dataDirectory);
  try {
    writeFileSync(temporaryPath, bytes);
    renameSync(temporaryPath, filePath);
  } catch (error) {
    rmSync(temporaryPath, { force: true });
    throw error;
  }
}
