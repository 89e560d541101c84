import type { YearStatistics } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Pill } from '../../components/Pill.tsx';
import { formatNumber, formatTemperature } from '../../format/quantities.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { SKY_BRIGHTNESS_UNIT } from './metric-display.ts';

/** A smaller change between years is within the photometry's repeatability. */
const MIN_TREND_MAG = 0.05;

interface YearCardProps {
  statistics: YearStatistics;
  previous: YearStatistics | undefined;
}

function SkyTrendPill({ statistics, previous }: YearCardProps): ReactNode {
  const { t } = useTranslation();
  if (!statistics.medianSkyBrightness || !previous?.medianSkyBrightness) return null;
  const changeMag = statistics.medianSkyBrightness - previous.medianSkyBrightness;
  if (Math.abs(changeMag) < MIN_TREND_MAG) return null;
  const values = { difference: formatNumber(Math.abs(changeMag), 2), year: previous.year };
  return changeMag > 0 ? (
    <Pill tone="good" label={t('readings.statistics.darker', values)} />
  ) : (
    <Pill tone="warning" label={t('readings.statistics.brighter', values)} />
  );
}

export function YearCard({ statistics, previous }: YearCardProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'readings.statistics' });
  const units = useUnits();
  const title = String(statistics.year);
  return (
    <Card
      title={title}
      accessibilityLabel={title}
      accessory={<SkyTrendPill statistics={statistics} previous={previous} />}
    >
      <Figures
        columnCount={3}
        items={[
          {
            label: t('clearNights'),
            value: formatNumber(statistics.clearNightCount),
            caption: t('ofNights', { total: statistics.measuredNightCount }),
          },
          { label: t('clearHours'), value: formatNumber(statistics.clearHourCount) },
          { label: t('meteors'), value: formatNumber(statistics.meteorCount) },
          {
            label: t('darkestSky'),
            value: formatNumber(statistics.darkestSkyBrightness, 2),
            caption: SKY_BRIGHTNESS_UNIT,
          },
          {
            label: t('medianSky'),
            value: formatNumber(statistics.medianSkyBrightness, 2),
            caption: SKY_BRIGHTNESS_UNIT,
          },
          {
            label: t('starSize'),
            value: formatNumber(statistics.medianStarFwhmPx, 2),
            caption: t('medianPx'),
          },
          { label: t('coldest'), value: formatTemperature(statistics.minTempC, units) },
          { label: t('warmest'), value: formatTemperature(statistics.maxTempC, units) },
        ]}
      />
    </Card>
  );
}
