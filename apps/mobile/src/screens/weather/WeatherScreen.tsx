import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { Card } from '../../components/Card.tsx';
import { CardGrid } from '../../components/CardGrid.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { refetchVisibleQueries } from '../../services/query-client.ts';
import { BasisGroup } from './BasisGroup.tsx';
import { HourlyCard } from './HourlyCard.tsx';
import { NextHourCard } from './NextHourCard.tsx';
import { NightFigures } from './NightFigures.tsx';
import { ScoreGroup } from './ScoreGroup.tsx';
import { useWeather } from './useWeather.ts';
import { VerdictCard } from './VerdictCard.tsx';
import type { WeatherSectionProps } from './weather-display.ts';

function TonightSummary(props: WeatherSectionProps): ReactNode {
  const { t } = useTranslation();
  const { verdict, darkness } = props.weather;
  if (verdict) return <VerdictCard {...props} verdict={verdict} />;
  if (!darkness) {
    return (
      <EmptyState
        icon="weather-sunny"
        tone="warning"
        title={t('weather.polarDayTitle')}
        message={t('weather.polarDayMessage')}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="weather-cloudy-clock"
        title={t('weather.emptyTitle')}
        message={t('weather.emptyMessage')}
      />
      <Card title={t('weather.tonight')}>
        <NightFigures {...props} />
      </Card>
    </>
  );
}

function WeatherSections(props: WeatherSectionProps): ReactNode {
  const { current, basis, scores } = props.weather;
  if (!current) return <TonightSummary {...props} />;
  return (
    <CardGrid>
      <Stack key="summary" gap="lg">
        <TonightSummary {...props} />
        <NextHourCard {...props} />
      </Stack>
      <Stack key="details" gap="lg">
        <HourlyCard {...props} />
        <BasisGroup basis={basis} />
        <ScoreGroup scores={scores} />
      </Stack>
    </CardGrid>
  );
}

function CameraWeather({ camera }: { camera: Camera }): ReactNode {
  return (
    <QueryView query={useWeather(camera.id)} skeleton={<Skeleton height={260} rowCount={2} />}>
      {(weather) => <WeatherSections camera={camera} weather={weather} />}
    </QueryView>
  );
}

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen title={t('weather.title')} isWide onRefresh={refetchVisibleQueries}>
      {(camera) => <CameraWeather camera={camera} />}
    </CameraScreen>
  );
}
