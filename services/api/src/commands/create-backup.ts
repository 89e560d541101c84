import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sum } from 'd3-array';
import { parseStorageConfig } from '../config.ts';
import { assertDatabaseExists, getDatabasePath } from '../database/open-database.ts';

const COPIED_DIRECTORIES = ['media', 'state'];
/** A night's intermediate files are updated in place, and its next build recreates them. */
const CACHE_DIRECTORY_NAME = 'work';

export interface BackupResult {
  directory: string;
  fileCount: number;
}

/** The running server may delete a file at any time, and the second pass meets copied ones. */
function ignoreConcurrentChange(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ENOENT' && error.code !== 'EEXIST') throw error;
}

/** Copies the files that `targetDirectory` lacks, and returns their number. */
async function copyMissingFiles(sourceDirectory: string, targetDirectory: string): Promise<number> {
  const entries = await readdir(sourceDirectory, { withFileTypes: true }).catch(
    ignoreConcurrentChange,
  );
  if (!entries) return 0;
  await mkdir(targetDirectory, { recursive: true });
  const getPaths = (name: string): [string, string] => [
    path.join(sourceDirectory, name),
    path.join(targetDirectory, name),
  ];
  const copyMode = constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE;
  const copies = entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => copyFile(...getPaths(name), copyMode).then(() => 1, ignoreConcurrentChange));
  let fileCount = sum(await Promise.all(copies), (count) => count ?? 0);
  for (const { name } of entries.filter((entry) => entry.isDirectory())) {
    if (name !== CACHE_DIRECTORY_NAME) fileCount += await copyMissingFiles(...getPaths(name));
  }
  return fileCount;
}

/**
 * Makes `directory` a data directory of its own. Media files never change and exist before their
 * rows, so one pass before and a short one after the database snapshot copy all that it refers to.
 */
export async function createBackup(directory: string): Promise<BackupResult> {
  const { dataDirectory } = parseStorageConfig(process.env);
  assertDatabaseExists(dataDirectory);
  if (`${directory}${path.sep}`.startsWith(`${dataDirectory}${path.sep}`)) {
    throw new Error(`The backup directory ${directory} must be outside DATA_DIRECTORY`);
  }
  await mkdir(directory, { recursive: true, mode: 0o700 });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`The backup directory ${directory} is not empty`);
  }

  const copyFiles = async (): Promise<number> =>
    sum(
      await Promise.all(
        COPIED_DIRECTORIES.map((name) =>
          copyMissingFiles(path.join(dataDirectory, name), path.join(directory, name)),
        ),
      ),
    );
  console.error('Copying files');
  let fileCount = await copyFiles();

  console.error('Copying the database');
  const partialPath = `${getDatabasePath(directory)}.partial`;
  const source = new Sqlite(getDatabasePath(dataDirectory), { readonly: true });
  source.prepare('VACUUM INTO ?').run(partialPath);
  source.close();

  fileCount += await copyFiles();
  // An interrupted backup has no database, so it cannot be mistaken for a complete one.
  await rename(partialPath, getDatabasePath(directory));
  return { directory, fileCount: fileCount + 1 };
}
