import { adjustLens, DEGREES_PER_RADIAN } from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import type { StarMatch } from './fit-lens.ts';
import { getStarEvidence } from './match-stars.ts';
import type { NearestSourceGrid } from './nearest-source-grid.ts';
import { listNeighborPairs } from './point-pairs.ts';
import type { FrameSize } from './source-field.ts';
import { CHART_LENS, type StarPattern } from './star-patterns.ts';

const PAIR_NEIGHBOR_COUNT = 4;
/** From a horizon circle of 0.4 short sides to a field of 65° along the long side. */
const MIN_FOCAL_PER_SHORT_SIDE = 0.13;
const MAX_FOCAL_PER_LONG_SIDE = 0.88;
/** Largest distance of the zenith from the frame's centre, as a share of each side. */
const MAX_ZENITH_OFFSET_SHARE = 0.36;
const MIN_SEED_EVIDENCE = 6;
const MISS_EVIDENCE = getStarEvidence(0);
/** Checking stops at this evidence, which five misses in a row reach. */
const ABANDON_EVIDENCE = 4.5 * MISS_EVIDENCE;

/** A rough lens under which one star pattern lands on sources. */
export interface Seed {
  lens: LensModel;
  matches: StarMatch[];
}

/** Chart to frame: mirror x by `parity`, rotate and scale, translate, stretch y. */
interface Similarity {
  parity: number;
  aspectRatio: number;
  scaledCosine: number;
  scaledSine: number;
  zenithX: number;
  zenithY: number;
}

/** Sets `similarity` to put the pair of `chart` on the two sources; false if no camera looks so. */
function alignPattern(
  similarity: Similarity,
  chart: Float64Array,
  firstRank: number,
  secondRank: number,
  { positions, field }: NearestSourceGrid,
): boolean {
  const { parity, aspectRatio } = similarity;
  const { width, height } = field.size;
  const firstX = positions[2 * firstRank];
  const firstY = positions[2 * firstRank + 1];
  const chartX = parity * (chart[3] - chart[0]);
  const chartY = chart[4] - chart[1];
  const frameX = positions[2 * secondRank] - firstX;
  const frameY = (positions[2 * secondRank + 1] - firstY) / aspectRatio;
  const inverseSquare = 1 / (chartX * chartX + chartY * chartY);
  const cosine = (frameX * chartX + frameY * chartY) * inverseSquare;
  const sine = (frameY * chartX - frameX * chartY) * inverseSquare;
  const zenithX = firstX - (cosine * parity * chart[0] - sine * chart[1]);
  if (Math.abs(zenithX - width / 2) > MAX_ZENITH_OFFSET_SHARE * width) return false;
  const zenithY = firstY - (sine * parity * chart[0] + cosine * chart[1]) * aspectRatio;
  if (Math.abs(zenithY - height / 2) > MAX_ZENITH_OFFSET_SHARE * height) return false;

  similarity.scaledCosine = cosine;
  similarity.scaledSine = sine;
  similarity.zenithX = zenithX;
  similarity.zenithY = zenithY;
  const focalPx = Math.sqrt(cosine * cosine + sine * sine);
  return (
    focalPx >= MIN_FOCAL_PER_SHORT_SIDE * Math.min(width, height) &&
    focalPx <= MAX_FOCAL_PER_LONG_SIDE * Math.max(width, height)
  );
}

/** Evidence from the pattern's check stars. Appends those that found a source to `matches`. */
function checkPattern(
  { parity, aspectRatio, scaledCosine, scaledSine, zenithX, zenithY }: Similarity,
  { stars, chart }: StarPattern,
  grid: NearestSourceGrid,
  matches: StarMatch[] | null,
): number {
  const { positions, field } = grid;
  const squaredScale = scaledCosine * scaledCosine + scaledSine * scaledSine;
  let evidence = 0;
  for (let index = 2; index < stars.length && evidence > ABANDON_EVIDENCE; index++) {
    const chartX = parity * chart[3 * index];
    const chartY = chart[3 * index + 1];
    const x = zenithX + scaledCosine * chartX - scaledSine * chartY;
    const y = zenithY + (scaledSine * chartX + scaledCosine * chartY) * aspectRatio;
    const rank = grid.getRank(x, y);
    evidence += MISS_EVIDENCE;
    const variance = chart[3 * index + 2] * squaredScale;
    const offsetX = positions[2 * rank] - x;
    const offsetY = positions[2 * rank + 1] - y;
    const square = offsetX * offsetX + offsetY * offsetY;
    if (square > 9 * variance) continue;
    const ratio =
      Math.exp(-square / variance / 2) / (2 * Math.PI * variance * field.densities[rank]);
    evidence += getStarEvidence(ratio) - MISS_EVIDENCE;
    if (ratio > 1) matches?.push({ star: stars[index], source: field.points[rank] });
  }
  return evidence;
}

function convertSimilarityToLens(similarity: Similarity, size: FrameSize): LensModel {
  const { parity, scaledCosine, scaledSine } = similarity;
  return adjustLens(CHART_LENS, {
    ...size,
    centerX: similarity.zenithX,
    centerY: similarity.zenithY,
    focalPx: Math.hypot(scaledCosine, scaledSine),
    aspectRatio: similarity.aspectRatio,
    azimuthOffsetDeg: parity * Math.atan2(scaledSine, scaledCosine) * DEGREES_PER_RADIAN,
    isMirrored: parity < 0,
  });
}

/**
 * Tries every pattern on every pair among the first `sourceDepth` sources. Returns the best
 * `seedCount` seeds, best first.
 */
export function findSeeds(
  patterns: StarPattern[],
  grid: NearestSourceGrid,
  sourceDepth: number,
  aspectRatio: number,
  seedCount: number,
): Seed[] {
  const { points, size } = grid.field;
  const pairs = listNeighborPairs(points, sourceDepth, PAIR_NEIGHBOR_COUNT).flatMap(([a, b]) => [
    [a, b],
    [b, a],
  ]);
  const seeds: (Seed & { evidence: number })[] = [];
  let minEvidence = MIN_SEED_EVIDENCE;
  for (const parity of [1, -1]) {
    const similarity = {
      parity,
      aspectRatio,
      scaledCosine: NaN,
      scaledSine: NaN,
      zenithX: NaN,
      zenithY: NaN,
    };
    for (const [firstRank, secondRank] of pairs) {
      for (const pattern of patterns) {
        if (!alignPattern(similarity, pattern.chart, firstRank, secondRank, grid)) continue;
        if (checkPattern(similarity, pattern, grid, null) <= minEvidence) continue;
        const matches = [
          { star: pattern.stars[0], source: points[firstRank] },
          { star: pattern.stars[1], source: points[secondRank] },
        ];
        const evidence = checkPattern(similarity, pattern, grid, matches);
        seeds.push({ lens: convertSimilarityToLens(similarity, size), matches, evidence });
        seeds.sort((a, b) => b.evidence - a.evidence).splice(seedCount);
        minEvidence = seeds[seedCount - 1]?.evidence ?? MIN_SEED_EVIDENCE;
      }
    }
  }
  return seeds;
}
