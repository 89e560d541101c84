import { formatLabelPayload } from '@nightdome/contracts';
import express, { Router } from 'express';
import type { FakeCamera } from './fake-camera.ts';

/** Stands in for the phone's camera and Wi-Fi radio; the app's fake adapters call it. */
export function createRadioRouter(cameras: FakeCamera[]): Router {
  return Router()
    .get('/labels', (_request, response) => {
      response.json(
        cameras.map(({ label, agent }) => ({
          deviceId: label.deviceId,
          payload: formatLabelPayload(label),
          isPaired: agent.getCameraId() !== null,
        })),
      );
    })
    .post('/join', express.json(), ({ body }, response) => {
      const camera = cameras.find(
        ({ wifi: { hotspot } }) =>
          hotspot && hotspot.ssid === body?.ssid && hotspot.password === body?.password,
      );
      if (camera) response.json({ hotspotUrl: camera.hotspotUrl });
      else response.sendStatus(404);
    });
}
