import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../__tests__/test-server.ts';
import { imageSources } from '../../sources/tables.ts';
import { checkCalibration } from '../health-checks.ts';

const HEALTHY_HEARTBEAT = {
  cpuTempC: 50,
  uptimeS: 3600,
  isUndervoltage: false,
  clockOffsetMs: 20,
  diskFreeMb: 20_000,
  dewHeaterOn: false,
  hasHeaterFault: false,
  hasSensorFault: false,
  dewPointSpreadC: 6,
  isNightMode: true,
  captureStall: null,
  queuedUploadCount: 1,
  uploadErrorCode: null,
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function createCamera(fields = { kind: 'own', deviceId: '7K10-9QXD' }) {
  const user = server.createUser();
  const camera = server.createCamera(user, fields);
  const device = server.createDeviceClient(camera);
  const getHealth = async () =>
    (await user.client.get(`/cameras/${camera.id}/health`).expect(200)).body;
  return {
    camera,
    getHealth,
    getIssueCodes: async () => (await getHealth()).issues.map(({ code }) => code),
    sendHeartbeat: (changes) =>
      device
        .post('/device/heartbeat')
        .send({ ...HEALTHY_HEARTBEAT, ...changes })
        .expect(204),
  };
}

describe('health', () => {
  it('follows a camera from never connected through healthy to unreachable', async () => {
    const { getHealth, getIssueCodes, sendHeartbeat } = createCamera();
    expect(await getHealth()).toMatchObject({
      cpuTempC: null,
      lastUploadAt: null,
      issues: [{ code: 'NEVER_CONNECTED' }],
    });

    await sendHeartbeat();
    expect(await getHealth()).toMatchObject({
      cpuTempC: 50,
      diskFreeMb: 20_000,
      uptimeS: 3600,
      dewHeaterOn: false,
      issues: [],
    });

    server.clock.timeMs += 20 * MINUTE_MS;
    expect(await getIssueCodes()).toEqual(['CAMERA_UNREACHABLE']);
  });

  it.each([
    [{ cpuTempC: 82 }, 'CPU_OVERHEATED', 'heat sink'],
    [{ diskFreeMb: 300 }, 'DISK_SPACE_LOW', 'memory card'],
    [{ clockOffsetMs: -3 * HOUR_MS }, 'CLOCK_OFFSET', '3 hours slow'],
    [
      { captureStall: { durationMs: 0, cause: 'cameraBusy' } },
      'CAPTURE_STALLED',
      'Another program',
    ],
    [{ queuedUploadCount: 90 }, 'UPLOAD_DELAYED', '90 uploads'],
    [{ queuedUploadCount: 90, uploadErrorCode: 'STORAGE_FULL' }, 'SERVER_STORAGE_FULL', 'server'],
    [{ uploadErrorCode: 'VALIDATION_FAILED' }, 'UPLOAD_REFUSED', 'same release'],
    [{ queuedUploadCount: 90, uploadErrorCode: 'PAYLOAD_TOO_LARGE' }, 'UPLOAD_REFUSED', 'proxy'],
    [{ hasHeaterFault: true }, 'DEW_HEATER_FAILED', 'GPIO'],
    [{ dewHeaterOn: null, dewPointSpreadC: 0.4 }, 'DEW_RISK', 'dew heater'],
  ])('reports %j as %s', async (changes, code, expectedHint) => {
    const { getHealth, sendHeartbeat } = createCamera();
    await sendHeartbeat(changes);
    expect((await getHealth()).issues).toEqual([
      { code, hint: expect.stringContaining(expectedHint) },
    ]);
  });

  it('reports a brief undervoltage for an hour', async () => {
    const { getIssueCodes, sendHeartbeat } = createCamera();
    await sendHeartbeat({ isUndervoltage: true });
    await sendHeartbeat();
    expect(await getIssueCodes()).toEqual(['UNDERVOLTAGE']);

    server.clock.timeMs += HOUR_MS;
    await sendHeartbeat();
    expect(await getIssueCodes()).toEqual([]);
  });

  it.each([
    [null, MINUTE_MS, []],
    [null, 40 * MINUTE_MS, [{ code: 'IMAGE_FROZEN', hint: expect.stringContaining('40 minutes') }]],
    [
      'NOT_AN_IMAGE',
      HOUR_MS,
      [{ code: 'FETCH_FAILED', hint: expect.stringContaining('web page') }],
    ],
  ])(
    'judges a polled camera with the error %s and a picture %i ms old',
    async (errorCode, ageMs, expected) => {
      const { camera, getHealth } = createCamera({ kind: 'typeA' });
      const { timeMs } = server.clock;
      const source = {
        cameraId: camera.id,
        errorCode,
        publishedAtMs: timeMs - ageMs,
        nextPollAtMs: 2 * timeMs,
      };
      server.context.database.insert(imageSources).values(source).run();
      expect((await getHealth()).issues).toEqual(expected);
    },
  );

  it.each([
    [{ code: 'longitudeFlipped' }, 'LONGITUDE_FLIPPED', 'east and west'],
    [{ code: 'latitudeFlipped' }, 'LATITUDE_FLIPPED', 'north and south'],
    [{ code: 'clockOffset', offsetHours: -2 }, 'CLOCK_HOURS_OFFSET', '2 h behind'],
    [{ code: 'cameraMoved', shiftDeg: 4.26 }, 'CAMERA_MOVED', '4.3°'],
  ])('explains the calibration diagnosis %j', (diagnosis, code, expectedHint) => {
    const hints = Object.entries(checkCalibration(diagnosis)).filter(([, hint]) => hint);
    expect(hints).toEqual([[code, expect.stringContaining(expectedHint)]]);
  });
});
