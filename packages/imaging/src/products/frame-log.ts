/**
 * Append-only log of the frames in a night's working state. A record is written after the frame's
 * other state, and an unreadable one is ignored, so an interrupted frame is simply added again.
 */
import { appendFileSync, fstatSync, readFileSync, readSync } from 'node:fs';
import path from 'node:path';
import { greatest, group } from 'd3-array';
import type { FrameFormat, FrameSize } from '../frames/scale-frame.ts';
import { withOpenFile } from './file-access.ts';
import type { ProductFrame } from './product-frame.ts';

export interface FrameRecord extends ProductFrame, FrameFormat {
  /** Position of the frame's keogram column in the column file; unique in the log. */
  index: number;
  /** Background brightness of each tile, from 0 to 255. */
  tileLevels: number[];
  /** Background brightness around the centre, from 0 to 255. */
  skyLevel: number;
  /** Deflicker factor of the frame in the timelapse. */
  videoGain: number;
  starCount: number;
  isTwilight: boolean;
  /** Whether the frame is in its star-trail layer. */
  isStacked: boolean;
}

const LOG_FILE_NAME = 'frames.ndjson';
const COLUMN_FILE_NAME = 'keogram-columns.rgb';
/** Holds about 40 records. */
const RECENT_LOG_BYTES = 16_384;

function parseRecords(lines: string[]): FrameRecord[] {
  return lines.flatMap((line) => {
    try {
      return [JSON.parse(line) as FrameRecord];
    } catch {
      return [];
    }
  });
}

function readLogTail(workDirectory: string, maxByteCount: number): FrameRecord[] {
  const text = withOpenFile(path.join(workDirectory, LOG_FILE_NAME), 'a+', (descriptor) => {
    const { size } = fstatSync(descriptor);
    const tail = Buffer.alloc(Math.min(size, maxByteCount));
    readSync(descriptor, tail, { position: size - tail.length });
    return tail.toString();
  });
  return parseRecords(text.split('\n').slice(1));
}

/** The last record of each frame, in time order. */
export function readFrameRecords(workDirectory: string): FrameRecord[] {
  const records = readLogTail(workDirectory, Infinity);
  return [...new Map(records.map((record) => [record.id, record])).values()].sort(
    (first, second) => first.takenAtMs - second.takenAtMs,
  );
}

/** The records added last, in order of arrival. The cost does not grow with the night. */
export function readRecentFrameRecords(workDirectory: string): FrameRecord[] {
  return readLogTail(workDirectory, RECENT_LOG_BYTES);
}

/** The newline comes first, so that a torn record cannot damage the next one. */
export function appendFrameRecord(workDirectory: string, record: FrameRecord): void {
  appendFileSync(path.join(workDirectory, LOG_FILE_NAME), `\n${JSON.stringify(record)}`);
}

/** Appends `column`, after padding a torn one, and returns its index. */
export function appendKeogramColumn(workDirectory: string, column: Uint8Array): number {
  return withOpenFile(path.join(workDirectory, COLUMN_FILE_NAME), 'a', (descriptor) => {
    const { size } = fstatSync(descriptor);
    const index = Math.ceil(size / column.length);
    appendFileSync(descriptor, Buffer.concat([Buffer.alloc(index * column.length - size), column]));
    return index;
  });
}

export function readKeogramColumns(workDirectory: string): Buffer {
  return readFileSync(path.join(workDirectory, COLUMN_FILE_NAME));
}

/** The size that most of the non-empty `records` have. */
export function getCommonestSize(records: FrameRecord[]): FrameSize {
  const groups = group(records, ({ width, height }) => `${width}x${height}`).values();
  const [{ width, height }] = greatest(groups, (members) => members.length) ?? records;
  return { width, height };
}
