import { MINUTE_MS, type Reading, type Units } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SummaryCard } from '../../components/SummaryCard.tsx';
import {
  formatNumber,
  formatPercent,
  formatTemperature,
  MISSING_VALUE,
} from '../../format/quantities.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/index.ts';
import type { CameraCardProps } from '../live/slot-props.ts';
import { SKY_BRIGHTNESS_UNIT } from './metric-display.ts';

function summarizeReading(
  reading: Reading | null,
  units: Units,
): { value: string; caption: string } {
  const caption = t('readings.card.caption');
  if (!reading) return { value: t('readings.card.empty'), caption };
  const { tempC, humidityPct, skyBrightness } = reading;
  if (tempC !== null) {
    return {
      value: formatTemperature(tempC, units, 1),
      caption:
        humidityPct === null
          ? caption
          : t('readings.card.humidity', { humidity: formatPercent(humidityPct) }),
    };
  }
  return skyBrightness === null
    ? { value: t('readings.card.charts'), caption }
    : { value: formatNumber(skyBrightness, 2), caption: SKY_BRIGHTNESS_UNIT };
}

export function ReadingsCard({ camera }: CameraCardProps): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const { data, isError } = useApiQuery(
    'getLatestReading',
    { params: { id: camera.id } },
    { pollIntervalMs: MINUTE_MS },
  );
  return (
    <SummaryCard
      title={t('readings.title')}
      icon="chart-line"
      {...(data
        ? summarizeReading(data.reading, units)
        : { value: isError ? MISSING_VALUE : null })}
      onPress={() => navigation.navigate('Readings')}
    />
  );
}
