import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listOverflights } from '../../components/sky/scene-objects.ts';
import { createChartProjection } from '../../components/sky/sky-projection.ts';
import { SkyDome } from '../../components/sky/SkyDome.tsx';
import { useElementSize } from '../../hooks/useElementSize.ts';
import type { SegmentProps } from './segment-props.ts';

export function OverheadChart({
  camera,
  overview,
  nowMs,
}: SegmentProps & { nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useElementSize();
  const projection = useMemo(() => createChartProjection(size), [size]);
  const overflights = listOverflights(
    overview.overhead.map(({ noradId, satName, mag, points }) => ({
      kind: 'satellite',
      id: String(noradId),
      name: satName,
      mag,
      points,
    })),
    camera,
    nowMs - Date.parse(overview.at),
  );
  return (
    <View onLayout={handleLayout} style={styles.chart}>
      {size.width > 0 && (
        <SkyDome
          projection={projection}
          scene={{ overflights, hasGrid: true, hasCompass: true }}
          label={t('satellites.overhead.chartLabel')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 320, aspectRatio: 1, alignSelf: 'center' },
});
