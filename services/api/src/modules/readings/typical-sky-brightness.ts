import { median } from 'd3-array';
import { desc, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { definePreparedQuery } from '../../database/prepared-queries.ts';
import { roundValue } from './aggregate.ts';
import { matchPhotometricHours } from './dark-hours.ts';
import { hourlyRollups } from './tables.ts';

/** Spans several nights, so that neither haze nor the Milky Way overhead decides the value. */
const SAMPLE_HOUR_COUNT = 60;

const getSampleHoursQuery = definePreparedQuery((database) =>
  database
    .select({ skyBrightness: hourlyRollups.skyBrightness })
    .from(hourlyRollups)
    .where(matchPhotometricHours(sql.placeholder('cameraId')))
    .orderBy(desc(hourlyRollups.nightDate))
    .limit(SAMPLE_HOUR_COUNT)
    .prepare(),
);

/** Median mag/arcsec² of the camera's newest clear, moonless hours; null before the first one. */
export function findTypicalSkyBrightness(
  { database }: ServerContext,
  cameraId: string,
): number | null {
  const hours = getSampleHoursQuery(database).all({ cameraId });
  return roundValue(median(hours, ({ skyBrightness }) => skyBrightness));
}
