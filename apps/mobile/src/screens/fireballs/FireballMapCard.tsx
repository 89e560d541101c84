import type { PublicFireball } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { formatCoordinates } from '../../format/quantities.ts';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { t } from '../../i18n/index.ts';
import type { MapMarker, MapViewProps } from '../../platform/map-view.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { formatMass } from './format-fireball.ts';

const FOCUS_OPTIONS = ['path', 'fallArea'] as const;
type MapFocus = (typeof FOCUS_OPTIONS)[number];

function createMapLayers(
  { track, fallArea, fallLine, contributors }: PublicFireball,
  focus: MapFocus,
): Omit<MapViewProps, 'width' | 'height'> {
  const [start, end] = [track[0], track[track.length - 1]];
  const area = fallArea?.coordinates[0].map(([lon, lat]) => ({ lat, lon })) ?? [];
  const cameras = contributors.flatMap(({ camera }): MapMarker[] =>
    camera ? [{ kind: 'camera', label: camera.name, lat: camera.lat, lon: camera.lon }] : [],
  );
  const impacts = fallLine.map(({ massKg, ...point }): MapMarker => ({
    ...point,
    kind: 'impact',
    label: formatMass(massKg),
  }));
  return {
    label: t('fireballs.map.label', {
      start: formatCoordinates(start),
      end: formatCoordinates(end),
    }),
    focusPoints: focus === 'path' ? [...track, ...area, ...cameras] : [end, ...area],
    track,
    area,
    markers: [
      { ...start, kind: 'trackStart', label: t('fireballs.map.start') },
      { ...end, kind: 'trackEnd', label: t('fireballs.map.end') },
      ...cameras,
      ...(focus === 'fallArea' ? impacts : []),
    ],
  };
}

export function FireballMapCard({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { MapView } = usePlatform();
  const [size, handleLayout] = useElementSize();
  const [focus, setFocus] = useState<MapFocus>('path');
  const layers = useMemo(
    () => createMapLayers(fireball, fireball.fallArea ? focus : 'path'),
    [fireball, focus],
  );
  return (
    <Card style={styles.card}>
      <View testID="map-container" onLayout={handleLayout} style={styles.map}>
        {size.width > 0 && <MapView {...layers} {...size} />}
      </View>
      {fireball.fallArea && (
        <SegmentedControl
          label={t('fireballs.map.view')}
          options={FOCUS_OPTIONS.map((value) => ({ value, label: t(`fireballs.map.${value}`) }))}
          value={focus}
          onChange={setFocus}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  map: { height: 320, overflow: 'hidden' },
});
