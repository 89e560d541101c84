import { DEFAULT_SETTING_VALUES } from '@nightdome/contracts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../__tests__/test-server.ts';
import { getDetectionToggles } from '../detection-toggles.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function createCamera(fields = { kind: 'own', deviceId: '7K10-9QXD' }) {
  const user = server.createUser();
  const camera = server.createCamera(user, fields);
  const path = `/cameras/${camera.id}/settings`;
  return {
    camera,
    getSettings: async () => (await user.client.get(path).expect(200)).body,
    saveSettings: (body) => user.client.put(path).send(body),
  };
}

describe('camera settings', () => {
  it('accepts its own reply with a change, and only one of two saves of a version', async () => {
    const { getSettings, saveSettings } = createCamera();
    const settings = await getSettings();
    expect(settings).toMatchObject({ ...DEFAULT_SETTING_VALUES, version: 1 });

    await saveSettings({ ...settings, gain: 4 }).expect(200);
    const { body } = await saveSettings({ ...settings, gain: 8 }).expect(409);

    expect(body.error.message).toBe('Settings changed on camera; reload');
    expect(await getSettings()).toEqual({ ...settings, gain: 4, version: 2 });
  });

  it.each([{ gain: 0 }, { maxExposureMs: 1.5 }, { detectAurora: 'no' }, { version: null }])(
    'refuses %j by name',
    async (changes) => {
      const { body } = await createCamera()
        .saveSettings({ version: 1, ...changes })
        .expect(400);
      expect(body.error.message).toContain(Object.keys(changes)[0]);
    },
  );

  it('applies the toggles of a third-party camera at once', async () => {
    const { camera, saveSettings } = createCamera({ kind: 'typeA' });
    const { body } = await saveSettings({ version: 1, detectAurora: false });
    expect(body).toMatchObject({ version: 2, acknowledgedVersion: 2 });
    expect(getDetectionToggles(server.context, camera.id)).toEqual({
      detectMeteors: true,
      detectAurora: false,
      detectLightning: true,
    });
  });

  it('does not mistake a late acknowledgement for a conflict', async () => {
    const { camera, saveSettings } = createCamera();
    const device = server.createDeviceClient(camera);
    await saveSettings({ version: 1, gain: 2 });
    await saveSettings({ version: 2, gain: 3 });

    const values = { ...DEFAULT_SETTING_VALUES, gain: 2 };
    await device.put('/device/settings').send({ version: 2, values, isLocalChange: false });

    const { body } = await device.get('/device/configuration');
    expect(body.settingsRequest).toMatchObject({ version: 3, baseVersion: 2, values: { gain: 3 } });
  });
});
