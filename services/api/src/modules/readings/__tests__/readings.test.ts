import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { extent, mean } from 'd3-array';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createTestDetection,
  createTestJpeg,
  startTestServer,
  TEST_TIME_MS,
} from '../../../__tests__/test-server.ts';
import { recordEvent } from '../../events/record-event.ts';
import { getReadingSeries } from '../reading-series.ts';
import { findTypicalSkyBrightness } from '../typical-sky-brightness.ts';
import { createFrameFields, storeReadings } from './reading-fixtures.ts';

const server = await startTestServer();
afterAll(() => server.close());

function setUpCamera() {
  const user = server.createUser();
  const camera = server.createCamera(user);
  const request = (path) => user.client.get(`/cameras/${camera.id}/readings${path}`);
  return {
    camera,
    request,
    getJson: async (path = '') => (await request(path).expect(200)).body,
    store(startAt, durationMs, getValues, spacingMs?) {
      const startMs = new Date(startAt).getTime();
      storeReadings(
        server.context,
        camera,
        { startMs, endMs: startMs + durationMs, spacingMs },
        getValues,
      );
    },
    async uploadFrame(ageMinutes, values) {
      await server.ingestFrame(camera, {
        takenAtMs: TEST_TIME_MS - ageMinutes * MINUTE_MS,
        bytes: await createTestJpeg(10 * ageMinutes),
        ...createFrameFields(values),
      });
      await server.runPendingWork();
    },
  };
}

describe('readings from frames', () => {
  it('answers with empty lists before the first frame', async () => {
    const { camera, getJson } = setUpCamera();
    expect(await getJson()).toMatchObject({ items: [], date: '2026-01-15', previousDate: null });
    expect(await getJson('?range=all')).toMatchObject({ items: [], summary: { tempC: null } });
    expect((await getJson('/statistics')).items).toEqual([]);
    expect(await getJson('/latest')).toEqual({ reading: null });
    expect(findTypicalSkyBrightness(server.context, camera.id)).toBeNull();
  });

  it('leaves a failed sensor read out of the mean, also with late and repeated uploads', async () => {
    const { getJson, uploadFrame } = setUpCamera();
    await uploadFrame(1, { tempC: 12 });
    await uploadFrame(3, { tempC: 10 });
    await uploadFrame(2, { tempC: null });
    await uploadFrame(3, { tempC: 10 });

    const night = await getJson();
    expect(night.items.map(({ tempC }) => tempC)).toEqual([10, null, 12]);
    expect(night).toMatchObject({
      summary: { tempC: 11 },
      readingCount: 3,
      valueCounts: { tempC: 2 },
    });
    expect((await getJson('?range=month')).items).toMatchObject([
      { tempC: 11, humidityPct: null, min: { tempC: 10 }, max: { tempC: 12 } },
    ]);
    expect((await getJson('/latest')).reading.tempC).toBe(12);
  });

  it('takes an unsaturated meter value only where photometry gives none', async () => {
    const { getJson, uploadFrame } = setUpCamera();
    await uploadFrame(3, { skyBrightness: 21.1, meterSkyBrightness: 20 });
    await uploadFrame(2, { meterSkyBrightness: 20.5 });
    await uploadFrame(1, { meterSkyBrightness: 0 });
    expect((await getJson()).items.map((item) => item.skyBrightness)).toEqual([21.1, 20.5, null]);
  });
});

describe('chart ranges', () => {
  it('gives the same rollups for any order and repetition of readings', () => {
    const sampleArbitrary = fc.tuple(fc.nat(4000), fc.integer({ min: -4000, max: 4000 }));
    const samplesArbitrary = fc.uniqueArray(sampleArbitrary, {
      minLength: 1,
      selector: ([minute]) => minute,
    });
    function summarizeSamples(samples) {
      const { camera, store } = setUpCamera();
      for (const [minute, hundredths] of samples) {
        store(TEST_TIME_MS - minute * MINUTE_MS, 1, () => ({ tempC: hundredths / 100 }));
      }
      const { items, summary } = getReadingSeries(server.context, camera, { range: 'month' });
      return { summary, items: items.map(({ cameraId, ...item }) => item) };
    }
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const { summary, items } = summarizeSamples(samples);
        const tempsC = samples.map(([, hundredths]) => hundredths / 100);
        expect(Math.abs(summary.tempC - mean(tempsC))).toBeLessThan(0.0051);
        expect([summary.min.tempC, summary.max.tempC]).toEqual(extent(tempsC));
        expect(summarizeSamples([...samples.toReversed(), ...samples])).toEqual({ summary, items });
      }),
      { seed: 6, numRuns: 15 },
    );
  });

  it('averages a dense night into buckets with their extremes', async () => {
    const { getJson, store } = setUpCamera();
    store(
      '2026-01-14T16:00Z',
      10 * HOUR_MS,
      (atMs) => ({ tempC: (atMs / MINUTE_MS) % 5 }),
      MINUTE_MS,
    );
    const { items, bucketMs, readingCount } = await getJson();
    expect([items.length, bucketMs, readingCount]).toEqual([120, 5 * MINUTE_MS, 600]);
    expect(items[0]).toMatchObject({
      at: '2026-01-14T16:00:00.000Z',
      tempC: 2,
      min: { tempC: 0 },
      max: { tempC: 4 },
    });
  });

  it("assigns a morning to its evening's period and steps over empty periods", async () => {
    const { getJson, store } = setUpCamera();
    store('2024-03-01T02:00Z', 1, () => ({ tempC: 1 }));
    store('2026-01-01T02:00Z', 1, () => ({ tempC: 2 }));
    expect(await getJson('?range=year')).toMatchObject({
      date: '2025-01-01',
      previousDate: '2024-02-29',
      nextDate: null,
    });
    expect(await getJson('?range=month&date=2024-02-10')).toMatchObject({
      items: [{ tempC: 1 }],
      previousDate: null,
      nextDate: '2025-12-31',
    });
  });

  it('keeps the reply for twelve years under 100 kB', async () => {
    const { request, store } = setUpCamera();
    const values = {
      skyBrightness: 21.37,
      tempC: -12.34,
      humidityPct: 87.65,
      starCount: 1234,
      starFwhmPx: 2.34,
      cloudPct: 12.34,
    };
    store('2014-01-01T22:00Z', 12 * 365 * DAY_MS, () => values, 7 * DAY_MS);
    const { text, body } = await request('?range=all');
    expect(body.summary).toMatchObject(values);
    expect(text.length).toBeLessThan(100_000);
  });

  it.each(['range=week', 'date=2026-02-30', 'date=0001-01-01', 'date=15.01.2026'])(
    'refuses %s',
    async (query) => {
      const { body } = await setUpCamera().request(`?${query}`).expect(400);
      expect(body.error.message).toContain(query.split('=')[0]);
    },
  );
});

describe('yearly statistics', () => {
  it('takes sky brightness only from clear, moonless hours, and counts only meteors', async () => {
    const { camera, getJson, store } = setUpCamera();
    const storeNight = (date, hourCount, values) =>
      store(`${date}T20:00Z`, hourCount * HOUR_MS, () => values);
    // New Moon was on 20 December and full Moon on 4 December.
    storeNight('2025-12-18', 3, { cloudPct: 0, skyBrightness: 21, tempC: -3, starFwhmPx: 2 });
    storeNight('2025-12-19', 1, { cloudPct: 5, skyBrightness: 21.4, tempC: 1, starFwhmPx: 2.2 });
    storeNight('2025-12-20', 5, { cloudPct: 90, skyBrightness: 22.5, tempC: 4 });
    storeNight('2025-12-04', 5, { cloudPct: 25, skyBrightness: 18, starFwhmPx: 3 });
    store('2025-12-20T12:00Z', HOUR_MS, () => ({ cloudPct: 0, tempC: 9 }));
    storeNight('2026-01-10', 1, { tempC: -8 });
    for (const [time, type] of [
      ['21:00', 'meteor'],
      ['22:00', 'satellite'],
    ]) {
      const detection = createTestDetection(Date.parse(`2025-12-18T${time}Z`), { type });
      await recordEvent(server.context, camera, detection, await createTestJpeg());
    }

    expect((await getJson('/statistics')).items).toMatchObject([
      {
        year: 2026,
        measuredNightCount: 0,
        medianSkyBrightness: null,
        minTempC: -8,
        meteorCount: 0,
      },
      {
        year: 2025,
        measuredNightCount: 4,
        clearNightCount: 3,
        clearHourCount: 9,
        darkestSkyBrightness: 21.4,
        medianSkyBrightness: 21,
        minTempC: -3,
        maxTempC: 9,
        medianStarFwhmPx: 2.2,
        meteorCount: 1,
      },
    ]);
    expect(findTypicalSkyBrightness(server.context, camera.id)).toBe(21);
  });
});

describe('CSV export', () => {
  it('writes every reading once across batches, with empty fields for missing values', async () => {
    const { request, store } = setUpCamera();
    store(
      '2026-01-13T18:00Z',
      20 * HOUR_MS,
      (atMs) => ({ tempC: -((atMs / MINUTE_MS) % 2) - 1 }),
      MINUTE_MS,
    );
    const { text } = await request('/export').expect('Content-Type', /text\/csv/);
    const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
    expect(data).toHaveLength(1200);
    expect(new Set(data.map(({ at }) => at)).size).toBe(1200);
    expect(data[0]).toMatchObject({ at: '2026-01-13T18:00:00.000Z', tempC: '-1', humidityPct: '' });

    const hourly = await request('/export?resolution=hour');
    expect(hourly.text.trim().split('\r\n')).toHaveLength(21);
    expect(hourly.text).toContain('2026-01-13T18:00:00.000Z,,-1.5,,,,\r\n');
  });
});
