import { rmSync, writeFileSync } from 'node:fs';
import { createOrbit, observePath } from '@nightdome/astronomy';
import { formatTimestamp, HOUR_MS } from '@nightdome/contracts';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createOrbitTrack,
  createPassingElements,
  writeElementsFile,
} from '../../../../../../dev/orbits/index.ts';
import {
  createTemporaryDirectory,
  startTestServer,
  VIENNA,
} from '../../../__tests__/test-server.ts';
import { predictPasses } from '../../../commands/predict-passes.ts';
import { identifyStreak } from '../../overflights/identify-streak.ts';

const EVENING_MS = Date.parse('2026-01-15T17:00:00Z');
const STATION = createPassingElements({
  site: VIENNA,
  timeMs: EVENING_MS,
  name: 'Test Station',
  noradId: 100_001,
});

const directory = createTemporaryDirectory();
const elementsFile = writeElementsFile(directory, [STATION]);
const server = await startTestServer({
  timeMs: EVENING_MS,
  environment: { ORBITAL_ELEMENTS_DIRECTORY: directory },
});
const user = server.createUser();
const camera = server.createCamera(user);

async function getOverview(cameraId = camera.id) {
  return (await user.client.get(`/cameras/${cameraId}/satellites`).expect(200)).body;
}

beforeEach(() => {
  server.clock.timeMs = EVENING_MS;
  writeElementsFile(directory, [STATION]);
});

afterAll(async () => {
  await server.close();
  rmSync(directory, { recursive: true });
});

describe('satellites route', () => {
  it('gives the satellite overhead, its pass and its ground track', async () => {
    const { elements, overhead, passes, groundTracks } = await getOverview();
    expect(elements).toEqual({ state: 'fresh', objectCount: 1, epochAt: STATION.EPOCH });
    expect(overhead).toMatchObject([
      {
        satName: 'Test Station',
        azimuthDeg: expect.closeTo(200),
        elevationDeg: expect.closeTo(60),
        isEclipsed: false,
        mag: null,
      },
    ]);
    expect(passes[0]).toMatchObject({ noradId: 100_001, isVisible: true });
    expect(Math.abs(Date.parse(passes[0].maxAt) - EVENING_MS)).toBeLessThan(60_000);
    expect(observePath(groundTracks[0].points, 0, VIENNA).altitudeDeg).toBeCloseTo(60);
  });

  it('follows a changed file, and logs a broken one while it keeps the elements', async () => {
    await getOverview();
    writeElementsFile(directory, [{ ...STATION, OBJECT_NAME: 'Renamed' }]);
    const overview = await getOverview();
    expect(overview.passes[0].satName).toBe('Renamed');

    for (const [text, cause] of [
      ['<html>Too many requests</html>', 'starts with'],
      ['[{"OBJECT_NAME":"Ren', 'Invalid JSON'],
    ]) {
      writeFileSync(elementsFile, text);
      expect(await getOverview()).toEqual(overview);
      expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({ file: elementsFile, cause: expect.stringContaining(cause) }),
      );
    }
  });

  it('counts a satellite as soon as it rises', async () => {
    const counts = [];
    for (const offsetS of [-420, -280, -120]) {
      server.clock.timeMs = EVENING_MS + offsetS * 1000;
      counts.push((await getOverview()).aboveHorizonCount);
    }
    expect(counts).toEqual([0, 1, 1]);
  });

  it('has no passes in polar day', async () => {
    const polarCamera = server.createCamera(user, { lat: -78, lon: 166 });
    expect(await getOverview(polarCamera.id)).toMatchObject({
      twilightKind: 'alwaysAbove',
      passes: [],
    });
  });
});

it('gives overflight paths around the time of an earlier frame', async () => {
  server.clock.timeMs += HOUR_MS / 2;
  const route = `/cameras/${camera.id}/overflights`;
  const { body } = await user.client.get(route).query({ at: STATION.EPOCH }).expect(200);
  expect(body.overflights).toMatchObject([{ id: 'satellite:100001', name: 'Test Station' }]);
  expect(observePath(body.overflights[0].points, 0, VIENNA).azimuthDeg).toBeCloseTo(200);
  expect((await user.client.get(route)).body.overflights).toEqual([]);
});

it('reclassifies a streak on the path, given only the 60 s between two polled frames', async () => {
  const detection = {
    type: 'meteor',
    startAt: formatTimestamp(EVENING_MS - 45_000),
    endAt: formatTimestamp(EVENING_MS + 15_000),
    track: createOrbitTrack(createOrbit(STATION), VIENNA, {
      startMs: EVENING_MS,
      endMs: EVENING_MS + 10_000,
    }),
  };
  expect(await identifyStreak(server.context, camera, detection)).toEqual({
    type: 'satellite',
    objectName: 'Test Station',
  });

  const track = detection.track.map((point) => ({ ...point, azimuthDeg: point.azimuthDeg + 3 }));
  expect(await identifyStreak(server.context, camera, { ...detection, track })).toBeNull();
});

describe('predict-passes', () => {
  const options = { elementsFile, ...VIENNA, date: '2026-01-15' };

  it('agrees with the route, and also lists eclipsed passes', async () => {
    const { duskAt, dawnAt, passes } = await predictPasses(options);
    const overview = await getOverview();
    expect(overview).toMatchObject({ duskAt, dawnAt });
    expect(overview.passes[0]).toMatchObject(passes.find(({ isVisible }) => isVisible));
    expect(passes.at(-1).isVisible).toBe(false);
  });

  it('gives null for a dusk and dawn that do not occur', async () => {
    expect(await predictPasses({ ...options, lat: -78 })).toEqual({
      duskAt: null,
      dawnAt: null,
      passes: [],
    });
  });

  it('refuses a date that the elements cannot predict', async () => {
    await expect(predictPasses({ ...options, date: '2026-04-01' })).rejects.toThrow(
      'more than 30 days from --date',
    );
  });
});
