import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { CameraChanges, NewCamera } from '@nightdome/contracts';
import { findActiveCamera } from '../../services/api/src/modules/cameras/camera-queries.ts';
import { insertCamera } from '../../services/api/src/modules/cameras/create-camera.ts';
import type { CameraRow } from '../../services/api/src/modules/cameras/tables.ts';
import { updateCamera } from '../../services/api/src/modules/cameras/update-camera.ts';
import type { DevContext } from '../dev-context.ts';

/**
 * The camera that was seeded under `input.name`, with any later edits. When it does not exist, it
 * is created for `ownerId` and receives `initialChanges`.
 */
export async function ensureCamera(
  { server: { context }, dataDirectory, user }: DevContext,
  input: NewCamera,
  initialChanges: CameraChanges = {},
  ownerId = user.id,
): Promise<CameraRow> {
  const idFile = path.join(dataDirectory, 'camera-ids', encodeURIComponent(input.name));
  const existing = existsSync(idFile) && findActiveCamera(context, readFileSync(idFile, 'utf8'));
  if (existing) return existing;
  const camera = insertCamera(context, ownerId, input);
  mkdirSync(path.dirname(idFile), { recursive: true });
  writeFileSync(idFile, camera.id);
  return updateCamera(context, camera, initialChanges);
}

/** The server lists cameras by rowid, and the app selects the first one. */
export function moveCameraToFront({ server }: DevContext, cameraId: string): void {
  server.context.database.$client
    .prepare('UPDATE cameras SET rowid = (SELECT min(rowid) - 1 FROM cameras) WHERE id = ?')
    .run(cameraId);
}
