import { DAY_MS, formatTimestamp } from '@nightdome/contracts';
import { sum } from 'd3-array';
import { createElementSetSchema, type ElementSet } from './element-set.ts';
import { OrbitFileError, parseRecord } from './records.ts';
import { quoteValue } from '../../quote-value.ts';

const LINE_LENGTH = 69;
/** The first character of an Alpha-5 catalog number is worth its index times 10,000. */
const ALPHA5_DIGITS = '0123456789ABCDEFGHJKLMNPQRSTUVWXYZ';
/** Two-digit years start with the first satellite, in 1957. */
const FIRST_TWO_DIGIT_YEAR = 57;

interface NumberedLine {
  text: string;
  lineNumber: number;
}

export function isElementLine(line: string): boolean {
  return /^\s*[12] [\dA-Z ][\d ]{3}\d[A-Z ] ?/.test(line);
}

function validateLine({ text, lineNumber }: NumberedLine, expectedDigit: '1' | '2'): void {
  if (text[0] !== expectedDigit || text.length !== LINE_LENGTH) {
    throw new OrbitFileError(
      `Line ${lineNumber}: expected TLE line ${expectedDigit} with ${LINE_LENGTH} characters, ` +
        `found ${text.length} in ${quoteValue(text)}`,
    );
  }
  const checksum = sum(text.slice(0, -1), (digit) => (digit === '-' ? 1 : Number(digit))) % 10;
  if (!text.endsWith(String(checksum))) {
    throw new OrbitFileError(
      `Line ${lineNumber}: checksum is ${text.at(-1)}, expected ${checksum}`,
    );
  }
}

/** Each decoder returns a malformed field unchanged, so that validation quotes it. */
function decodeCatalogNumber(field: string): string {
  const digits = field.replaceAll(' ', '0');
  const leadingValue = ALPHA5_DIGITS.indexOf(digits[0]);
  return leadingValue < 0 ? field : `${leadingValue}${digits.slice(1)}`;
}

function decodeEpoch(field: string): string {
  const match = /^(\d\d) *(\d{1,3}\.\d+)$/.exec(field);
  if (!match) return field;
  const year = Number(match[1]) + (Number(match[1]) < FIRST_TWO_DIGIT_YEAR ? 2000 : 1900);
  return formatTimestamp(Date.UTC(year, 0, 0) + Number(match[2]) * DAY_MS);
}

function decodeElementLines(name: string, first: string, second: string): object {
  return {
    // Space-Track prefixes the name with line number 0.
    OBJECT_NAME: name.replace(/^0 /, ''),
    NORAD_CAT_ID: decodeCatalogNumber(first.slice(2, 7)),
    EPOCH: decodeEpoch(first.slice(18, 32)),
    BSTAR: first.slice(53, 61).replace(/^([ +-])(\d{5}) ?([+-]?\d)$/, '$1.$2e$3'),
    INCLINATION: second.slice(8, 16),
    RA_OF_ASC_NODE: second.slice(17, 25),
    ECCENTRICITY: `.${second.slice(26, 33).replaceAll(' ', '0')}`,
    ARG_OF_PERICENTER: second.slice(34, 42),
    MEAN_ANOMALY: second.slice(43, 51),
    MEAN_MOTION: second.slice(52, 63),
  };
}

/** Parses two-line element sets (TLE), each with an optional name line. */
export function parseTwoLineElements(lines: string[]): ElementSet[] {
  const schema = createElementSetSchema();
  const contentLines = lines
    .map((text, index) => ({ text: text.trim(), lineNumber: index + 1 }))
    .filter(({ text }) => text !== '' && !text.startsWith('#'));
  const elementSets: ElementSet[] = [];

  for (let index = 0; index < contentLines.length; index += 2) {
    const startLine = contentLines[index];
    const name = isElementLine(startLine.text) ? '' : contentLines[index++].text;
    const [first, second] = contentLines.slice(index, index + 2);
    if (!second) {
      throw new OrbitFileError(`Line ${startLine.lineNumber}: the file ends inside an element set`);
    }
    validateLine(first, '1');
    validateLine(second, '2');
    const location = `Lines ${first.lineNumber} and ${second.lineNumber}`;
    if (first.text.slice(2, 7) !== second.text.slice(2, 7)) {
      throw new OrbitFileError(`${location}: the catalog numbers differ`);
    }
    elementSets.push(
      parseRecord(schema, decodeElementLines(name, first.text, second.text), location),
    );
  }
  return elementSets;
}
