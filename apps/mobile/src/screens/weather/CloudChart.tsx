import type { Camera, CloudEstimate, Period } from '@nightdome/contracts';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartSeries } from '../../components/chart/chart-layout.ts';
import { findNearestIndex, parsePeriod } from '../../components/chart/chart-points.ts';
import { ChartReadout, formatReadout } from '../../components/chart/ChartReadout.tsx';
import { TimeChart } from '../../components/chart/TimeChart.tsx';
import { useChartCursor } from '../../components/chart/useChartCursor.ts';
import { formatNumber, formatPercent } from '../../format/quantities.ts';
import { formatTime } from '../../format/time.ts';
import { useTheme } from '../../theme/useTheme.ts';

interface CloudChartProps {
  camera: Camera;
  label: string;
  /** At least one. */
  estimates: CloudEstimate[];
  /** Position of the cursor while the user has not moved it. */
  defaultIndex: number;
  highlight?: Period | null;
  height?: number;
}

function createCloudSeries(estimates: CloudEstimate[], highlight?: Period | null): ChartSeries {
  const points = estimates.map(({ time, cloudPct, uncertaintyPct }) => ({
    timeMs: Date.parse(time),
    value: cloudPct,
    low: Math.max(0, cloudPct - uncertaintyPct),
    high: Math.min(100, cloudPct + uncertaintyPct),
  }));
  return {
    points,
    timeDomain: { startMs: points[0].timeMs, endMs: points[points.length - 1].timeMs },
    valueAxis: { minSpan: 100, limits: [0, 100], suffix: ' %' },
    highlight: highlight && parsePeriod(highlight),
  };
}

export function CloudChart({
  camera,
  label,
  estimates,
  defaultIndex,
  highlight,
  height,
}: CloudChartProps): ReactNode {
  const { t } = useTranslation();
  const [color] = useTheme().colors.chart.series;
  const series = useMemo(() => createCloudSeries(estimates, highlight), [estimates, highlight]);
  const [cursorMs, setCursorMs] = useChartCursor(camera.id);
  const cursorIndex = cursorMs === null ? defaultIndex : findNearestIndex(series.points, cursorMs);
  const { timeMs, value, low, high } = series.points[cursorIndex];
  const certainty = estimates[cursorIndex].isMeasured
    ? t('weather.hourly.measured')
    : t('weather.hourly.likely', { low: formatNumber(low), high: formatPercent(high) });
  const readout = {
    value: formatNumber(value),
    unit: t('weather.cloudUnit'),
    caption: `${formatTime(timeMs, camera)} · ${certainty}`,
  };
  return (
    <>
      <ChartReadout {...readout} />
      <TimeChart
        label={label}
        valueText={formatReadout(readout)}
        series={series}
        rules={camera}
        color={color}
        height={height}
        cursorIndex={cursorIndex}
        onCursorChange={setCursorMs}
      />
    </>
  );
}
