import Papa from 'papaparse';
import { quoteValue } from '../quote-value.ts';

/** A hundred times the longest real record. */
export const MAX_TABLE_TEXT_LENGTH = 4_000_000;
const MAX_LINE_COUNT = 20_000;
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** The content of an input file is invalid. The message names the line and the value. */
export class FileFormatError extends Error {
  override readonly name = 'FileFormatError';
}

export interface ColumnDefinition {
  /** Accepted header names, in lower case and without punctuation. */
  names: string[];
  isOptional?: boolean;
}

export interface TableRow<Column extends string> {
  lineNumber: number;
  /** The cell of an absent optional column is empty. */
  cells: Record<Column, string>;
}

export interface TextTable<Column extends string> {
  /** The lines above the header. */
  preambleLines: string[];
  rows: TableRow<Column>[];
}

/** Parses a number with a decimal point or comma. `label` locates it in an error message. */
export function parseBoundedNumber(text: string, label: string, min: number, max: number): number {
  const normalizedText = text.trim().replace('−', '-').replace(',', '.');
  const value = DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
  if (value >= min && value <= max) return value;
  throw new FileFormatError(
    `${label} is ${quoteValue(text)}; expected a number from ${min} to ${max}`,
  );
}

function splitLine(line: string, delimiter: string): string[] {
  const text = delimiter === ' ' ? line.trim().replace(/\s+/g, ' ') : line;
  const [cells = []] = Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data;
  return cells.map((cell) => cell.trim());
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findHeader(
  lines: string[],
  definitions: ColumnDefinition[],
): { lineIndex: number; delimiter: string; headerNames: string[] } {
  const required = definitions.filter(({ isOptional }) => !isOptional);
  for (const [lineIndex, line] of lines.entries()) {
    const lineText = normalizeColumnName(line);
    if (!required.every(({ names }) => names.some((name) => lineText.includes(name)))) continue;
    for (const delimiter of [',', ';', '\t', '|', ' ']) {
      const headerNames = splitLine(line.replace(/^\s*#/, ''), delimiter).map(normalizeColumnName);
      if (required.every(({ names }) => names.some((name) => headerNames.includes(name)))) {
        return { lineIndex, delimiter, headerNames };
      }
    }
  }
  const expectedNames = required.map(({ names }) => names[0]).join(', ');
  throw new FileFormatError(`expected UTF-8 text with a header line that names ${expectedNames}`);
}

function findColumnIndex(headerNames: string[], { names }: ColumnDefinition): number {
  const matches = headerNames.filter((name) => names.includes(name));
  if (matches.length > 1) throw new FileFormatError(`the header has several ${names[0]} columns`);
  return headerNames.indexOf(matches[0]);
}

/** Reads `columns` in any order from delimited text, skipping comments, titles and empty lines. */
export function parseTextTable<Column extends string>(
  text: string,
  columns: Record<Column, ColumnDefinition>,
): TextTable<Column> {
  if (text.length > MAX_TABLE_TEXT_LENGTH) {
    throw new FileFormatError(`the text exceeds ${MAX_TABLE_TEXT_LENGTH} characters`);
  }
  const lines = text.split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT)
    throw new FileFormatError(`the text exceeds ${MAX_LINE_COUNT} lines`);
  const { lineIndex, delimiter, headerNames } = findHeader(lines, Object.values(columns));
  const columnIndices = Object.entries<ColumnDefinition>(columns).map(
    ([column, definition]) => [column, findColumnIndex(headerNames, definition)] as const,
  );

  const rows = lines.flatMap((line, index): TableRow<Column>[] => {
    if (index <= lineIndex || line === lines[lineIndex]) return [];
    const cells = splitLine(line, delimiter);
    if (!cells.some(Boolean) || cells[0].startsWith('#')) return [];
    const lineNumber = index + 1;
    const isTruncated = headerNames.slice(cells.length).some(Boolean);
    if (isTruncated || cells.slice(headerNames.length).some(Boolean)) {
      throw new FileFormatError(
        `line ${lineNumber} has ${cells.length} values; the header has ${headerNames.length}`,
      );
    }
    const entries = columnIndices.map(([column, cellIndex]) => [column, cells[cellIndex] ?? '']);
    return [{ lineNumber, cells: Object.fromEntries(entries) }];
  });
  if (rows.length < 2) throw new FileFormatError(`expected at least 2 rows; found ${rows.length}`);
  return { preambleLines: lines.slice(0, lineIndex), rows };
}
