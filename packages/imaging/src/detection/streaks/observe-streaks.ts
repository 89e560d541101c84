import {
  convertEnuToHorizontal,
  removeRefraction,
  type TimeInterval,
  type Vector3,
} from '@nightdome/astronomy';
import type { Detection, PixelPoint, TrackPoint } from '@nightdome/contracts';
import { getCropBox } from '../crop.ts';
import { createDetection, getFrameInterval, getSubframeInterval } from '../detection-record.ts';
import { classifyStreak, type StreakClass } from './classify-streak.ts';
import { getCurvePoint, listCurvePoints, listCurvePositions } from './curve.ts';
import { findStreaks } from './find-streaks.ts';
import { estimateMagnitude } from './magnitude.ts';
import type { Streak } from './measure-streak.ts';
import type { RidgeMap } from './ridge-map.ts';
import type { StreakScene } from './streak-scene.ts';
import { measureSubframeTiming, type SubframeTiming } from './subframe-timing.ts';
import { isTapered } from './taper.ts';

const UNTIMED_POINT_COUNT = 16;
/** Keeps the track of a meteor that spans two stacks within `MAX_TRACK_POINT_COUNT`. */
const MAX_TIMED_POINT_COUNT = 200;

/** One streak in one frame, as plain data that can wait for the next frame. */
export interface StreakObservation {
  detection: Detection;
  isCertainMeteor: boolean;
  isTapered: boolean;
  /** Bright enough to light the sky. */
  isSaturatedMeteor: boolean;
  /** Centre line, about one point for each plane pixel. */
  planePoints: PixelPoint[];
  /** From `detection.startPx` to `detection.endPx`. */
  directions: Vector3[];
  lengthDeg: number;
  totalSigma: number;
  /** Contains the streak; null for a frame without a time. */
  interval: TimeInterval | null;
  /** The longest time that the source can have taken to draw the streak. */
  maxDurationMs: number | null;
  /** Whether the source may have shone before and after the frame. */
  isOpenAtStart: boolean;
  isOpenAtEnd: boolean;
}

/** Points in the order of motion. Only those at a subframe boundary have a time. */
function createTrack(
  { context, geometry }: StreakScene,
  { curve }: Streak,
  timing: SubframeTiming | null,
  startMs: number,
): TrackPoint[] {
  if (context.lens === null) return [];
  const untimedPoints = listCurvePositions(curve, UNTIMED_POINT_COUNT).map((positionPx) => ({
    positionPx,
    offsetMs: null,
  }));
  const timedPoints = (timing?.boundaries ?? [])
    .filter(({ positionPx }) => positionPx > curve.startPx && positionPx < curve.endPx)
    .map(({ positionPx, timeMs }) => ({ positionPx, offsetMs: timeMs - startMs }));
  const timedStep = Math.ceil(timedPoints.length / MAX_TIMED_POINT_COUNT);
  return [...untimedPoints, ...timedPoints.filter((_point, index) => index % timedStep === 0)]
    .sort((a, b) => (a.positionPx - b.positionPx) * (timing?.isReversed ? -1 : 1))
    .map(({ positionPx, offsetMs }) => {
      const apparentEnu = geometry.getDirection(
        geometry.convertPlaneToFrame(getCurvePoint(curve, positionPx)),
      );
      const trueEnu = removeRefraction(apparentEnu, context.input.site?.elevationM ?? 0);
      return { ...convertEnuToHorizontal(trueEnu), offsetMs };
    });
}

function createObservation(
  scene: StreakScene,
  streak: Streak,
  streakClass: StreakClass,
  timing: SubframeTiming | null,
): StreakObservation {
  const { input } = scene.context;
  const { stack } = scene;
  const subframeInterval =
    stack && timing && getSubframeInterval(stack, timing.firstIndex, timing.lastIndex);
  const interval = subframeInterval ?? getFrameInterval(input);
  const planePoints = listCurvePoints(streak.curve);
  if (timing?.isReversed) planePoints.reverse();
  const framePoints = planePoints.map(scene.geometry.convertPlaneToFrame);
  return {
    detection: {
      ...createDetection(input, streakClass, interval, getCropBox(input.frame, framePoints)),
      startPx: framePoints[0],
      endPx: framePoints[framePoints.length - 1],
      track: createTrack(scene, streak, timing, Math.floor(interval?.startMs ?? 0)),
      magnitude: estimateMagnitude(scene, streak, streakClass, timing),
    },
    isCertainMeteor: streakClass.isCertainMeteor,
    isTapered: isTapered(scene, streak),
    isSaturatedMeteor: streakClass.type === 'meteor' && streak.saturatedWidthPx > 0,
    planePoints,
    directions: timing?.isReversed ? streak.directions.toReversed() : streak.directions,
    lengthDeg: streak.lengthDeg,
    totalSigma: streak.totalSigma,
    interval,
    maxDurationMs: subframeInterval
      ? subframeInterval.endMs - subframeInterval.startMs
      : input.exposureMs,
    isOpenAtStart: !timing || timing.firstIndex === 0,
    isOpenAtEnd: !stack || !timing || timing.lastIndex === stack.subframeStartsMs.length - 1,
  };
}

/** Finds the streaks of one frame and classifies each by what that frame shows. */
export function observeStreaks(
  scene: StreakScene,
  previousRidges: RidgeMap | null,
): StreakObservation[] {
  const { stack } = scene;
  return findStreaks(scene, previousRidges).flatMap((streak) => {
    const timing = stack ? measureSubframeTiming(scene, streak, stack) : null;
    if (stack && !timing) return [];
    const streakClass = classifyStreak(scene, streak, timing);
    return streakClass ? [createObservation(scene, streak, streakClass, timing)] : [];
  });
}
