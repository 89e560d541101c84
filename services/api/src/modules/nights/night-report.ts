import type { TimeInterval } from '@nightdome/astronomy';
import { formatTimestamp, type NightTimeline, type SkipReason } from '@nightdome/contracts';
import { findCoverageGaps, type NightProducts } from '@nightdome/imaging';
import { bisector, range, rollups, sum } from 'd3-array';
import type { NightDetailRow } from './tables.ts';

const STRIP_IMAGE_COUNT = 48;

export interface NightSummary extends Omit<NightDetailRow, 'nightId'> {
  coveragePct: number;
}

function countReasons<Reason>(
  items: Array<{ reason: Reason }>,
): Array<{ reason: Reason; count: number }> {
  return rollups(
    items,
    (members) => members.length,
    ({ reason }) => reason,
  ).map(([reason, count]) => ({ reason, count }));
}

function formatInterval({ startMs, endMs }: TimeInterval): { startAt: string; endAt: string } {
  return { startAt: formatTimestamp(startMs), endAt: formatTimestamp(endMs) };
}

function createTimeline({ frames, axis, framesPerSecond }: NightProducts): NightTimeline {
  const frameOffsetsMs = frames.map(({ startMs }) => startMs - axis.startMs);
  return { ...formatInterval(axis), framesPerSecond, frameOffsetsMs };
}

/** The frames nearest to evenly spaced times. */
function selectStrip({ frames, axis }: NightProducts): NightDetailRow['strip'] {
  const { center: findNearestIndex } = bisector((frame: TimeInterval) => frame.startMs);
  const stepMs = (axis.endMs - axis.startMs) / (STRIP_IMAGE_COUNT - 1);
  const selectedFrames = range(STRIP_IMAGE_COUNT).map(
    (index) => frames[findNearestIndex(frames, axis.startMs + index * stepMs)],
  );
  return [...new Set(selectedFrames)].map(({ id, startMs }) => ({
    id,
    takenAt: formatTimestamp(startMs),
  }));
}

/** Describes a build. `period` is the darkness that had elapsed when it started. */
export function summarizeNight(
  products: NightProducts | null,
  skippedFrames: Array<{ reason: SkipReason }>,
  period: TimeInterval,
): NightSummary {
  const { frames = [], trailExclusions = [] } = products ?? {};
  const gaps = findCoverageGaps(frames, period);
  const missingMs = sum(gaps, ({ startMs, endMs }) => endMs - startMs);
  return {
    coveragePct: Math.max(0, 100 - (100 * missingMs) / Math.max(1, period.endMs - period.startMs)),
    aspectRatio: products?.aspectRatio ?? null,
    timeline: products && createTimeline(products),
    strip: products ? selectStrip(products) : [],
    report: {
      gaps: gaps.map(formatInterval),
      skippedFrames: countReasons(skippedFrames),
      trailFrameCount: frames.length - trailExclusions.length,
      trailExclusions: countReasons(trailExclusions),
    },
  };
}
