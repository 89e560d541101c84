import { clampValue } from '@nightdome/astronomy';
import { quantile } from 'd3-array';

/** The reddest tenth of a sky with any cloud in it is cloud. */
const CLOUD_QUANTILE = 0.9;
/** A lower Sun reddens the cloud itself. */
const MIN_SUN_ALTITUDE_DEG = 15;
/** A stronger correction would take grey cloud for clear sky. */
const MAX_NEUTRAL_RATIO = 1.08;
/** Per frame: one odd frame teaches little, and a lesson outlasts a cloudless week. */
const MAX_RISE = 0.002;
const MAX_DECLINE = 0.000005;

export interface WhiteBalance {
  /** The red to blue ratio at which the camera shows neutral cloud; above 1 for a warm cast. */
  neutralRatio: number;
}

/** Learns from one frame's `redBlueRatios`, and returns the neutral ratio that applies to it. */
export function updateWhiteBalance(
  whiteBalance: WhiteBalance,
  redBlueRatios: (number | null)[],
  sunAltitudeDeg: number | null,
): number {
  if ((sunAltitudeDeg ?? 90) < MIN_SUN_ALTITUDE_DEG) return whiteBalance.neutralRatio;
  const frameRatio = clampValue(quantile(redBlueRatios, CLOUD_QUANTILE) ?? 1, 1, MAX_NEUTRAL_RATIO);
  whiteBalance.neutralRatio += clampValue(
    frameRatio - whiteBalance.neutralRatio,
    -MAX_DECLINE,
    MAX_RISE,
  );
  return Math.max(frameRatio, whiteBalance.neutralRatio);
}
