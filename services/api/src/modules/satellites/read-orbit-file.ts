import { readFileSync, statSync } from 'node:fs';

/** The complete public catalog is about 35 MB as OMM JSON. */
const MAX_FILE_BYTES = 100 * 1024 * 1024;

export function readOrbitFileText(file: string): string {
  const { size } = statSync(file);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  return new TextDecoder().decode(readFileSync(file));
}
