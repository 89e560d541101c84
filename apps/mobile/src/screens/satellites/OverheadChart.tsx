import { clampValue } from '@nightdome/astronomy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { useTheme } from '../../theme/useTheme.ts';
import { MarkerLabel } from './MarkerLabel.tsx';
import type { OverheadPosition } from './overhead-positions.ts';
import { projectToDome, SkyDome } from './SkyDome.tsx';

const MAX_LABEL_COUNT = 3;
const LABEL_LINE_HEIGHT = 16;

function getMarkerRadius(mag: number | null): number {
  return mag === null ? 3 : clampValue(5.5 - mag / 2, 2.5, 6.5);
}

export function OverheadChart({ positions }: { positions: OverheadPosition[] }): ReactNode {
  const { t } = useTranslation();
  const { sky } = useTheme().colors;
  const [{ width }, handleLayout] = useElementSize();
  const markers = positions.map((position) => ({ ...position, ...projectToDome(position, width) }));
  const labelledMarkers = markers
    .slice(0, MAX_LABEL_COUNT)
    .filter(({ y }, index) =>
      markers.slice(0, index).every((other) => Math.abs(other.y - y) > LABEL_LINE_HEIGHT),
    );

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      {width > 0 && (
        <SkyDome size={width} label={t('satellites.overhead.chartLabel')}>
          {markers.map(({ noradId, x, y, mag, isEclipsed, trailStart }) => {
            const tail = projectToDome(trailStart, width);
            return (
              <G key={noradId} opacity={isEclipsed ? 0.6 : 1}>
                <Line
                  x1={tail.x}
                  y1={tail.y}
                  x2={x}
                  y2={y}
                  stroke={sky.satellite}
                  strokeOpacity={0.45}
                  strokeWidth={1.5}
                  strokeLinecap="round"
                />
                <Circle
                  cx={x}
                  cy={y}
                  r={getMarkerRadius(mag)}
                  stroke={sky.satellite}
                  fill={isEclipsed ? sky.background : sky.satellite}
                />
              </G>
            );
          })}
          {labelledMarkers.map(({ noradId, satName, x, y }) => (
            <MarkerLabel key={noradId} x={x} y={y} text={satName} chartWidth={width} />
          ))}
        </SkyDome>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 300, aspectRatio: 1, alignSelf: 'center' },
});
