import type { Camera, SkyNow } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatPercent } from '../../format/quantities.ts';
import { formatAge, formatTime } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { CloudMap } from './CloudMap.tsx';
import { getCloudGrade } from './sky-grades.ts';

interface CloudCardProps {
  camera: Camera;
  skyNow: SkyNow;
  measuredAt: string;
}

export function CloudCard({ camera, skyNow, measuredAt }: CloudCardProps): ReactNode {
  const { t } = useTranslation();
  const age = formatAge(measuredAt, useNowMs());
  const { cloudPct, cloudGrid } = skyNow;
  return (
    <Card title={t('skyNow.cloud.title')} accessibilityLabel={t('skyNow.cloud.title')}>
      <Stack gap="xxs">
        <Stack direction="row" gap="sm" align="baseline" isWrapping>
          {cloudPct !== null && <Text variant="display">{formatPercent(cloudPct)}</Text>}
          <Text variant="label" color="textSecondary">
            {cloudPct === null
              ? t('skyNow.notMeasured')
              : t(`skyNow.cloud.grades.${getCloudGrade(cloudPct)}`)}
          </Text>
        </Stack>
        <Text variant="caption">
          {t('skyNow.measuredAt', { time: formatTime(measuredAt, camera), age })}
        </Text>
      </Stack>
      {cloudGrid && (
        <Stack gap="sm" align="center">
          <CloudMap grid={cloudGrid} />
          <Text variant="caption" isCentered>
            {t(
              cloudGrid.isOriented
                ? 'skyNow.cloud.orientedLegend'
                : 'skyNow.cloud.unorientedLegend',
            )}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
