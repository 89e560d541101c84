import type { PaletteName } from '@nightdome/design-tokens';
import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './useTheme.ts';

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Partial<Record<PaletteName, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (styleSheets[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
