import { MINUTE_MS } from '@nightdome/contracts';
import { createSkyJpeg } from '../../../../../../packages/imaging/src/products/__tests__/product-fixtures.ts';
import { getMediaPath } from '../../media/media-files.ts';

export * from '../../../../../../packages/imaging/src/products/__tests__/product-fixtures.ts';

/** An empty analysis from the camera's board, which spares the server its own. */
const EMPTY_REPORT = {
  measurements: { starCount: null, starFwhmPx: null, cloudPct: null, skyBrightness: null },
  cloudGrid: null,
  calibration: null,
};

/** A new user and camera on `server`, whose clock is set to the ISO time `now`. */
export function createOwner(server, now, cameraFields = {}) {
  server.clock.timeMs = Date.parse(now);
  const user = server.createUser();
  const camera = server.createCamera(user, cameraFields);
  const listNights = async () =>
    (await user.client.get(`/nights?cameraId=${camera.id}`).expect(200)).body.items;
  return {
    ...user,
    camera,
    listNights,
    async getNight(index = 0) {
      return (await user.client.get(`/nights/${(await listNights())[index].id}`).expect(200)).body;
    },
    /** Ingests a frame at each of `minutes` after the ISO time `start`. */
    async ingestFrames(start, minutes = [0]) {
      const images = [];
      for (const minute of minutes) {
        const takenAtMs = Date.parse(start) + minute * MINUTE_MS;
        const bytes = await createSkyJpeg({ shiftPx: minute });
        images.push(await server.ingestFrame(camera, { takenAtMs, bytes, report: EMPTY_REPORT }));
      }
      return images;
    },
  };
}

/** Processes the pending frames, and runs the build that follows them. */
export async function finishBuilds(server) {
  await server.runPendingWork();
  await server.advanceTime(MINUTE_MS);
}

export function getUrlFilePath({ dataDirectory }, url) {
  return getMediaPath(dataDirectory, new URL(url).pathname.replace('/media/', ''));
}

export async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
