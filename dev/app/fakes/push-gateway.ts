import type { NotificationType, PushMessage } from '@nightdome/contracts';
import type { PushGateway } from '@nightdome/mobile/platform/push-gateway.ts';
import { callApi } from '@nightdome/mobile/services/api-client.ts';

/** A message about the user's newest event of `type`, so that pressing it opens something. */
async function createTestMessage(type: NotificationType): Promise<PushMessage> {
  const { items: cameras } = await callApi('listCameras', {});
  const [event] =
    type === 'cameraOffline'
      ? []
      : (await callApi('listEvents', { query: { type, limit: 1 } })).items;
  const camera = cameras.find(({ id }) => id === event?.cameraId) ?? cameras[0];
  return {
    id: Date.now(),
    type,
    cameraId: camera.id,
    cameraName: camera.name,
    subjectId: (type === 'fireball' ? event?.fireballId : event?.id) ?? camera.id,
    at: event?.at ?? new Date().toISOString(),
  };
}

/** Adds `emitTestPush(type)` to the JavaScript console. The server's messages still arrive. */
export function createFakePushGateway(realGateway: PushGateway): PushGateway {
  return {
    register: realGateway.register,
    onMessage(handler) {
      const emitTestPush = async (type: NotificationType = 'meteor'): Promise<void> =>
        handler(await createTestMessage(type));
      Object.assign(globalThis, { emitTestPush });
      return realGateway.onMessage(handler);
    },
  };
}
