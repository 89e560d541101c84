import type { TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, type Reading, type ReadingSeries, type Units } from '@nightdome/contracts';
import type { ChartSeries } from '../../components/chart/chart-layout.ts';
import { type ChartPoint, parsePeriod } from '../../components/chart/chart-points.ts';
import { type ChartMetric, convertMetricValue, getMetricDisplay } from './metric-display.ts';

/** A period runs from noon to noon. Shifted back, its axis has the tick of its first date. */
const CALENDAR_SHIFT_MS = 0.75 * DAY_MS;

export function getPointValues(
  reading: Omit<Reading, 'cameraId' | 'at'>,
  metric: ChartMetric,
  units: Units,
): Omit<ChartPoint, 'timeMs'> {
  const [value, low, high] = [reading, reading.min, reading.max].map((values) =>
    convertMetricValue(metric, values?.[metric] ?? null, units),
  );
  return { value, low, high };
}

/** Dusk to dawn, widened to contain every measured point. */
function getNightDomain(darkness: TimeInterval, points: ChartPoint[]): TimeInterval {
  const timesMs = points.filter(({ value }) => value !== null).map(({ timeMs }) => timeMs);
  return {
    startMs: Math.min(darkness.startMs, ...timesMs),
    endMs: Math.max(darkness.endMs, ...timesMs),
  };
}

export function createMetricSeries(
  series: ReadingSeries,
  metric: ChartMetric,
  units: Units,
): ChartSeries {
  const { valueAxis, source } = getMetricDisplay(metric, units);
  const points = series.items.map((item) => ({
    timeMs: Date.parse(item.at),
    ...getPointValues(item, metric, units),
  }));
  const period = parsePeriod(series);
  const darkness = series.darkness && parsePeriod(series.darkness);
  const common = { points, valueAxis, maxSpacingMs: series.maxSpacingMs };
  if (series.range !== 'night') {
    return {
      ...common,
      timeDomain: {
        startMs: period.startMs - CALENDAR_SHIFT_MS,
        endMs: period.endMs - CALENDAR_SHIFT_MS,
      },
    };
  }
  if (source === 'sensor' || !darkness)
    return { ...common, timeDomain: period, highlight: darkness };
  const timeDomain = getNightDomain(darkness, points);
  return {
    ...common,
    timeDomain,
    points: points.filter(
      ({ timeMs }) => timeMs >= timeDomain.startMs && timeMs <= timeDomain.endMs,
    ),
  };
}
