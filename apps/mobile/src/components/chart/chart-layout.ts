import type { TimeInterval } from '@nightdome/astronomy';
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import {
  type ChartPoint,
  getValueDomain,
  type MeasuredPoint,
  splitIntoSegments,
  type ValueAxis,
} from './chart-points.ts';

/** The value labels are on the right, so that the plot aligns with the card's text. */
const MARGINS = { top: 8, right: 40, bottom: 22, left: 6 };
const VALUE_TICK_SPACING = 38;

export interface ChartSeries {
  /** In time order. */
  points: readonly ChartPoint[];
  timeDomain: TimeInterval;
  valueAxis: ValueAxis;
  maxSpacingMs?: number;
  /** Drawn as a shaded column. */
  highlight?: TimeInterval | null;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: Record<'left' | 'right' | 'top' | 'bottom', number>;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  valueTickCount: number;
  segments: MeasuredPoint[][];
}

export function createChartLayout(
  { points, timeDomain, valueAxis, maxSpacingMs = Infinity }: ChartSeries,
  width: number,
  height: number,
): ChartLayout {
  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const segments = splitIntoSegments(points, maxSpacingMs);
  const valueTickCount = Math.round((plot.bottom - plot.top) / VALUE_TICK_SPACING);
  return {
    width,
    height,
    plot,
    scaleX: scaleLinear([timeDomain.startMs, timeDomain.endMs], [plot.left, plot.right]).clamp(
      true,
    ),
    scaleY: scaleLinear(getValueDomain(segments.flat(), valueAxis), [plot.bottom, plot.top]).nice(
      valueTickCount,
    ),
    valueTickCount,
    segments,
  };
}
