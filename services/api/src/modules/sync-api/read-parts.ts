import { on } from 'node:events';
import { writeFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { finished } from 'node:stream/promises';
import { ApiError, MAX_IMAGE_BYTES } from '@nightdome/contracts';
import createParser from 'busboy';
import type { Request } from 'express';
import { assertContentLength } from '../../http/uploads.ts';
import { withDescriptor } from '../media/media-files.ts';

const MAX_METADATA_BYTES = 256 * 1024;
/** Assets other than frames are discarded as they arrive; a long night's video is about 100 MB. */
const MAX_DISCARDED_BYTES = 2 ** 30;

export interface PartReceiver {
  /** Called before any of the media is read. */
  verifyMetadata(metadataBytes: Buffer): void;
  /** Where the media is written; null discards it. */
  mediaPath: string | null;
}

/** Reads the file parts `metadata` and `media`, in that order, and returns the first. */
export async function readSyncParts(
  request: Request,
  { verifyMetadata, mediaPath }: PartReceiver,
): Promise<Buffer> {
  const maxMediaBytes = mediaPath ? MAX_IMAGE_BYTES : MAX_DISCARDED_BYTES;
  assertContentLength(request, maxMediaBytes + MAX_METADATA_BYTES);
  const parser = createParser({ headers: request.headers, limits: { files: 2, fields: 0 } });
  // An error reaches the code that reads a part; one that is never read needs this listener.
  parser.on('file', (_name, stream) => void finished(stream).catch(() => undefined));
  parser.on('error', () => undefined);
  const parts = on(parser, 'file', { close: ['close'] });
  request.once('error', (error) => parser.destroy(error)).pipe(parser);

  async function readPart(
    name: string,
    maxBytes: number,
    consumeChunk: (chunk: Buffer) => void,
  ): Promise<void> {
    const { value: [actualName, stream] = [] } = await parts.next();
    if (actualName !== name)
      throw new ApiError('VALIDATION_FAILED', `${name}: Expected a file part`);
    let byteCount = 0;
    for await (const chunk of stream) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new ApiError('PAYLOAD_TOO_LARGE', `${name} exceeds the limit of ${maxBytes} bytes`);
      }
      consumeChunk(chunk);
    }
  }

  try {
    const metadataChunks: Buffer[] = [];
    await readPart('metadata', MAX_METADATA_BYTES, (chunk) => metadataChunks.push(chunk));
    const metadataBytes = Buffer.concat(metadataChunks);
    verifyMetadata(metadataBytes);
    await withDescriptor(mediaPath ?? devNull, 'w', (descriptor) =>
      readPart('media', maxMediaBytes, (chunk) => writeFileSync(descriptor, chunk)),
    );
    return metadataBytes;
  } finally {
    // The client reads the reply only after it has sent the whole body.
    request.unpipe(parser).resume();
  }
}
