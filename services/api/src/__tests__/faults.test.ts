import { existsSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryPath } from '../modules/media/media-files.ts';
import { startTestServer } from './test-server.ts';

const server = await startTestServer();
const owner = server.createUser();
afterAll(() => server.close());

async function createCameraWithFrame() {
  const camera = server.createCamera(owner);
  await server.ingestFrame(camera);
  await server.advanceTime(MINUTE_MS);
  const listImages = async () =>
    (await owner.client.get(`/cameras/${camera.id}/images`)).body.items;
  return { camera, listImages };
}

it('on a full disk deletes stray files, refuses the frame and keeps the stored ones', async () => {
  const { camera, listImages } = await createCameraWithFrame();
  const [strayPath, activePath] = [0, 1].map(() => createTemporaryPath(server.dataDirectory));
  for (const filePath of [strayPath, activePath]) writeFileSync(filePath, 'partial');
  utimesSync(strayPath, 0, 0);
  server.context.config.minFreeDiskMb = 2 ** 40;
  onTestFinished(() => void (server.context.config.minFreeDiskMb = 1));

  await expect(server.ingestFrame(camera)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  expect([strayPath, activePath].map(existsSync)).toEqual([false, true]);
  const images = await listImages();
  expect(images).toHaveLength(1);
  expect((await fetch(images[0].url)).status).toBe(200);
});

it('answers reads while the database has no room to record a session use or a preview', async () => {
  const { camera } = await createCameraWithFrame();
  const { $client } = server.context.database;
  $client.function('throw_disk_full', () => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });
  $client.exec(`update sessions set last_used_at_ms = last_used_at_ms - ${2 * DAY_MS};
    create trigger full_sessions before update on sessions begin select throw_disk_full(); end;
    create trigger full_nights before update on nights begin select throw_disk_full(); end`);
  onTestFinished(() => void $client.exec('drop trigger full_sessions; drop trigger full_nights'));

  const { body } = await owner.client.get(`/nights?cameraId=${camera.id}`).expect(200);
  expect(body.items).toMatchObject([{ imageCount: 1, isInProgress: true, isUpdating: false }]);
});

it('replaces a worker thread that dies during a frame, and processes that frame', async () => {
  const { camera, listImages } = await createCameraWithFrame();
  const thread = server.context.workers.getThread(camera.id);
  const [worker] = thread.threads;
  const runTask = thread.run.bind(thread);
  thread.run = (task) => {
    void worker.terminate();
    return runTask(task);
  };
  await server.ingestFrame(camera);
  await server.runPendingWork();
  await server.advanceTime(MINUTE_MS);

  expect(await listImages()).toHaveLength(2);
  expect(thread.threads).not.toContain(worker);
});

it("starts afresh from a damaged copy of a camera's state", async () => {
  const { camera, listImages } = await createCameraWithFrame();
  await server.context.workers.getThread(camera.id).threads[0].terminate();
  const stateDirectory = path.join(server.dataDirectory, 'state', camera.id);
  for (const fileName of readdirSync(stateDirectory)) {
    writeFileSync(path.join(stateDirectory, fileName), Buffer.alloc(100));
  }
  const reports = [];
  server.context.events.once('frameProcessed', ({ report }) => reports.push(report));
  await server.ingestFrame(camera);
  await server.advanceTime(MINUTE_MS);

  expect(await listImages()).toHaveLength(2);
  expect(reports).toMatchObject([{ calibration: null }]);
});

describe('media addresses', () => {
  it('answer byte ranges', async () => {
    const [{ url }] = await (await createCameraWithFrame()).listImages();
    const reply = await fetch(url, { headers: { Range: 'bytes=0-1' } });
    expect(reply.status).toBe(206);
    expect([...new Uint8Array(await reply.arrayBuffer())]).toEqual([0xff, 0xd8]);
    expect((await fetch(url, { headers: { Range: 'bytes=999999-' } })).status).toBe(416);
  });

  it('open only their own file, expire, and stay out of the log', async () => {
    const [{ url }] = await (await createCameraWithFrame()).listImages();
    const changedUrls = [
      url.replace('/frames/', '/thumbnails/'),
      url.replace('expires=1', 'expires=2'),
      url.split('?')[0],
    ];
    for (const changedUrl of changedUrls) expect((await fetch(changedUrl)).status).toBe(403);
    server.clock.timeMs += 2 * DAY_MS;
    expect((await fetch(url)).status).toBe(403);
    expect(server.logLines.join()).not.toContain(new URL(url).searchParams.get('signature'));
  });
});
