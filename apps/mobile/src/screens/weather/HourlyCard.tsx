import { type Camera, getWeatherVerdict, type WeatherSlot } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatPercent, formatTemperature } from '../../format/quantities.ts';
import { formatTime } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { CloudChart } from './CloudChart.tsx';
import { VERDICT_APPEARANCES, type WeatherSectionProps } from './weather-display.ts';

function SlotStrip({ camera, slots }: { camera: Camera; slots: WeatherSlot[] }): ReactNode {
  const units = useUnits();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
      {slots.map(({ time, cloudPct, tempC }) => {
        const { icon, tone } = VERDICT_APPEARANCES[getWeatherVerdict(cloudPct)];
        return (
          <Stack key={time} accessible gap="xs" align="center" style={styles.slot}>
            <Text variant="caption">{formatTime(time, camera)}</Text>
            <Icon name={icon} size={22} color={tone} />
            <Text variant="label">{formatPercent(cloudPct)}</Text>
            {tempC !== null && <Text variant="caption">{formatTemperature(tempC, units)}</Text>}
          </Stack>
        );
      })}
    </ScrollView>
  );
}

/** The chart covers the whole night; the strip starts with the hour in progress. */
export function HourlyCard({
  camera,
  weather: { slots, bestWindow },
}: WeatherSectionProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  if (slots.length === 0) return null;
  const currentIndex = Math.max(
    0,
    slots.filter(({ time }) => Date.parse(time) <= nowMs).length - 1,
  );
  return (
    <Card title={t('weather.hourly.title')}>
      <CloudChart
        camera={camera}
        label={t('weather.hourly.chartLabel')}
        estimates={slots}
        defaultIndex={currentIndex}
        highlight={bestWindow}
      />
      <Text variant="caption">
        {t(bestWindow ? 'weather.hourly.windowLegend' : 'weather.hourly.legend')}
      </Text>
      <SlotStrip camera={camera} slots={slots.slice(currentIndex)} />
    </Card>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 1 }, slot: { flexGrow: 1, minWidth: 58 } });
