import type { HorizontalDirection, Site } from '@nightdome/contracts';
import type { TimeInterval } from '../sky/night.ts';

export interface ObservedPoint extends HorizontalDirection {
  /** Unix milliseconds on the camera's clock; null where the point has no time of its own. */
  timeMs: number | null;
}

/** One camera's record of a meteor, which lies within `startMs` to `endMs`. */
export interface MeteorObservation extends TimeInterval {
  stationId: string;
  site: Site;
  points: ObservedPoint[];
  /** RMS error of the camera's astrometric calibration; null where unknown. */
  calibrationRmsDeg: number | null;
}
