import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export function ProgressLabel({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack role="status" direction="row" justify="center" isWrapping>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label">{label}</Text>
    </Stack>
  );
}
