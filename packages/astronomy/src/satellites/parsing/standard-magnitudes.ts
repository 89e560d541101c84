import { z } from 'zod';
import { convertDecimalText, createNoradIdSchema, parseCsvRecords } from './records.ts';

/** Quicksat magnitudes are at full phase. This is their median offset from values at 90°. */
const QUICKSAT_OFFSET_MAG = 0.96;

export interface StandardMagnitude {
  noradId: number;
  /** Visual magnitude at a range of 1,000 km and a phase angle of 90°. */
  standardMag: number;
}

export function isMagnitudeHeader(line: string): boolean {
  return /norad[_ ]id/i.test(line) && /(standard|quicksat|mmt9)[_ ]magnitude/i.test(line);
}

/** Visual estimates take precedence over MMT-9 photometry, which saturates on bright objects. */
export function parseStandardMagnitudes(lines: string[], headerIndex: number): StandardMagnitude[] {
  const magnitudeSchema = z.preprocess(
    (cell) => (cell === '' ? undefined : convertDecimalText(cell)),
    z.number().min(-10).max(30).optional(),
  );
  const rowSchema = z.object({
    NORAD_ID: createNoradIdSchema(),
    STANDARD_MAGNITUDE: magnitudeSchema.optional(),
    QUICKSAT_MAGNITUDE: magnitudeSchema.optional(),
    MMT9_MAGNITUDE: magnitudeSchema.optional(),
  });
  return parseCsvRecords(rowSchema, lines, headerIndex).flatMap((row) => {
    const standardMag =
      row.STANDARD_MAGNITUDE ??
      (row.QUICKSAT_MAGNITUDE === undefined
        ? row.MMT9_MAGNITUDE
        : row.QUICKSAT_MAGNITUDE + QUICKSAT_OFFSET_MAG);
    return standardMag === undefined ? [] : [{ noradId: row.NORAD_ID, standardMag }];
  });
}
