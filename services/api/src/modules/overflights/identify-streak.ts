import type { Detection } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';

export interface StreakIdentity {
  type: 'satellite' | 'aircraft';
  objectName: string;
}

/** Called by `recordEvent` for each detection that has a track. */
export async function identifyStreak(
  _context: ServerContext,
  _camera: CameraRow,
  _detection: Detection,
): Promise<StreakIdentity | null> {
  return null;
}
