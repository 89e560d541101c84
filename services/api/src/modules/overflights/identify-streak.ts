import type { Detection } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findSatelliteName } from '../satellites/satellite-queries.ts';
import { findAircraftName } from './aircraft-matching.ts';

export interface StreakIdentity {
  type: 'satellite' | 'aircraft';
  objectName: string;
}

/** Aircraft are tried first: they are few, so their matches are the least likely to be chance. */
export async function identifyStreak(
  context: ServerContext,
  camera: CameraRow,
  { type, startAt, endAt, track }: Detection,
): Promise<StreakIdentity | null> {
  const streak = { startMs: Date.parse(startAt), endMs: Date.parse(endAt), track };
  const aircraftName = findAircraftName(context, camera, streak);
  if (aircraftName) return { type: 'aircraft', objectName: aircraftName };
  const satelliteName = await findSatelliteName(context, camera, streak, type !== 'satellite');
  return satelliteName ? { type: 'satellite', objectName: satelliteName } : null;
}
