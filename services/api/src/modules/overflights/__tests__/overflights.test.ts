import {
  convertEnuToHorizontal,
  convertGeodeticToEcef,
  getEnuOffsetKm,
  observePath,
} from '@nightdome/astronomy';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  createTestJpeg,
  startTestServer,
  TEST_TIME_MS,
  VIENNA,
} from '../../../__tests__/test-server.ts';
import { recordEvent } from '../../events/record-event.ts';
import { events } from '../../events/tables.ts';
import { receiverPositions } from '../tables.ts';

let server, user, camera, device;

beforeEach(async () => {
  server = await startTestServer({ timeMs: TEST_TIME_MS + 30_000 });
  user = server.createUser();
  camera = server.createCamera(user);
  device = server.createDeviceClient(camera);
});

afterEach(() => server.close());

/** An eastbound flight at 220 m/s that passes north of the camera. */
function createPosition(offsetS) {
  return {
    objectId: 'ABC123',
    name: offsetS < 0 ? null : 'TEST42',
    at: formatTimestamp(TEST_TIME_MS + offsetS * 1000),
    lat: VIENNA.lat + 0.05,
    lon: VIENNA.lon + 0.003 * offsetS,
    heightM: 10_000,
  };
}

function getDirection({ lat, lon, heightM }) {
  return convertEnuToHorizontal(
    getEnuOffsetKm(VIENNA, convertGeodeticToEcef({ lat, lon, heightKm: heightM / 1000 })),
  );
}

const POSITIONS = range(-20, 31, 5).map(createPosition);
/** The aircraft flies 200 m above its reported barometric height. */
const TRACK = [0, 5, 10].map((offsetS) => ({
  ...getDirection({ ...createPosition(offsetS), heightM: 10_200 }),
  offsetMs: null,
}));

const sendReport = (kind, positions) =>
  device.post('/device/receiver-reports').send({ kind, positions });
const getSnapshot = async () =>
  (await user.client.get(`/cameras/${camera.id}/overflights`).expect(200)).body;
const listEvents = () => server.context.database.select().from(events).all();

async function recordStreak(track) {
  const detection = {
    type: 'meteor',
    confidence: 0.6,
    frameTakenAt: formatTimestamp(TEST_TIME_MS),
    startAt: formatTimestamp(TEST_TIME_MS),
    endAt: formatTimestamp(TEST_TIME_MS + 10_000),
    startPx: { x: 1, y: 1 },
    endPx: { x: 30, y: 30 },
    cropBox: { left: 0, top: 0, width: 32, height: 32 },
    track,
    magnitude: null,
  };
  await recordEvent(server.context, camera, detection, await createTestJpeg());
}

it('reports each receiver as absent, online or offline', async () => {
  await sendReport('balloon', []).expect(204);
  expect(await getSnapshot()).toMatchObject({
    elements: { state: 'missing' },
    receivers: { aircraft: 'absent', balloon: 'online' },
  });
  await server.advanceTime(6 * MINUTE_MS);
  expect((await getSnapshot()).receivers.balloon).toBe('offline');
});

it('stores a repeated report once and extrapolates the path', async () => {
  await sendReport('aircraft', POSITIONS).expect(204);
  await sendReport('aircraft', POSITIONS).expect(204);
  const { overflights } = await getSnapshot();
  expect(overflights).toMatchObject([{ id: 'aircraft:ABC123', kind: 'aircraft', name: 'TEST42' }]);
  expect(overflights[0].points).toHaveLength(POSITIONS.length + 1);
  const expectedAzimuthDeg = getDirection(createPosition(50)).azimuthDeg;
  expect(observePath(overflights[0].points, 20_000, VIENNA).azimuthDeg).toBeCloseTo(
    expectedAzimuthDeg,
    1,
  );
});

it("keeps one camera's aircraft from another camera", async () => {
  await sendReport('aircraft', POSITIONS);
  camera = server.createCamera(user);
  await recordStreak(TRACK);
  expect((await getSnapshot()).overflights).toEqual([]);
  expect(listEvents()).toMatchObject([{ objectName: null }]);
});

it('names an aircraft whose detection is uploaded two days late, then deletes the positions', async () => {
  await sendReport('aircraft', POSITIONS);
  await server.advanceTime(2 * DAY_MS);
  await recordStreak(TRACK);
  expect(listEvents()).toMatchObject([{ type: 'aircraft', objectName: 'TEST42' }]);

  await server.advanceTime(2 * DAY_MS);
  expect(server.context.database.select().from(receiverPositions).all()).toEqual([]);
});

it('names an aircraft whose positions arrive after the detection', async () => {
  await recordStreak(TRACK);
  expect(listEvents()).toMatchObject([{ type: 'meteor' }]);
  await sendReport('aircraft', POSITIONS);
  expect(listEvents()).toMatchObject([{ type: 'aircraft', objectName: 'TEST42' }]);
});

it("keeps the owner's correction when positions arrive late", async () => {
  await recordStreak(TRACK);
  server.context.database.update(events).set({ detectedType: 'satellite' }).run();
  await sendReport('aircraft', POSITIONS).expect(204);
  expect(listEvents()).toMatchObject([{ type: 'meteor', objectName: null }]);
});

it("leaves a meteor that crosses the aircraft's path", async () => {
  await sendReport('aircraft', POSITIONS);
  await recordStreak(
    [-1.5, 0, 1].map((offsetDeg) => ({
      ...TRACK[0],
      altitudeDeg: TRACK[0].altitudeDeg + offsetDeg,
    })),
  );
  expect(listEvents()).toMatchObject([{ type: 'meteor', objectName: null }]);
});
