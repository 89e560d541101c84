import { spacing } from '@nightdome/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';

/** One column on a phone and two on a desktop. Each child needs a key. */
export function CardGrid({ children }: { children: ReactElement[] }): ReactNode {
  const width = useIsDesktop() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {children.map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
});
