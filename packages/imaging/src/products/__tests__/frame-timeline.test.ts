import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { cumsum, range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findCoverageGaps, getFrameSpans } from '../frame-timeline.ts';
import { getAxisMarks } from '../keogram-axis.ts';

it('gives ordered spans that do not overlap, on an axis of positive length', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.nat(2), fc.nat(MINUTE_MS), fc.nat(5 * HOUR_MS)), { minLength: 1 }),
      (intervalsMs) => {
        const timesMs = [...cumsum(intervalsMs)];
        const spans = getFrameSpans(timesMs);
        spans.forEach(({ startMs, endMs }, index) => {
          expect(endMs).toBeGreaterThanOrEqual(startMs);
          expect(endMs).toBeLessThanOrEqual(timesMs[index + 1] ?? startMs + HOUR_MS);
        });
        expect(spans.at(-1).endMs).toBeGreaterThan(timesMs[0]);
      },
    ),
    { seed: 1 },
  );
});

it('reports an outage and a late start, but not a change of cadence', () => {
  const minutes = [...range(30, 60, 0.25), ...range(60, 120, 5), ...range(180, 236, 5)];
  const spans = getFrameSpans(minutes.map((minute) => minute * MINUTE_MS));
  expect(findCoverageGaps(spans, { startMs: 0, endMs: 242 * MINUTE_MS })).toEqual([
    { startMs: 0, endMs: 30 * MINUTE_MS },
    { startMs: 120 * MINUTE_MS, endMs: 180 * MINUTE_MS },
  ]);
});

it.each([
  ['Europe/Vienna', ['01:00', '02:00', '02:00', '03:00'], 0],
  ['Asia/Kathmandu', ['05:00', '06:00', '07:00', '08:00'], 30],
])('marks the local hours in %s', (timeZone, labels, firstX) => {
  const startMs = Date.parse('2026-10-24T23:00:00Z');
  expect(getAxisMarks({ startMs, endMs: startMs + 4 * HOUR_MS }, 480, timeZone)).toEqual(
    labels.map((label, index) => ({ label, x: expect.closeTo(firstX + 120 * index) })),
  );
});
