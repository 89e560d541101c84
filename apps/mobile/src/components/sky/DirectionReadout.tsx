import type { HorizontalDirection } from '@nightdome/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAzimuth, formatDegrees } from '../../format/quantities.ts';
import { Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';

export const DirectionReadout = memo(function DirectionReadout({
  azimuthDeg,
  altitudeDeg,
}: HorizontalDirection) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs" align="flex-end">
      <Text variant="label" style={styles.figure}>
        {t('satellites.overhead.elevation', { angle: formatDegrees(altitudeDeg) })}
      </Text>
      <Text variant="caption" style={styles.figure}>
        {formatAzimuth(azimuthDeg)}
      </Text>
    </Stack>
  );
});

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
