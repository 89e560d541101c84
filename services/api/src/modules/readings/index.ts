import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { exportReadings } from './export-readings.ts';
import { createFrameReading } from './frame-reading.ts';
import { findLatestReading } from './reading-queries.ts';
import { createReadingRecorder } from './reading-recorder.ts';
import { getReadingSeries, serializeReading } from './reading-series.ts';
import { listYearStatistics } from './year-statistics.ts';

export function createReadingsModule(context: ServerContext): ServerModule {
  const recordReadings = createReadingRecorder(context.database);
  context.events.on('frameProcessed', (frame) =>
    recordReadings(frame.camera, [createFrameReading(frame)]),
  );
  return {
    handlers: {
      getReadings: ({ camera, query }) => getReadingSeries(context, camera, query),
      getLatestReading({ camera }) {
        const row = findLatestReading(context, camera.id);
        return { reading: row ? serializeReading(row) : null };
      },
      listYearStatistics: ({ camera }) => ({
        items: listYearStatistics(context, camera),
        nextCursor: null,
      }),
      exportReadings: (request) => exportReadings(context, request),
    },
  };
}
