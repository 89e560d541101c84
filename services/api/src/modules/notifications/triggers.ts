import { HOUR_MS, MINUTE_MS, ONLINE_MAX_AGE_MS, STALE_MAX_AGE_MS } from '@nightdome/contracts';
import { between } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { PeriodicTask } from '../../jobs/periodic-tasks.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import { type CameraRow, cameras } from '../cameras/tables.ts';
import { type NotificationSubject, notifyOwner } from './notify-owner.ts';

/** Older events come from a backlog or an import, and are no longer news. */
const MAX_EVENT_AGE_MS = 15 * MINUTE_MS;
/** An outage that the rate limit held back is still reported within this time. */
const MAX_OUTAGE_AGE_MS = 12 * HOUR_MS;

export function listenForSkyEvents(context: ServerContext): void {
  function notifyIfRecent(camera: CameraRow | null, subject: NotificationSubject): void {
    const isRecent = context.clock.getTimeMs() - subject.atMs <= MAX_EVENT_AGE_MS;
    if (camera && isRecent) notifyOwner(context, camera, subject);
  }

  context.events.on('eventRecorded', ({ camera, event: { id, type, atMs } }) => {
    if (type === 'meteor' || type === 'aurora')
      notifyIfRecent(camera, { type, subjectId: id, atMs });
  });
  context.events.on('fireballSolved', ({ fireballId, atMs, cameraIds }) => {
    for (const cameraId of cameraIds) {
      notifyIfRecent(findActiveCamera(context, cameraId), {
        type: 'fireball',
        subjectId: fireballId,
        atMs,
      });
    }
  });
}

export function createOfflineCheck(context: ServerContext): PeriodicTask {
  const startedAtMs = context.clock.getTimeMs();
  return {
    name: 'notify-offline-cameras',
    intervalMs: MINUTE_MS,
    run() {
      const nowMs = context.clock.getTimeMs();
      // After the server's own downtime, cameras need a moment to be seen again.
      if (nowMs - startedAtMs < ONLINE_MAX_AGE_MS) return;
      const offlineCameras = context.database
        .select()
        .from(cameras)
        .where(
          between(cameras.lastSeenAtMs, nowMs - MAX_OUTAGE_AGE_MS, nowMs - STALE_MAX_AGE_MS - 1),
        )
        .all();
      for (const camera of offlineCameras) {
        const atMs = camera.lastSeenAtMs ?? nowMs;
        notifyOwner(context, camera, { type: 'cameraOffline', subjectId: camera.id, atMs });
      }
    },
  };
}
