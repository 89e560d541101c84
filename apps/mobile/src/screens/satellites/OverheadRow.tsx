import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatAzimuth, formatDegrees, formatDistance } from '../../format/quantities.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatMagnitude, joinDetails } from './format-satellite.ts';
import type { OverheadPosition } from './overhead-positions.ts';

export function OverheadRow({ position }: { position: OverheadPosition }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Row
      title={position.satName}
      caption={joinDetails(
        t(position.isRising ? 'satellites.overhead.rising' : 'satellites.overhead.setting'),
        formatMagnitude(position.mag),
        formatDistance(position.rangeKm, units),
      )}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="label" style={styles.figure}>
            {t('satellites.overhead.elevation', { angle: formatDegrees(position.altitudeDeg) })}
          </Text>
          <Text variant="caption" style={styles.figure}>
            {formatAzimuth(position.azimuthDeg)}
          </Text>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
