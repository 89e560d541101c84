import type { Weather } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { formatCompassPoint } from '../../format/quantities.ts';

export function BasisGroup({ basis }: Pick<Weather, 'basis'>): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'weather.basis' });
  const { usesMotion, cloudFromAzimuthDeg, historyDayCount, usesNeighbors } = basis;
  const motionCaption =
    cloudFromAzimuthDeg === null
      ? t('motionUsed')
      : t('motionFrom', { direction: formatCompassPoint(cloudFromAzimuthDeg) });
  return (
    <Group title={t('title')} footer={t('footer')}>
      <Row
        icon="weather-windy"
        tone={usesMotion ? 'accent' : 'neutral'}
        title={t('motion')}
        caption={usesMotion ? motionCaption : t('motionUnused')}
      />
      <Row
        icon="history"
        tone={historyDayCount > 0 ? 'accent' : 'neutral'}
        title={t('history')}
        caption={
          historyDayCount > 0 ? t('historyDays', { count: historyDayCount }) : t('historyUnused')
        }
      />
      <Row
        icon="access-point-network"
        tone={usesNeighbors ? 'accent' : 'neutral'}
        title={t('neighbors')}
        caption={t(usesNeighbors ? 'neighborsUsed' : 'neighborsUnused')}
      />
    </Group>
  );
}
