import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/SummaryCard.tsx';
import type { CameraCardProps } from '../live/slot-props.ts';

export function SkyViewCard(_props: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard
      title={t('skyView.title')}
      icon="compass-outline"
      value="–"
      onPress={() => navigation.navigate('SkyView')}
    />
  );
}
