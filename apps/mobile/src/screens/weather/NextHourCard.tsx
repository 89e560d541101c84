import type { CloudEstimate } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Pill } from '../../components/Pill.tsx';
import { formatPercent } from '../../format/quantities.ts';
import { formatDateTime } from '../../format/time.ts';
import { CloudChart } from './CloudChart.tsx';
import type { WeatherSectionProps } from './weather-display.ts';

/** One eighth of the sky, the unit in which observers report cloud. */
const MIN_TREND_PCT = 12.5;

function TrendPill({ estimates }: { estimates: CloudEstimate[] }): ReactNode {
  const { t } = useTranslation();
  const changePct = estimates[estimates.length - 1].cloudPct - estimates[0].cloudPct;
  if (Math.abs(changePct) < MIN_TREND_PCT) return <Pill label={t('weather.nextHour.steady')} />;
  return changePct < 0 ? (
    <Pill tone="good" label={t('weather.nextHour.clearing')} />
  ) : (
    <Pill tone="warning" label={t('weather.nextHour.clouding')} />
  );
}

export function NextHourCard({
  camera,
  weather: { current, nextHour },
}: WeatherSectionProps): ReactNode {
  const { t } = useTranslation();
  if (!current) return null;
  if (nextHour.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('weather.nextHour.staleTitle')}
        message={t('weather.nextHour.staleMessage', {
          cloud: formatPercent(current.cloudPct),
          time: formatDateTime(current.time, camera),
        })}
      />
    );
  }
  return (
    <Card title={t('weather.nextHour.title')} accessory={<TrendPill estimates={nextHour} />}>
      <CloudChart
        camera={camera}
        label={t('weather.nextHour.chartLabel')}
        estimates={nextHour}
        defaultIndex={0}
        height={110}
      />
    </Card>
  );
}
