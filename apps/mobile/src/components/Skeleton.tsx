import { radii } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';
import { Stack } from './Stack.tsx';

export interface SkeletonProps {
  height?: number;
  rowCount?: number;
}

export function Skeleton({ height = 66, rowCount = 1 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.tones.neutral.background;
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={{ height, borderRadius: radii.card, backgroundColor }} />
      ))}
    </Stack>
  );
}
