import type { LocalTimeRules } from '@nightdome/contracts';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { SeekSurface } from '../SeekSurface.tsx';
import { useTheme } from '../../theme/useTheme.ts';
import { type ChartLayout, type ChartSeries, createChartLayout } from './chart-layout.ts';
import { type ChartPoint, findNearestIndex } from './chart-points.ts';
import { ChartAxes } from './ChartAxes.tsx';
import { ChartLine } from './ChartLine.tsx';

export interface TimeChartProps {
  /** Accessible name. */
  label: string;
  /** What a screen reader announces for the cursor's position. */
  valueText: string;
  /** Memoize it: the plot is redrawn whenever its identity changes. */
  series: ChartSeries;
  rules: LocalTimeRules;
  color: string;
  height?: number;
  /** Index into `series.points`; null hides the cursor. */
  cursorIndex: number | null;
  onCursorChange: (timeMs: number) => void;
}

function ChartCursor({
  point,
  layout,
  color,
}: {
  point: ChartPoint;
  layout: ChartLayout;
  color: string;
}): ReactNode {
  const { colors } = useTheme();
  const x = layout.scaleX(point.timeMs);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={layout.plot.top}
        y2={layout.plot.bottom}
        stroke={colors.chart.cursor}
      />
      {point.value !== null && (
        <Circle
          cx={x}
          cy={layout.scaleY(point.value)}
          r={5}
          fill={color}
          stroke={colors.surfaceRaised}
          strokeWidth={2}
        />
      )}
    </>
  );
}

/** A line with a band over time. Its cursor follows a tap, a horizontal drag and the arrow keys. */
export function TimeChart({
  label,
  valueText,
  series,
  rules,
  color,
  height = 150,
  cursorIndex,
  onCursorChange,
}: TimeChartProps): ReactNode {
  const [{ width }, handleLayout] = useElementSize();
  const layout = useMemo(() => createChartLayout(series, width, height), [series, width, height]);
  const plot = useMemo(
    () => (
      <>
        <ChartAxes series={series} layout={layout} rules={rules} />
        <ChartLine layout={layout} color={color} />
      </>
    ),
    [series, layout, rules, color],
  );
  const { points } = series;
  const cursorPoint = cursorIndex === null ? undefined : points[cursorIndex];
  const selectPoint = (index: number): void =>
    points[index] && onCursorChange(points[index].timeMs);
  return (
    <SeekSurface
      label={label}
      valueText={valueText}
      fraction={(cursorIndex ?? 0) / Math.max(1, points.length - 1)}
      onSeek={(fraction) =>
        selectPoint(findNearestIndex(points, layout.scaleX.invert(fraction * width)))
      }
      onStep={(direction) => selectPoint(cursorIndex === null ? 0 : cursorIndex + direction)}
    >
      <View aria-hidden onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {plot}
            {cursorPoint && <ChartCursor point={cursorPoint} layout={layout} color={color} />}
          </Svg>
        )}
      </View>
    </SeekSurface>
  );
}
