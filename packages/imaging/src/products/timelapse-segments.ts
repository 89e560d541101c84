/**
 * A segment is a short video of consecutive frames. Its file name identifies those frames and the
 * video size, so the directory listing is the only state, and a late frame invalidates only the
 * segment that it falls into.
 */
import { createHash } from 'node:crypto';
import { group } from 'd3-array';
import type { FrameSize } from '../frames/scale-frame.ts';
import type { FrameRecord } from './frame-log.ts';
import { getFrameSpans } from './frame-timeline.ts';

/** Amortises ffmpeg's start-up, and bounds the encoding that is left at dawn. */
export const SEGMENT_FRAME_COUNT = 60;

export interface Segment {
  fileName: string;
  records: FrameRecord[];
  isEncoded: boolean;
}

function getSegmentFileName(records: FrameRecord[], { width, height }: FrameSize): string {
  const digest = createHash('sha256')
    .update(JSON.stringify([width, height, records.map(({ id }) => id)]))
    .digest('hex');
  return `${records[0].index}-${records.length}-${digest.slice(0, 16)}.mp4`;
}

/**
 * Divides the time-ordered `records` into segments, reusing those in `encodedFileNames`. A new
 * segment ends at a gap, where a backlog may still arrive.
 */
export function planSegments(
  records: FrameRecord[],
  size: FrameSize,
  encodedFileNames: string[],
): Segment[] {
  const fileNamesByFirstIndex = group(encodedFileNames, (fileName) => parseInt(fileName));
  const findEncodedRecords = (start: number): FrameRecord[] | undefined =>
    fileNamesByFirstIndex
      .get(records[start].index)
      ?.map((fileName) => records.slice(start, start + Number(fileName.split('-')[1])))
      .find((members) => encodedFileNames.includes(getSegmentFileName(members, size)));

  const spans = getFrameSpans(records.map(({ takenAtMs }) => takenAtMs));
  const collectNewRecords = (start: number): FrameRecord[] => {
    const limit = Math.min(records.length, start + SEGMENT_FRAME_COUNT);
    let end = start + 1;
    while (end < limit && spans[end - 1].endMs === spans[end].startMs && !findEncodedRecords(end)) {
      end++;
    }
    return records.slice(start, end);
  };

  const segments: Segment[] = [];
  for (let start = 0; start < records.length;) {
    const encodedRecords = findEncodedRecords(start);
    const members = encodedRecords ?? collectNewRecords(start);
    const fileName = getSegmentFileName(members, size);
    segments.push({ fileName, records: members, isEncoded: encodedRecords !== undefined });
    start += members.length;
  }
  return segments;
}
