import { MINUTE_MS, type PixelPoint } from '@nightdome/contracts';
import type { Source } from './detect-sources.ts';

/** In two such intervals, all stars but those at the pole leave their pixel in any frame size. */
const SAMPLE_INTERVAL_MS = 4.5 * MINUTE_MS;
const FIXED_SCORE = 3;
/** A fixed source is forgotten after it was absent from this many more samples. */
const MAX_SCORE = FIXED_SCORE + 3;
const MAX_POSITION_COUNT = 3000;

/** Pixels at which sources recur while the stars move on: hot pixels, lamps and punctuation. */
export interface FixedSourceMap {
  sampledAtMs: number | null;
  /** y in the high half and x in the low half. */
  positions: Uint32Array;
  /** Samples with a source at the position, minus samples without. */
  scores: Uint8Array;
}

export function createFixedSourceMap(): FixedSourceMap {
  return { sampledAtMs: null, positions: new Uint32Array(), scores: new Uint8Array() };
}

function packPosition({ x, y }: PixelPoint): number {
  return ((Math.round(y) << 16) | Math.round(x)) >>> 0;
}

export function findFixedSources(
  { positions, scores }: FixedSourceMap,
  sources: Source[],
): Set<Source> {
  const fixedPositions = new Set(
    positions.filter((_position, index) => scores[index] >= FIXED_SCORE),
  );
  return new Set(sources.filter((source) => fixedPositions.has(packPosition(source))));
}

export function isSampleDue({ sampledAtMs }: FixedSourceMap, timeMs: number): boolean {
  return sampledAtMs === null || Math.abs(timeMs - sampledAtMs) >= SAMPLE_INTERVAL_MS;
}

/** Adds the `unidentifiedSources` of one frame as a sample. */
export function addSourceSample(
  map: FixedSourceMap,
  unidentifiedSources: Source[],
  timeMs: number,
): FixedSourceMap {
  const scores = new Map(unidentifiedSources.map((source) => [packPosition(source), 1]));
  map.positions.forEach((position, index) => {
    const score = map.scores[index] + (scores.has(position) ? 1 : -1);
    if (score > 0) scores.set(position, Math.min(score, MAX_SCORE));
  });
  const entries = [...scores].slice(0, MAX_POSITION_COUNT);
  return {
    sampledAtMs: timeMs,
    positions: Uint32Array.from(entries, ([position]) => position),
    scores: Uint8Array.from(entries, ([, score]) => score),
  };
}
