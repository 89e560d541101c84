import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'd3-array';
import { expect, it, onTestFinished } from 'vitest';
import { createTestEnvironment, startTestServer } from '../../../__tests__/test-server.ts';
import { acquireRunnerLock } from '../../../jobs/runner-lock.ts';
import { getProductDirectory, mapProductFiles } from '../night-files.ts';
import {
  createOwner,
  createTestDirectory,
  finishBuilds,
  getUrlFilePath,
  probeVideo,
} from './night-fixtures.ts';

/** Kills the server that started it, half way through writing the joined video. */
const FATAL_ENCODER_SCRIPT = `#!/bin/sh
case "$*" in *"-f concat"*)
  for output; do :; done
  printf partial > "$output"
  kill -9 $PPID
  exit 1
esac
exec ffmpeg "$@"
`;

it('finishes a night once after being killed during a frame and again during the build', async () => {
  const dataDirectory = createTestDirectory();
  const ffmpegPath = path.join(dataDirectory, 'fatal-ffmpeg');
  writeFileSync(ffmpegPath, FATAL_ENCODER_SCRIPT, { mode: 0o755 });
  const runServerProcess = (variables) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', path.join(import.meta.dirname, 'crashing-server.ts')],
      {
        env: { PATH: process.env.PATH, ...createTestEnvironment(dataDirectory), ...variables },
      },
    );
  const environment = { DATA_DIRECTORY: dataDirectory };

  // Holding the lock leaves every job to the processes below.
  const lock = acquireRunnerLock(dataDirectory);
  const uploadServer = await startTestServer({ environment });
  const owner = createOwner(uploadServer, '2026-01-16T03:30:00+01:00');
  await owner.ingestFrames('2026-01-16T03:20:00+01:00', range(6));
  await uploadServer.close();
  lock.close();

  const morningMs = Date.parse('2026-01-16T08:00:00Z');
  expect(
    runServerProcess({ TIME_MS: uploadServer.clock.timeMs, FATAL_FRAME_NUMBER: 3 }).signal,
  ).toBe('SIGKILL');
  expect(runServerProcess({ TIME_MS: morningMs, FFMPEG_PATH: ffmpegPath }).signal).toBe('SIGKILL');

  const server = await startTestServer({ environment, timeMs: morningMs });
  onTestFinished(server.close);
  await finishBuilds(server);
  await finishBuilds(server);
  const [night] = (await server.createClient(owner.token).get('/nights')).body.items;
  expect(night).toMatchObject({ imageCount: 6, isUpdating: false });
  expect(probeVideo(getUrlFilePath(server, night.timelapseUrl)).frameCount).toBe(6);
  expect(readdirSync(getProductDirectory(dataDirectory, night))).toEqual(
    Object.values(mapProductFiles(1, String)).sort(),
  );
});
