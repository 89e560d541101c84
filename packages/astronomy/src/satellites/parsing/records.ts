import Papa from 'papaparse';
import { z } from 'zod';
import { quoteValue } from '../../quote-value.ts';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** The content of an orbit data file is invalid. The message names the line or record. */
export class OrbitFileError extends Error {
  override readonly name = 'OrbitFileError';
}

/**
 * Converts decimal text to a number and passes other values through. A comma is a decimal mark:
 * no fractional field reaches 1,000, so it cannot be a thousands separator.
 */
export function convertDecimalText(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(text) ? Number(text) : value;
}

export function createNoradIdSchema(): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\d+(\.0)?$/.test(value) ? Number(value) : value),
    z.int().min(1).max(999_999_999),
  );
}

/** Validates `record`; an error names `location`, the field and its value. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  location: string,
): Output {
  const result = schema.safeParse(record, { reportInput: true });
  if (result.success) return result.data;
  const [{ path, input, message }] = result.error.issues;
  const cause = input === undefined ? 'is missing' : `is ${quoteValue(input)} (${message})`;
  throw new OrbitFileError(`${location}: ${path.join('.') || 'the record'} ${cause}`);
}

/** Parses the table whose header is `lines[headerIndex]`. Column names become upper case. */
export function parseCsvRecords<Output>(
  schema: z.ZodType<Output>,
  lines: string[],
  headerIndex: number,
): Output[] {
  const { delimiter } = Papa.parse(lines[headerIndex]).meta;
  const [header, ...rows] = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  }).data;
  const columnNames = header.map((name) => name.toUpperCase().replaceAll(' ', '_'));
  const columnCount = columnNames.findLastIndex(Boolean) + 1;

  return rows.flatMap((cells, rowIndex) => {
    // Concatenated downloads repeat the header.
    if (cells.every((cell, column) => cell === '' || cell === header[column])) return [];
    const location = `Line ${headerIndex + rowIndex + 2}`;
    if (cells.length < columnCount || cells.slice(columnCount).some(Boolean)) {
      throw new OrbitFileError(
        `${location}: expected ${columnCount} fields, found ${cells.length}`,
      );
    }
    const record: Record<string, string> = {};
    columnNames.forEach((name, column) => (record[name] = cells[column]));
    return [parseRecord(schema, record, location)];
  });
}
