import { type DetectionToggles, detectionTogglesSchema } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { getSettings } from './settings-store.ts';

export function getDetectionToggles(context: ServerContext, cameraId: string): DetectionToggles {
  return detectionTogglesSchema.parse(getSettings(context, cameraId).values);
}
