import { MINUTE_MS, SECOND_MS, timestampSchema } from '@nightdome/contracts';
import { extent } from 'd3-array';
import { isScalar, parseDocument, visit } from 'yaml';
import { normalizeDegrees } from '../math/angles.ts';
import type { MeteorObservation, ObservedPoint } from './observation.ts';
import {
  FileFormatError,
  parseBoundedNumber,
  parseTextTable,
  type TableRow,
} from './text-table.ts';
import { quoteValue } from '../quote-value.ts';

const COLUMNS = {
  datetime: { names: ['datetime'] },
  azimuth: { names: ['azimuth'] },
  altitude: { names: ['altitude'] },
  /** Written by `formatEcsv`: 0 marks a nominal time. */
  timeMeasured: { names: ['timemeasured'], isOptional: true },
};
const METADATA_LINE_PATTERN =
  /^\s*#[\s-]*\{?\s*['"]?(obs_(latitude|longitude|elevation)|camera_id|comment|astrometry_rms_deg)\b/;
const RADIAN_COLUMN_PATTERN = /^(?=.*\bname: *(azimuth|altitude)\b).*\bunit: *rad/;
const MAX_METADATA_LINE_LENGTH = 1000;
const MAX_METADATA_LINE_COUNT = 1000;
/** Longer than any Earth-grazing fireball. */
const MAX_DURATION_MS = 5 * MINUTE_MS;

/**
 * Each item is parsed as its own YAML document, so that a malformed item that the solver does not
 * need, which real files contain, does no harm.
 */
function parseMetadata(lines: string[]): Map<string, string> {
  const metadata = new Map<string, string>();
  for (const fullLine of lines.slice(0, MAX_METADATA_LINE_COUNT)) {
    const line = fullLine.slice(0, MAX_METADATA_LINE_LENGTH);
    if (RADIAN_COLUMN_PATTERN.test(line)) {
      throw new FileFormatError('azimuth and altitude are in radians; expected degrees');
    }
    const name = METADATA_LINE_PATTERN.exec(line)?.[1];
    if (!name) continue;
    // YAML would read the decimal comma in "51,5" as the end of the value 51.
    const source = line.replace(/^\s*#\s*/, '').replace(/(\d),(\d)/, '$1.$2');
    visit(parseDocument(source, { schema: 'failsafe' }), {
      Pair(_index, { key, value }) {
        if (isScalar(key) && key.value === name && isScalar(value)) {
          metadata.set(name, String(value.value));
        }
      },
    });
  }
  return metadata;
}

function parseTimeMs(text: string, label: string): number {
  const isoText = text.replace(' ', 'T').replace(',', '.');
  const timestamp = /(Z|[+-]\d\d:\d\d)$/.test(isoText) ? isoText : `${isoText}Z`;
  if (timestampSchema.safeParse(timestamp).success) return Date.parse(timestamp);
  throw new FileFormatError(
    `${label} is ${quoteValue(text)}; expected YYYY-MM-DDThh:mm:ss.sss in UTC`,
  );
}

function parsePoint({ lineNumber, cells }: TableRow<keyof typeof COLUMNS>): ObservedPoint {
  const prefix = `line ${lineNumber}:`;
  return {
    timeMs: parseTimeMs(cells.datetime, `${prefix} datetime`),
    azimuthDeg: normalizeDegrees(parseBoundedNumber(cells.azimuth, `${prefix} azimuth`, -360, 360)),
    altitudeDeg: parseBoundedNumber(cells.altitude, `${prefix} altitude`, -90, 90),
  };
}

/**
 * Parses a Global Fireball Exchange file. `defaultStationId` stands in for a missing `camera_id`.
 * Throws `FileFormatError`.
 */
export function parseEcsv(text: string, defaultStationId: string): MeteorObservation {
  const { preambleLines, rows } = parseTextTable(text, COLUMNS);
  const metadata = parseMetadata(preambleLines);
  const parseItem = (name: string, min: number, max: number): number => {
    const value = metadata.get(name);
    if (value === undefined) throw new FileFormatError(`the metadata item ${name} is missing`);
    return parseBoundedNumber(value, name, min, max);
  };

  const points = rows.map(parsePoint);
  const [startMs = NaN, endMs = NaN] = extent(points, ({ timeMs }) => timeMs);
  if (endMs - startMs > MAX_DURATION_MS) {
    throw new FileFormatError(
      `datetime spans ${(endMs - startMs) / SECOND_MS} s; expected one meteor of at most ${MAX_DURATION_MS / SECOND_MS} s`,
    );
  }
  const hasNominalTimes = /\bnominal\b/i.test(metadata.get('comment') ?? '');
  const isTimeMeasured = rows.map(({ cells: { timeMeasured } }) =>
    timeMeasured ? Number(timeMeasured) === 1 : !hasNominalTimes,
  );
  return {
    stationId: metadata.get('camera_id') || defaultStationId,
    site: {
      lat: parseItem('obs_latitude', -90, 90),
      lon: parseItem('obs_longitude', -180, 180),
      elevationM: parseItem('obs_elevation', -500, 9000),
    },
    startMs,
    endMs,
    points: points.map((point, index) =>
      isTimeMeasured[index] ? point : { ...point, timeMs: null },
    ),
    calibrationRmsDeg: metadata.has('astrometry_rms_deg')
      ? parseItem('astrometry_rms_deg', 0, 10)
      : null,
  };
}
