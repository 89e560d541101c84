import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Figure, Figures } from '../../components/Figures.tsx';
import { formatPercent, MISSING_VALUE } from '../../format/quantities.ts';
import { formatTime } from '../../format/time.ts';
import { formatMoonTimes, type WeatherSectionProps } from './weather-display.ts';

/** Dusk, dawn and the Moon, for a night with darkness. */
export function NightFigures({ camera, weather }: WeatherSectionProps): ReactNode {
  const { t } = useTranslation();
  const createTwilightFigure = (label: string, time: string | null): Figure =>
    time
      ? { label, value: formatTime(time, camera) }
      : { label, value: MISSING_VALUE, caption: t('weather.staysDark') };
  return (
    <Figures
      columnCount={3}
      items={[
        createTwilightFigure(t('weather.dusk'), weather.duskAt),
        createTwilightFigure(t('weather.dawn'), weather.dawnAt),
        {
          label: t(weather.moon.isWaxing ? 'weather.moon.waxing' : 'weather.moon.waning'),
          value: formatPercent(weather.moon.illuminatedPct),
          caption: formatMoonTimes(weather, camera),
        },
      ]}
    />
  );
}
