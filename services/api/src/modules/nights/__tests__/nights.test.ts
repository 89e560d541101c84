import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDirectory, startTestServer } from '../../../__tests__/test-server.ts';
import { recordEvent } from '../../events/record-event.ts';
import { serializeImage } from '../../images/serialize-image.ts';
import { ensureNight } from '../ensure-night.ts';
import { findLastNight } from '../list-nights.ts';
import { getProductDirectory, getWorkDirectory } from '../night-files.ts';
import { findNight, updateNight } from '../night-queries.ts';
import { insertArchiveRows } from './archive-rows.ts';
import {
  createFailingEncoder,
  createOwner,
  createSkyJpeg,
  fetchStatus,
  finishBuilds,
  getUrlFilePath,
  probeVideo,
} from './night-fixtures.ts';

const EVENING = '2026-01-15T21:00:00.000Z';
const MORNING = '2026-01-16T08:00:00.000Z';

let server;
let ffmpegPath;
beforeAll(async () => {
  ffmpegPath = createFailingEncoder(createTemporaryDirectory(), '300x180');
  server = await startTestServer({ environment: { FFMPEG_PATH: ffmpegPath } });
});
afterAll(async () => {
  await server.close();
  rmSync(path.dirname(ffmpegPath), { recursive: true });
});

async function recordMeteor(camera, takenAtMs) {
  const at = new Date(takenAtMs).toISOString();
  const cropBox = { left: 0, top: 0, width: 200, height: 150 };
  const detection = {
    type: 'meteor',
    confidence: 1,
    frameTakenAt: at,
    startAt: at,
    endAt: at,
    cropBox,
    track: [],
  };
  await recordEvent(server.context, camera, detection, await createSkyJpeg());
}

describe('products', () => {
  it('can be watched during the night, are finished at dawn, and take in a late backlog', async () => {
    const owner = createOwner(server, '2026-01-15T21:03:00Z');
    await owner.ingestFrames(EVENING, [0, 1, 2]);
    await server.runPendingWork();
    expect(await owner.listNights()).toMatchObject([
      { isInProgress: true, isUpdating: true, timelapseUrl: null },
    ]);
    await server.runPendingWork();
    const preview = await owner.getNight();
    expect(preview).toMatchObject({
      isUpdating: false,
      timeline: { frameOffsetsMs: [0, 60_000, 120_000] },
    });
    expect(findLastNight(server.context, owner.camera.id, 'owner')).toBeNull();

    server.clock.timeMs += HOUR_MS;
    await owner.ingestFrames(EVENING, [10, 11, 12]);
    await server.runPendingWork();
    await server.advanceTime(Date.parse(preview.dawnAt) - server.clock.timeMs);
    const atDawn = await owner.getNight();
    expect(atDawn).toMatchObject({ isInProgress: false, isUpdating: false, imageCount: 6 });
    expect(atDawn.report.gaps).toEqual([
      { startAt: atDawn.duskAt, endAt: EVENING },
      { startAt: '2026-01-15T21:03:00.000Z', endAt: '2026-01-15T21:10:00.000Z' },
      { startAt: '2026-01-15T21:13:00.000Z', endAt: atDawn.dawnAt },
    ]);
    expect(atDawn.coveragePct).toBeCloseTo(
      (600 * MINUTE_MS) / (Date.parse(atDawn.dawnAt) - Date.parse(atDawn.duskAt)),
    );
    expect(findLastNight(server.context, owner.camera.id, 'owner').timelapseUrl).toBe(
      atDawn.timelapseUrl,
    );

    await server.advanceTime(7 * HOUR_MS);
    expect(existsSync(getWorkDirectory(server.dataDirectory, atDawn))).toBe(false);
    expect(await fetchStatus(preview.timelapseUrl)).toBe(404);
    await owner.ingestFrames(EVENING, [9, 4, 7, 3, 8, 6, 5]);
    await finishBuilds(server);
    const { timeline, timelapseUrl } = await owner.getNight();
    expect(timeline.frameOffsetsMs).toEqual(range(0, 13 * MINUTE_MS, MINUTE_MS));
    expect(probeVideo(getUrlFilePath(server, timelapseUrl)).frameCount).toBe(13);
    const part = await fetch(timelapseUrl, { headers: { Range: 'bytes=4-7' } });
    expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([
      206,
      'video/mp4',
      'ftyp',
    ]);
  });

  it('show an encoder failure, keep the images, and retry the video smaller', async () => {
    const owner = createOwner(server, MORNING);
    const bytes = await createSkyJpeg({ width: 300, height: 180 });
    await server.ingestFrame(owner.camera, { takenAtMs: Date.parse(EVENING), bytes });
    await finishBuilds(server);
    const failed = await owner.getNight();
    expect(failed).toMatchObject({ timelapseUrl: null, timelapseFailure: 'encoderFailed' });
    expect([await fetchStatus(failed.keogramUrl), await fetchStatus(failed.startrailsUrl)]).toEqual(
      [200, 200],
    );
    expect(readdirSync(getProductDirectory(server.dataDirectory, failed)).join()).not.toContain(
      'mp4',
    );

    await finishBuilds(server);
    const retried = await owner.getNight();
    expect(retried.timelapseFailure).toBeNull();
    expect(probeVideo(getUrlFilePath(server, retried.timelapseUrl))).toMatchObject({
      width: 200,
      height: 120,
    });
  });
});

describe('night boundaries', () => {
  it('date a night by its evening, whenever it is built', async () => {
    const owner = createOwner(server, '2026-10-16T21:00:00+02:00');
    await owner.ingestFrames('2026-10-15T23:50:00+02:00', [0, 20]);
    await finishBuilds(server);
    expect(await owner.listNights()).toMatchObject([{ date: '2026-10-15', imageCount: 2 }]);
  });

  it('keep both passes of the repeated hour, in order', async () => {
    const owner = createOwner(server, '2026-10-25T09:00:00Z');
    await owner.ingestFrames('2026-10-25T00:30:00Z', [60, 0]);
    await finishBuilds(server);
    expect(await owner.getNight()).toMatchObject({
      date: '2026-10-24',
      strip: [{ takenAt: '2026-10-25T00:30:00.000Z' }, { takenAt: '2026-10-25T01:30:00.000Z' }],
    });
  });

  it('report polar day as a night without darkness', async () => {
    const owner = createOwner(server, '2027-06-22T11:30:00Z', { lat: 69.65, lon: 18.96 });
    await owner.ingestFrames('2027-06-21T23:00:00Z');
    await finishBuilds(server);
    expect(await owner.getNight()).toMatchObject({
      twilightKind: 'alwaysAbove',
      duskAt: null,
      imageCount: 1,
      keogramUrl: null,
      isUpdating: false,
    });
  });

  it('build polar night from noon to noon', async () => {
    const owner = createOwner(server, '2027-12-22T12:00:00Z', { lat: 78.2, lon: 15.6 });
    await owner.ingestFrames('2027-12-21T11:30:00Z', [0, 720, 1380]);
    await finishBuilds(server);
    expect(await owner.listNights()).toMatchObject([
      { date: '2027-12-21', twilightKind: 'alwaysBelow', timelapseUrl: expect.any(String) },
    ]);
    expect((await owner.getNight()).timeline.frameOffsetsMs).toHaveLength(3);
  });

  it('follow a corrected location during the night', async () => {
    const owner = createOwner(server, EVENING);
    const { dawnMs } = ensureNight(server.context, owner.camera, server.clock.timeMs);
    await owner.client.patch(`/cameras/${owner.camera.id}`).send({ lon: 1.37208 }).expect(200);
    expect((Date.parse((await owner.getNight()).dawnAt) - dawnMs) / HOUR_MS).toBeCloseTo(1);
  });

  it('reopen the night that a corrected sign of the longitude makes current again', async () => {
    const owner = createOwner(server, '2026-01-16T06:00:00Z', { lat: 45.5, lon: 122.6 });
    ensureNight(server.context, owner.camera, server.clock.timeMs - 12 * HOUR_MS);
    await owner.client.patch(`/cameras/${owner.camera.id}`).send({ lon: -122.6 }).expect(200);
    expect(await owner.getNight()).toMatchObject({
      date: '2026-01-15',
      isInProgress: true,
      duskAt: expect.stringContaining('2026-01-16T01:2'),
    });
  });
});

describe('retention', () => {
  it('keeps products, strip and event frames, and never rebuilds a purged night', async () => {
    const owner = createOwner(server, MORNING);
    const frames = await owner.ingestFrames(EVENING, [0, 1, 2]);
    await recordMeteor(owner.camera, frames[1].takenAtMs);
    await finishBuilds(server);
    const fetchFrameStatuses = () =>
      Promise.all(frames.map((frame) => fetchStatus(serializeImage(server.context, frame).url)));
    await server.advanceTime(7 * DAY_MS);
    expect(await fetchFrameStatuses()).toEqual([200, 200, 200]);

    updateNight(server.context, frames[0].nightId, { isImporting: true });
    await server.advanceTime(DAY_MS);
    expect(await fetchFrameStatuses()).toEqual([200, 200, 200]);
    updateNight(server.context, frames[0].nightId, { isImporting: false });
    await server.advanceTime(HOUR_MS);
    // The last frame is the camera's latest image.
    expect(await fetchFrameStatuses()).toEqual([404, 200, 200]);
    const purged = await owner.getNight();
    expect(purged).toMatchObject({
      isPurged: true,
      imageCount: 3,
      meteorCount: 1,
      eventMarks: [{ type: 'meteor' }],
    });

    const [, lateFrame] = await owner.ingestFrames(EVENING, [0, -5]);
    frames.push(lateFrame);
    await finishBuilds(server);
    await server.advanceTime(HOUR_MS);
    expect(await owner.getNight()).toEqual({ ...purged, imageCount: 4 });
    expect(await fetchFrameStatuses()).toEqual([404, 200, 200, 404]);
    expect([
      await fetchStatus(purged.timelapseUrl),
      await fetchStatus(purged.strip[0].thumbUrl),
    ]).toEqual([200, 200]);
    expect(existsSync(getWorkDirectory(server.dataDirectory, purged))).toBe(false);
  });

  it('builds an expired night whose daytime frames were purged before the others arrived', async () => {
    const owner = createOwner(server, '2026-03-01T12:00:00Z');
    await owner.ingestFrames('2026-01-15T13:00:00Z', [0, 1]);
    await finishBuilds(server);
    await server.advanceTime(HOUR_MS);
    await owner.ingestFrames(EVENING, [2, 3, 4]);
    await finishBuilds(server);

    expect((await owner.getNight()).timeline?.frameOffsetsMs).toHaveLength(3);
  });

  it('accepts uploads and pages through the nights while a large archive is purged', async () => {
    const owner = createOwner(server, MORNING);
    const nightIds = insertArchiveRows(server.context, owner.camera, 12, 1000);
    updateNight(server.context, nightIds[11], { hasPurgeableFiles: true, productVersion: 1 });
    const purge = server.advanceTime(HOUR_MS);
    await expect
      .poll(() => findNight(server.context, nightIds[11]).isPurged, {
        interval: 1,
        timeout: 60_000,
      })
      .toBe(true);

    expect(await owner.ingestFrames(MORNING)).toMatchObject([{ state: 'pending' }]);
    const { body: firstPage } = await owner.client.get('/nights?limit=8').expect(200);
    const { body: lastPage } = await owner.client
      .get(`/nights?limit=8&cursor=${firstPage.nextCursor}`)
      .expect(200);
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(nightIds);
    expect(lastPage.nextCursor).toBeNull();
    await purge;
    expect(findNight(server.context, nightIds[11]).hasPurgeableFiles).toBe(false);
  });
});

it("hides a camera's nights from other users", async () => {
  const { camera } = createOwner(server, MORNING);
  const night = ensureNight(server.context, camera, server.clock.timeMs);
  const { client } = server.createUser();
  await client.get(`/nights/${night.id}`).expect(404);
  await client.get(`/nights?cameraId=${camera.id}`).expect(404);
  await client.get('/nights').expect(200, { items: [], nextCursor: null });
});
