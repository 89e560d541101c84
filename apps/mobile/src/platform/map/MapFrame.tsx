import { radii, spacing } from '@nightdome/design-tokens';
import { tickStep } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { DISTANCE_UNITS } from '../../format/distance-units.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { createStyles } from '../../theme/create-styles.ts';
import type { MapViewport } from './map-viewport.ts';

const SCALE_BAR_TARGET_PT = 50;

interface MapFrameProps {
  label: string;
  viewport: MapViewport;
  children: ReactNode;
}

/** Clips a map and adds its scale bar and credit. */
export function MapFrame({
  label,
  viewport: { width, height, kmPerPoint },
  children,
}: MapFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { symbol, lengthKm } = DISTANCE_UNITS[useUnits()];
  const scaleLength = tickStep(0, (SCALE_BAR_TARGET_PT * kmPerPoint) / lengthKm, 1);
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { width, height }]}>
      {children}
      <Stack direction="row" gap="sm" style={styles.footer}>
        <View style={[styles.scaleBar, { width: (scaleLength * lengthKm) / kmPerPoint }]} />
        <Text variant="micro" style={styles.scaleLabel}>{`${scaleLength} ${symbol}`}</Text>
        <Text variant="caption" numberOfLines={1} style={styles.credit}>
          {t('fireballs.map.credit')}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.tile, pointerEvents: 'none' },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.map.land,
    opacity: 0.9,
  },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.map.label },
  scaleLabel: { color: colors.map.label },
  credit: { flex: 1, textAlign: 'right', fontSize: 11, color: colors.map.label },
}));
