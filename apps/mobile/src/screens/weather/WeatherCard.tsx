import type { Weather } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SummaryCard, type SummaryCardProps } from '../../components/SummaryCard.tsx';
import { formatPercent, MISSING_VALUE } from '../../format/quantities.ts';
import { t } from '../../i18n/index.ts';
import type { CameraCardProps } from '../live/slot-props.ts';
import { useWeather } from './useWeather.ts';
import { VERDICT_APPEARANCES } from './weather-display.ts';

function summarizeWeather({
  verdict,
  darkness,
  nextHour: [now],
}: Weather): Partial<SummaryCardProps> {
  const caption = now
    ? t('weather.card.cloudNow', { cloud: formatPercent(now.cloudPct) })
    : t('weather.card.waiting');
  if (!darkness)
    return { icon: 'weather-sunny', tone: 'warning', value: t('weather.card.polarDay'), caption };
  if (!verdict) return { value: t('weather.emptyTitle'), caption };
  return {
    ...VERDICT_APPEARANCES[verdict],
    value: t('weather.card.verdict', { verdict: t(`weather.verdicts.${verdict}`) }),
    caption,
  };
}

export function WeatherCard({ camera }: CameraCardProps): ReactNode {
  const navigation = useNavigation();
  const { data, isError } = useWeather(camera.id);
  return (
    <SummaryCard
      title={t('weather.title')}
      icon="weather-night-partly-cloudy"
      tone="neutral"
      value={isError ? MISSING_VALUE : null}
      {...(data && summarizeWeather(data))}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}
