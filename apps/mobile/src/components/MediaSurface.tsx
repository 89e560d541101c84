import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { useTheme } from '../theme/useTheme.ts';

/**
 * The container of a photograph, video or camera preview. In red-light mode it desaturates its
 * children, because `RedLightBoundary` alone would turn a green aurora black.
 */
export function MediaSurface({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const isRedLight = useTheme().name === 'red';
  return (
    <View style={[styles.surface, style]} {...props}>
      {children}
      {isRedLight && <View style={[StyleSheet.absoluteFill, styles.filter]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { overflow: 'hidden', isolation: 'isolate', backgroundColor: colors.media.background },
  filter: {
    pointerEvents: 'none',
    backgroundColor: colors.media.background,
    mixBlendMode: 'saturation',
  },
}));
