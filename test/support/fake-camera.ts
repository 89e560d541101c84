import express from 'express';
import { type FakeCamera, startFakeCamera } from '../../dev/fake-camera/fake-camera.ts';
import { createRadioRouter } from '../../dev/fake-camera/radio-router.ts';
import { LOOPBACK_HOST, startHttpListener } from '../../dev/http-listener.ts';
import { expect, test as base } from './index.ts';

interface FakeCameraFixtures {
  /** Unpaired, and within reach of the app's fake scanner and hotspot connector. */
  fakeCamera: FakeCamera;
  /** The id of `fakeCamera` after pairing it with `user`. */
  pairedCameraId: string;
}

export const test = base.extend<FakeCameraFixtures>({
  async fakeCamera({ context, server }, use) {
    const camera = await startFakeCamera({ clock: server.clock });
    const radio = await startHttpListener(
      express().use('/dev/fake-camera', createRadioRouter([camera])),
    );
    await context.route('**/dev/fake-camera/*', (route) =>
      route.continue({ url: route.request().url().replace(server.url, radio.url) }),
    );
    const blockedUrls: string[] = [];
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== LOOPBACK_HOST,
      (route) => {
        blockedUrls.push(route.request().url());
        return route.abort();
      },
    );
    await use(camera);
    await Promise.all([camera.close(), radio.close()]);
    expect(blockedUrls, 'Requests to hosts other than loopback').toEqual([]);
  },

  async pairedCameraId({ fakeCamera, server, user }, use) {
    const { id } = await server.createCamera(user, {
      kind: 'own',
      deviceId: fakeCamera.label.deviceId,
    });
    await fakeCamera.pairWithServer(server, id);
    await use(id);
  },
});
