import { getSunAltitudeDeg } from '@nightdome/astronomy';
import { EMPTY_FRAME_REPORT, formatTimestamp, MINUTE_MS, type SkyNow } from '@nightdome/contracts';
import { eq, gt, lte, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { ProcessedFrame } from '../../server-events.ts';
import { updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { latestReports } from './tables.ts';

/** A report dated further ahead came from a fast clock, and must not outlast its correction. */
const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;

/** Stores the frame's report unless the camera has a newer one. */
export function storeLatestReport(
  context: ServerContext,
  { camera, image, report }: ProcessedFrame,
): void {
  if (!report) return;
  const values = { measuredAtMs: image.takenAtMs, report };
  const { changes } = context.database
    .insert(latestReports)
    .values({ cameraId: camera.id, ...values })
    .onConflictDoUpdate({
      target: latestReports.cameraId,
      set: values,
      setWhere: or(
        lte(latestReports.measuredAtMs, image.takenAtMs),
        gt(latestReports.measuredAtMs, context.clock.getTimeMs() + MAX_CLOCK_LEAD_MS),
      ),
    })
    .run();

  const azimuthOffsetDeg = report.calibration?.lens.azimuthOffsetDeg ?? null;
  if (changes > 0 && azimuthOffsetDeg !== camera.azimuthOffsetDeg) {
    updateCameraRow(context, camera.id, { azimuthOffsetDeg });
  }
}

export function getSkyNow(database: ServerContext['database'], camera: CameraRow): SkyNow {
  const row = database
    .select()
    .from(latestReports)
    .where(eq(latestReports.cameraId, camera.id))
    .get();
  const { measurements, ...status } = row?.report ?? EMPTY_FRAME_REPORT;
  return {
    measuredAt: formatTimestamp(row?.measuredAtMs ?? null),
    sunAltitudeDeg: row ? getSunAltitudeDeg(camera, row.measuredAtMs) : null,
    ...measurements,
    azimuthOffsetDeg: status.calibration?.lens.azimuthOffsetDeg ?? null,
    ...status,
  };
}
