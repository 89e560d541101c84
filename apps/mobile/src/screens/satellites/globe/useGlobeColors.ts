import { darkPalette, lightPalette, redPalette } from '@nightdome/design-tokens';
import { useTheme } from '../../../theme/useTheme.ts';

type GlobeColors = Record<
  'water' | 'land' | 'graticule' | 'night' | 'atmosphere' | 'track' | 'selectedTrack' | 'marker',
  string
>;

/** The globe stands against the night sky, so the light and dark themes share its colours. */
export function useGlobeColors(): GlobeColors {
  const isRed = useTheme().name === 'red';
  const { map, sky } = isRed ? redPalette : darkPalette;
  return {
    water: isRed ? map.land : lightPalette.accent,
    land: isRed ? map.coast : lightPalette.map.coast,
    graticule: map.graticule,
    night: sky.background,
    atmosphere: map.marker,
    track: sky.satellite,
    selectedTrack: map.track,
    marker: sky.star,
  };
}
