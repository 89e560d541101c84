import type { CameraSettings } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSettings, saveSettings } from './settings-store.ts';
import type { CameraSettingsRow } from './tables.ts';

function serializeSettings({ values, ...versions }: CameraSettingsRow): CameraSettings {
  return { ...values, ...versions };
}

export function createCameraSettingsModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      getCameraSettings: ({ camera }) => serializeSettings(getSettings(context, camera.id)),
      saveCameraSettings: ({ camera, body }) =>
        serializeSettings(saveSettings(context, camera, body)),
    },
  };
}
