import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { listOwnedCameras } from './camera-queries.ts';
import { createCamera } from './create-camera.ts';
import { deleteCamera, purgeCameraJob, waitForCameraPurge } from './delete-camera.ts';
import { serializeCamera } from './serialize-camera.ts';
import { updateCamera } from './update-camera.ts';

export function createCamerasModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      createCamera: async ({ user, body }) =>
        serializeCamera(context, await createCamera(context, user.id, body)),
      listCameras: ({ user }) => ({
        items: listOwnedCameras(context, user.id).map((camera) => serializeCamera(context, camera)),
        nextCursor: null,
      }),
      getCamera: ({ camera }) => serializeCamera(context, camera),
      updateCamera: async ({ camera, body }) =>
        serializeCamera(context, await updateCamera(context, camera, body)),
      async deleteCamera({ camera }) {
        deleteCamera(context, camera);
        await waitForCameraPurge(context, [camera]);
      },
    },
    jobs: [purgeCameraJob],
  };
}
