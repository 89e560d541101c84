import { formatTimestamp, SECOND_MS } from '@nightdome/contracts';
import { cumsum } from 'd3-array';
import { stringify } from 'yaml';
import { clampValue } from '../math/angles.ts';
import { getSeparationDeg } from '../math/vectors.ts';
import { convertHorizontalToEnu, convertVectorToEquatorial } from '../sky/directions.ts';
import { createSkyTransform } from '../sky/sky-transform.ts';
import { interpolateTable } from './interpolation.ts';
import type { MeteorObservation } from './observation.ts';

const ORIGIN = 'Nightdome';
const ANGLE_DIGIT_COUNT = 6;
const COLUMN_DECLARATIONS = [
  '{name: datetime, datatype: string}',
  ...['ra', 'dec', 'azimuth', 'altitude'].map(
    (name) => `{name: ${name}, unit: deg, datatype: float64}`,
  ),
  '{name: time_measured, datatype: int8}',
];
const NOMINAL_TIME_COMMENT =
  'Times are nominal where time_measured is 0; derive no speed from them';

/** UTC without the zone designator, as the standard requires. */
function formatDateTime(timeMs: number): string {
  return formatTimestamp(timeMs).slice(0, -1);
}

function formatString(text: string): string {
  return stringify(text.replace(/\s+/g, ' '), {
    defaultStringType: 'QUOTE_SINGLE',
    lineWidth: 0,
  }).trim();
}

/** The format needs a time in every row, so untimed points get one from their angular position. */
function assignTimesMs({ points, startMs, endMs }: MeteorObservation): number[] {
  const directions = points.map(convertHorizontalToEnu);
  const anglesDeg = cumsum(directions, (direction, index) =>
    getSeparationDeg(direction, directions[Math.max(0, index - 1)]),
  );
  const timedAnglesDeg = anglesDeg.filter((_angleDeg, index) => points[index].timeMs !== null);
  const [knownAnglesDeg, knownTimesMs] =
    timedAnglesDeg.length >= 2
      ? [timedAnglesDeg, points.flatMap(({ timeMs }) => timeMs ?? [])]
      : [
          [0, anglesDeg[points.length - 1]],
          [startMs, endMs],
        ];
  return points.map(({ timeMs }, index) => {
    const nominalMs = interpolateTable(knownAnglesDeg, knownTimesMs, anglesDeg[index]) || startMs;
    return Math.round(timeMs ?? clampValue(nominalMs, startMs, endMs));
  });
}

function formatRows(observation: MeteorObservation): string[] {
  const timesMs = assignTimesMs(observation);
  return observation.points.map((point, index) => {
    const transform = createSkyTransform(observation.site, timesMs[index]);
    const { raDeg, decDeg } = convertVectorToEquatorial(
      transform.convertTrueEnuToJ2000(convertHorizontalToEnu(point)),
    );
    const anglesDeg = [raDeg, decDeg, point.azimuthDeg, point.altitudeDeg];
    return [
      formatDateTime(timesMs[index]),
      ...anglesDeg.map((angleDeg) => angleDeg.toFixed(ANGLE_DIGIT_COUNT)),
      Number(point.timeMs !== null),
    ].join(',');
  });
}

/** Formats `observation` as a file of the Global Fireball Exchange standard 1.2. */
export function formatEcsv(observation: MeteorObservation): string {
  const { stationId, site, startMs, endMs, points, calibrationRmsDeg } = observation;
  const metadata = {
    obs_latitude: site.lat.toFixed(ANGLE_DIGIT_COUNT),
    obs_longitude: site.lon.toFixed(ANGLE_DIGIT_COUNT),
    obs_elevation: site.elevationM.toFixed(1),
    origin: formatString(ORIGIN),
    camera_id: formatString(stationId),
    comment: formatString(points.some(({ timeMs }) => timeMs === null) ? NOMINAL_TIME_COMMENT : ''),
    isodate_start_obs: formatString(formatDateTime(startMs)),
    exposure_time: ((endMs - startMs) / SECOND_MS).toFixed(3),
    no_frags: 1,
    ...(calibrationRmsDeg !== null && {
      astrometry_rms_deg: calibrationRmsDeg.toFixed(ANGLE_DIGIT_COUNT),
    }),
  };
  const headerLines = [
    '%ECSV 0.9',
    '---',
    'datatype:',
    ...COLUMN_DECLARATIONS.map((declaration) => `- ${declaration}`),
    "delimiter: ','",
    'meta: !!omap',
    ...Object.entries(metadata).map(([name, value]) => `- {${name}: ${value}}`),
    'schema: astropy-2.0',
  ];
  return [
    ...headerLines.map((line) => `# ${line}`),
    'datetime,ra,dec,azimuth,altitude,time_measured',
    ...formatRows(observation),
    '',
  ].join('\n');
}

/** The standard's file name. `stationId` must be safe in a file name. */
export function formatEcsvFileName({ stationId, startMs }: MeteorObservation): string {
  const time = formatDateTime(startMs)
    .replace(/\.\d+$/, '')
    .replaceAll(':', '_');
  return `${time}_${ORIGIN}_${stationId}.ecsv`;
}
