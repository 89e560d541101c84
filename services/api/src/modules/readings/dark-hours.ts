import { and, eq, isNotNull, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { hourlyRollups } from './tables.ts';

/** Stricter than a good night, because even scattered cloud changes the sky's brightness. */
const MAX_PHOTOMETRIC_CLOUD_PCT = 10;

/** SQLite uses a partial index only if the query repeats its condition as a literal. */
export function matchNightHours(cameraId: string | Placeholder): SQL | undefined {
  return and(eq(hourlyRollups.cameraId, cameraId), sql`${hourlyRollups.lighting} <> 'day'`);
}

/** Matches the clear, moonless hours that have a sky brightness. */
export function matchPhotometricHours(cameraId: string | Placeholder): SQL | undefined {
  return and(
    matchNightHours(cameraId),
    eq(hourlyRollups.lighting, 'moonless'),
    lte(hourlyRollups.cloudPct, MAX_PHOTOMETRIC_CLOUD_PCT),
    isNotNull(hourlyRollups.skyBrightness),
  );
}
