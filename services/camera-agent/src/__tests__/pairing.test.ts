import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@nightdome/contracts';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { HOME_WIFI } from '../../../../dev/fake-camera/simulated-wifi.ts';
import { startTestServer, VIENNA } from '../../../api/src/__tests__/test-server.ts';
import {
  getActiveCamera,
  updateCameraRow,
} from '../../../api/src/modules/cameras/camera-queries.ts';
import { HOTSPOT_IDLE_TIMEOUT_MS, WIFI_LOSS_TIMEOUT_MS } from '../setup/network-supervisor.ts';
import { captureStack, startPairedCamera, startTestCamera } from './agent-harness.ts';
import { waitUntil } from './test-environment.ts';
import { startUplink } from './uplink.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createOwnCamera(user, deviceId) {
  const input = { kind: 'own', name: 'Roof', ...VIENNA, deviceId };
  return (await user.client.post('/cameras').send(input).expect(201)).body;
}

/** Does what the app does, and waits for the camera's attempt to end. */
async function submitSetup(camera, user, cameraId, fields = {}) {
  const { body } = await user.client.post(`/cameras/${cameraId}/enrollment`).expect(201);
  await waitUntil(() => expect(camera.wifi.hotspot).not.toBeNull());
  await supertest(camera.hotspotUrl)
    .post('/setup')
    .send({ ...camera.label, ...body, wifi: HOME_WIFI, serverUrl: server.url, ...fields })
    .expect(204);
  await camera.agent.runPeriodicTasks();
}

async function getSetupStatus(camera) {
  return (await supertest(camera.hotspotUrl).post('/status').send(camera.label).expect(200)).body;
}

async function getCameraStatus(user, cameraId) {
  return (await user.client.get(`/cameras/${cameraId}`)).body.status;
}

describe('pairing', () => {
  it('keeps the cause of each failure, comes online on a retry and leaks no password', async () => {
    const user = server.createUser();
    const uplink = await startUplink(server.url);
    const camera = await startTestCamera({ clock: server.clock });
    const { id } = await createOwnCamera(user, camera.label.deviceId);
    expect(camera.wifi.hotspot).toMatchObject({
      ssid: `Nightdome-${camera.label.deviceId}`,
      password: camera.label.pairingCode,
    });

    for (const [fields, lastFailure] of [
      [{ wifi: { ...HOME_WIFI, password: 'cloudy-skies' } }, 'wrongPassword'],
      [{ wifi: { ...HOME_WIFI, ssid: 'Elsewhere' } }, 'networkNotFound'],
      [{ enrollmentToken: 'expired' }, 'enrollmentRejected'],
    ]) {
      await submitSetup(camera, user, id, { serverUrl: uplink.url, ...fields });
      expect(await getSetupStatus(camera)).toMatchObject({ lastFailure });
      expect(await getCameraStatus(user, id)).toBe('pairing');
    }
    await submitSetup(camera, user, id, { serverUrl: uplink.url });

    expect(await getCameraStatus(user, id)).toBe('online');
    expect(camera.wifi.hotspot).toBeNull();
    const stateFiles = readdirSync(camera.stateDirectory, { recursive: true })
      .map((name) => path.join(camera.stateDirectory, name))
      .filter((filePath) => statSync(filePath).isFile());
    const records = [
      ...uplink.sentChunks,
      ...camera.logLines,
      ...server.logLines,
      ...stateFiles.map((filePath) => readFileSync(filePath)),
    ].join('');
    expect(records).toContain('/device/heartbeat');
    expect(records).not.toMatch(/clear-skies|cloudy-skies/);
    expect(camera.logLines.join('')).not.toContain(camera.label.pairingCode);
  });

  it('refuses a wrong pairing code and malformed requests, then limits their rate', async () => {
    const camera = await startTestCamera({ clock: server.clock });
    const postSetup = (body) => supertest(camera.hotspotUrl).post('/setup').type('json').send(body);
    const request = {
      ...camera.label,
      wifi: HOME_WIFI,
      serverUrl: server.url,
      enrollmentToken: 't',
    };

    const wrongCode = await postSetup({ ...request, pairingCode: '0000-0000-0000' }).expect(403);
    const truncated = await postSetup(JSON.stringify(request).slice(0, -40)).expect(400);
    const lineBreak = await postSetup({
      ...request,
      wifi: { ssid: 'a', password: 'clear\nskies' },
    });
    for (let count = 3; count < 10; count++) await postSetup({}).expect(400);

    expect(wrongCode.body.error.code).toBe('PAIRING_CODE_INVALID');
    expect(truncated.text).not.toContain('skies');
    expect(lineBreak.body.error.message).toContain('wifi.password');
    await postSetup(request).expect(429);
    expect(camera.wifi.savedNetwork).toBeNull();
  });

  it('is neither claimed nor blocked by someone who knows the device id', async () => {
    const { camera, cameraId, user } = await startPairedCamera(server);
    const stranger = server.createUser();
    const { id } = await createOwnCamera(stranger, camera.label.deviceId);
    const { body } = await stranger.client.post(`/cameras/${id}/enrollment`);
    await server.visitor
      .post('/device/enroll')
      .send({ ...body, ...camera.label })
      .expect(200);

    server.clock.timeMs += 10 * MINUTE_MS;
    await camera.agent.runPeriodicTasks();

    expect(camera.wifi.hotspot).toBeNull();
    expect(await getCameraStatus(user, cameraId)).toBe('online');
    expect(await getCameraStatus(stranger, id)).toBe('pairing');
  });

  it('alternates between its hotspot and its saved network after a long Wi-Fi loss', async () => {
    const { camera } = await startPairedCamera(server);
    const isHotspotOpenAfter = async (durationMs) => {
      server.clock.timeMs += durationMs;
      await camera.agent.runPeriodicTasks();
      return camera.wifi.hotspot !== null;
    };

    camera.wifi.networks = [];
    expect(await isHotspotOpenAfter(WIFI_LOSS_TIMEOUT_MS - 1)).toBe(false);
    expect(await isHotspotOpenAfter(1)).toBe(true);
    expect(await isHotspotOpenAfter(HOTSPOT_IDLE_TIMEOUT_MS)).toBe(true);
    camera.wifi.networks = [HOME_WIFI];
    expect(await isHotspotOpenAfter(HOTSPOT_IDLE_TIMEOUT_MS)).toBe(false);
  });

  it('keeps the camera, its settings and its queue through a Wi-Fi change', async () => {
    const uplink = await startUplink(server.url);
    const { camera, cameraId, user, getResource } = await startPairedCamera(server, {
      serverUrl: uplink.url,
    });
    await user.client.put(`/cameras/${cameraId}/settings`).send({ version: 1, gain: 4 });
    await user.client.post(`/cameras/${cameraId}/enrollment`);
    await waitUntil(() => expect(camera.wifi.hotspot).not.toBeNull());
    uplink.disconnect();
    await captureStack(camera, server.clock.timeMs - MINUTE_MS);

    const wifi = { ssid: 'New router', password: 'new password' };
    camera.wifi.networks = [wifi];
    await submitSetup(camera, user, cameraId, { wifi });
    await server.runPendingWork();

    expect(camera.wifi.savedNetwork).toMatchObject(wifi);
    expect(await getResource('/enrollment')).toEqual({ isPending: false });
    expect((await getResource('/images')).items).toHaveLength(1);
    expect(camera.settings.readSettings().values.gain).toBe(4);
  });

  it('resumes with its queue when a server that refused its token accepts it again', async () => {
    const uplink = await startUplink(server.url);
    const { camera, cameraId, getResource } = await startPairedCamera(server, {
      serverUrl: uplink.url,
    });
    const { deviceTokenHash } = getActiveCamera(server.context, cameraId);
    const runAfterIdleTimeout = async () => {
      server.clock.timeMs += HOTSPOT_IDLE_TIMEOUT_MS;
      await camera.agent.runPeriodicTasks();
    };

    uplink.disconnect();
    await captureStack(camera, server.clock.timeMs - MINUTE_MS);
    updateCameraRow(server.context, cameraId, { deviceTokenHash: null });
    uplink.reconnect();
    await camera.agent.runPeriodicTasks();
    await waitUntil(() => expect(camera.wifi.hotspot).not.toBeNull());
    await runAfterIdleTimeout();
    expect(camera.agent.getCameraId()).toBeNull();
    expect(camera.wifi.hotspot).not.toBeNull();

    updateCameraRow(server.context, cameraId, { deviceTokenHash });
    await runAfterIdleTimeout();
    await server.runPendingWork();

    expect(camera.wifi.hotspot).toBeNull();
    expect((await getResource()).status).toBe('online');
    expect((await getResource('/images')).items).toHaveLength(1);
  });

  it("gives a new owner none of the previous owner's frames or settings", async () => {
    const uplink = await startUplink(server.url);
    const { camera, cameraId, user } = await startPairedCamera(server, { serverUrl: uplink.url });
    uplink.disconnect();
    await captureStack(camera, server.clock.timeMs - MINUTE_MS);
    camera.settings.applyLocalChange({ gain: 2 });

    await user.client.delete(`/cameras/${cameraId}`).expect(204);
    uplink.reconnect();
    await camera.agent.runPeriodicTasks();
    expect(camera.agent.getCameraId()).toBeNull();

    const newOwner = server.createUser();
    const { id } = await createOwnCamera(newOwner, camera.label.deviceId);
    await submitSetup(camera, newOwner, id);
    await camera.flushUploads();
    await server.runPendingWork();

    expect(await getCameraStatus(newOwner, id)).toBe('online');
    expect((await newOwner.client.get(`/cameras/${id}/images`)).body.items).toEqual([]);
    expect(camera.settings.readSettings().values.gain).toBe(16);
  });
});

describe('settings', () => {
  const saveSettings = ({ user, cameraId }, body) =>
    user.client.put(`/cameras/${cameraId}/settings`).send(body);
  const waitForSettings = ({ getResource }, expected) =>
    waitUntil(async () => expect(await getResource('/settings')).toMatchObject(expected));

  it('acknowledges saves that follow each other closely', async () => {
    const paired = await startPairedCamera(server);
    for (let version = 1; version <= 5; version++) {
      await saveSettings(paired, { version, maxExposureMs: 100 * version }).expect(200);
    }
    await waitForSettings(paired, { version: 6, acknowledgedVersion: 6, rejectedVersion: null });
    expect(paired.camera.settings.readSettings().values.maxExposureMs).toBe(500);
  });

  it('reports a local change, after which an outdated save overwrites nothing', async () => {
    const paired = await startPairedCamera(server);
    paired.camera.settings.applyLocalChange({ gain: 3 });
    await waitForSettings(paired, { version: 2, gain: 3 });

    await saveSettings(paired, { version: 1, gain: 9 }).expect(409);
    await saveSettings(paired, { version: 2, detectAurora: false }).expect(200);
    await waitForSettings(paired, { acknowledgedVersion: 3, gain: 3, detectAurora: false });
  });

  it('rejects a save when the camera changed while it was offline', async () => {
    const paired = await startPairedCamera(server);
    await paired.camera.agent.stop();
    paired.camera.settings.applyLocalChange({ gain: 3 });
    await saveSettings(paired, { version: 1, gain: 9, detectAurora: false }).expect(200);

    await paired.camera.restartAgent();

    const expectedValues = { gain: 3, detectAurora: true };
    await waitForSettings(paired, { ...expectedValues, version: 3, rejectedVersion: 2 });
    expect(paired.camera.settings.readSettings().values).toMatchObject(expectedValues);
  });
});
