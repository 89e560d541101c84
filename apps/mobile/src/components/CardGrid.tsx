import { spacing } from '@nightdome/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../hooks/useIsDesktop.ts';

interface CardGridProps {
  gap?: keyof typeof spacing;
  children: ReactElement[];
}

/** One column on a phone and two on a desktop. Each child needs a key. */
export function CardGrid({ gap = 'lg', children }: CardGridProps): ReactNode {
  const width = useIsDesktop() ? '50%' : '100%';
  const padding = spacing[gap] / 2;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {children.map((child) => (
        <View key={child.key} style={{ width, padding }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
