import { FORECAST_SCORE_DAY_COUNT, type ForecastScore, type Weather } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { formatNumber } from '../../format/quantities.ts';

function ScoreRow({ title, score }: { title: string; score: ForecastScore | null }): ReactNode {
  const { t } = useTranslation();
  if (!score) return <Row title={title} caption={t('weather.scores.pending')} />;
  return (
    <Row
      title={title}
      caption={t('weather.scores.comparison', {
        count: score.forecastCount,
        error: formatNumber(score.noChangeErrorPct),
      })}
      value={t('weather.scores.points', { error: formatNumber(score.errorPct) })}
    />
  );
}

export function ScoreGroup({ scores }: Pick<Weather, 'scores'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Group
      title={t('weather.scores.title', { dayCount: FORECAST_SCORE_DAY_COUNT })}
      footer={t('weather.scores.footer')}
    >
      <ScoreRow title={t('weather.scores.nextHour')} score={scores.nextHour} />
      <ScoreRow title={t('weather.scores.tonight')} score={scores.tonight} />
    </Group>
  );
}
