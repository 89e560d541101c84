import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';

export interface ChartReadoutProps {
  value: string;
  unit: string;
  caption: string;
}

export function formatReadout({ value, unit, caption }: ChartReadoutProps): string {
  return `${value} ${unit}, ${caption}`;
}

/** The figure at a chart's cursor. It stands above the chart, where no finger covers it. */
export function ChartReadout({ value, unit, caption }: ChartReadoutProps): ReactNode {
  return (
    <Stack gap="none">
      <Stack direction="row" gap="xs" align="baseline" isWrapping>
        <Text variant="pageTitle" style={styles.value}>
          {value}
        </Text>
        <Text variant="label" color="textSecondary">
          {unit}
        </Text>
      </Stack>
      <Text variant="caption">{caption}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
