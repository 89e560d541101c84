import type { PublicCameraDetail } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNightDate } from '../../format/time.ts';
import { TimelapsePlayer } from '../nights/TimelapsePlayer.tsx';

export function LastNightCard({
  camera: { lastNight, latestImage },
}: {
  camera: PublicCameraDetail;
}): ReactNode {
  const { t } = useTranslation();
  if (!lastNight) {
    return (
      <Card title={t('publicPages.lastNight')}>
        <Text color="textSecondary">{t('publicPages.noNight')}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={t('publicPages.lastNight')}
      accessory={
        <Pill
          icon="star-shooting-outline"
          label={t('events.meteorCount', { count: lastNight.meteorCount })}
        />
      }
    >
      <TimelapsePlayer
        url={lastNight.timelapseUrl}
        posterUrl={lastNight.startrailsUrl}
        aspectRatio={latestImage && latestImage.width / latestImage.height}
      />
      <Text variant="caption">{formatNightDate(lastNight.date)}</Text>
    </Card>
  );
}
