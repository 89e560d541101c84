import type { Camera, ReadingSeries } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../../components/CardGrid.tsx';
import { useChartCursor } from '../../components/chart/useChartCursor.ts';
import { Text } from '../../components/Text.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { CHART_METRICS } from './metric-display.ts';
import { MetricCard } from './MetricCard.tsx';

export function PeriodCharts({
  camera,
  series,
}: {
  camera: Camera;
  series: ReadingSeries;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [cursorMs, setCursorMs] = useChartCursor(`${series.range} ${series.date}`);
  return (
    <>
      <CardGrid>
        {CHART_METRICS.map((metric) => (
          <MetricCard
            key={metric}
            camera={camera}
            series={series}
            metric={metric}
            units={units}
            cursorMs={cursorMs}
            onCursorChange={setCursorMs}
          />
        ))}
      </CardGrid>
      <Text variant="caption" isCentered>
        {t(series.range === 'night' ? 'readings.legend.night' : 'readings.legend.buckets')}
      </Text>
    </>
  );
}
