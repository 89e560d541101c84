import type { Site, Units } from '@nightdome/contracts';
import { DISTANCE_UNITS } from './distance-units.ts';

/** Shown for a value that was not measured. */
export const MISSING_VALUE = '–';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const ELEVATION_UNITS = {
  metric: { symbol: 'm', lengthM: 1 },
  imperial: { symbol: 'ft', lengthM: 0.3048 },
} satisfies Record<Units, object>;

type Measurement = number | null | undefined;

function formatMeasurement(value: Measurement, formatValue: (value: number) => string): string {
  return typeof value === 'number' && Number.isFinite(value) ? formatValue(value) : MISSING_VALUE;
}

/** Uses a true minus sign, never writes "−0", and groups the digits of 10,000 and above. */
export function formatNumber(value: Measurement, fractionDigits: number = 0): string {
  return formatMeasurement(value, (number) => {
    const magnitude = Math.abs(number).toFixed(fractionDigits);
    const sign = number < 0 && Number(magnitude) > 0 ? '−' : '';
    return sign + magnitude.replace(/^\d{5,}/, (digits) => Number(digits).toLocaleString('en'));
  });
}

export function formatPercent(valuePct: Measurement): string {
  return formatMeasurement(valuePct, (value) => `${formatNumber(value)} %`);
}

export function formatDegrees(angleDeg: Measurement, fractionDigits: number = 0): string {
  return formatMeasurement(angleDeg, (value) => `${formatNumber(value, fractionDigits)}°`);
}

export function formatCompassPoint(azimuthDeg: Measurement): string {
  const { length } = COMPASS_POINTS;
  return formatMeasurement(azimuthDeg, (value) =>
    COMPASS_POINTS.at(Math.round((value / 360) * length) % length)!,
  );
}

export function formatAzimuth(azimuthDeg: Measurement): string {
  return formatMeasurement(
    azimuthDeg,
    (value) => `${((Math.round(value) % 360) + 360) % 360}° ${formatCompassPoint(value)}`,
  );
}

export function formatCoordinates(
  { lat, lon }: Pick<Site, 'lat' | 'lon'>,
  fractionDigits: number = 2,
): string {
  const latitude = `${formatDegrees(Math.abs(lat), fractionDigits)} ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${formatDegrees(Math.abs(lon), fractionDigits)} ${lon < 0 ? 'W' : 'E'}`;
}

export function convertTemperature(tempC: number, units: Units): number {
  return units === 'metric' ? tempC : tempC * 1.8 + 32;
}

export function getTemperatureUnit(units: Units): string {
  return units === 'metric' ? '°C' : '°F';
}

export function formatTemperature(
  tempC: Measurement,
  units: Units,
  fractionDigits: number = 0,
): string {
  return formatMeasurement(
    tempC,
    (value) =>
      `${formatNumber(convertTemperature(value, units), fractionDigits)} ${getTemperatureUnit(units)}`,
  );
}

export function formatDistance(
  distanceKm: Measurement,
  units: Units,
  fractionDigits: number = 0,
): string {
  const { symbol, lengthKm } = DISTANCE_UNITS[units];
  return formatMeasurement(
    distanceKm,
    (value) => `${formatNumber(value / lengthKm, fractionDigits)} ${symbol}`,
  );
}

export function formatElevation(elevationM: Measurement, units: Units): string {
  const { symbol, lengthM } = ELEVATION_UNITS[units];
  return formatMeasurement(elevationM, (value) => `${formatNumber(value / lengthM)} ${symbol}`);
}

export function formatSpeed(speedKmS: Measurement, units: Units): string {
  return formatMeasurement(speedKmS, (value) => `${formatDistance(value, units, 1)}/s`);
}
