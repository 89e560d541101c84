import {
  getNightInterval,
  getSunAltitudeDeg,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
} from '@nightdome/astronomy';
import type { Site } from '@nightdome/contracts';

/** A frame's identity within one night's products. */
export interface ProductFrame {
  id: string;
  takenAtMs: number;
}

/** A frame that can be decoded again if the working state lacks it. */
export interface ProductFrameFile extends ProductFrame {
  filePath: string;
}

export interface ProductWorkspace {
  /** Holds one night's working state: a cache that a build recreates from the frames' files. */
  workDirectory: string;
  /** Without a site, twilight is recognised only by its lack of stars. */
  site: Site | null;
  ffmpegPath: string;
}

/** On a night that stays in nautical twilight, this much above the lowest Sun counts as dark. */
const WHITE_NIGHT_MARGIN_DEG = 2;

/** Whether the Sun at `timeMs` is too high for star trails. */
export function isTwilightAt(site: Site, timeMs: number): boolean {
  const sunAltitudeDeg = getSunAltitudeDeg(site, timeMs);
  if (sunAltitudeDeg < NAUTICAL_TWILIGHT_ALTITUDE_DEG) return false;
  const { startMs, endMs } = getNightInterval(site, timeMs);
  return sunAltitudeDeg > getSunAltitudeDeg(site, (startMs + endMs) / 2) + WHITE_NIGHT_MARGIN_DEG;
}
