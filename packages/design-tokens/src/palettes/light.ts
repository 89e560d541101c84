import type { Palette } from '../palette.ts';
import { mediaColors, skyColors } from './shared.ts';

const tones: Palette['tones'] = {
  neutral: { foreground: '#515A67', background: '#EAF0F6' },
  accent: { foreground: '#0F68BD', background: '#E4F2FF' },
  good: { foreground: '#14733A', background: '#E4F6EA' },
  warning: { foreground: '#8F5300', background: '#FFF2D2' },
  danger: { foreground: '#BE2B2B', background: '#FFEDED' },
  violet: { foreground: '#6246C4', background: '#EEEAFB' },
};

export const lightPalette: Palette = {
  background: '#F7FBFF',
  backgroundGradient: ['#FFFCF7', '#F4FAFF', '#EAF5FF', '#FDF9E8'],
  surface: '#FFFFFFB8',
  surfaceRaised: '#FFFFFF',
  surfaceInset: '#EDF3FA',
  surfaceBorder: '#E6EEF7',
  divider: '#E3ECF6',
  controlBorder: '#7F8EA1',
  shadow: '0 10px 32px #46608A17',
  backdrop: '#0A132666',
  text: '#17191C',
  textSecondary: '#59616D',
  accent: '#0F68BD',
  onAccent: '#FFFFFF',
  tones,
  chart: {
    series: ['#1677D2', '#C4620A', '#12866F', '#7257D6'],
    grid: '#DDE8F4',
    axis: '#7F8EA1',
    label: '#59616D',
    band: '#1677D226',
    cursor: '#17191C',
  },
  sky: skyColors,
  media: mediaColors,
  map: {
    water: '#D5E8F8',
    land: '#FAF8F0',
    coast: '#86A5C2',
    border: '#B4AFA3',
    graticule: '#46608A2E',
    label: '#454D59',
    nightSide: '#0A132647',
    track: '#C93A16',
    marker: '#0F68BD',
    areaFill: '#7257D640',
    areaStroke: '#6246C4',
  },
};
