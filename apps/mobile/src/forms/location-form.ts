import {
  parseCoordinate,
  siteSchema,
  type CoordinateAxis,
  type Site,
  type Units,
} from '@nightdome/contracts';
import { z } from 'zod';
import { ELEVATION_UNITS } from '../format/quantities.ts';
import { t } from '../i18n/index.ts';
import { createDecimalFieldSchema, rejectField, type FieldSchema } from './field-schemas.ts';

/** Field texts. The text of `elevationM` is in the user's units; the parsed value is in metres. */
export type LocationValues = Record<keyof Site, string>;

function createCoordinateSchema(axis: CoordinateAxis): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if (result.isValid) return result.degrees;
    const message = t(`location.failures.${result.failure}`, {
      example: t(`location.examples.${axis}`),
      hemispheres: t(`location.hemispheres.${axis}`),
      range: t(`location.ranges.${axis}`),
    });
    return rejectField(context, message);
  });
}

/** The zod shape of the fields that `LocationFields` edits. */
export function createLocationShape(units: Units): Record<keyof Site, FieldSchema<number>> {
  const { lengthM } = ELEVATION_UNITS[units];
  const { minValue, maxValue } = siteSchema.shape.elevationM;
  const range = { min: Math.ceil(minValue! / lengthM), max: Math.floor(maxValue! / lengthM) };
  return {
    lat: createCoordinateSchema('lat'),
    lon: createCoordinateSchema('lon'),
    // Rounding to decimetres lets a stored elevation survive the round trip through feet.
    elevationM: createDecimalFieldSchema(range).transform((value) =>
      Number((value * lengthM).toFixed(1)),
    ),
  };
}

export function formatLocationValues(site: Site | null, units: Units): LocationValues {
  if (site === null) return { lat: '', lon: '', elevationM: '' };
  const formatValue = (value: number, fractionDigits: number): string =>
    String(Number(value.toFixed(fractionDigits)));
  return {
    lat: formatValue(site.lat, 6),
    lon: formatValue(site.lon, 6),
    elevationM: formatValue(site.elevationM / ELEVATION_UNITS[units].lengthM, 1),
  };
}
