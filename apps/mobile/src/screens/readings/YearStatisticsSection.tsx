import { MAX_GOOD_CLOUD_PCT } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../../components/CardGrid.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatPercent } from '../../format/quantities.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { YearCard } from './YearCard.tsx';

export function YearStatisticsSection({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useApiQuery('listYearStatistics', { params: { id: cameraId } });
  if (!data)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton height={220} />;
  return (
    <>
      <Stack gap="xs">
        <Text variant="barTitle" isHeading>
          {t('readings.statistics.title')}
        </Text>
        <Text variant="caption">
          {t('readings.statistics.note', { limit: formatPercent(MAX_GOOD_CLOUD_PCT) })}
        </Text>
      </Stack>
      <CardGrid>
        {data.items.map((statistics, index) => (
          <YearCard
            key={statistics.year}
            statistics={statistics}
            previous={data.items[index + 1]}
          />
        ))}
      </CardGrid>
    </>
  );
}
