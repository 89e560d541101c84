import type { PublicFireball } from '@nightdome/contracts';
import { fontFamilies } from '@nightdome/design-tokens';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';
import { MAX_FALL_END_HEIGHT_KM } from '@nightdome/astronomy';
import { Card } from '../../components/Card.tsx';
import { DISTANCE_UNITS } from '../../format/distance-units.ts';
import { formatDistance } from '../../format/quantities.ts';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { getGroundDistanceKm } from '../../platform/map/map-viewport.ts';
import { useTheme } from '../../theme/useTheme.ts';

const HEIGHT = 210;
const MARGINS = { left: 46, right: 14, top: 10, bottom: 38 };
const TICK_COUNT = 4;

export function HeightProfileCard({ track }: Pick<PublicFireball, 'track'>): ReactNode {
  const { t } = useTranslation();
  const { chart, map } = useTheme().colors;
  const units = useUnits();
  const [{ width }, handleLayout] = useElementSize();
  const { symbol, lengthKm } = DISTANCE_UNITS[units];
  const [start, end] = [track[0], track[track.length - 1]];
  const [right, bottom] = [width - MARGINS.right, HEIGHT - MARGINS.bottom];
  const groundLengthKm = getGroundDistanceKm(start, end);
  const scaleX = scaleLinear(
    [0, Math.max(1, groundLengthKm / lengthKm)],
    [MARGINS.left + 8, right],
  ).nice(TICK_COUNT);
  const scaleY = scaleLinear(
    [0, Math.max(start.heightKm, end.heightKm) / lengthKm],
    [bottom, MARGINS.top],
  ).nice(TICK_COUNT);
  const points = track.map((point) => ({
    cx: scaleX(getGroundDistanceKm(start, point) / lengthKm),
    cy: scaleY(point.heightKm / lengthKm),
  }));
  const fallLimitY = scaleY(MAX_FALL_END_HEIGHT_KM / lengthKm);
  const label = t('fireballs.profile.label', {
    start: formatDistance(start.heightKm, units),
    end: formatDistance(end.heightKm, units),
    distance: formatDistance(groundLengthKm, units),
  });

  return (
    <Card title={t('fireballs.profile.title')}>
      <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.chart}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={MARGINS.left}
              y={fallLimitY}
              width={right - MARGINS.left}
              height={bottom - fallLimitY}
              fill={chart.band}
            />
            <G fontFamily={fontFamilies.regular} fontSize={11} fill={chart.label}>
              {scaleY.ticks(TICK_COUNT).map((tick) => (
                <G key={tick}>
                  <Line
                    x1={MARGINS.left}
                    x2={right}
                    y1={scaleY(tick)}
                    y2={scaleY(tick)}
                    stroke={tick === 0 ? chart.axis : chart.grid}
                  />
                  <Text
                    x={MARGINS.left - 6}
                    y={scaleY(tick) + 4}
                    textAnchor="end"
                  >{`${tick} ${symbol}`}</Text>
                </G>
              ))}
              {scaleX.ticks(TICK_COUNT).map((tick) => (
                <Text key={tick} x={scaleX(tick)} y={bottom + 16} textAnchor="middle">
                  {String(tick)}
                </Text>
              ))}
              <Text
                x={(MARGINS.left + right) / 2}
                y={HEIGHT - 4}
                textAnchor="middle"
              >{`${t('fireballs.profile.distanceAxis')} (${symbol})`}</Text>
              <Text x={MARGINS.left + 8} y={bottom - 8}>
                {t('fireballs.profile.fallLimit')}
              </Text>
            </G>
            <Polyline
              points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
              fill="none"
              stroke={map.track}
              strokeWidth={3}
            />
            <Circle {...points[0]} r={3.5} fill={map.track} />
            <Circle {...points[points.length - 1]} r={6} fill={map.track} />
          </Svg>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, overflow: 'hidden' } });
