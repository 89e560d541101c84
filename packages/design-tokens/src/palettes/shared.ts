import type { MediaColors, SkyColors } from '../palette.ts';

export const skyColors: SkyColors = {
  background: '#0A1326',
  horizon: '#6F88B0',
  grid: '#9DB8E066',
  label: '#DCE8F8',
  labelHalo: '#03060CCC',
  cardinal: '#FFB86B',
  star: '#FFFFFF',
  constellation: '#7DBBFF',
  planet: '#FFD98A',
  sun: '#FFD24D',
  moon: '#F1EEDF',
  satellite: '#6FE3C1',
  aircraft: '#C6B5FF',
  balloon: '#FF9ECF',
  meteor: '#FF9F6B',
};

export const mediaColors: MediaColors = {
  background: '#000000',
  text: '#FFFFFF',
  textSecondary: '#C3CEDC',
  control: '#1A2230CC',
  scrim: '#03060C99',
  scanFrame: '#3B9FD8',
  scanLine: '#7DD3FC',
};
