import { type Detection, formatTimestamp } from '@nightdome/contracts';
import {
  type Meteoroid,
  observeMeteoroid,
  type ViewOptions,
} from '../../../../../../dev/simulator/meteoroid.ts';
import type { ServerContext } from '../../../context.ts';
import type { CameraRow } from '../../cameras/tables.ts';
import { recordEvent } from '../../events/record-event.ts';

/** Records what `camera` sees of `meteoroid`, as its detector would. */
export function reportMeteor(
  context: ServerContext,
  camera: CameraRow,
  meteoroid: Meteoroid,
  cropJpeg: Buffer,
  { changes = {}, ...view }: ViewOptions & { changes?: Partial<Detection> } = {},
) {
  const { startMs, endMs, points } = observeMeteoroid(meteoroid, camera, {
    frameIntervalMs: 200,
    ...view,
  });
  const detection: Detection = {
    type: 'meteor',
    confidence: 0.9,
    frameTakenAt: formatTimestamp(startMs),
    startAt: formatTimestamp(startMs),
    endAt: formatTimestamp(endMs),
    startPx: { x: 10, y: 10 },
    endPx: { x: 80, y: 60 },
    cropBox: { left: 0, top: 0, width: 96, height: 72 },
    track: points.map(({ timeMs, ...direction }) => ({
      ...direction,
      offsetMs: timeMs && timeMs - startMs,
    })),
    magnitude: -8,
    ...changes,
  };
  return recordEvent(context, camera, detection, cropJpeg);
}
