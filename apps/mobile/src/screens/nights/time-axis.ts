import {
  getUtcOffsetMinutes,
  MINUTE_MS,
  type LocalTimeRules,
  type NightTimeline,
} from '@nightdome/contracts';
import { bisectRight, range } from 'd3-array';

const TICK_STEPS_MINUTES = [1, 2, 5, 15, 30, 60, 120, 180, 240, 360];
/** Every UTC offset is a multiple of this. */
const OFFSET_UNIT_MINUTES = 15;
/** A seek aims this far into a frame, so that a player's rounding cannot show the previous one. */
const SEEK_MARGIN_FRAMES = 0.2;

function getDurationMs({ startAt, endAt }: NightTimeline): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

/** Position of `timeMs` on the keogram: 0 at its left edge and 1 at its right. */
export function getAxisFraction(timeline: NightTimeline, timeMs: number): number {
  return (timeMs - Date.parse(timeline.startAt)) / getDurationMs(timeline);
}

export function getAxisTimeMs(timeline: NightTimeline, fraction: number): number {
  return Date.parse(timeline.startAt) + fraction * getDurationMs(timeline);
}

/** The frame that the keogram shows at `timeMs`; in a gap, the one before it. */
export function findFrameIndex({ startAt, frameOffsetsMs }: NightTimeline, timeMs: number): number {
  return Math.max(0, bisectRight(frameOffsetsMs, timeMs - Date.parse(startAt)) - 1);
}

/** `frameIndex` is clamped to the frames that exist. */
export function getFrameTimeMs(
  { startAt, frameOffsetsMs }: NightTimeline,
  frameIndex: number,
): number {
  return (
    Date.parse(startAt) +
    frameOffsetsMs[Math.min(Math.max(0, frameIndex), frameOffsetsMs.length - 1)]
  );
}

export function getVideoPositionS(timeline: NightTimeline, timeMs: number): number {
  return (findFrameIndex(timeline, timeMs) + SEEK_MARGIN_FRAMES) / timeline.framesPerSecond;
}

export function getTimeAtVideoPosition(timeline: NightTimeline, positionS: number): number {
  return getFrameTimeMs(timeline, Math.floor(positionS * timeline.framesPerSecond));
}

/** At most about `maxTickCount` instants on the axis at which the camera's clock shows a round time. */
export function getTickTimesMs(
  timeline: NightTimeline,
  rules: LocalTimeRules,
  maxTickCount: number,
): number[] {
  const stepMinutes = TICK_STEPS_MINUTES.find(
    (minutes) => minutes * MINUTE_MS * maxTickCount >= getDurationMs(timeline),
  );
  if (stepMinutes === undefined) return [];
  const unitMs = Math.min(stepMinutes, OFFSET_UNIT_MINUTES) * MINUTE_MS;
  const firstMs = Math.ceil(Date.parse(timeline.startAt) / unitMs) * unitMs;
  return range(firstMs, Date.parse(timeline.endAt), unitMs).filter(
    (timeMs) => (timeMs / MINUTE_MS + getUtcOffsetMinutes(rules, timeMs)) % stepMinutes === 0,
  );
}
