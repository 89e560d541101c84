import { formatTimestamp, type SkyEvent, type SkyEventDetail } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { listImages } from '../images/image-queries.ts';
import { createMediaUrl } from '../media/media-urls.ts';
import type { EventRow } from './tables.ts';

export function serializeEvent(context: ServerContext, event: EventRow): SkyEvent {
  const { type, detectedType } = event;
  return {
    ...event,
    objectName: type === (detectedType ?? type) ? event.objectName : null,
    showerName: type === 'meteor' ? event.showerName : null,
    at: formatTimestamp(event.atMs),
    startAt: formatTimestamp(event.startAtMs),
    endAt: formatTimestamp(event.endAtMs),
    imageUrl: createMediaUrl(context, event.cropKey),
  };
}

export function serializeEventDetail(context: ServerContext, event: EventRow): SkyEventDetail {
  const takenAt = formatTimestamp(event.frameTakenAtMs);
  const [frame = null] = listImages(context, event.cameraId, {
    from: takenAt,
    to: takenAt,
    limit: 1,
  }).items;
  return { ...serializeEvent(context, event), frame };
}
