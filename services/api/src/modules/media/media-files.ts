import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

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

async function flushPath(filePath: string): Promise<void> {
  const handle = await open(filePath);
  await handle.sync().finally(() => handle.close());
}

/** Moves the finished file at `sourcePath` to `key`, atomically and durably. */
export async function publishMediaFile(
  dataDirectory: string,
  key: string,
  sourcePath: string,
): Promise<void> {
  const filePath = getMediaPath(dataDirectory, key);
  await Promise.all([flushPath(sourcePath), mkdir(path.dirname(filePath), { recursive: true })]);
  await rename(sourcePath, filePath);
  await flushPath(path.dirname(filePath));
}

export async function writeMediaFile(
  dataDirectory: string,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = createTemporaryPath(dataDirectory);
  try {
    await writeFile(temporaryPath, bytes);
    await publishMediaFile(dataDirectory, key, temporaryPath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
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
