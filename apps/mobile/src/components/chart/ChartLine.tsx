import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { ChartLayout } from './chart-layout.ts';
import type { MeasuredPoint } from './chart-points.ts';

const BAND_OPACITY = 0.18;
const DOT_DIAMETER = 5;

/** The line and its band. A point between two gaps becomes a dot, and its band a bar. */
export function ChartLine({ layout, color }: { layout: ChartLayout; color: string }): ReactNode {
  const { scaleX, scaleY, segments } = layout;
  const getX = ({ timeMs }: MeasuredPoint): number => scaleX(timeMs);
  const buildLine = line(getX, ({ value }) => scaleY(value))
    .curve(curveMonotoneX)
    .digits(1);
  const buildBand = area(
    getX,
    ({ low }) => scaleY(low),
    ({ high }) => scaleY(high),
  )
    .curve(curveMonotoneX)
    .digits(1);
  const curves = segments.filter(({ length }) => length > 1);
  const dots = segments.filter(({ length }) => length === 1).flat();
  const buildBars = (from: keyof MeasuredPoint, to: keyof MeasuredPoint): string =>
    dots.map((point) => `M${getX(point)},${scaleY(point[from])}V${scaleY(point[to])}`).join('');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={curves.map((points) => buildBand(points)).join('')}
        fill={color}
        opacity={BAND_OPACITY}
      />
      <Path
        d={buildBars('low', 'high')}
        stroke={color}
        strokeWidth={DOT_DIAMETER}
        opacity={BAND_OPACITY}
      />
      <Path
        testID="chart-line"
        d={curves.map((points) => buildLine(points)).join('')}
        stroke={color}
        strokeWidth={2}
      />
      <Path
        testID="chart-dots"
        d={buildBars('value', 'value')}
        stroke={color}
        strokeWidth={DOT_DIAMETER}
      />
    </G>
  );
}
