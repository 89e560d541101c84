import { MINUTE_MS } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listBodies } from '../../components/sky/scene-objects.ts';
import { SummaryCard } from '../../components/SummaryCard.tsx';
import { formatPercent } from '../../format/quantities.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import type { CameraCardProps } from '../live/slot-props.ts';

export function SkyViewCard({ camera }: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const bodies = useMemo(() => listBodies(camera, nowMs), [camera, nowMs]);
  const planetCount = bodies.filter(({ kind }) => kind === 'planet').length;
  const moon = bodies.find(({ kind }) => kind === 'moon');
  return (
    <SummaryCard
      title={t('skyView.title')}
      icon="compass-outline"
      value={
        planetCount > 0
          ? t('skyView.card.planetCount', { count: planetCount })
          : t('skyView.card.noPlanets')
      }
      caption={
        moon
          ? t('skyView.card.moonUp', { fraction: formatPercent(100 * moon.illuminatedFraction) })
          : t('skyView.card.moonDown')
      }
      onPress={() => navigation.navigate('SkyView')}
    />
  );
}
