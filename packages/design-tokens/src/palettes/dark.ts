import type { Palette } from '../palette.ts';
import { mediaColors, skyColors } from './shared.ts';

const tones: Palette['tones'] = {
  neutral: { foreground: '#AEBBCD', background: '#212C3E' },
  accent: { foreground: '#74B9FF', background: '#142C4A' },
  good: { foreground: '#62D592', background: '#123024' },
  warning: { foreground: '#F5BE62', background: '#362A13' },
  danger: { foreground: '#FF8F8A', background: '#3B1C21' },
  violet: { foreground: '#BBA9FF', background: '#282348' },
};

export const darkPalette: Palette = {
  background: '#090F1A',
  backgroundGradient: null,
  surface: '#111A29',
  surfaceRaised: '#1A2537',
  surfaceInset: '#0C1421',
  surfaceBorder: '#223047',
  divider: '#223047',
  controlBorder: '#667894',
  shadow: undefined,
  backdrop: '#000000B3',
  text: '#EEF3FA',
  textSecondary: '#9EADC2',
  accent: '#74B9FF',
  onAccent: '#06182E',
  tones,
  chart: {
    series: ['#74B9FF', '#F5A962', '#5AD4B6', '#BBA9FF'],
    grid: '#223047',
    axis: '#667894',
    label: '#9EADC2',
    band: '#74B9FF2E',
    cursor: '#EEF3FA',
  },
  sky: skyColors,
  media: mediaColors,
  map: {
    water: '#0E1D33',
    land: '#233248',
    coast: '#58739A',
    border: '#485A75',
    graticule: '#9DB8E024',
    label: '#C3CEDC',
    nightSide: '#00000073',
    track: '#FF9F6B',
    marker: '#74B9FF',
    areaFill: '#BBA9FF40',
    areaStroke: '#BBA9FF',
  },
};
