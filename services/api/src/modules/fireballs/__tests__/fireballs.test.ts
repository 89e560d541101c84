import { parseEcsv } from '@nightdome/astronomy';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { simulateMeteoroid } from '../../../../../../dev/simulator/meteoroid.ts';
import { createTestJpeg, startTestServer, VIENNA } from '../../../__tests__/test-server.ts';
import { updateCameraRow } from '../../cameras/camera-queries.ts';
import { events } from '../../events/tables.ts';
import { fireballs } from '../tables.ts';
import { reportMeteor } from './report-meteor.ts';

const SITES = [
  { name: 'Vienna', ...VIENNA },
  { name: 'Graz', lat: 47.07171, lon: 15.43952, elevationM: 353 },
  { name: 'Linz', lat: 48.30694, lon: 14.28583, elevationM: 266 },
];

let server, cropJpeg, owners, cameras, meteoroid, solvedNotices;

function createMeteoroid(changes = {}) {
  return simulateMeteoroid({
    startMs: server.clock.timeMs - MINUTE_MS,
    start: { lat: 48.3, lon: 14.8, heightKm: 85 },
    headingDeg: 140,
    slopeDeg: 50,
    groundSpeedKmS: 17,
    endHeightKm: 27,
    ...changes,
  });
}

async function reportFrom(index, options = {}, source = meteoroid) {
  await reportMeteor(server.context, cameras[index], source, cropJpeg, options);
  await server.runPendingWork();
}

async function listPublicFireballs(query = {}) {
  return (await server.visitor.get('/fireballs').query(query).expect(200)).body.items;
}

function patchCamera(index, changes) {
  return owners[index].client.patch(`/cameras/${cameras[index].id}`).send(changes).expect(200);
}

function findEvent(index) {
  return server.context.database
    .select()
    .from(events)
    .where(eq(events.cameraId, cameras[index].id))
    .get();
}

async function changeEvent(index, changes) {
  const { database } = server.context;
  const event = database
    .update(events)
    .set(changes)
    .where(eq(events.id, findEvent(index).id))
    .returning()
    .get();
  server.context.events.emit('eventChanged', { camera: cameras[index], event });
  await server.runPendingWork();
}

beforeAll(async () => {
  server = await startTestServer();
  cropJpeg = await createTestJpeg();
  server.context.events.on('fireballSolved', ({ cameraIds }) =>
    solvedNotices.push(cameraIds.toSorted()),
  );
});
afterAll(() => server.close());

beforeEach(() => {
  for (const table of [events, fireballs]) server.context.database.delete(table).run();
  owners = SITES.map(() => server.createUser());
  cameras = SITES.map((site, index) =>
    server.createCamera(owners[index], { ...site, inNetwork: true }),
  );
  meteoroid = createMeteoroid();
  solvedNotices = [];
});

describe('correlation', () => {
  it('solves a meteor that two network cameras report 1 s apart', async () => {
    await reportFrom(0);
    const [pending] = await listPublicFireballs();
    await reportFrom(1, { clockErrorMs: 1000 });

    const { body } = await server.visitor.get(`/fireballs/${pending.id}`).expect(200);
    expect(body).toMatchObject({ status: 'solved', reason: null, fallArea: { type: 'Polygon' } });
    expect(body.startHeightKm).toBeCloseTo(85, 1);
    expect(body.endHeightKm).toBeCloseTo(27, 1);
    expect(body.speedKmS).toBeCloseTo(meteoroid.inertialSpeedKmS, 1);
    expect([findEvent(0).fireballId, findEvent(1).fireballId]).toEqual([pending.id, pending.id]);
  });

  it('keeps a lone bright meteor pending for 24 hours, and still accepts a later camera', async () => {
    await reportFrom(0);
    await server.advanceTime(DAY_MS - 2 * MINUTE_MS);
    expect(await listPublicFireballs({ status: 'pending' })).toMatchObject([
      { status: 'pending', track: [] },
    ]);
    await server.advanceTime(2 * MINUTE_MS);
    expect(await listPublicFireballs({ status: 'pending' })).toEqual([]);
    expect(await listPublicFireballs({ status: 'insufficient' })).toMatchObject([
      { status: 'insufficient', reason: 'singleCamera' },
    ]);
    await reportFrom(1);
    expect(await listPublicFireballs({ status: 'solved' })).toHaveLength(1);
  });

  it('lists a faint meteor only once a second camera confirms it', async () => {
    await reportFrom(0, { changes: { magnitude: 1 } });
    expect(await listPublicFireballs()).toEqual([]);
    await reportFrom(1, { changes: { magnitude: 1 } });
    expect(await listPublicFireballs()).toMatchObject([{ status: 'solved' }]);
  });

  it('refines the solution with a late camera, and announces it to each owner once', async () => {
    await reportFrom(0, { fractions: [0, 0.7] });
    await reportFrom(1, { fractions: [0, 0.7] });
    const [first] = await listPublicFireballs();
    await reportFrom(2);
    const [refined] = await listPublicFireballs();
    expect(first.endHeightKm).toBeGreaterThan(40);
    expect(refined).toMatchObject({ id: first.id, endHeightKm: expect.closeTo(27, 0) });
    expect(solvedNotices).toEqual([[cameras[0].id, cameras[1].id].sort(), [cameras[2].id]]);
  });

  it.each([[[0, 1, 2]], [[0, 2, 1]], [[2, 1, 0]]])(
    'joins partial views that arrive in the order %j',
    async (order) => {
      const views = [
        [0, 0.4],
        [0.1, 0.9],
        [0.6, 1],
      ];
      for (const index of order) await reportFrom(index, { fractions: views[index] });
      const items = await listPublicFireballs();
      expect(items).toMatchObject([
        { startHeightKm: expect.closeTo(85, 0), endHeightKm: expect.closeTo(27, 0) },
      ]);
      expect(items[0].contributors).toHaveLength(3);
    },
  );

  it('does not pair two unrelated meteors in one second', async () => {
    await reportFrom(0);
    await reportFrom(
      1,
      {},
      createMeteoroid({
        start: { lat: 46.6, lon: 15.9, heightKm: 100 },
        headingDeg: 220,
        endHeightKm: 75,
      }),
    );
    expect(await listPublicFireballs()).toMatchObject([
      { status: 'pending' },
      { status: 'pending' },
    ]);
  });

  it('keeps out an event from a wrong clock, also after the clock is corrected', async () => {
    updateCameraRow(server.context, cameras[0].id, { clockOffsetMs: 90_000 });
    await reportFrom(0);
    updateCameraRow(server.context, cameras[0].id, { clockOffsetMs: 0 });
    await reportFrom(1);
    expect(await listPublicFireballs()).toMatchObject([{ status: 'pending' }]);
    expect(findEvent(0).fireballId).toBeNull();
  });

  it('uses neither satellites nor cameras outside the network', async () => {
    await patchCamera(0, { inNetwork: false });
    await reportFrom(0);
    await reportFrom(1, { changes: { type: 'satellite' } });
    expect(await listPublicFireballs()).toEqual([]);
  });

  it('does not use the earlier event of a camera that has left the network', async () => {
    await reportFrom(0);
    await patchCamera(0, { inNetwork: false });
    await reportFrom(1);
    expect(await listPublicFireballs({ status: 'solved' })).toEqual([]);
  });

  it("follows an owner's corrections", async () => {
    await reportFrom(0);
    await reportFrom(1, { changes: { type: 'satellite' } });
    await changeEvent(1, { type: 'meteor' });
    expect(await listPublicFireballs()).toMatchObject([{ status: 'solved' }]);
    await changeEvent(0, { isDismissed: true });
    expect(await listPublicFireballs()).toMatchObject([{ status: 'pending', startHeightKm: null }]);
    await changeEvent(1, { type: 'aircraft' });
    expect(await listPublicFireballs()).toEqual([]);
  });
});

describe('lists', () => {
  it('pages newest first, with one entry for a meteor that a camera reported in two parts', async () => {
    await reportFrom(0, { fractions: [0, 0.5] });
    await reportFrom(0, { fractions: [0.5, 1] });
    await reportFrom(1);
    await reportFrom(0, {}, createMeteoroid({ startMs: meteoroid.startMs - MINUTE_MS }));
    const getPage = async (cursor) =>
      (await server.visitor.get('/fireballs').query({ limit: 1, cursor })).body;
    const firstPage = await getPage(undefined);
    expect(firstPage.items).toMatchObject([{ status: 'solved', contributors: [{}, {}] }]);
    expect(await getPage(firstPage.nextCursor)).toMatchObject({
      items: [{ status: 'pending' }],
      nextCursor: null,
    });
  });
});

describe('privacy', () => {
  const ANONYMOUS = { camera: null, imageUrl: null, residualDeg: null };

  it('tells a visitor only the time of a pending fireball from an unshared camera', async () => {
    await reportFrom(0);
    const [fireball] = await listPublicFireballs();
    const filledFields = Object.keys(fireball).filter(
      (key) => fireball[key] && fireball[key].length !== 0,
    );
    expect(filledFields).toEqual(['id', 'at', 'status', 'reason', 'contributors']);
    expect(fireball.contributors).toEqual([ANONYMOUS]);
  });

  it('shows a shared camera at 0.1°, and hides it and its crop when sharing ends', async () => {
    await patchCamera(0, { shared: true });
    await reportFrom(0);
    await reportFrom(1);
    const [{ cameraIds, contributors }] = await listPublicFireballs();
    expect(cameraIds).toEqual([cameras[0].id]);
    expect(contributors).toEqual([
      {
        camera: { id: cameras[0].id, name: 'Vienna', slug: null, lat: 48.2, lon: 16.4 },
        imageUrl: expect.any(String),
        residualDeg: expect.any(Number),
      },
      ANONYMOUS,
    ]);
    expect((await fetch(contributors[0].imageUrl)).status).toBe(200);

    await patchCamera(0, { shared: false });
    expect((await listPublicFireballs())[0].contributors).toEqual([ANONYMOUS, ANONYMOUS]);
    expect((await fetch(contributors[0].imageUrl)).status).toBe(404);
  });

  it('identifies an unshared camera to its owner only', async () => {
    await reportFrom(0);
    await reportFrom(1);
    const path = `/account/fireballs/${findEvent(0).fireballId}`;
    expect((await owners[0].client.get(path)).body.contributors).toMatchObject([
      { camera: { lat: VIENNA.lat }, eventId: findEvent(0).id },
      ANONYMOUS,
    ]);
    expect((await owners[2].client.get(path)).body.contributors).toMatchObject([
      ANONYMOUS,
      ANONYMOUS,
    ]);
  });

  it('keeps the solution and an anonymous contribution when an account is deleted', async () => {
    const site = { lat: 48.31337, lon: 16.54321 };
    cameras[0] = (await patchCamera(0, { ...site, shared: true })).body;
    await reportFrom(0);
    await reportFrom(1);
    const [{ cameraIds: _cameraIds, contributors: _contributors, ...solution }] =
      await listPublicFireballs();
    const { azimuthDeg } = findEvent(0).track[3];

    await owners[0].client.delete('/account').expect(204);
    expect(await listPublicFireballs()).toEqual([
      { ...solution, cameraIds: [], contributors: [ANONYMOUS, ANONYMOUS] },
    ]);
    const { database } = server.context;
    const tables = database.all(sql`select name from sqlite_schema where type = 'table'`);
    const dump = JSON.stringify(
      tables.map(({ name }) => database.all(sql`select * from ${sql.identifier(name)}`)),
    );
    for (const value of [cameras[0].id, site.lat, site.lon, azimuthDeg])
      expect(dump).not.toContain(String(value));

    await reportFrom(2, { fractions: [0.3, 0.8] });
    expect(await listPublicFireballs()).toMatchObject([
      { ...solution, contributors: [ANONYMOUS, ANONYMOUS, ANONYMOUS] },
    ]);
  });
});

describe('ECSV export', () => {
  it("gives the owner the event's sight lines, from the site at that time", async () => {
    await reportFrom(0);
    await patchCamera(0, { lat: 40 });
    const event = findEvent(0);
    const reply = await owners[0].client.get(`/events/${event.id}/ecsv`).expect(200);
    expect(reply.headers['content-disposition']).toMatch(
      /^attachment; filename=.*_Nightdome_.*\.ecsv/,
    );
    const observation = parseEcsv(reply.text, '');
    expect(observation).toMatchObject({ site: VIENNA, startMs: event.startAtMs });
    expect(observation.points).toHaveLength(event.track.length);
    await owners[1].client.get(`/events/${event.id}/ecsv`).expect(404);
  });

  it('refuses an event without a track', async () => {
    await reportFrom(0, { changes: { track: [] } });
    const reply = await owners[0].client.get(`/events/${findEvent(0).id}/ecsv`).expect(409);
    expect(reply.body.error.code).toBe('EVENT_HAS_NO_TRACK');
    expect(await listPublicFireballs()).toMatchObject([{ reason: 'notCalibrated' }]);
  });
});
