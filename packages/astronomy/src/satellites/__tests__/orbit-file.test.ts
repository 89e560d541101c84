import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createSatellites,
  OrbitFileError,
  parseOrbitFile,
  predictSatellitePasses,
} from '../index.ts';

/** The first verification case of Vallado et al., "Revisiting Spacetrack Report #3". */
const LINE_1 = '1 00005U 58002B   00179.78495062  .00000023  00000-0  28098-4 0  4753';
const LINE_2 = '2 00005  34.2682 348.7242 1859667 331.7664  19.3264 10.82419157413667';
const VANGUARD = {
  OBJECT_NAME: 'VANGUARD 1',
  NORAD_CAT_ID: 5,
  EPOCH: '2000-06-27T18:50:19.733Z',
  MEAN_MOTION: 10.82419157,
  ECCENTRICITY: 0.1859667,
  INCLINATION: 34.2682,
  RA_OF_ASC_NODE: 348.7242,
  ARG_OF_PERICENTER: 331.7664,
  MEAN_ANOMALY: 19.3264,
  BSTAR: 0.000028098,
};
const TLE = `VANGUARD 1      \n${LINE_1}\n${LINE_2}\n`;
const CSV =
  `${Object.keys(VANGUARD)},MEAN_MOTION_DOT\n` +
  'VANGUARD 1,5,2000-06-27T18:50:19.733568,10.82419157,.1859667,34.2682,348.7242,331.7664,19.3264,.28098E-4,0\n';
const JSON_TEXT = JSON.stringify([{ ...VANGUARD, EPOCH: '2000-06-27T18:50:19.733568' }], null, 1);
const FORMATS = Object.entries({ TLE, CSV, JSON: JSON_TEXT });

const parseElements = (text) => parseOrbitFile(text).elementSets;

function replaceCatalogNumber(line, field) {
  const body = line.slice(0, 2) + field + line.slice(7, 68);
  const digitSum = [...body].reduce(
    (sum, digit) => sum + (digit === '-' ? 1 : Number(digit) || 0),
    0,
  );
  return body + (digitSum % 10);
}

describe.each(FORMATS)('%s', (_format, text) => {
  it.each([
    ['as downloaded', text],
    ['with a byte-order mark', `\uFEFF${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with blank lines', `\n${text.replaceAll('\n', '\n \n')}`],
    ['without the final newline', text.trimEnd()],
    ['with no-break spaces', text.replaceAll(' ', '\u00A0')],
  ])('gives the same elements %s', (_variant, variantText) => {
    expect(parseElements(variantText)).toEqual([VANGUARD]);
  });

  it('is rejected wherever it is cut off', () => {
    for (let length = 0; length < text.trimEnd().length - 1; length++) {
      expect(() => parseOrbitFile(text.slice(0, length))).toThrow(OrbitFileError);
    }
  });

  it('is either rejected or usable after random edits', () => {
    const edit = fc.tuple(fc.nat(text.length - 1), fc.constantFrom(...'0189.-eE,"\n A', ''));
    const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
      const characters = [...text];
      for (const [index, character] of edits) characters[index] = character;
      let satellites;
      try {
        satellites = createSatellites([parseOrbitFile(characters.join(''))]);
      } catch (error) {
        expect(error).toBeInstanceOf(OrbitFileError);
        return;
      }
      const startMs = satellites[0].orbit.epochMs;
      const site = { lat: 20, lon: 0, elevationM: 0 };
      for (const pass of predictSatellitePasses(satellites, site, {
        startMs,
        endMs: startMs + 4e7,
      })) {
        expect(pass.endMs).toBeGreaterThanOrEqual(pass.startMs);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('two-line elements', () => {
  it.each([
    ['A0000', 100_000],
    ['J0000', 180_000],
    ['P0001', 230_001],
    ['Z9999', 339_999],
    ['    5', 5],
  ])('decodes the catalog number "%s"', (field, expectedId) => {
    const text = [LINE_1, LINE_2].map((line) => replaceCatalogNumber(line, field)).join('\n');
    expect(parseElements(text)[0].NORAD_CAT_ID).toBe(expectedId);
  });

  it('reads names with a line number, and sets without a name', () => {
    const names = parseElements(`0 ${TLE}${LINE_1}\n${LINE_2}`).map((set) => set.OBJECT_NAME);
    expect(names).toEqual(['VANGUARD 1', '']);
  });
});

it('reads a spreadsheet export with a title, semicolons and decimal commas', () => {
  const text = CSV.replaceAll(',', ';').replace(/(?<!:\d\d)\./g, ',');
  expect(parseElements(`My satellites;;\n${text};;;\n`)).toEqual([VANGUARD]);
});

it.each([
  ['<!DOCTYPE html><title>403</title>', /starts with "<!DOCTYPE html>/],
  ['GP data has not updated since your last download', /starts with "GP data has not updated/],
  ['[]', /No OMM CSV/],
  [TLE.replace('34.2682', '34.2683'), 'Line 3: checksum is 7, expected 8'],
  [`${LINE_1}\n${replaceCatalogNumber(LINE_2, '00006')}`, /catalog numbers differ/],
  [CSV.replace('34.2682', ''), /Line 2: INCLINATION is ""/],
  [CSV.replace('.1859667', '1.5'), /Line 2: ECCENTRICITY is "1.5"/],
  [CSV.replace(':19.733568', ''), /Line 2: EPOCH is "2000-06-27T18:50"/],
  [CSV.replace('06-27', '06-31'), /Line 2: EPOCH/],
  [JSON_TEXT.replace('BSTAR', 'DRAG'), 'Record 1: BSTAR is missing'],
])('names the cause of rejection %#', (text, expectedMessage) => {
  expect(() => parseOrbitFile(text)).toThrow(expectedMessage);
});

it('converts standard magnitudes to a phase angle of 90°', () => {
  const text = 'norad_id,quicksat_magnitude,mmt9_magnitude\n1,2.0,5\n2,,6.5\n3,,\n';
  expect(parseOrbitFile(text).standardMagnitudes).toEqual([
    { noradId: 1, standardMag: 2.96 },
    { noradId: 2, standardMag: 6.5 },
  ]);
});
