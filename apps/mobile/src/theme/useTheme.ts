import { lightPalette, type Palette, type PaletteName } from '@nightdome/design-tokens';
import { createContext, useContext } from 'react';

export interface Theme {
  name: PaletteName;
  colors: Palette;
}

export const ThemeContext = createContext<Theme>({ name: 'light', colors: lightPalette });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
