import type { LocalTimeRules } from '@nightdome/contracts';
import { fontFamilies, typography } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { G, Line, Rect, Text } from 'react-native-svg';
import { formatNumber } from '../../format/quantities.ts';
import { useTheme } from '../../theme/useTheme.ts';
import type { ChartLayout, ChartSeries } from './chart-layout.ts';
import { listTimeTicks } from './time-ticks.ts';

const MIN_TIME_TICK_SPACING = 52;
const TIME_LABEL_HALF_WIDTH = 18;
const TICK_LENGTH = 4;

interface ChartAxesProps {
  series: ChartSeries;
  layout: ChartLayout;
  rules: LocalTimeRules;
}

export function ChartAxes({ series, layout, rules }: ChartAxesProps): ReactNode {
  const { chart } = useTheme().colors;
  const { timeDomain, valueAxis, highlight } = series;
  const { width, height, plot, scaleX, scaleY, valueTickCount } = layout;
  const valueTicks = scaleY.ticks(valueTickCount);
  const fractionDigits = valueTicks.every(Number.isInteger) ? 0 : 1;
  const timeTicks = listTimeTicks(
    timeDomain,
    rules,
    Math.floor((plot.right - plot.left) / MIN_TIME_TICK_SPACING),
  );
  return (
    <G fontFamily={fontFamilies.medium} fontSize={typography.micro.fontSize}>
      {highlight && (
        <Rect
          x={scaleX(highlight.startMs)}
          y={plot.top}
          width={scaleX(highlight.endMs) - scaleX(highlight.startMs)}
          height={plot.bottom - plot.top}
          fill={chart.grid}
          opacity={0.45}
        />
      )}
      {valueTicks.map((value) => (
        <G key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={chart.grid}
          />
          <Text x={width} y={scaleY(value) + 4} textAnchor="end" fill={chart.label}>
            {formatNumber(value, fractionDigits) + (valueAxis.suffix ?? '')}
          </Text>
        </G>
      ))}
      {timeTicks.map(({ timeMs, label }) => (
        <G key={timeMs}>
          <Line
            x1={scaleX(timeMs)}
            x2={scaleX(timeMs)}
            y1={plot.bottom}
            y2={plot.bottom + TICK_LENGTH}
            stroke={chart.axis}
          />
          <Text
            x={Math.max(scaleX(timeMs), TIME_LABEL_HALF_WIDTH)}
            y={height - 4}
            textAnchor="middle"
            fill={chart.label}
          >
            {label}
          </Text>
        </G>
      ))}
      <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} stroke={chart.axis} />
    </G>
  );
}
