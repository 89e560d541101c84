import type { Camera, ReadingSeries, Units } from '@nightdome/contracts';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { findNearestIndex } from '../../components/chart/chart-points.ts';
import { ChartReadout, formatReadout } from '../../components/chart/ChartReadout.tsx';
import { TimeChart } from '../../components/chart/TimeChart.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { useTheme } from '../../theme/useTheme.ts';
import { formatBucket } from './format-period.ts';
import { CHART_METRICS, type ChartMetric, getMetricDisplay } from './metric-display.ts';
import { createMetricSeries, getPointValues } from './metric-series.ts';

interface MetricCardProps {
  camera: Camera;
  series: ReadingSeries;
  metric: ChartMetric;
  units: Units;
  /** Shared by all charts; null shows the period's average. */
  cursorMs: number | null;
  onCursorChange: (timeMs: number) => void;
}

function MetricChart({
  camera,
  series,
  metric,
  units,
  cursorMs,
  onCursorChange,
}: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors.chart.series[CHART_METRICS.indexOf(metric)];
  const chartSeries = useMemo(
    () => createMetricSeries(series, metric, units),
    [series, metric, units],
  );
  const { unit, fractionDigits } = getMetricDisplay(metric, units);
  const nearestIndex = findNearestIndex(chartSeries.points, cursorMs ?? 0);
  const cursorPoint =
    chartSeries.points[nearestIndex].timeMs === cursorMs ? chartSeries.points[nearestIndex] : null;
  const values = cursorMs === null ? getPointValues(series.summary, metric, units) : cursorPoint;
  const [value, low, high] = [values?.value, values?.low, values?.high].map((number) =>
    formatNumber(number, fractionDigits),
  );
  const captionParts = [
    cursorMs === null ? t('readings.average') : formatBucket(series, cursorMs, camera),
    typeof values?.value !== 'number' && t('readings.notMeasured'),
    low !== high && t('readings.valueRange', { low, high }),
  ];
  const readout = { value, unit, caption: captionParts.filter(Boolean).join(' · ') };
  return (
    <>
      <ChartReadout {...readout} />
      <TimeChart
        label={t('readings.chartLabel', { metric: t(`readings.metrics.${metric}`) })}
        valueText={formatReadout(readout)}
        series={chartSeries}
        rules={camera}
        color={color}
        cursorIndex={cursorPoint && nearestIndex}
        onCursorChange={onCursorChange}
      />
    </>
  );
}

export function MetricCard(props: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const {
    metric,
    units,
    series: { range, readingCount, valueCounts },
  } = props;
  const { source, note } = getMetricDisplay(metric, units);
  const title = t(`readings.metrics.${metric}`);
  if (valueCounts[metric] === 0) {
    return (
      <Card title={title} accessibilityLabel={title}>
        <Text color="textSecondary">
          {t(source === 'sensor' ? 'readings.needsSensor' : 'readings.needsStars')}
        </Text>
      </Card>
    );
  }
  const missingCount = readingCount - valueCounts[metric];
  return (
    <Card
      title={title}
      accessibilityLabel={title}
      accessory={note && <Text variant="caption">{note}</Text>}
    >
      <MetricChart {...props} />
      {source === 'sensor' && range === 'night' && missingCount > 0 && (
        <Text variant="caption" color="warning">
          {t('readings.sensorGaps', {
            missing: formatNumber(missingCount),
            total: formatNumber(readingCount),
          })}
        </Text>
      )}
    </Card>
  );
}
