import { radii, spacing, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].background;
  // The outer row stops a column parent from stretching the pill.
  return (
    <Stack direction="row">
      <Stack direction="row" gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="micro" color={tone}>
          {label}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
