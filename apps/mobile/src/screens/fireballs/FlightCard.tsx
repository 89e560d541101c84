import { type PublicFireball, SECOND_MS } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Text } from '../../components/Text.tsx';
import { DISTANCE_UNITS } from '../../format/distance-units.ts';
import { formatAzimuth, formatDegrees, formatDistance } from '../../format/quantities.ts';
import { formatDuration } from '../../format/time.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatWithSigma } from './format-fireball.ts';

export function FlightCard({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'fireballs.figures' });
  const units = useUnits();
  const { symbol, lengthKm } = DISTANCE_UNITS[units];
  const { uncertainty, radiant, durationS } = fireball;

  function formatFigure(
    name: 'startHeightKm' | 'endHeightKm' | 'speedKmS' | 'endSpeedKmS',
    unit: string,
  ): string {
    const value = fireball[name];
    if (value === null) return t('unmeasured');
    return `${formatWithSigma(value / lengthKm, (uncertainty?.[name] ?? 0) / lengthKm, 2)} ${unit}`;
  }

  return (
    <Card title={t('title')}>
      <Figures
        items={[
          { label: t('startHeight'), value: formatFigure('startHeightKm', symbol) },
          { label: t('endHeight'), value: formatFigure('endHeightKm', symbol) },
          { label: t('speed'), value: formatFigure('speedKmS', `${symbol}/s`) },
          { label: t('endSpeed'), value: formatFigure('endSpeedKmS', `${symbol}/s`) },
          { label: t('length'), value: formatDistance(fireball.lengthKm, units) },
          {
            label: t('duration'),
            value: durationS === null ? t('unmeasured') : formatDuration(durationS * SECOND_MS),
          },
          { label: t('heading'), value: formatAzimuth(fireball.headingDeg) },
          { label: t('slope'), value: formatDegrees(fireball.slopeDeg) },
          {
            label: t('radiant'),
            value: `${formatDegrees(radiant?.raDeg, 1)}, ${formatDegrees(radiant?.decDeg, 1)}`,
            caption: `± ${formatDegrees(Math.max(0.1, uncertainty?.radiantDeg ?? 0), 1)}`,
          },
        ]}
      />
      <Text variant="caption">
        {fireball.speedKmS === null ? `${t('noTiming')} ${t('sigmaNote')}` : t('sigmaNote')}
      </Text>
    </Card>
  );
}
