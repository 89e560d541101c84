import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';

export interface Figure {
  label: string;
  value: string;
  caption?: string;
}

export interface FiguresProps {
  items: readonly Figure[];
  columnCount?: number;
}

export function Figures({ items, columnCount = 2 }: FiguresProps): ReactNode {
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, caption }) => (
        <View
          key={label}
          accessible
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="cardTitle" style={styles.value}>
            {value}
          </Text>
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { gap: spacing.xxs, paddingRight: spacing.sm },
  value: { fontVariant: ['tabular-nums'] },
});
