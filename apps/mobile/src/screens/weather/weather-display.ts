import type { Camera, LocalTimeRules, Weather, WeatherVerdict } from '@nightdome/contracts';
import type { Tone } from '@nightdome/design-tokens';
import type { IconName } from '../../components/Icon.tsx';
import { formatTime } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

export interface WeatherSectionProps {
  camera: Camera;
  weather: Weather;
}

export const VERDICT_APPEARANCES: Record<WeatherVerdict, { icon: IconName; tone: Tone }> = {
  good: { icon: 'weather-night', tone: 'good' },
  partial: { icon: 'weather-night-partly-cloudy', tone: 'warning' },
  poor: { icon: 'weather-cloudy', tone: 'neutral' },
};

export function formatMoonTimes({ moon, darkness }: Weather, rules: LocalTimeRules): string {
  if (moon.visiblePeriods.length === 0) return t('weather.moon.alwaysDown');
  const crossings = moon.visiblePeriods.flatMap(({ startAt, endAt }) => [
    startAt !== darkness?.startAt && t('weather.moon.rises', { time: formatTime(startAt, rules) }),
    endAt !== darkness?.endAt && t('weather.moon.sets', { time: formatTime(endAt, rules) }),
  ]);
  return crossings.filter(Boolean).join('\n') || t('weather.moon.alwaysUp');
}
