import { sort } from 'd3-array';
import { getStandardDensityKgM3, getDryAirDensityKgM3, type WindLevel } from './atmosphere.ts';
import {
  FileFormatError,
  parseBoundedNumber,
  parseTextTable,
  type TableRow,
} from './text-table.ts';

/** The first names are those of the Desert Fireball Network's profiles. */
const COLUMNS = {
  heightM: { names: ['height', 'heightm'] },
  windSpeedMS: { names: ['wind', 'windms', 'windspeed', 'windspeedms', 'windhorizontal'] },
  windFromDeg: { names: ['wdir', 'wdirdeg', 'winddirection', 'windfromdeg'] },
  temperatureK: { names: ['tempk', 'temperature', 'temperaturek'], isOptional: true },
  pressurePa: { names: ['press', 'presspa', 'pressure', 'pressurepa'], isOptional: true },
};
/** A profile that ends lower omits the jet stream, or has its heights in kilometres. */
const MIN_TOP_HEIGHT_M = 10_000;
/** Real air is within this factor of the standard density; a larger one means other units. */
const MAX_DENSITY_RATIO = 3;

function parseLevel({ lineNumber, cells }: TableRow<keyof typeof COLUMNS>): WindLevel {
  const parseCell = (column: keyof typeof COLUMNS, min: number, max: number): number =>
    parseBoundedNumber(cells[column], `line ${lineNumber}: ${column}`, min, max);
  const heightM = parseCell('heightM', -500, 120_000);
  const temperatureK = cells.temperatureK ? parseCell('temperatureK', 100, 400) : null;
  const pressurePa = cells.pressurePa ? parseCell('pressurePa', 0, 115_000) : null;
  if (temperatureK !== null && pressurePa !== null) {
    const ratio =
      getDryAirDensityKgM3(pressurePa, temperatureK) / getStandardDensityKgM3(heightM / 1000);
    if (Math.max(ratio, 1 / ratio) > MAX_DENSITY_RATIO) {
      throw new FileFormatError(
        `line ${lineNumber}: pressure ${pressurePa} is implausible at height ${heightM}; expected pascals and metres`,
      );
    }
  }
  return {
    heightM,
    temperatureK,
    pressurePa,
    windSpeedMS: parseCell('windSpeedMS', 0, 200),
    windFromDeg: parseCell('windFromDeg', -180, 360),
  };
}

/** Parses a wind profile in CSV into ascending levels. Throws `FileFormatError`. */
export function parseWindProfile(text: string): WindLevel[] {
  const allLevels = parseTextTable(text, COLUMNS).rows.map(parseLevel);
  const levelsByHeight = new Map(allLevels.map((level) => [level.heightM, level]));
  const levels = sort(levelsByHeight.values(), ({ heightM }) => heightM);
  const topHeightM = levels[levels.length - 1].heightM;
  if (levels.length < 2 || topHeightM < MIN_TOP_HEIGHT_M) {
    throw new FileFormatError(
      `heights run from ${levels[0].heightM} to ${topHeightM}; expected metres, from the ground to at least ${MIN_TOP_HEIGHT_M}`,
    );
  }
  return levels;
}
