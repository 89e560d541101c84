import { readFile, rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { ApiError, MAX_IMAGE_BYTES, MAX_JSON_BYTES } from '@nightdome/contracts';
import type { Request, Response } from 'express';
import multer from 'multer';
import createLimiter from 'p-limit';
import type { ServerContext } from '../context.ts';
import { countBacklogJobs } from '../jobs/job-queue.ts';
import { getTemporaryDirectory } from '../modules/media/media-files.ts';
import { parseJsonField } from './validate-input.ts';

const UNTHROTTLED_BACKLOG_JOB_COUNT = 200;
const DELAY_PER_BACKLOG_JOB_MS = 20;
const MAX_REPLY_DELAY_MS = 10_000;
/** Bodies are spooled to disk, and only this many are in memory at once. */
const limitBufferedUploads = createLimiter(4);

/** Refuses a body whose declared length exceeds `maxBytes`, before any of it is read. */
export function assertContentLength(request: Request, maxBytes: number): void {
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `Content-Length exceeds the limit of ${maxBytes} bytes`,
    );
  }
}

/**
 * Passes the spooled file at `filePath` to `consumeFile`. When the workers are behind, the result
 * is delayed, which slows the sender without refusing its frame.
 */
export async function consumeSpooledFile<Result>(
  context: ServerContext,
  filePath: string,
  consumeFile: (file: Buffer) => Promise<Result>,
): Promise<Result> {
  const result = await limitBufferedUploads(async () => consumeFile(await readFile(filePath)));
  const excessJobCount = countBacklogJobs(context) - UNTHROTTLED_BACKLOG_JOB_COUNT;
  if (excessJobCount > 0) {
    await setTimeout(Math.min(excessJobCount * DELAY_PER_BACKLOG_JOB_MS, MAX_REPLY_DELAY_MS));
  }
  return result;
}

/** The multipart parser reports malformed framing as a plain Error with no code. */
export function rethrowMultipartError(error: NodeJS.ErrnoException): never {
  const isClientFault = !error.code || error.code === 'ECONNRESET';
  throw isClientFault ? new ApiError('VALIDATION_FAILED', error.message) : error;
}

/** Reads a multipart request with the JSON field `metadata` and one file named `fileField`. */
export async function receiveUpload<Result>(
  context: ServerContext,
  { request, response, fileField }: { request: Request; response: Response; fileField: string },
  consumeUpload: (metadata: unknown, file: Buffer, spoolPath: string) => Promise<Result>,
): Promise<Result> {
  assertContentLength(request, MAX_IMAGE_BYTES + MAX_JSON_BYTES);
  const parseMultipart = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) =>
        callback(null, getTemporaryDirectory(context.config.dataDirectory)),
    }),
    limits: { fileSize: MAX_IMAGE_BYTES, fieldSize: MAX_JSON_BYTES, files: 1, fields: 1 },
  }).single(fileField);
  await promisify(parseMultipart)(request, response).catch(rethrowMultipartError);
  if (!request.file) throw new ApiError('VALIDATION_FAILED', `${fileField}: Expected a file part`);
  const spoolPath = request.file.path;
  try {
    const metadata = parseJsonField('metadata', request.body.metadata);
    return await consumeSpooledFile(context, spoolPath, (file) =>
      consumeUpload(metadata, file, spoolPath),
    );
  } finally {
    await rm(spoolPath, { force: true });
  }
}
