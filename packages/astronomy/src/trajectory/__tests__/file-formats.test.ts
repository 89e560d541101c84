import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { observeMeteoroid } from '../../../../../dev/simulator/meteoroid.ts';
import { parseEcsv } from '../ecsv-reader.ts';
import { formatEcsv, formatEcsvFileName } from '../ecsv-writer.ts';
import { FileFormatError, MAX_TABLE_TEXT_LENGTH } from '../text-table.ts';
import { parseWindProfile } from '../wind-profile.ts';
import { createMeteoroid, SITES } from './scene.ts';

const ECSV = `# %ECSV 0.9
# ---
# datatype:
# - {name: altitude, unit: deg, datatype: float64}
# meta: !!omap
# - {obs_longitude: -3.5}
# - {obs_latitude: 51.25}
# - {obs_elevation: 33.0}
# - {observer: O'Neill: roof, east}
# - {camera_id: 007}
# - {comment: ''}
# schema: astropy-2.0
altitude,flux,datetime,azimuth
62.5,227,2021-02-28T21:54:16.789,13.75
61.25,199,2021-02-28T21:54:16.822123,-0.5
`;
const WIND_CSV = `# Height,   TempK,   Press,    RHum,    Wind,   WDir
   50.00,  280.00,101000.0, 80.0000,  4.5000,  45.00
12000.00,  215.00, 19300.0, 10.0000, 30.2500, 270.00
`;

function convertToSemicolons(text) {
  return text.replace(/^(?!# [-%dms]).*$/gm, (line) =>
    line.replaceAll(',', ';').replaceAll('.', ','),
  );
}

const VARIANTS = [
  ['a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['empty lines', (text) => `${text.replaceAll('\n', '\n\n')},,,\n`],
  ['semicolons and decimal commas', convertToSemicolons],
];

function assertMutationsAreHandled(text, parseText) {
  const mutation = fc.tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 4 }));
  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 4 }), (mutations) => {
      const mutatedText = mutations.reduce(
        (current, [index, count, insertion]) =>
          current.slice(0, index) + insertion + current.slice(index + count),
        text,
      );
      let result;
      try {
        result = parseText(mutatedText);
      } catch (error) {
        expect(error).toBeInstanceOf(FileFormatError);
      }
      JSON.stringify(result, (_key, value) => {
        if (typeof value === 'number') expect(value).toSatisfy(Number.isFinite);
        return value;
      });
    }),
    { seed: 3, numRuns: 600 },
  );
}

describe('parseEcsv', () => {
  it('reads columns and metadata in any order, and ignores unknown items', () => {
    const startMs = Date.parse('2021-02-28T21:54:16.789Z');
    expect(parseEcsv(ECSV, 'file')).toEqual({
      stationId: '007',
      site: { lat: 51.25, lon: -3.5, elevationM: 33 },
      startMs,
      endMs: startMs + 33,
      calibrationRmsDeg: null,
      points: [
        { timeMs: startMs, azimuthDeg: 13.75, altitudeDeg: 62.5 },
        { timeMs: startMs + 33, azimuthDeg: 359.5, altitudeDeg: 61.25 },
      ],
    });
  });

  it.each([
    ...VARIANTS,
    ["ECSV's default space delimiter", (text) => text.replace(/,(?! )/g, ' ')],
    ['a decimal comma in the metadata', (text) => text.replace('51.25', '51,25')],
    [
      'block-style metadata',
      (text) => text.replace('- {obs_latitude: 51.25}', '  obs_latitude: 51.25'),
    ],
  ])('gives the same result with %s', (_name, transform) => {
    expect(parseEcsv(transform(ECSV), 'file')).toEqual(parseEcsv(ECSV, 'file'));
  });

  it.each([
    ['obs_latitude: 51.25', 'latitude: 51.25', 'obs_latitude is missing'],
    ['51.25', '151.25', 'obs_latitude is "151.25"; expected a number from -90 to 90'],
    ['61.25,', ',', 'line 15: altitude is ""'],
    ['2021-02-28T21:54:16.789', '28/02/2021 21:54', 'line 14: datetime is "28/02/2021 21:54"'],
    ['2021-02-28T21:54:16.789', '2021-02-30T21:54:16.789', 'line 14: datetime'],
    ['T21:54:16.789', 'T20:54:16.822', 'datetime spans 3600 s'],
    ['62.5,', '62,5,', 'line 14 has 5 values; the header has 4'],
    ['unit: deg', 'unit: rad', 'radians'],
    [',azimuth', ',bearing', 'a header line that names datetime, azimuth, altitude'],
  ])('refuses %s replaced by %s', (original, replacement, message) => {
    expect(() => parseEcsv(ECSV.replace(original, replacement), 'file')).toThrow(message);
  });

  it('refuses oversized text', () => {
    expect(() => parseEcsv(ECSV + '\n'.repeat(20_000), 'file')).toThrow('exceeds 20000 lines');
    expect(() => parseEcsv(ECSV.padEnd(MAX_TABLE_TEXT_LENGTH + 1), 'file')).toThrow('exceeds');
  });

  it('drops times that the comment calls nominal', () => {
    const { points } = parseEcsv(ECSV.replace("''", "'Nominal times, single exposure'"), 'file');
    expect(points.map(({ timeMs }) => timeMs)).toEqual([null, null]);
  });

  it('returns finite values or a format error for mutated files', () => {
    assertMutationsAreHandled(ECSV, (text) => parseEcsv(text, 'file'));
  });
});

describe('formatEcsv', () => {
  const observation = {
    ...observeMeteoroid(createMeteoroid(), SITES[0], { frameIntervalMs: 500 }),
    stationId: 'roof',
  };

  it.each([
    ['all', () => true],
    ['some', (index) => index % 3 === 1],
    ['no', () => false],
  ])(
    'round-trips a track with %s measured times, and dates every row in order',
    (_name, isTimed) => {
      const points = observation.points.map((point, index) =>
        isTimed(index) ? point : { ...point, timeMs: null },
      );
      const text = formatEcsv({ ...observation, points });
      const expectedPoints = points.map(({ timeMs, azimuthDeg, altitudeDeg }) => ({
        timeMs,
        azimuthDeg: expect.closeTo(azimuthDeg, 5),
        altitudeDeg: expect.closeTo(altitudeDeg, 5),
      }));
      expect(parseEcsv(text, 'file')).toMatchObject({
        stationId: 'roof',
        site: SITES[0],
        points: expectedPoints,
      });
      const times = text.match(/^2026\S{19}(?=,)/gm);
      expect([...new Set(times)].sort()).toEqual(times);
      expect(times).toHaveLength(points.length);
    },
  );

  it('writes a valid YAML header for any station id', () => {
    const text = formatEcsv({ ...observation, stationId: "it's}\n# - {obs_latitude: 0" });
    const header = parse(
      text
        .match(/(?<=^# ).*/gm)
        .slice(1)
        .join('\n'),
    );
    expect(header.meta.get('obs_latitude')).toBe(48.6);
    expect(header.datatype.map(({ name }) => name).join()).toBe(/^datetime.*/m.exec(text)[0]);
  });

  it('names the file as the standard does', () => {
    expect(formatEcsvFileName(observation)).toBe('2026-01-15T22_00_00_Nightdome_roof.ecsv');
  });
});

describe('parseWindProfile', () => {
  it('reads a profile with temperature and pressure', () => {
    expect(parseWindProfile(WIND_CSV)[1]).toEqual({
      heightM: 12_000,
      temperatureK: 215,
      pressurePa: 19_300,
      windSpeedMS: 30.25,
      windFromDeg: 270,
    });
  });

  it('sorts a profile that has only wind', () => {
    const levels = parseWindProfile('heightM,windSpeedMS,windFromDeg\n20000,10,90\n0,2,180');
    expect(levels.map(({ heightM, pressurePa }) => [heightM, pressurePa])).toEqual([
      [0, null],
      [20_000, null],
    ]);
  });

  it.each(VARIANTS)('gives the same result with %s', (_name, transform) => {
    expect(parseWindProfile(transform(WIND_CSV))).toEqual(parseWindProfile(WIND_CSV));
  });

  it.each([
    [WIND_CSV.replace('101000.0', '1010.0'), 'expected pascals'],
    [WIND_CSV.replace('280.00', '7.0'), 'line 2: temperatureK is "7.0"'],
    ['Height,Wind,WDir\n0,2,180\n30,10,90', 'expected metres'],
    [
      'Height,Wind (knots),WDir\n0,2,180\n30000,10,90',
      'a header line that names height, wind, wdir',
    ],
  ])('refuses other units (%#)', (text, message) => {
    expect(() => parseWindProfile(text)).toThrow(message);
  });

  it('returns finite values or a format error for mutated files', () => {
    assertMutationsAreHandled(WIND_CSV, parseWindProfile);
  });
});
