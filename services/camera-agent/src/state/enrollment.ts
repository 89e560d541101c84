import { createHash } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { siteSchema } from '@nightdome/contracts';
import { z } from 'zod';
import { JsonFile } from './json-file.ts';

const enrollmentSchema = z.object({
  serverUrl: z.string(),
  cameraId: z.string(),
  deviceToken: z.string(),
  isRevoked: z.boolean(),
  site: siteSchema,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export function openEnrollmentFile(stateDirectory: string): JsonFile<Enrollment> {
  return new JsonFile(path.join(stateDirectory, 'enrollment.json'), enrollmentSchema);
}

/**
 * Creates the directory for the upload queue and analysis state of `cameraId`, and deletes those of
 * every other camera, so that a new owner never receives the previous owner's frames.
 */
export async function prepareCameraDirectory(
  stateDirectory: string,
  cameraId: string,
): Promise<string> {
  const parentDirectory = path.join(stateDirectory, 'cameras');
  const directoryName = createHash('sha256').update(cameraId).digest('hex').slice(0, 32);
  await mkdir(path.join(parentDirectory, directoryName), { recursive: true });
  for (const name of await readdir(parentDirectory)) {
    if (name !== directoryName) await rm(path.join(parentDirectory, name), { recursive: true });
  }
  return path.join(parentDirectory, directoryName);
}
