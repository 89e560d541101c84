import type { Units } from '@nightdome/contracts';
import type { ValueAxis } from '../../components/chart/chart-points.ts';
import { convertTemperature, getTemperatureUnit } from '../../format/quantities.ts';
import { t } from '../../i18n/index.ts';

export const SKY_BRIGHTNESS_UNIT = 'mag/arcsec²';

/** In the order of the palette's chart series. */
export const CHART_METRICS = ['skyBrightness', 'tempC', 'humidityPct', 'starFwhmPx'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

export interface MetricDisplay {
  unit: string;
  fractionDigits: number;
  valueAxis: ValueAxis;
  /** Stars are measured only at night, sensors around the clock. */
  source: 'stars' | 'sensor';
  note?: string;
}

export function getMetricDisplay(metric: ChartMetric, units: Units): MetricDisplay {
  switch (metric) {
    case 'skyBrightness':
      return {
        unit: SKY_BRIGHTNESS_UNIT,
        fractionDigits: 2,
        valueAxis: { minSpan: 1 },
        source: 'stars',
        note: t('readings.notes.skyBrightness'),
      };
    case 'tempC':
      return {
        unit: getTemperatureUnit(units),
        fractionDigits: 1,
        valueAxis: { minSpan: 4, suffix: '°' },
        source: 'sensor',
      };
    case 'humidityPct':
      return {
        unit: '%',
        fractionDigits: 0,
        valueAxis: { minSpan: 20, limits: [0, 100], suffix: ' %' },
        source: 'sensor',
      };
    case 'starFwhmPx':
      return {
        unit: 'px',
        fractionDigits: 2,
        valueAxis: { minSpan: 0.6, limits: [0, Infinity] },
        source: 'stars',
        note: t('readings.notes.starFwhmPx'),
      };
  }
}

export function convertMetricValue(
  metric: ChartMetric,
  value: number | null,
  units: Units,
): number | null {
  return metric === 'tempC' && value !== null ? convertTemperature(value, units) : value;
}
