import { ApiError, SECOND_MS } from '@nightdome/contracts';
import { z } from 'zod';
import { parseJsonField, validateInput } from '../../http/validate-input.ts';
import type { CaptureTime } from '../images/capture-time.ts';

/** The metadata's `type` for each asset name in the path. */
const ASSET_TYPES = new Map([
  ['camera', 1],
  ['image', 2],
  ['video', 3],
  ['keogram', 4],
  ['startrail', 5],
  ['startrailvideo', 6],
  ['rawimage', 7],
  ['fitsimage', 8],
  ['panoramaimage', 13],
  ['panoramavideo', 14],
  ['thumbnail', 15],
  ['minivideo', 16],
]);

/** Matches a whole JSON string, or one of the non-finite literals that Python's encoder writes. */
const STRING_OR_NON_FINITE_PATTERN = /"(?:[^"\\]|\\.?)*(?:"|$)|NaN|-?Infinity/gs;

/** The client does not retry, so an unusable optional value must not cost the frame. */
const optionalQuantitySchema = z.number().nonnegative().nullable().catch(null);

const metadataSchema = z.object({
  type: z.int(),
  file_size: z.int().optional(),
  media_sha256: z.string().toLowerCase().nullish(),
  createDate: optionalQuantitySchema,
  exposure: optionalQuantitySchema,
  exp_elapsed: optionalQuantitySchema,
  gain: optionalQuantitySchema,
  temp: z.number().nullable().catch(null),
  exclude: z.boolean().catch(false),
  data: z.record(z.string(), z.unknown()).catch({}),
});

export type SyncMetadata = z.infer<typeof metadataSchema>;

export function parseSyncMetadata(bytes: Buffer, asset: string): SyncMetadata {
  const json = bytes
    .toString()
    .replace(STRING_OR_NON_FINITE_PATTERN, (token) => (token.startsWith('"') ? token : 'null'));
  const metadata = validateInput(metadataSchema, parseJsonField('metadata', json));
  if (metadata.type !== ASSET_TYPES.get(asset)) {
    throw new ApiError('VALIDATION_FAILED', `type: ${metadata.type} is not the type of "${asset}"`);
  }
  return metadata;
}

/** `createDate` is the truncated second at which the finished frame reached the program. */
export function deriveSyncCaptureTime(createDateS: number, metadata: SyncMetadata): CaptureTime {
  const exposureS = metadata.exposure ?? 0;
  const window = {
    startMs: (createDateS - Math.max(metadata.exp_elapsed ?? 0, exposureS)) * SECOND_MS,
    endMs: (createDateS + 1) * SECOND_MS,
  };
  const takenAtMs = (window.startMs + window.endMs - exposureS * SECOND_MS) / 2;
  return { takenAtMs, timeSource: 'syncApi', window };
}
