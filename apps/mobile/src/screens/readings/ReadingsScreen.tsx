import {
  type Camera,
  MINUTE_MS,
  type ReadingRange,
  readingRangeSchema,
  type ReadingSeries,
} from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { refetchVisibleQueries } from '../../services/query-client.ts';
import { ExportButton } from './ExportButton.tsx';
import { PeriodCharts } from './PeriodCharts.tsx';
import { PeriodStepper } from './PeriodStepper.tsx';
import { YearStatisticsSection } from './YearStatisticsSection.tsx';

function hasAnyReading({ readingCount, previousDate, nextDate }: ReadingSeries): boolean {
  return readingCount > 0 || previousDate !== null || nextDate !== null;
}

function CameraReadings({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ range: ReadingRange; date?: string }>({
    range: 'night',
  });
  const query = useApiQuery(
    'getReadings',
    { params: { id: camera.id }, query: selection },
    {
      keepsPreviousData: true,
      pollIntervalMs: selection.range === 'night' ? MINUTE_MS : undefined,
    },
  );
  const isEmpty = query.data !== undefined && !hasAnyReading(query.data);
  return (
    <>
      {!isEmpty && (
        <SegmentedControl
          label={t('readings.rangeLabel')}
          options={readingRangeSchema.options.map((value) => ({
            value,
            label: t(`readings.ranges.${value}`),
          }))}
          value={selection.range}
          onChange={(range) => setSelection({ range })}
        />
      )}
      <QueryView query={query} skeleton={<Skeleton height={260} rowCount={2} />}>
        {(series) =>
          isEmpty ? (
            <EmptyState
              icon="chart-line"
              title={t('readings.emptyTitle')}
              message={t('readings.emptyMessage')}
            />
          ) : (
            <>
              <PeriodStepper
                camera={camera}
                series={series}
                isLoading={query.isPlaceholderData}
                onSelectDate={(date) => setSelection({ ...selection, date })}
              />
              <PeriodCharts camera={camera} series={series} />
              <ExportButton cameraId={camera.id} series={series} />
              <YearStatisticsSection cameraId={camera.id} />
            </>
          )
        }
      </QueryView>
    </>
  );
}

export function ReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen title={t('readings.title')} isWide onRefresh={refetchVisibleQueries}>
      {(camera) => <CameraReadings camera={camera} />}
    </CameraScreen>
  );
}
