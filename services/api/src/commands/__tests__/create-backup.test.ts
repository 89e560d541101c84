import { rmSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@nightdome/contracts';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import {
  createTemporaryDirectory,
  createTestJpeg,
  startTestServer,
} from '../../__tests__/test-server.ts';
import { createBackup } from '../create-backup.ts';

const server = await startTestServer();
const backupDirectory = createTemporaryDirectory();
vi.stubEnv('DATA_DIRECTORY', server.dataDirectory);
afterAll(async () => {
  await server.close();
  rmSync(backupDirectory, { recursive: true });
});

it('restores every frame that was acknowledged before a backup taken during uploads', async () => {
  const owner = server.createUser();
  const camera = server.createCamera(owner);
  const bytesByImageId = new Map();
  async function uploadFrames(frameCount) {
    for (let index = 0; index < frameCount; index++) {
      server.clock.timeMs += MINUTE_MS;
      const bytes = await createTestJpeg(bytesByImageId.size * 5);
      bytesByImageId.set((await server.ingestFrame(camera, { bytes })).id, bytes);
    }
  }
  await uploadFrames(5);
  await server.runPendingWork();
  await uploadFrames(5);
  const acknowledgedIds = [...bytesByImageId.keys()];
  await Promise.all([createBackup(backupDirectory), uploadFrames(20)]);

  const restored = await startTestServer({
    timeMs: server.clock.timeMs,
    environment: { DATA_DIRECTORY: backupDirectory },
  });
  onTestFinished(restored.close);
  await restored.runPendingWork();
  const { body } = await restored.createClient(owner.token).get(`/cameras/${camera.id}/images`);
  expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  for (const { id, url, thumbUrl } of body.items) {
    expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(bytesByImageId.get(id));
    expect((await fetch(thumbUrl)).status).toBe(200);
  }
  await expect(createBackup(backupDirectory)).rejects.toThrow('is not empty');
});

it('refuses a directory inside the data directory', async () => {
  await expect(createBackup(path.join(server.dataDirectory, 'media/backup'))).rejects.toThrow(
    'must be outside DATA_DIRECTORY',
  );
});
