import { clampValue } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { createSkyMask, getCellIndex, type SkyMask } from './sky-mask.ts';

/** The running mean spans this many frames, which outlasts a dark cloud at the rim. */
const MAX_AVERAGED_FRAME_COUNT = 24;
const FULL_SHARE = 255;
/** One seen star outweighs several missing ones, which thin cloud may have hidden. */
const SEEN_STAR_SCORE = 4;
const OBSTRUCTED_SCORE = -6;
const MAX_STAR_SCORE = 24;

/** What earlier frames say about each cell of a camera's sky mask. */
export interface MaskHistory {
  frameCount: number;
  /** Share of frames, of `FULL_SHARE`, in which the cell was as bright as sky. */
  brightShares: Uint8Array;
  /** Positive where stars are seen; negative where clear nights lack them, as on a lit wall. */
  starScores: Int8Array;
}

export function createMaskHistory({ cells }: SkyMask): MaskHistory {
  return {
    frameCount: 0,
    brightShares: new Uint8Array(cells.length),
    starScores: new Int8Array(cells.length),
  };
}

/** Adds the mask of one frame to `history`, and returns the mask that all frames support. */
export function addFrameMask(history: MaskHistory, frameMask: SkyMask): SkyMask {
  const { brightShares, starScores } = history;
  history.frameCount = Math.min(history.frameCount + 1, MAX_AVERAGED_FRAME_COUNT);
  const cells = frameMask.cells.map((cell, index) => {
    brightShares[index] += Math.round(
      (cell * FULL_SHARE - brightShares[index]) / history.frameCount,
    );
    if (starScores[index] <= OBSTRUCTED_SCORE) return 0;
    return Number(starScores[index] > SEEN_STAR_SCORE || brightShares[index] > FULL_SHARE / 2);
  });
  return createSkyMask(frameMask, cells);
}

/** Records where a clear frame shows or lacks the stars that it is deep enough for. */
export function addStarSightings(
  { starScores }: MaskHistory,
  mask: SkyMask,
  sightings: (PixelPoint & { isSeen: boolean })[],
): void {
  for (const { x, y, isSeen } of sightings) {
    const index = getCellIndex(mask, x, y);
    if (index < 0) continue;
    const score = starScores[index] + (isSeen ? SEEN_STAR_SCORE : -1);
    starScores[index] = clampValue(score, -MAX_STAR_SCORE, MAX_STAR_SCORE);
  }
}
