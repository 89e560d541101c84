import { getSunAltitudeDeg } from '@nightdome/astronomy';
import { EMPTY_FRAME_REPORT, formatTimestamp, type SkyNow } from '@nightdome/contracts';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { definePreparedQuery, defineRowQueries } from '../../database/prepared-queries.ts';
import type { ProcessedFrame } from '../../server-events.ts';
import { updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { MAX_CLOCK_LEAD_MS } from '../images/capture-time.ts';
import { latestReports } from './tables.ts';

const reportRows = defineRowQueries(latestReports, latestReports.cameraId);
const getReportTimeQuery = definePreparedQuery((database) =>
  database
    .select({ measuredAtMs: latestReports.measuredAtMs })
    .from(latestReports)
    .where(eq(latestReports.cameraId, sql.placeholder('cameraId')))
    .prepare(),
);

/** Stores the frame's report unless the camera has a newer one. */
export function storeLatestReport(
  context: ServerContext,
  { camera, image, report }: ProcessedFrame,
): void {
  if (!report) return;
  const { database, clock } = context;
  const stored = getReportTimeQuery(database).get({ cameraId: camera.id });
  const storedMs = stored?.measuredAtMs ?? -Infinity;
  if (storedMs > image.takenAtMs && storedMs <= clock.getTimeMs() + MAX_CLOCK_LEAD_MS) return;
  reportRows.upsertRow(database, { cameraId: camera.id, measuredAtMs: image.takenAtMs, report });

  const azimuthOffsetDeg = report.calibration?.lens.azimuthOffsetDeg ?? null;
  if (azimuthOffsetDeg !== camera.azimuthOffsetDeg) {
    updateCameraRow(context, camera.id, { azimuthOffsetDeg });
  }
}

export function getSkyNow(database: ServerContext['database'], camera: CameraRow): SkyNow {
  const row = reportRows.findRow(database, camera.id);
  const { measurements, ...status } = row?.report ?? EMPTY_FRAME_REPORT;
  return {
    measuredAt: formatTimestamp(row?.measuredAtMs ?? null),
    sunAltitudeDeg: row ? getSunAltitudeDeg(camera, row.measuredAtMs) : null,
    ...measurements,
    azimuthOffsetDeg: status.calibration?.lens.azimuthOffsetDeg ?? null,
    ...status,
  };
}
