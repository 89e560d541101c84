import { closeSync, openSync, readdirSync, rmSync, type OpenMode } from 'node:fs';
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
