import { clampValue } from '@nightdome/astronomy';
import type { FlatFieldStatus } from '@nightdome/contracts';
import { median } from 'd3-array';

const RING_WIDTH_DEG = 10;
const RING_COUNT = 8;
/** Vignetting is negligible this close to the optical axis, so these stars are the reference. */
const REFERENCE_ANGLE_DEG = 30;
const MIN_REFERENCE_STAR_COUNT = 5;
const MIN_RING_STAR_COUNT = 3;
/** An hour of clear sky, over which the errors of single stars average out. */
const REQUIRED_FRAME_COUNT = 12;
/** The running means span a few clear nights, so they follow a dome that gets dirty. */
const MAX_AVERAGED_FRAME_COUNT = 300;
const REPORTED_ANGLE_DEG = 70;

/** Light that the optics lose, in rings around the optical axis, learned from catalog stars. */
export interface FlatField {
  frameCount: number;
  rings: { lossMag: number; frameCount: number }[];
}

export interface FlatSample {
  axisAngleDeg: number;
  /** The zero point that one star gives, corrected for extinction only. */
  zeroPointMag: number;
}

export function createFlatField(): FlatField {
  return {
    frameCount: 0,
    rings: Array.from({ length: RING_COUNT }, () => ({ lossMag: 0, frameCount: 0 })),
  };
}

/** Adds the stars of one clear frame. */
export function addFlatSamples(flat: FlatField, samples: FlatSample[]): void {
  const getZeroPoint = (fromDeg: number, toDeg: number, minCount: number): number | undefined => {
    const inside = samples.filter(
      ({ axisAngleDeg }) => axisAngleDeg >= fromDeg && axisAngleDeg < toDeg,
    );
    return inside.length < minCount
      ? undefined
      : median(inside, ({ zeroPointMag }) => zeroPointMag);
  };
  const referenceMag = getZeroPoint(0, REFERENCE_ANGLE_DEG, MIN_REFERENCE_STAR_COUNT);
  if (referenceMag === undefined) return;

  flat.frameCount++;
  for (let index = REFERENCE_ANGLE_DEG / RING_WIDTH_DEG; index < RING_COUNT; index++) {
    const ring = flat.rings[index];
    const ringMag = getZeroPoint(
      index * RING_WIDTH_DEG,
      (index + 1) * RING_WIDTH_DEG,
      MIN_RING_STAR_COUNT,
    );
    if (ringMag !== undefined) {
      ring.frameCount = Math.min(ring.frameCount + 1, MAX_AVERAGED_FRAME_COUNT);
      ring.lossMag += (referenceMag - ringMag - ring.lossMag) / ring.frameCount;
    } else if (ring.frameCount === 0) {
      ring.lossMag = flat.rings[index - 1].lossMag;
    }
  }
}

/** Interpolates between the rings; 0 until the flat is active. */
export function getFlatLossMag({ frameCount, rings }: FlatField, axisAngleDeg: number): number {
  if (frameCount < REQUIRED_FRAME_COUNT) return 0;
  const position = clampValue(axisAngleDeg / RING_WIDTH_DEG - 0.5, 0, RING_COUNT - 1);
  const inner = rings[Math.floor(position)].lossMag;
  return inner + (position % 1) * (rings[Math.ceil(position)].lossMag - inner);
}

export function getFlatFieldStatus(flat: FlatField): FlatFieldStatus {
  if (flat.frameCount < REQUIRED_FRAME_COUNT) {
    const progressPct = Math.round((100 * flat.frameCount) / REQUIRED_FRAME_COUNT);
    return { state: progressPct === 0 ? 'waiting' : 'learning', progressPct, edgeFalloffPct: null };
  }
  const transmission = 10 ** (-0.4 * getFlatLossMag(flat, REPORTED_ANGLE_DEG));
  return {
    state: 'active',
    progressPct: 100,
    edgeFalloffPct: Math.max(0, Math.round(100 * (1 - transmission))),
  };
}
