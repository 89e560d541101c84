import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ApiError, formatTimestamp } from '@nightdome/contracts';
import { range } from 'd3-array';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { serveDuringTest } from '../../../../api/src/__tests__/test-server.ts';
import { createTestDirectory } from '../../__tests__/test-environment.ts';
import { createServerClient } from '../../link/server-client.ts';
import { PROTECTED_FRAME_COUNT, UploadQueue } from '../upload-queue.ts';
import { Uploader } from '../uploader.ts';

const JPEG = Buffer.alloc(10_000, '\n');
const logger = pino({ enabled: false });

function openQueue(directory, { limitBytes = 1e9, freeBytes = 1e9, totalBytes = 1e9 } = {}) {
  const readDiskSpace = async () => ({ freeBytes, totalBytes });
  return UploadQueue.open({ directory, limitBytes, readDiskSpace, logger });
}

async function addFrames(queue, indices, eventIndices = []) {
  for (const index of indices) {
    const takenAt = formatTimestamp(index);
    await queue.addImage({ takenAt }, JPEG);
    if (eventIndices.includes(index))
      await queue.addDetection({ frameTakenAt: takenAt }, JPEG.subarray(0, 10));
  }
}

/** Lists the accepted uploads: an image by its index, and a detection as `event <index>`. */
async function drainQueue(queue, getErrorCode = (_upload) => null) {
  const accepted = [];
  const callRoute = async (name, { body }) => {
    const upload =
      name === 'uploadImage' ? Date.parse(body.takenAt) : `event ${Date.parse(body.frameTakenAt)}`;
    if (getErrorCode(upload)) throw new ApiError(getErrorCode(upload), 'Refused');
    accepted.push(upload);
  };
  await new Uploader(queue, { callRoute }, logger).drainQueue().catch(() => undefined);
  return accepted;
}

describe('UploadQueue', () => {
  it('sends the newest frame, then events, then the backlog, also after a restart', async () => {
    const directory = createTestDirectory();
    await addFrames(await openQueue(directory), [8, 9, 10, 11, 12], [10]);

    expect(await drainQueue(await openQueue(directory))).toEqual([12, 10, 'event 10', 8, 9, 11]);
    expect(readdirSync(directory)).toEqual([]);
  });

  it('removes stray files, then the oldest plain frames, when 2 % of the disk is free', async () => {
    const directory = createTestDirectory();
    await addFrames(await openQueue(directory), range(30), [1]);
    writeFileSync(path.join(directory, '29.0123456789abcdef.image.417'), JPEG);

    const queue = await openQueue(directory, { freeBytes: 10_000, totalBytes: 500_000 });
    await addFrames(queue, [30]);

    expect(await drainQueue(queue)).toEqual([30, 1, 'event 1', ...range(4, 30)]);
    expect(readdirSync(directory)).toEqual([]);
  });

  it('keeps the frames that may still get a detection when no space is left', async () => {
    const queue = await openQueue(createTestDirectory(), { freeBytes: 0 });
    await addFrames(queue, range(30));
    expect(await drainQueue(queue)).toEqual([29, ...range(29 - PROTECTED_FRAME_COUNT, 29)]);
  });

  it('refuses a new event, and drops no queued one, when events fill the limit', async () => {
    const queue = await openQueue(createTestDirectory(), { limitBytes: 25_000 });
    await expect(addFrames(queue, range(3), range(3))).rejects.toThrow('25000 bytes');
    expect(await drainQueue(queue)).toEqual([2, 0, 'event 0', 1, 'event 1']);
  });

  it('does not send a file that a power cut truncated', async () => {
    const directory = createTestDirectory();
    await addFrames(await openQueue(directory), range(3));
    truncateSync(path.join(directory, readdirSync(directory)[1]), 6000);
    expect(await drainQueue(await openQueue(directory))).toEqual([2, 0]);
  });

  it('keeps uploads while the server is full, and lets no single frame block the rest', async () => {
    const queue = await openQueue(createTestDirectory());
    await addFrames(queue, range(4));
    const getErrorCode = (upload) => ['INTERNAL_ERROR', 'IMAGE_TIME_INVALID'][upload];

    expect(await drainQueue(queue, () => 'STORAGE_FULL')).toEqual([]);
    expect(await drainQueue(queue, getErrorCode)).toEqual([3]);
    expect(await drainQueue(queue, getErrorCode)).toEqual([2]);
    expect(await drainQueue(queue)).toEqual([0]);
  });

  it("keeps a frame over a reverse proxy's body limit, reports it and sends the rest first", async () => {
    const queue = await openQueue(createTestDirectory());
    await addFrames(queue, range(3));
    const serverUrl = await serveDuringTest((_request, response) =>
      response.writeHead(413).end('<h1>413 Request Entity Too Large</h1>'),
    );
    const uploader = new Uploader(queue, createServerClient({ serverUrl }), logger);

    await expect(uploader.drainQueue()).rejects.toThrow('reverse proxy');
    expect(uploader.lastErrorCode).toBe('PAYLOAD_TOO_LARGE');
    expect(await drainQueue(queue)).toEqual([0, 1, 2]);
  });
});
