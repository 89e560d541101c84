import { type Detection, MAX_TRACK_POINT_COUNT } from '@nightdome/contracts';
import type { FrameDetection, FrameInput } from '../../analysis/types.ts';
import { attachCrop } from '../crop.ts';
import { MAX_METEOR_DURATION_MS } from './classify-streak.ts';
import { joinArcs } from './great-circle.ts';
import type { StreakObservation } from './observe-streaks.ts';

/** Orbits, turning aircraft and an approximate lens all bend a pass away from a great circle. */
const MAX_DEVIATION_DEG = 0.4;
const MAX_DEVIATION_RATIO = 0.15;
/** Perspective changes the angular speed by up to this factor from one frame to the next. */
const MAX_SPEED_RATIO = 2;
/** Time between two exposures divided by the exposure, where either is unknown. */
const DEFAULT_IDLE_RATIO = 2;
const CONTINUATION_CONFIDENCE = 0.9;

/** One source, followed through consecutive frames. */
export interface StreakPass {
  latest: StreakObservation;
  frameCount: number;
  /** From the frame that shows the source best, whose signal-to-noise ratio is `reportSigma`. */
  report: FrameDetection;
  reportSigma: number;
}

export async function startPass(
  input: FrameInput,
  observation: StreakObservation,
): Promise<StreakPass> {
  const report = await attachCrop(input, observation.detection);
  return { latest: observation, frameCount: 1, report, reportSigma: observation.totalSigma };
}

/** Upper bound of the time between two streaks, divided by the time that the first one took. */
function getIdleRatio(earlier: StreakObservation, later: StreakObservation): number {
  if (!earlier.interval || !later.interval || !earlier.maxDurationMs || !later.maxDurationMs)
    return DEFAULT_IDLE_RATIO;
  const idleMs =
    later.interval.endMs - earlier.interval.startMs - earlier.maxDurationMs - later.maxDurationMs;
  return Math.max(0, idleMs) / earlier.maxDurationMs;
}

/** Whether `later`, of the following frame, lies where the source of `earlier` was heading. */
export function isContinuation(earlier: StreakObservation, later: StreakObservation): boolean {
  const { gapDeg, spanDeg, deviationDeg } = joinArcs(earlier.directions, later.directions);
  const shorterDeg = Math.min(earlier.lengthDeg, later.lengthDeg);
  const longerDeg = Math.max(earlier.lengthDeg, later.lengthDeg);
  const hasMeteor = earlier.isCertainMeteor || later.isCertainMeteor;
  return (
    (!hasMeteor || (earlier.isOpenAtEnd && later.isOpenAtStart)) &&
    spanDeg > longerDeg &&
    deviationDeg <= MAX_DEVIATION_DEG + MAX_DEVIATION_RATIO * shorterDeg &&
    gapDeg <= longerDeg * (1 + MAX_SPEED_RATIO * getIdleRatio(earlier, later))
  );
}

/** Reverses the ends and the track, unless timed points already fix their order. */
function orientDetection(detection: Detection, isReversed: boolean): Detection {
  const { startPx, endPx, track } = detection;
  if (!isReversed || track.some(({ offsetMs }) => offsetMs !== null)) return detection;
  return { ...detection, startPx: endPx, endPx: startPx, track: track.toReversed() };
}

/** The fields that describe a meteor whose parts lie in two frames. */
function joinMeteorParts(first: Detection, second: Detection): Partial<Detection> {
  const shiftMs = Date.parse(second.startAt) - Date.parse(first.startAt);
  const shiftedTrack = second.track.map((point) => ({
    ...point,
    offsetMs: point.offsetMs === null ? null : point.offsetMs + shiftMs,
  }));
  const magnitudes = [first.magnitude, second.magnitude].filter((magnitude) => magnitude !== null);
  return {
    type: 'meteor',
    confidence: Math.max(first.confidence, second.confidence),
    startAt: first.startAt,
    endAt: second.endAt,
    startPx: first.startPx,
    endPx: second.endPx,
    track: [...first.track, ...shiftedTrack].slice(0, MAX_TRACK_POINT_COUNT),
    magnitude: magnitudes.length > 0 ? Math.min(...magnitudes) : null,
  };
}

function isSplitMeteor({ latest, frameCount }: StreakPass, next: StreakObservation): boolean {
  if (frameCount > 1 || !(latest.isCertainMeteor || next.isCertainMeteor)) return false;
  if (!latest.interval || !next.interval) return false;
  const isBrief = next.interval.endMs - latest.interval.startMs <= MAX_METEOR_DURATION_MS;
  return isBrief || (latest.isTapered && next.isTapered);
}

/** Adds the streak of the following frame. A source that outlasts a frame is rarely a meteor. */
export async function extendPass(
  input: FrameInput,
  pass: StreakPass,
  observation: StreakObservation,
): Promise<StreakPass> {
  const { isFirstReversed, isSecondReversed } = joinArcs(
    pass.latest.directions,
    observation.directions,
  );
  const earlier = orientDetection(pass.report.detection, pass.frameCount === 1 && isFirstReversed);
  const later = orientDetection(observation.detection, isSecondReversed);
  const isAircraft =
    earlier.type === 'aircraft' ||
    later.type === 'aircraft' ||
    pass.latest.isCertainMeteor ||
    observation.isCertainMeteor;
  const changes: Partial<Detection> = isSplitMeteor(pass, observation)
    ? joinMeteorParts(earlier, later)
    : { type: isAircraft ? 'aircraft' : 'satellite', confidence: CONTINUATION_CONFIDENCE };
  const report =
    observation.totalSigma > pass.reportSigma
      ? await attachCrop(input, { ...later, ...changes })
      : { ...pass.report, detection: { ...earlier, ...changes } };
  const reportSigma = Math.max(pass.reportSigma, observation.totalSigma);
  return { latest: observation, frameCount: pass.frameCount + 1, report, reportSigma };
}
