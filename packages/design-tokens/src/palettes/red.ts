import type { Palette } from '../palette.ts';

const BLACK = '#000000';
const FULL_RED = '#FF0000';
/** Full red on black has a contrast of only 5.25; this is the dimmest text that keeps 4.5. */
const TEXT_RED = '#F20000';
const GRAPHIC_RED = '#C80000';
const LINE_RED = '#800000';
const BORDER_RED = '#470000';
const FILL_RED = '#1A0000';

/** Multiplying by this colour removes the green and blue channels. */
export const RED_LIGHT_FILTER_COLOR = FULL_RED;

const tone = { foreground: FULL_RED, background: FILL_RED };
const tones = {
  neutral: tone,
  accent: tone,
  good: tone,
  warning: tone,
  danger: tone,
  violet: tone,
};

export const redPalette: Palette = {
  background: BLACK,
  backgroundGradient: null,
  surface: '#080000',
  surfaceRaised: '#100000',
  surfaceInset: BLACK,
  surfaceBorder: BORDER_RED,
  divider: BORDER_RED,
  controlBorder: GRAPHIC_RED,
  shadow: undefined,
  backdrop: BLACK,
  text: FULL_RED,
  textSecondary: TEXT_RED,
  accent: TEXT_RED,
  onAccent: BLACK,
  tones,
  chart: {
    series: [FULL_RED, GRAPHIC_RED, TEXT_RED, GRAPHIC_RED],
    grid: BORDER_RED,
    axis: GRAPHIC_RED,
    label: TEXT_RED,
    band: '#FF000033',
    cursor: FULL_RED,
  },
  sky: {
    background: BLACK,
    horizon: GRAPHIC_RED,
    grid: LINE_RED,
    label: TEXT_RED,
    labelHalo: BLACK,
    cardinal: FULL_RED,
    star: FULL_RED,
    constellation: GRAPHIC_RED,
    planet: FULL_RED,
    sun: FULL_RED,
    moon: FULL_RED,
    satellite: FULL_RED,
    aircraft: TEXT_RED,
    balloon: TEXT_RED,
    meteor: FULL_RED,
  },
  media: {
    background: BLACK,
    text: FULL_RED,
    textSecondary: TEXT_RED,
    control: FILL_RED,
    scrim: '#000000B3',
    scanFrame: FULL_RED,
    scanLine: GRAPHIC_RED,
  },
  map: {
    water: BLACK,
    land: '#260000',
    coast: LINE_RED,
    border: BORDER_RED,
    graticule: BORDER_RED,
    label: FULL_RED,
    nightSide: '#00000099',
    track: FULL_RED,
    marker: FULL_RED,
    areaFill: '#FF000040',
    areaStroke: TEXT_RED,
  },
};
