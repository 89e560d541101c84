import { siteSchema } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSettings } from '../camera-settings/settings-store.ts';
import { findUnusedToken, issueEnrollmentToken, redeemEnrollmentToken } from './enrollment.ts';

export function createPairingModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      createEnrollmentToken: ({ camera }) => issueEnrollmentToken(context, camera),
      getEnrollment: ({ camera }) => ({ isPending: !!findUnusedToken(context, camera.id) }),
      enrollDevice({ body: { enrollmentToken, deviceId } }) {
        const { camera, deviceToken } = redeemEnrollmentToken(context, enrollmentToken, deviceId);
        const settings = getSettings(context, camera.id);
        return { cameraId: camera.id, deviceToken, site: siteSchema.parse(camera), settings };
      },
    },
  };
}
