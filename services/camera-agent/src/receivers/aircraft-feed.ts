import {
  formatTimestamp,
  type ReceiverPosition,
  receiverPositionSchema,
  SECOND_MS,
} from '@nightdome/contracts';
import { z } from 'zod';

const METRES_PER_FOOT = 0.3048;
/** readsb rewrites the file every second, so a larger offset is a stopped receiver or a bad clock. */
const MAX_FEED_CLOCK_OFFSET_MS = 30 * SECOND_MS;

const feedSchema = z.object({ now: z.number(), aircraft: z.array(z.unknown()) });

/** readsb omits unknown values. `alt_baro` is the text "ground" for an aircraft that has landed. */
const airborneAircraftSchema = z.object({
  hex: z.string(),
  flight: z.string().trim().optional(),
  r: z.string().trim().optional(),
  lat: z.number(),
  lon: z.number(),
  seen_pos: z.number().min(0).max(60),
  alt_geom: z.number().optional(),
  alt_baro: z.number().optional(),
});

/** The airborne aircraft with a position in an `aircraft.json` of readsb or dump1090-fa. */
export function parseAircraftFeed(document: unknown, nowMs: number): ReceiverPosition[] {
  const feed = feedSchema.parse(document);
  const clockOffsetMs = feed.now * SECOND_MS - nowMs;
  if (Math.abs(clockOffsetMs) > MAX_FEED_CLOCK_OFFSET_MS) {
    const offsetS = Math.round(clockOffsetMs / SECOND_MS);
    throw new Error(`"now" in aircraft.json differs from the camera's clock by ${offsetS} s`);
  }

  return feed.aircraft.flatMap((entry) => {
    const aircraft = airborneAircraftSchema.safeParse(entry).data;
    const heightFt = aircraft?.alt_geom ?? aircraft?.alt_baro;
    if (!aircraft || heightFt === undefined) return [];
    const position = receiverPositionSchema.safeParse({
      objectId: aircraft.hex.toUpperCase(),
      name: aircraft.flight || aircraft.r || null,
      at: formatTimestamp(Math.round((feed.now - aircraft.seen_pos) * SECOND_MS)),
      lat: aircraft.lat,
      lon: aircraft.lon,
      heightM: Math.round(heightFt * METRES_PER_FOOT),
    });
    return position.data ?? [];
  });
}
