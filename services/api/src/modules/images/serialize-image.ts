import { formatTimestamp, type Image } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { createMediaUrl, type MediaAudience } from '../media/media-urls.ts';
import { getImageKeys } from './image-keys.ts';
import type { ImageRow } from './tables.ts';

export function serializeImage(
  context: ServerContext,
  image: ImageRow,
  audience: MediaAudience = 'owner',
): Image {
  const { displayKey, thumbnailKey } = getImageKeys(image);
  return {
    ...image,
    takenAt: formatTimestamp(image.takenAtMs),
    windowStartAt: formatTimestamp(image.windowStartMs),
    windowEndAt: formatTimestamp(image.windowEndMs),
    url: createMediaUrl(context, displayKey, audience),
    thumbUrl: createMediaUrl(context, thumbnailKey, audience),
  };
}
