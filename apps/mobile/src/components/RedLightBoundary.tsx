import { RED_LIGHT_FILTER_COLOR } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';

/**
 * In red-light mode, removes green and blue from all descendants. Blending needs an opaque
 * background in `style`. A modal is a separate window and needs its own boundary.
 */
export function RedLightBoundary({ style, children }: ViewProps): ReactNode {
  const isRedLight = useTheme().name === 'red';
  return (
    <View style={[styles.boundary, style]}>
      {children}
      {isRedLight && <View style={[StyleSheet.absoluteFill, styles.filter]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  boundary: { flex: 1, isolation: 'isolate' },
  filter: {
    pointerEvents: 'none',
    backgroundColor: RED_LIGHT_FILTER_COLOR,
    mixBlendMode: 'multiply',
  },
});
