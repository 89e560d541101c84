export type PaletteName = 'light' | 'dark' | 'red';

export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'danger' | 'violet';

/** `foreground` is legible as text on `background` and on every surface. */
export interface ToneColors {
  foreground: string;
  background: string;
}

/** Sky charts and overlays on photographs. The ground is dark in every palette. */
export type SkyColors = Record<
  | 'background'
  | 'horizon'
  | 'grid'
  | 'label'
  | 'labelHalo'
  | 'cardinal'
  | 'star'
  | 'constellation'
  | 'planet'
  | 'sun'
  | 'moon'
  | 'satellite'
  | 'aircraft'
  | 'balloon'
  | 'meteor',
  string
>;

/** Photographs, video and the code scanner, with the controls drawn over them. */
export type MediaColors = Record<
  'background' | 'text' | 'textSecondary' | 'control' | 'scrim' | 'scanFrame' | 'scanLine',
  string
>;

/** Maps and the globe. */
export type MapColors = Record<
  | 'water'
  | 'land'
  | 'coast'
  | 'border'
  | 'graticule'
  | 'label'
  | 'nightSide'
  | 'track'
  | 'marker'
  | 'areaFill'
  | 'areaStroke',
  string
>;

export interface ChartColors extends Record<'grid' | 'axis' | 'label' | 'band' | 'cursor', string> {
  series: readonly [string, string, string, string];
}

export interface Palette {
  background: string;
  /** Stops of the page gradient from top left to bottom right; null for a flat page. */
  backgroundGradient: readonly string[] | null;
  /** Cards and groups; may be translucent. */
  surface: string;
  /** Dialogs, the tab bar and selected segments; opaque. */
  surfaceRaised: string;
  /** Inputs, inner panels, tracks and skeletons. */
  surfaceInset: string;
  surfaceBorder: string;
  divider: string;
  controlBorder: string;
  /** CSS box shadow of cards; undefined where borders separate surfaces. */
  shadow: string | undefined;
  backdrop: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  tones: Record<Tone, ToneColors>;
  chart: ChartColors;
  sky: SkyColors;
  media: MediaColors;
  map: MapColors;
}
