import { adjustLens, DEGREES_PER_RADIAN } from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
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

/** Sets `similarity` to put the pattern's pair on the sources; false if no camera looks so. */
function alignPattern(
  similarity: Similarity,
  { first, second }: StarPattern,
  firstSource: PixelPoint,
  secondSource: PixelPoint,
  { width, height }: FrameSize,
): boolean {
  const { parity, aspectRatio } = similarity;
  const chartX = parity * (second.x - first.x);
  const chartY = second.y - first.y;
  const frameX = secondSource.x - firstSource.x;
  const frameY = (secondSource.y - firstSource.y) / aspectRatio;
  const inverseSquare = 1 / (chartX * chartX + chartY * chartY);
  const cosine = (frameX * chartX + frameY * chartY) * inverseSquare;
  const sine = (frameY * chartX - frameX * chartY) * inverseSquare;
  const zenithX = firstSource.x - (cosine * parity * first.x - sine * first.y);
  if (Math.abs(zenithX - width / 2) > MAX_ZENITH_OFFSET_SHARE * width) return false;
  const zenithY = firstSource.y - (sine * parity * first.x + cosine * first.y) * aspectRatio;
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
  { checks }: StarPattern,
  grid: NearestSourceGrid,
  matches: StarMatch[] | null,
): number {
  const squaredScale = scaledCosine * scaledCosine + scaledSine * scaledSine;
  let evidence = 0;
  for (let index = 0; index < checks.length && evidence > ABANDON_EVIDENCE; index++) {
    const check = checks[index];
    const x = zenithX + scaledCosine * parity * check.x - scaledSine * check.y;
    const y = zenithY + (scaledSine * parity * check.x + scaledCosine * check.y) * aspectRatio;
    const rank = grid.getRank(x, y);
    evidence += MISS_EVIDENCE;
    if (rank < 0) continue;
    const source = grid.field.points[rank];
    const variance = check.variance * squaredScale;
    const distance = ((source.x - x) ** 2 + (source.y - y) ** 2) / variance;
    if (distance > 9) continue;
    const ratio = Math.exp(-distance / 2) / (2 * Math.PI * variance * grid.field.densities[rank]);
    evidence += getStarEvidence(ratio) - MISS_EVIDENCE;
    if (ratio > 1) matches?.push({ star: check.star, source });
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

/** Tries every pattern on every pair among the first `sourceDepth` sources. Best seed first. */
export function findSeeds(
  patterns: StarPattern[],
  grid: NearestSourceGrid,
  sourceDepth: number,
  aspectRatio: number,
): Seed[] {
  const { points, size } = grid.field;
  const pairs = listNeighborPairs(points, sourceDepth, PAIR_NEIGHBOR_COUNT).flatMap(([a, b]) => [
    [points[a], points[b]],
    [points[b], points[a]],
  ]);
  const seeds: (Seed & { evidence: number })[] = [];
  for (const parity of [1, -1]) {
    const similarity = {
      parity,
      aspectRatio,
      scaledCosine: NaN,
      scaledSine: NaN,
      zenithX: NaN,
      zenithY: NaN,
    };
    for (const [firstSource, secondSource] of pairs) {
      for (const pattern of patterns) {
        if (!alignPattern(similarity, pattern, firstSource, secondSource, size)) continue;
        if (checkPattern(similarity, pattern, grid, null) < MIN_SEED_EVIDENCE) continue;
        const matches = [
          { star: pattern.first.star, source: firstSource },
          { star: pattern.second.star, source: secondSource },
        ];
        const evidence = checkPattern(similarity, pattern, grid, matches);
        seeds.push({ lens: convertSimilarityToLens(similarity, size), matches, evidence });
      }
    }
  }
  return seeds.sort((a, b) => b.evidence - a.evidence);
}
