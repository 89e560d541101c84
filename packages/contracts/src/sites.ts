import { z } from 'zod';
import { timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Geodetic degrees, east positive, and metres above sea level. */
export const siteSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  elevationM: z.number().min(-500).max(9000),
});
export type Site = z.infer<typeof siteSchema>;

/** An IANA zone with its UTC offsets in ascending order, because Hermes has no zone database. */
export const localTimeRulesSchema = z.object({
  timeZone: z.string(),
  utcOffsets: z.array(z.object({ fromAt: timestampSchema, offsetMinutes: z.number() })).min(1),
});
export type LocalTimeRules = z.infer<typeof localTimeRulesSchema>;

/** Minutes east of UTC at `timeMs`. The first offset also covers earlier times. */
export function getUtcOffsetMinutes({ utcOffsets }: LocalTimeRules, timeMs: number): number {
  let index = utcOffsets.length - 1;
  while (index > 0 && Date.parse(utcOffsets[index].fromAt) > timeMs) index--;
  return utcOffsets[index].offsetMinutes;
}

/** `alwaysAbove` is polar day and `alwaysBelow` polar night. */
export const twilightKindSchema = z.enum([
  'normal',
  'duskOnly',
  'dawnOnly',
  'alwaysAbove',
  'alwaysBelow',
]);
export type TwilightKind = z.infer<typeof twilightKindSchema>;

/** Civil dusk and dawn of one night; null where the crossing does not occur. */
export const twilightSchema = z.object({
  twilightKind: twilightKindSchema,
  duskAt: timestampSchema.nullable(),
  dawnAt: timestampSchema.nullable(),
});
export type Twilight = z.infer<typeof twilightSchema>;

export const siteRoutes = {
  previewSite: {
    method: 'POST',
    path: '/sites/preview',
    access: 'user',
    summary: "Time zone and tonight's twilight at a location",
    body: siteSchema.pick({ lat: true, lon: true }),
    response: localTimeRulesSchema.extend(twilightSchema.shape),
  },
} as const satisfies RouteTable;
