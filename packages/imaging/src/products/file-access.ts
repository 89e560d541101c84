import { randomUUID } from 'node:crypto';
import {
  closeSync,
  fsyncSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  type OpenMode,
} from 'node:fs';
import path from 'node:path';

export function withOpenFile<Result>(
  filePath: string,
  flags: OpenMode,
  operation: (descriptor: number) => Result,
): Result {
  const descriptor = openSync(filePath, flags);
  try {
    return operation(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function removeFilesExcept(directory: string, retainedNames: string[]): void {
  for (const fileName of readdirSync(directory)) {
    if (!retainedNames.includes(fileName)) rmSync(path.join(directory, fileName), { force: true });
  }
}

/** `outputPath` appears only once the file from `writeFile` is complete and on disk. */
export async function createFileAtomically(
  outputPath: string,
  writeFile: (temporaryPath: string) => Promise<unknown>,
): Promise<void> {
  const temporaryPath = path.resolve(`${outputPath}.${randomUUID()}.tmp`);
  try {
    await writeFile(temporaryPath);
    withOpenFile(temporaryPath, 'r+', fsyncSync);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
