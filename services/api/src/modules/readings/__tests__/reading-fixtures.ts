import { EMPTY_FRAME_REPORT, HOUR_MS, mapReadingMetrics, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { runTransaction } from '../../../database/open-database.ts';
import { formatLocalDate } from '../../sites/local-time.ts';
import { createReadingRecorder } from '../reading-recorder.ts';

/** The `report` and `sensorValues` of a frame with the given reading values. */
export function createFrameFields({
  tempC = null,
  humidityPct = null,
  meterSkyBrightness = null,
  cloudGrid = null,
  ...measurements
}) {
  return {
    report: {
      ...EMPTY_FRAME_REPORT,
      cloudGrid,
      measurements: { ...EMPTY_FRAME_REPORT.measurements, ...measurements },
    },
    sensorValues: { tempC, humidityPct, meterSkyBrightness },
  };
}

/** Stores a reading every `spacingMs`, without frames. Its night changes at 12:00 camera time. */
export function storeReadings(
  { database },
  camera,
  { startMs, endMs, spacingMs = 10 * MINUTE_MS },
  getValues,
) {
  const readings = range(startMs, endMs, spacingMs).map((atMs) => ({
    atMs,
    nightDate: formatLocalDate(atMs - 12 * HOUR_MS, camera.timeZone),
    ...mapReadingMetrics(() => null),
    ...getValues(atMs),
  }));
  runTransaction(database, () => createReadingRecorder(database)(camera, readings));
}
