import { pairs, rollups, sum } from 'd3-array';
import type { PeakStack } from '../../frames/frame.ts';
import { convertFrameToPlanePx } from '../../luminance/luminance-plane.ts';
import { getFlankLevel, samplePlane } from './cross-section.ts';
import { getCurvePoint, getCurvePositionPx } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import { SATURATION_LEVEL } from './saturated-areas.ts';
import type { StreakScene } from './streak-scene.ts';

/** Below this height above the sky, noise decides which subframe holds a pixel's maximum. */
const MIN_VOTE_SIGMA = 3;
/** Fainter pixels of a cross-section lie in the halo of the brightest subframe. */
const MIN_VOTE_FRACTION = 0.3;
const MAX_VOTE_WEIGHT = 12;
/** The votes of a moving source follow one order of subframes; those of stars and noise do not. */
const MIN_ORDERED_FRACTION = 0.6;
/** A subframe needs this many sections to count as the first or the last of a streak. */
const MIN_END_SECTION_COUNT = 2;

export interface SubframeBoundary {
  /** Where the source was, on the streak's curve, when one subframe ended and the next began. */
  positionPx: number;
  timeMs: number;
}

export interface SubframeTiming {
  firstIndex: number;
  lastIndex: number;
  /** Whether the source moved from the end of the curve to its start. */
  isReversed: boolean;
  /** In time order. */
  boundaries: SubframeBoundary[];
}

interface Vote {
  positionPx: number;
  subframeIndex: number;
  weight: number;
}

/**
 * The subframe of each bright pixel, for each section. Saturated pixels abstain: they keep the
 * first subframe that clipped them, which would shift a boundary by the radius of the source.
 */
function listSectionVotes(
  { plane, geometry }: StreakScene,
  { curve, sections, noise }: Streak,
  { maximum, subframeIndices }: PeakStack,
): Vote[][] {
  return sections.map((section) => {
    const votes: Vote[] = [];
    const centerSigma = (section.centerLevel - getFlankLevel(section)) / noise;
    const minSigma = Math.max(MIN_VOTE_SIGMA, MIN_VOTE_FRACTION * centerSigma);
    const before = getCurvePoint(curve, section.positionPx - 0.5);
    const after = getCurvePoint(curve, section.positionPx + 0.5);
    const slope = (after.y - before.y) * curve.axis.x - (after.x - before.x) * curve.axis.y;
    for (
      let offsetPx = -section.apertureRadiusPx;
      offsetPx <= section.apertureRadiusPx;
      offsetPx++
    ) {
      const framePoint = geometry.convertPlaneToFrame(
        getCurvePoint(curve, section.positionPx, offsetPx),
      );
      const [column, row] = [Math.round(framePoint.x), Math.round(framePoint.y)];
      if (column < 0 || row < 0 || column >= maximum.width || row >= maximum.height) continue;
      const point = {
        x: convertFrameToPlanePx(plane, column),
        y: convertFrameToPlanePx(plane, row),
      };
      const level = samplePlane(plane, point.x, point.y);
      const sigma = (level - getFlankLevel(section)) / noise;
      if (sigma < minSigma || level >= SATURATION_LEVEL) continue;
      votes.push({
        positionPx: getCurvePositionPx(curve, point) + (offsetPx * slope) / (1 + slope * slope),
        subframeIndex: subframeIndices[row * maximum.width + column],
        weight: Math.min(MAX_VOTE_WEIGHT, sigma),
      });
    }
    return votes;
  });
}

function getMajorityIndex(votes: readonly Vote[]): number {
  const totals = rollups(
    votes,
    (group) => sum(group, ({ weight }) => weight),
    ({ subframeIndex }) => subframeIndex,
  );
  return totals.sort((a, b) => b[1] - a[1])[0][0];
}

/** The longest non-decreasing subsequence, where skipping a subframe costs half an element. */
function findOrderedRun(indices: readonly number[]): number[] {
  const scores = indices.map(() => 1);
  const predecessors = indices.map(() => -1);
  for (let current = 1; current < indices.length; current++) {
    for (let previous = 0; previous < current; previous++) {
      const step = indices[current] - indices[previous];
      const score = scores[previous] + 1 - Math.max(0, step - 1) / 2;
      if (step < 0 || score <= scores[current]) continue;
      scores[current] = score;
      predecessors[current] = previous;
    }
  }
  const run: number[] = [];
  for (
    let element = scores.indexOf(Math.max(...scores));
    element >= 0;
    element = predecessors[element]
  ) {
    run.push(indices[element]);
  }
  return run.reverse();
}

/** The split that best separates the `orderedVotes` for `subframeIndex` from those for the next. */
function findBoundaryPositionPx(
  orderedVotes: readonly Vote[],
  subframeIndex: number,
): number | null {
  const votes = orderedVotes.filter(
    (vote) => vote.subframeIndex === subframeIndex || vote.subframeIndex === subframeIndex + 1,
  );
  let balance = 0;
  let bestBalance = 0;
  let positionPx: number | null = null;
  for (const [vote, nextVote] of pairs(votes)) {
    balance += vote.subframeIndex === subframeIndex ? vote.weight : -vote.weight;
    if (balance <= bestBalance) continue;
    bestBalance = balance;
    positionPx = (vote.positionPx + nextVote.positionPx) / 2;
  }
  return positionPx;
}

/** When the source passed along `streak`; null when its pixels peak in no order. */
export function measureSubframeTiming(
  scene: StreakScene,
  streak: Streak,
  stack: PeakStack,
): SubframeTiming | null {
  const sectionVotes = listSectionVotes(scene, streak, stack).filter((votes) => votes.length > 0);
  const indices = sectionVotes.map(getMajorityIndex);
  const forwardRun = findOrderedRun(indices);
  const backwardRun = findOrderedRun(indices.toReversed());
  const isReversed = backwardRun.length > forwardRun.length;
  const run = isReversed ? backwardRun : forwardRun;
  if (run.length < Math.max(2 * MIN_END_SECTION_COUNT, MIN_ORDERED_FRACTION * indices.length))
    return null;

  const firstIndex = run[MIN_END_SECTION_COUNT - 1];
  const lastIndex = run[run.length - MIN_END_SECTION_COUNT];
  const orderedVotes = sectionVotes
    .flat()
    .sort((a, b) => (a.positionPx - b.positionPx) * (isReversed ? -1 : 1));
  const { subframeStartsMs, subframeExposureMs } = stack;
  const boundaries: SubframeBoundary[] = [];
  for (let index = firstIndex; index < lastIndex; index++) {
    const positionPx =
      run.includes(index) && run.includes(index + 1)
        ? findBoundaryPositionPx(orderedVotes, index)
        : null;
    const timeMs = (subframeStartsMs[index] + subframeExposureMs + subframeStartsMs[index + 1]) / 2;
    if (positionPx !== null) boundaries.push({ positionPx, timeMs });
  }
  return { firstIndex, lastIndex, isReversed, boundaries };
}
