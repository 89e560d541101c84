import { createElementSetSchema, type ElementSet } from './element-set.ts';
import { OrbitFileError, parseCsvRecords, parseRecord } from './records.ts';
import {
  isMagnitudeHeader,
  parseStandardMagnitudes,
  type StandardMagnitude,
} from './standard-magnitudes.ts';
import { isElementLine, parseTwoLineElements } from './two-line-elements.ts';
import { quoteValue } from '../../quote-value.ts';

/** Titles and comments may precede the header or the first element set. */
const MAX_PREAMBLE_LINE_COUNT = 50;

export interface OrbitFileContent {
  elementSets: ElementSet[];
  standardMagnitudes: StandardMagnitude[];
}

function parseOmmJson(text: string): ElementSet[] {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new OrbitFileError(`Invalid JSON: ${(error as Error).message}`, { cause: error });
  }
  const schema = createElementSetSchema();
  return [document]
    .flat()
    .map((record, index) => parseRecord(schema, record, `Record ${index + 1}`));
}

function parseByFormat(text: string): Partial<OrbitFileContent> {
  if (/^\s*</.test(text)) return {};
  if (/^\s*[[{]/.test(text)) return { elementSets: parseOmmJson(text.trim()) };

  const lines = text.split(/\r\n?|\n/);
  const preamble = lines.slice(0, MAX_PREAMBLE_LINE_COUNT);
  const ommHeaderIndex = preamble.findIndex(
    (line) => /mean[_ ]motion/i.test(line) && /epoch/i.test(line),
  );
  if (ommHeaderIndex >= 0) {
    return { elementSets: parseCsvRecords(createElementSetSchema(), lines, ommHeaderIndex) };
  }
  const magnitudeHeaderIndex = preamble.findIndex(isMagnitudeHeader);
  if (magnitudeHeaderIndex >= 0) {
    return { standardMagnitudes: parseStandardMagnitudes(lines, magnitudeHeaderIndex) };
  }
  return preamble.some(isElementLine) ? { elementSets: parseTwoLineElements(lines) } : {};
}

/**
 * Parses OMM CSV, OMM JSON, TLE or a table of standard magnitudes, recognised by content. One
 * invalid record rejects the whole text with an `OrbitFileError`, as it marks a failed download.
 */
export function parseOrbitFile(text: string): OrbitFileContent {
  // A TLE copied from a web page is aligned with no-break spaces.
  const { elementSets = [], standardMagnitudes = [] } = parseByFormat(
    text.replaceAll('\u00A0', ' '),
  );
  if (elementSets.length + standardMagnitudes.length === 0) {
    throw new OrbitFileError(
      'No OMM CSV, OMM JSON, TLE or standard magnitude records; ' +
        `the content starts with ${quoteValue(text.trim())}`,
    );
  }
  return { elementSets, standardMagnitudes };
}
