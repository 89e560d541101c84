import { interpolateSegment } from '@nightdome/astronomy';
import {
  formatTimestamp,
  type Overflight,
  OVERFLIGHT_FORECAST_MS,
  OVERFLIGHT_HISTORY_MS,
  type OverflightSnapshot,
  type OverheadSatellite,
  SECOND_MS,
} from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { getOverheadSatellites } from '../satellites/satellite-queries.ts';
import { getReceiverState, listReceivedPaths } from './receiver-store.ts';

/** Covers the agent's and the app's polling intervals, so an object moves without a gap. */
const EXTRAPOLATION_MS = 40 * SECOND_MS;

function extrapolatePath(overflight: Overflight): Overflight {
  const { points } = overflight;
  const last = points[points.length - 1];
  const next = interpolateSegment(points.at(-2) ?? last, last, last.offsetMs + EXTRAPOLATION_MS);
  return { ...overflight, points: [...points, next] };
}

function convertToOverflight({ noradId, satName, mag, points }: OverheadSatellite): Overflight {
  return { id: `satellite:${noradId}`, kind: 'satellite', name: satName, mag, points };
}

export async function getOverflightSnapshot(
  context: ServerContext,
  camera: CameraRow,
  timeMs: number,
): Promise<OverflightSnapshot> {
  const { elements, overhead } = await getOverheadSatellites(context, camera, timeMs);
  const interval = {
    startMs: timeMs - OVERFLIGHT_HISTORY_MS,
    endMs: timeMs + OVERFLIGHT_FORECAST_MS - EXTRAPOLATION_MS,
  };
  return {
    at: formatTimestamp(timeMs),
    elements,
    receivers: {
      aircraft: getReceiverState(context, camera.id, 'aircraft'),
      balloon: getReceiverState(context, camera.id, 'balloon'),
    },
    overflights: [
      ...overhead.map(convertToOverflight),
      ...listReceivedPaths(context, camera.id, interval, timeMs).map(extrapolatePath),
    ],
  };
}
