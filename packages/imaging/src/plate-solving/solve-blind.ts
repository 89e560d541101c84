import { getSeparationDeg } from '@nightdome/astronomy';
import type { CalibrationDiagnosis } from '@nightdome/contracts';
import type { Source } from '../stars/detect-sources.ts';
import { assessSetup, getZenithJ2000, listSetupMistakes } from './diagnose-setup.ts';
import { findSeeds } from './find-seeds.ts';
import { growSolution, type PlateSolution } from './grow-solution.ts';
import { NearestSourceGrid } from './nearest-source-grid.ts';
import { listSkyStars, type Observation, type SkyStar } from './sky-stars.ts';
import { type FrameSize, SourceField } from './source-field.ts';
import { listStarPatterns } from './star-patterns.ts';

/** Down to about magnitude 4.7. */
export const SKY_STAR_COUNT = 500;
const MIN_SOURCE_COUNT = 12;
const MAX_UNCERTAINTY_DEG = 0.4;
/** A lens that fits only one part of the sky stays below a half. */
const MIN_COMPLETENESS = 0.62;
/** Below this, the search goes on in case a later pass finds a better lens. */
const FINAL_COMPLETENESS = 0.9;
/** The search tolerates this much tilt, so a closer zenith needs no search of its own. */
const SEARCHED_ZENITH_RADIUS_DEG = 9;

interface SearchPass {
  starDepth: number;
  sourceDepth: number;
  aspectRatio: number;
  seedCount: number;
}

const SHALLOW_PASS: SearchPass = { starDepth: 30, sourceDepth: 30, aspectRatio: 1, seedCount: 3 };
const MEDIUM_PASS: SearchPass = { starDepth: 60, sourceDepth: 60, aspectRatio: 1, seedCount: 6 };
/** Cheapest first. Analogue video has pixels about a tenth wider or narrower than high. */
const PASSES: SearchPass[] = [
  SHALLOW_PASS,
  MEDIUM_PASS,
  { ...MEDIUM_PASS, aspectRatio: 0.91 },
  { ...MEDIUM_PASS, aspectRatio: 1.1 },
  { starDepth: 150, sourceDepth: 100, aspectRatio: 1, seedCount: 16 },
];

export type SolveResult =
  | { outcome: 'solved'; solution: PlateSolution }
  /** Stars were recognised, but only in a part of the sky that does not fix the lens. */
  | { outcome: 'underdetermined'; solution: PlateSolution }
  /** Stars were recognised, but they do not belong to the stated site and time. */
  | { outcome: 'implausible'; solution: PlateSolution; diagnosis: CalibrationDiagnosis | null }
  | { outcome: 'unrecognized' };

function isWellDetermined({ uncertaintyDeg, completeness }: PlateSolution): boolean {
  return uncertaintyDeg <= MAX_UNCERTAINTY_DEG && completeness >= MIN_COMPLETENESS;
}

/** Decides whether `solution`, found in the sky of `solved`, calibrates the `stated` camera. */
export function judgeSolution(
  solution: PlateSolution,
  stated: Observation,
  solved: Observation = stated,
): SolveResult {
  if (!isWellDetermined(solution)) return { outcome: 'underdetermined', solution };
  const { isPlausible, diagnosis } = assessSetup(stated, solved, solution.lens);
  return isPlausible
    ? { outcome: 'solved', solution }
    : { outcome: 'implausible', solution, diagnosis };
}

/** Ranks star-like sources before the others, each group by brightness. */
export function createSourceField(sources: Source[], size: FrameSize): SourceField<Source> {
  const starLike = sources.filter(({ isStarLike }) => isStarLike);
  return new SourceField(starLike.concat(sources.filter(({ isStarLike }) => !isStarLike)), size);
}

function searchSky(
  stars: SkyStar[],
  grid: NearestSourceGrid,
  passes: SearchPass[],
): PlateSolution | null {
  let best: PlateSolution | null = null;
  for (const { starDepth, sourceDepth, aspectRatio, seedCount } of passes) {
    const patterns = listStarPatterns(stars, starDepth);
    for (const seed of findSeeds(patterns, grid, sourceDepth, aspectRatio, seedCount)) {
      const solution = growSolution(seed, stars, grid.field);
      if (!solution) continue;
      // One seed can settle on a lens that fits only its part of the sky; two rarely agree on it.
      const isRepeated = best !== null && Math.abs(solution.evidence / best.evidence - 1) < 0.03;
      if (!best || solution.evidence > best.evidence) best = solution;
      if (isRepeated && best.completeness >= FINAL_COMPLETENESS) return best;
    }
  }
  return best;
}

/** Yields the searches in order of likelihood: the stated sky, then the sky of each mistake. */
function* generateSearches(
  field: SourceField<Source>,
  stated: Observation,
): Generator<[Observation, NearestSourceGrid, SearchPass[]]> {
  const grid = new NearestSourceGrid(field);
  const hasStars = field.points[MIN_SOURCE_COUNT - 1].isStarLike;
  if (hasStars) yield [stated, grid, PASSES];

  // Shape and mask can misjudge trailed or undersampled stars, so brightness alone gets a turn.
  const byFlux = field.points.toSorted((a, b) => b.flux - a.flux);
  yield [stated, new NearestSourceGrid(new SourceField(byFlux, field.size)), [MEDIUM_PASS]];

  if (!hasStars) return;
  const zeniths = [getZenithJ2000(stated)];
  for (const { observation } of listSetupMistakes(stated)) {
    const zenith = getZenithJ2000(observation);
    if (zeniths.some((other) => getSeparationDeg(zenith, other) < SEARCHED_ZENITH_RADIUS_DEG))
      continue;
    zeniths.push(zenith);
    yield [observation, grid, [SHALLOW_PASS]];
  }
}

/** Finds the lens from the sources of one frame, with no prior knowledge of the camera. */
export function solveBlind(field: SourceField<Source>, stated: Observation): SolveResult {
  if (field.points.length < MIN_SOURCE_COUNT) return { outcome: 'unrecognized' };
  for (const [observation, grid, passes] of generateSearches(field, stated)) {
    const solution = searchSky(listSkyStars(observation, SKY_STAR_COUNT), grid, passes);
    if (!solution) continue;
    const result = judgeSolution(solution, stated, observation);
    if (result.outcome !== 'solved' || observation === stated) return result;
  }
  return { outcome: 'unrecognized' };
}
