import { darkPalette, lightPalette, redPalette } from '@nightdome/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useRedLight } from '../hooks/usePreference.ts';
import { ThemeContext, type Theme } from './useTheme.ts';

const LIGHT_THEME: Theme = { name: 'light', colors: lightPalette };
export const DARK_THEME: Theme = { name: 'dark', colors: darkPalette };
const RED_THEME: Theme = { name: 'red', colors: redPalette };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [isRedLight] = useRedLight();
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={isRedLight ? RED_THEME : systemTheme}>{children}</ThemeContext>;
}
