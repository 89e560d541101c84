import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/SummaryCard.tsx';
import { MISSING_VALUE } from '../../format/quantities.ts';
import type { CameraCardProps } from '../live/slot-props.ts';
import { useHealth } from './useHealth.ts';

export function HealthCard({ camera }: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isError } = useHealth(camera.id);
  const cardProps = {
    title: t('health.title'),
    icon: 'heart-pulse',
    onPress: () => navigation.navigate('Health'),
  } as const;
  if (!data)
    return <SummaryCard {...cardProps} tone="neutral" value={isError ? MISSING_VALUE : null} />;
  const { issues } = data;
  return issues.length === 0 ? (
    <SummaryCard
      {...cardProps}
      tone="good"
      value={t('health.allGood')}
      caption={t('health.allGoodMessage')}
    />
  ) : (
    <SummaryCard
      {...cardProps}
      tone="warning"
      value={t('health.issueCount', { count: issues.length })}
      caption={t(`health.issues.${issues[0].code}`)}
    />
  );
}
