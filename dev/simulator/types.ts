import type { TimeInterval, Vector3 } from '@nightdome/astronomy';
import type { LensModel, Site } from '@nightdome/contracts';

/** Linear red, green and blue. */
export type Color = readonly [number, number, number];

export interface CloudOptions {
  /** Expected cover; the cover of one frame varies around it, except at 0 and 100. */
  coverPct: number | ((timeMs: number) => number);
  /** Velocity of the cloud layer. */
  windEastMS?: number;
  windNorthMS?: number;
  heightKm?: number;
  /** Time after which the shapes are uncorrelated; Infinity moves them rigidly. */
  evolutionMs?: number;
  /** A straight edge that moves with the wind and reaches the zenith at `arrivalMs`. */
  front?: { arrivalMs: number; coverPct: number };
}

export interface MovingSource extends TimeInterval {
  kind: 'source';
  /** Direction without refraction; any length. */
  getTrueEnu(timeMs: number, site: Site): Vector3;
  /** Magnitude before extinction; Infinity while dark. */
  getMagnitude(timeMs: number, site: Site): number;
  /** Integration step, within which motion is linear and the magnitude constant. */
  stepMs: number;
  isBelowCloud: boolean;
  color: Color;
}

export interface Aurora extends TimeInterval {
  kind: 'aurora';
  /** Approximate peak in mag/arcsec². */
  brightness: number;
  redFraction: number;
  /** Poleward ground distance of the main curtain. */
  distanceKm: number;
}

export interface Flash extends TimeInterval {
  kind: 'flash';
  centerEnu: Vector3;
  radiusDeg: number;
  /** Peak mag/arcsec² while the flash lasts. */
  brightness: number;
  color: Color;
  /** Visible lightning channel. */
  bolt: MovingSource | null;
}

export type Transient = MovingSource | Aurora | Flash;

/** Colours and contrast of the night sky. */
export interface SkyAppearance {
  zenithColor: Color;
  zenithTownLightColor: Color;
  airglowColor: Color;
  townGlowColor: Color;
  townLitCloudColor: Color;
  /** Peak of the town's light dome, relative to its light at the zenith. */
  townDomeFactor: number;
  milkyWayColor: Color;
  /** Mag/arcsec² of a typical bright part. */
  milkyWayBrightness: number;
  /** Exponent on the relative intensity. */
  milkyWayContrast: number;
  /** Light added as a halo around each star and planet, relative to its flux. */
  glowFraction: number;
  /** Exponent on the stars' colour channels. */
  starSaturation: number;
}

export interface SkySimulatorOptions {
  site: Site;
  lens: LensModel;
  seed?: number;
  /** Zenith mag/arcsec² of the clear sky without Moon, twilight and Milky Way. */
  skyBrightness?: number;
  fwhmPx?: number;
  /** Magnitudes lost per airmass beyond that of the zenith. */
  extinctionMag?: number;
  /** Fraction of light lost at 90° from the optical axis. */
  vignetting?: number;
  /** Factor on shot and read noise; 0 renders a noiseless frame. */
  noiseScale?: number;
  hotPixelCount?: number;
  hasTrees?: boolean;
  hasMoon?: boolean;
  hasMilkyWay?: boolean;
  appearance?: SkyAppearance;
  cloud?: CloudOptions;
  transients?: readonly Transient[] | ((interval: TimeInterval) => readonly Transient[]);
}

export type SkySettings = Required<SkySimulatorOptions>;

export interface Exposure {
  exposureMs: number;
  /** Linear factor. */
  gain: number;
}

/** An omitted `exposureMs` or `gain` is metered from the sky. */
export interface FrameRequest extends Partial<Exposure> {
  startMs: number;
  format?: 'srgb8' | 'linear16';
  channelCount?: 1 | 3;
  /** Rendered in addition to the simulator's own transients. */
  transients?: readonly Transient[];
}

export interface JpegRequest extends Omit<FrameRequest, 'format'> {
  textLines?: readonly string[];
  quality?: number;
}

export interface SkyTruth {
  /** Median mag/arcsec² within 15° of the zenith, as rendered. */
  skyBrightness: number;
  starFwhmPx: number;
  /** Share of the solid angle above 15° altitude where cloud blocks over half of the light. */
  cloudPct: number;
  sunAltitudeDeg: number;
}
