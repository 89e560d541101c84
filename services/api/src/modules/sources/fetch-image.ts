import type { Readable } from 'node:stream';
import { buffer as readStream } from 'node:stream/consumers';
import { ApiError, MAX_IMAGE_BYTES } from '@nightdome/contracts';
import type { AxiosResponse } from 'axios';
import { type ConnectionPolicy, createGuardedAgents } from './guarded-agents.ts';
import { measureSourceClockOffsetMs } from './source-clock.ts';

const MAX_REDIRECT_COUNT = 5;

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface FetchedImage extends CacheValidators {
  bytes: Buffer;
  clockOffsetMs: number | null;
}

export interface FetchOptions extends ConnectionPolicy {
  /** Covers the whole exchange, so a reply that trickles cannot hold the connection. */
  timeoutMs: number;
  signal: AbortSignal;
  validators?: CacheValidators;
}

function createSizeError(): ApiError {
  return new ApiError('IMAGE_TOO_LARGE', `Image exceeds the limit of ${MAX_IMAGE_BYTES} bytes`);
}

function assertImageReply({ status, headers }: AxiosResponse): void {
  const statusMessage = `The address answered with HTTP status ${status}`;
  if (status === 401 || status === 403) throw new ApiError('SOURCE_LOGIN_REQUIRED', statusMessage);
  if (status === 404 || status === 410) throw new ApiError('SOURCE_NOT_FOUND', statusMessage);
  if (status !== 200) throw new ApiError('SOURCE_UNREACHABLE', statusMessage, { status });
  const contentType = String(headers['content-type'] ?? 'no content type').slice(0, 100);
  if (!/^image\//i.test(contentType)) {
    throw new ApiError(
      'NOT_AN_IMAGE',
      `Not an image: the address returned ${contentType}. ` +
        'Allsky serves its picture at /current/image.jpg, /current/tmp/image.jpg or /allsky/image.jpg',
    );
  }
  if (Number(headers['content-length']) > MAX_IMAGE_BYTES) throw createSizeError();
}

/** Axios errors hold the URL with any password in it, so only their code is passed on. */
function convertFetchError(error: NodeJS.ErrnoException, timeoutMs: number): ApiError {
  const apiError = [error, error.cause].find((candidate) => candidate instanceof ApiError);
  if (apiError) return apiError;
  if (error.message.startsWith('maxContentLength')) return createSizeError();
  const cause = error.code === 'ERR_CANCELED' ? `no complete reply in ${timeoutMs} ms` : error.code;
  return new ApiError('SOURCE_UNREACHABLE', `Cannot fetch the address: ${cause}`);
}

/** Downloads the image at `url`; null when `validators` still match. Throws only `ApiError`. */
export async function fetchImage(url: string, options: FetchOptions): Promise<FetchedImage | null> {
  // Imported on first use, since a server whose cameras all push never needs its memory.
  const { default: axios } = await import('axios');
  const { timeoutMs, signal, validators } = options;
  const exchange = new AbortController();
  const abortExchange = (): void => exchange.abort();
  const timer = setTimeout(abortExchange, signal.aborted ? 0 : timeoutMs);
  signal.addEventListener('abort', abortExchange);
  const agents = createGuardedAgents(options);
  try {
    // A Date header comes from an operating system's clock, so it is compared with this one's.
    const sentAtMs = Date.now();
    const reply = await axios.get<Readable>(url, {
      ...agents,
      proxy: false,
      signal: exchange.signal,
      responseType: 'stream',
      maxRedirects: MAX_REDIRECT_COUNT,
      maxContentLength: MAX_IMAGE_BYTES,
      validateStatus: null,
      headers: {
        'User-Agent': 'Nightdome',
        Accept: 'image/*, */*;q=0.1',
        // Unlike no-cache, this revalidates through caches and still lets the origin answer 304.
        'Cache-Control': 'max-age=0',
        'If-None-Match': validators?.etag,
        'If-Modified-Since': validators?.lastModified,
      },
    });
    reply.data.on('error', () => undefined);
    if (validators && reply.status === 304) return null;
    assertImageReply(reply);
    return {
      clockOffsetMs: measureSourceClockOffsetMs(reply.headers, sentAtMs, Date.now()),
      bytes: await readStream(reply.data),
      etag: reply.headers.etag ?? null,
      lastModified: reply.headers['last-modified'] ?? null,
    };
  } catch (error) {
    throw convertFetchError(error as Error, timeoutMs);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortExchange);
    for (const agent of Object.values(agents)) agent.destroy();
  }
}
