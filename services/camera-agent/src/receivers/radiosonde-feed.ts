import {
  formatTimestamp,
  MINUTE_MS,
  type ReceiverPosition,
  receiverPositionSchema,
  SECOND_MS,
} from '@nightdome/contracts';
import { z } from 'zod';

/** The archive keeps a sonde for two hours after its last signal. */
const MAX_TELEMETRY_AGE_MS = 2 * MINUTE_MS;

const archiveSchema = z.record(z.string(), z.unknown());

const sondeSchema = z.object({
  /** Unix seconds of reception. The telemetry's own time is GPS time for some sonde types. */
  timestamp: z.number(),
  latest_telem: z.object({
    lat: z.number(),
    lon: z.number(),
    alt: z.number(),
    type: z.string().default(''),
  }),
});

/** The transmitting sondes in a `/get_telemetry_archive` reply of radiosonde_auto_rx. */
export function parseRadiosondeFeed(document: unknown, nowMs: number): ReceiverPosition[] {
  return Object.entries(archiveSchema.parse(document)).flatMap(([serial, entry]) => {
    const sonde = sondeSchema.safeParse(entry).data;
    if (!sonde) return [];
    const timeMs = Math.round(sonde.timestamp * SECOND_MS);
    if (Math.abs(nowMs - timeMs) > MAX_TELEMETRY_AGE_MS) return [];
    const { lat, lon, alt, type } = sonde.latest_telem;
    const position = receiverPositionSchema.safeParse({
      objectId: serial,
      name: `${type} ${serial}`,
      at: formatTimestamp(timeMs),
      lat,
      lon,
      heightM: Math.round(alt),
    });
    return position.data ?? [];
  });
}
