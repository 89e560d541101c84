import type { DetectionToggles } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';

export function getDetectionToggles(_context: ServerContext, _cameraId: string): DetectionToggles {
  return { detectMeteors: true, detectAurora: true, detectLightning: true };
}
