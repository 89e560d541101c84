import { formatTimestamp, MAX_NAME_LENGTH } from '@nightdome/contracts';
import { z } from 'zod';
import { convertDecimalText, createNoradIdSchema } from './records.ts';

/** SGP4 mean elements under their CCSDS Orbit Mean-Elements Message (OMM) keywords. */
export interface ElementSet {
  /** Empty where the file gives no name. */
  OBJECT_NAME: string;
  NORAD_CAT_ID: number;
  /** ISO 8601 UTC. */
  EPOCH: string;
  /** Revolutions per day. */
  MEAN_MOTION: number;
  ECCENTRICITY: number;
  /** The four angles are in degrees. */
  INCLINATION: number;
  RA_OF_ASC_NODE: number;
  ARG_OF_PERICENTER: number;
  MEAN_ANOMALY: number;
  /** Drag term in inverse Earth radii. */
  BSTAR: number;
}

/** An OMM epoch is UTC without a zone designator, which `Date.parse` would read as local time. */
function addUtcDesignator(epoch: string): string {
  const isoText = epoch.replace(' ', 'T');
  return /(Z|[+-]\d\d:\d\d)$/.test(isoText) ? isoText : `${isoText}Z`;
}

export function createElementSetSchema(): z.ZodType<ElementSet> {
  const epochPattern = z.regexes.datetime({ offset: true });
  const angleSchema = z.preprocess(convertDecimalText, z.number().min(-360).max(360));
  return z.object({
    OBJECT_NAME: z
      .string()
      .trim()
      .max(MAX_NAME_LENGTH)
      .nullish()
      .transform((name) => name ?? ''),
    NORAD_CAT_ID: createNoradIdSchema(),
    EPOCH: z
      .string()
      .refine(
        (epoch) => /:\d\d:\d\d/.test(epoch) && epochPattern.test(addUtcDesignator(epoch)),
        'expected YYYY-MM-DDThh:mm:ss.sss',
      )
      .transform((epoch) => formatTimestamp(Date.parse(addUtcDesignator(epoch)))),
    MEAN_MOTION: z.preprocess(convertDecimalText, z.number().positive().max(20)),
    ECCENTRICITY: z.preprocess(convertDecimalText, z.number().min(0).lt(1)),
    INCLINATION: z.preprocess(convertDecimalText, z.number().min(0).max(180)),
    RA_OF_ASC_NODE: angleSchema,
    ARG_OF_PERICENTER: angleSchema,
    MEAN_ANOMALY: angleSchema,
    BSTAR: z.preprocess(convertDecimalText, z.number()),
  });
}
