import { ApiError, SECOND_MS } from '@nightdome/contracts';
import { inspectImage } from '@nightdome/imaging';
import { eq } from 'drizzle-orm';
import createLimiter from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { waitForJobEffect } from '../../jobs/wait-for-job-effect.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findImage } from '../images/image-queries.ts';
import type { FetchedImage } from './fetch-image.ts';
import { fetchSource, type SourceAddress } from './fetch-source.ts';
import { findSource, pollSource } from './poll-source.ts';
import { imageSources } from './tables.ts';

/** Shorter than the app's request timeout, so that the user sees the cause. */
const VALIDATION_TIMEOUT_MS = 10 * SECOND_MS;
/** Bounds the memory that downloads on behalf of users can take. */
const limitValidations = createLimiter(8);

/** Fetches and fully decodes one picture from `address`; null for a camera without an address. */
export function validateSource(
  context: ServerContext,
  address: SourceAddress,
): Promise<FetchedImage | null> {
  return limitValidations(async () => {
    const fetched = await fetchSource(context, address, { timeoutMs: VALIDATION_TIMEOUT_MS });
    if (!fetched) return null;
    await inspectImage(fetched.bytes);
    if (await context.workers.runTask('interactive', 'checkDecoding', fetched.bytes))
      return fetched;
    throw new ApiError('IMAGE_CORRUPT', 'The image at the address is truncated or corrupt');
  });
}

/** Resets the polling state of `camera` and ingests the picture that validated its address. */
export async function startPolling(
  context: ServerContext,
  camera: CameraRow,
  firstImage: FetchedImage,
): Promise<void> {
  const { database, config, clock } = context;
  const nextPollAtMs = clock.getTimeMs() + config.pollIntervalS * SECOND_MS;
  const source = runTransaction(database, () => {
    database.delete(imageSources).where(eq(imageSources.cameraId, camera.id)).run();
    return database
      .insert(imageSources)
      .values({ cameraId: camera.id, nextPollAtMs })
      .returning()
      .get();
  });
  await pollSource(context, camera, source, firstImage);
  const imageId = findSource(context, camera.id)?.imageId;
  if (imageId)
    await waitForJobEffect(context, () => findImage(context, imageId)?.state !== 'pending');
}
