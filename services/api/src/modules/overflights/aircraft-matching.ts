import {
  createStreakFitter,
  getStreakSearchInterval,
  type ObservedStreak,
} from '@nightdome/astronomy';
import { MINUTE_MS, type ReceiverPosition } from '@nightdome/contracts';
import { extent, least } from 'd3-array';
import { and, between, eq, inArray, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { events } from '../events/tables.ts';
import { listReceivedPaths } from './receiver-store.ts';

/** A barometric height can be 300 m off, which is this angle at a range of 9 km. */
const AIRCRAFT_TOLERANCE_DEG = 2;
/** A height error shifts the path but hardly turns it: the streak must be parallel within 6°. */
const MAX_SKEW_PER_LENGTH = 0.1;
/** An event's `atMs` is the middle of its window, so it can lie this far from a useful position. */
const EVENT_SEARCH_MARGIN_MS = MINUTE_MS;

/** The call sign, or else the address, of the received aircraft that drew `streak`. */
export function findAircraftName(
  context: ServerContext,
  camera: CameraRow,
  streak: ObservedStreak,
): string | null {
  const interval = getStreakSearchInterval(streak);
  if (!interval) return null;
  const fitPath = createStreakFitter(streak, camera, AIRCRAFT_TOLERANCE_DEG);
  const matches = listReceivedPaths(context, camera.id, interval, streak.startMs).flatMap(
    ({ kind, name, points }) => {
      const fit = kind === 'aircraft' ? fitPath(points) : null;
      return fit && fit.skewDeg <= fit.lengthDeg * MAX_SKEW_PER_LENGTH ? [{ name, fit }] : [];
    },
  );
  return least(matches, ({ fit }) => fit.maxSeparationDeg)?.name ?? null;
}

/** Names the streaks that were recorded before `positions` arrived, as after a network outage. */
export function identifyRecordedStreaks(
  context: ServerContext,
  camera: CameraRow,
  positions: ReceiverPosition[],
): void {
  const [firstMs, lastMs] = extent(positions, ({ at }) => Date.parse(at));
  if (firstMs === undefined) return;
  const unnamedEvents = context.database
    .select()
    .from(events)
    .where(
      and(
        eq(events.cameraId, camera.id),
        between(events.atMs, firstMs - EVENT_SEARCH_MARGIN_MS, lastMs + EVENT_SEARCH_MARGIN_MS),
        inArray(events.type, ['meteor', 'satellite', 'aircraft']),
        isNull(events.objectName),
        isNull(events.detectedType),
      ),
    )
    .all();

  for (const event of unnamedEvents) {
    const streak = { startMs: event.startAtMs, endMs: event.endAtMs, track: event.track };
    const objectName = findAircraftName(context, camera, streak);
    if (!objectName) continue;
    const changes = { type: 'aircraft', objectName, showerName: null } as const;
    context.database.update(events).set(changes).where(eq(events.id, event.id)).run();
    context.events.emit('eventChanged', { camera, event: { ...event, ...changes } });
  }
}
