import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import {
  getAxisFraction,
  getAxisTimeMs,
  getTickTimesMs,
  getTimeAtVideoPosition,
  getVideoPositionS,
} from '../time-axis.ts';

const timeline = {
  startAt: '2026-10-24T22:00:00.000Z',
  endAt: '2026-10-25T04:00:00.000Z',
  framesPerSecond: 24,
  frameOffsetsMs: [0, 10_000, 20_000, 5 * HOUR_MS, 5 * HOUR_MS + MINUTE_MS],
};
const startMs = Date.parse(timeline.startAt);

it('maps each frame to a video position and back', () => {
  const timesMs = timeline.frameOffsetsMs.map((offsetMs) => startMs + offsetMs);
  const positionsS = timesMs.map((timeMs) => getVideoPositionS(timeline, timeMs));
  expect(positionsS.map((positionS) => getTimeAtVideoPosition(timeline, positionS))).toEqual(
    timesMs,
  );
  expect(getTimeAtVideoPosition(timeline, 99)).toBe(timesMs[4]);
});

it('selects the frame before a gap for a touch inside the gap', () => {
  const timeMs = getAxisTimeMs(timeline, 0.5);
  expect(getAxisFraction(timeline, timeMs)).toBe(0.5);
  expect(getTimeAtVideoPosition(timeline, getVideoPositionS(timeline, timeMs))).toBe(
    startMs + 20_000,
  );
});

it('puts ticks at even local hours across a clock change', () => {
  const utcOffsets = [
    { fromAt: '2026-03-29T01:00:00.000Z', offsetMinutes: 120 },
    { fromAt: '2026-10-25T01:00:00.000Z', offsetMinutes: 60 },
  ];
  const ticksMs = getTickTimesMs(timeline, { timeZone: 'Europe/Vienna', utcOffsets }, 4);
  expect(ticksMs.map((timeMs) => (timeMs - startMs) / HOUR_MS)).toEqual([0, 2, 3, 5]);
});
