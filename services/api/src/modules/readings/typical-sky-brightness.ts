import type { ServerContext } from '../../context.ts';

export function findTypicalSkyBrightness(
  _context: ServerContext,
  _cameraId: string,
): number | null {
  return null;
}
