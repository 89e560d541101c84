import { readdir, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, MINUTE_MS } from '@nightdome/contracts';
import type { StorageConfig } from '../../config.ts';
import { getTemporaryDirectory } from './media-files.ts';

/** A temporary file that has not changed for this long belongs to no running write. */
export const STRAY_FILE_AGE_MS = 10 * MINUTE_MS;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'STORAGE_FULL'];

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_CODES.includes((error as NodeJS.ErrnoException | null)?.code ?? '');
}

/** Runs the incidental `write` of a read request, which must still be answered on a full disk. */
export function ignoreFullDisk<Result>(write: () => Result): Result | undefined {
  try {
    return write();
  } catch (error) {
    if (!isDiskFullError(error)) throw error;
    return undefined;
  }
}

export async function deleteStrayFiles(dataDirectory: string): Promise<void> {
  const directory = getTemporaryDirectory(dataDirectory);
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    const status = await stat(filePath).catch(() => null);
    // File times come from the operating system, not from the injected clock.
    if (status && Date.now() - status.mtimeMs > STRAY_FILE_AGE_MS) {
      await rm(filePath, { recursive: true, force: true });
    }
  }
}

async function getFreeDiskMb(directory: string): Promise<number> {
  const { bavail, bsize } = await statfs(directory);
  return (bavail * bsize) / 2 ** 20;
}

/** Keeps `minFreeDiskMb` in reserve, so that the database and the clean-up can still write. */
export async function assertDiskSpace({
  dataDirectory,
  minFreeDiskMb,
}: StorageConfig): Promise<void> {
  if ((await getFreeDiskMb(dataDirectory)) >= minFreeDiskMb) return;
  await deleteStrayFiles(dataDirectory);
  if ((await getFreeDiskMb(dataDirectory)) >= minFreeDiskMb) return;
  throw new ApiError('STORAGE_FULL', `The server's disk has less than ${minFreeDiskMb} MB free`);
}
