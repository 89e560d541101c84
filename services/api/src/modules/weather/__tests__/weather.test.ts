import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createFrontGrid } from '../../../../../../packages/imaging/src/nowcast/__tests__/cloud-fixtures.ts';
import { createTestJpeg, startTestServer, TEST_TIME_MS } from '../../../__tests__/test-server.ts';
import { createFrameFields, storeReadings } from '../../readings/__tests__/reading-fixtures.ts';

const AFTERNOON_MS = Date.parse('2026-01-15T15:00Z');

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => void (server.clock.timeMs = TEST_TIME_MS));

function setUpCamera(fields = {}) {
  const user = server.createUser();
  const camera = server.createCamera(user, fields);
  let frameCount = 0;
  return {
    updateCamera: (changes) => user.client.patch(`/cameras/${camera.id}`).send(changes).expect(200),
    getWeather: async () =>
      (await user.client.get(`/cameras/${camera.id}/weather`).expect(200)).body,
    storeHistory(durationMs, getValues) {
      const { timeMs } = server.clock;
      storeReadings(
        server.context,
        camera,
        { startMs: timeMs - durationMs, endMs: timeMs + 1 },
        getValues,
      );
    },
    async uploadFrame(values) {
      await server.ingestFrame(camera, {
        bytes: await createTestJpeg(10 * frameCount++),
        ...createFrameFields(values),
      });
      await server.runPendingWork();
    },
  };
}

describe('verdict', () => {
  it.each([
    [10, 'good'],
    [25, 'good'],
    [25.1, 'partial'],
    [60, 'partial'],
    [60.1, 'poor'],
  ])('rates a night with %d percent cloud as %s', async (cloudPct, verdict) => {
    const { storeHistory, getWeather } = setUpCamera();
    storeHistory(8 * HOUR_MS, () => ({ cloudPct, tempC: 3 }));
    const weather = await getWeather();
    expect(weather).toMatchObject({ verdict, meanCloudPct: cloudPct, date: '2026-01-15' });
    expect(weather.slots).toHaveLength(15);
    expect(weather.slots[0]).toMatchObject({
      time: weather.duskAt,
      cloudPct,
      tempC: 3,
      isMeasured: true,
    });
    expect(weather.slots[14]).toMatchObject({
      time: '2026-01-16T06:00:00.000Z',
      cloudPct,
      isMeasured: false,
    });
  });

  it('gives none without a cloud measurement in the last day', async () => {
    const { storeHistory, getWeather } = setUpCamera();
    const noForecast = { verdict: null, slots: [], nextHour: [], current: null, bestWindow: null };
    expect(await getWeather()).toMatchObject({
      ...noForecast,
      duskAt: expect.stringContaining('2026-01-15T16:0'),
    });
    storeHistory(HOUR_MS, () => ({ cloudPct: 0 }));
    server.clock.timeMs += HOUR_MS;
    expect(await getWeather()).toMatchObject({ verdict: 'good', nextHour: [] });
    server.clock.timeMs += DAY_MS;
    expect(await getWeather()).toMatchObject(noForecast);
  });

  it('gives none in polar day, but still the next hour', async () => {
    server.clock.timeMs = Date.parse('2026-06-21T20:00Z');
    const { storeHistory, getWeather } = setUpCamera({ lat: 69.65, lon: 18.96 });
    storeHistory(HOUR_MS, () => ({ cloudPct: 0 }));
    const weather = await getWeather();
    expect(weather).toMatchObject({
      twilightKind: 'alwaysAbove',
      darkness: null,
      verdict: null,
      slots: [],
    });
    expect(weather.nextHour).toHaveLength(13);
  });

  it('covers noon to noon in polar night', async () => {
    server.clock.timeMs = Date.parse('2026-12-21T20:00Z');
    const { storeHistory, getWeather } = setUpCamera({ lat: 78.2, lon: 15.6 });
    storeHistory(HOUR_MS, () => ({ cloudPct: 80 }));
    const weather = await getWeather();
    expect(weather).toMatchObject({
      twilightKind: 'alwaysBelow',
      duskAt: null,
      dawnAt: null,
      verdict: 'poor',
    });
    expect(weather.slots).toHaveLength(25);
  });
});

describe('outlook', () => {
  it("starts slots on the hours of the camera's clock, with no invented temperature", async () => {
    const { storeHistory, getWeather } = setUpCamera({ lat: 27.7, lon: 85.3 });
    storeHistory(HOUR_MS, () => ({ cloudPct: 0 }));
    expect((await getWeather()).slots[1]).toMatchObject({
      time: expect.stringContaining(':15:00'),
      tempC: null,
    });
  });

  it("learns the site's morning fog and nightly cooling, and ends the best window before the fog", async () => {
    server.clock.timeMs = AFTERNOON_MS;
    const { storeHistory, getWeather } = setUpCamera();
    storeHistory(14 * DAY_MS, (atMs) =>
      new Date(atMs).getUTCHours() < 7 ? { cloudPct: 100, tempC: -2 } : { cloudPct: 0, tempC: 6 },
    );
    const { slots, basis, bestWindow } = await getWeather();
    expect(basis.historyDayCount).toBe(14);
    expect(slots[1].cloudPct).toBeLessThan(10);
    expect(slots[12].cloudPct).toBeGreaterThan(50);
    expect([slots[1].tempC, slots[12].tempC]).toEqual([6, -2]);
    expect(slots[12].uncertaintyPct).toBeGreaterThan(slots[1].uncertaintyPct);
    expect(bestWindow).toMatchObject({
      startAt: expect.stringContaining('T16:4'),
      endAt: '2026-01-16T00:00:00.000Z',
      isMoonless: true,
    });
  });

  it('starts the best window of a clear night at moonset', async () => {
    server.clock.timeMs = Date.parse('2026-01-25T15:00Z');
    const { storeHistory, getWeather } = setUpCamera();
    storeHistory(HOUR_MS, () => ({ cloudPct: 0 }));
    const { moon, bestWindow, duskAt } = await getWeather();
    expect(moon).toMatchObject({
      isWaxing: true,
      visiblePeriods: [{ startAt: duskAt, endAt: bestWindow.startAt }],
    });
    expect(moon.illuminatedPct).toBeCloseTo(48, -1);
  });

  it('uses only network cameras, and does not depend on where in its degree square one stands', async () => {
    server.clock.timeMs = AFTERNOON_MS;
    const { storeHistory, getWeather } = setUpCamera();
    const neighbor = setUpCamera({ lat: 48.21, lon: 16.38 });
    storeHistory(HOUR_MS, () => ({ cloudPct: 0 }));
    neighbor.storeHistory(HOUR_MS, () => ({ cloudPct: 100 }));
    const alone = await getWeather();
    expect(alone).toMatchObject({ meanCloudPct: 0, basis: { usesNeighbors: false } });

    await neighbor.updateCamera({ inNetwork: true });
    const assisted = await getWeather();
    expect(assisted).toMatchObject({ verdict: 'partial', basis: { usesNeighbors: true } });
    await neighbor.updateCamera({ lat: 47.51, lon: 15.51 });
    expect(await getWeather()).toEqual(assisted);
    await neighbor.updateCamera({ lat: 46, lon: 15 });
    expect(await getWeather()).toEqual(alone);
  });

  it('extrapolates a front from uploaded cloud grids', async () => {
    const { uploadFrame, getWeather } = setUpCamera();
    for (let minute = -15; minute <= -10; minute++) {
      server.clock.timeMs += MINUTE_MS;
      await uploadFrame({ cloudPct: 18, cloudGrid: createFrontGrid(270, minute) });
    }
    const { nextHour, basis } = await getWeather();
    expect(nextHour[0]).toMatchObject({ cloudPct: 18, isMeasured: true });
    expect(nextHour[12].cloudPct).toBeGreaterThan(85);
    expect(Math.abs(basis.cloudFromAzimuthDeg - 270)).toBeLessThan(20);
  });

  it('scores each forecast once its hours are over', async () => {
    const { uploadFrame, storeHistory, getWeather } = setUpCamera();
    await uploadFrame({ cloudPct: 10 });
    expect((await getWeather()).scores).toEqual({ nextHour: null, tonight: null });
    server.clock.timeMs += 9 * HOUR_MS;
    storeHistory(9 * HOUR_MS, () => ({ cloudPct: 70 }));
    // The first of the night's eight remaining hours averages 60 %, with the uploaded frame.
    expect((await getWeather()).scores).toEqual({
      nextHour: { forecastCount: 1, errorPct: 50, noChangeErrorPct: 50 },
      tonight: { forecastCount: 1, errorPct: 58.8, noChangeErrorPct: 58.8 },
    });
  });
});
