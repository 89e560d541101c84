import { ONLINE_MAX_AGE_MS, type SkyNow } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SummaryCard, type SummaryCardProps } from '../../components/SummaryCard.tsx';
import { formatNumber, formatPercent, MISSING_VALUE } from '../../format/quantities.ts';
import { formatAge } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { t } from '../../i18n/index.ts';
import type { CameraCardProps } from '../live/slot-props.ts';
import { joinDetails } from '../satellites/format-satellite.ts';
import { getCloudGrade } from './sky-grades.ts';
import { useSkyNow } from './useSkyNow.ts';

function summarizeSky(
  { measuredAt, starCount, cloudPct }: SkyNow,
  nowMs: number,
): Pick<SummaryCardProps, 'value' | 'caption'> {
  if (measuredAt === null) return { value: MISSING_VALUE, caption: t('skyNow.emptyTitle') };
  const cloudGrade =
    cloudPct === null
      ? t('skyNow.notMeasured')
      : t(`skyNow.cloud.grades.${getCloudGrade(cloudPct)}`);
  return {
    value: starCount
      ? t('skyNow.starCount', { count: starCount, formattedCount: formatNumber(starCount) })
      : cloudGrade,
    caption: joinDetails(
      cloudPct !== null && t('skyNow.cloud.summary', { cover: formatPercent(cloudPct) }),
      nowMs - Date.parse(measuredAt) > ONLINE_MAX_AGE_MS && formatAge(measuredAt, nowMs),
    ),
  };
}

export function SkyNowCard({ camera }: CameraCardProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { data: skyNow, error } = useSkyNow(camera.id);
  return (
    <SummaryCard
      title={t('skyNow.title')}
      icon="star-four-points-outline"
      {...(skyNow ? summarizeSky(skyNow, nowMs) : { value: error ? MISSING_VALUE : null })}
      onPress={() => navigation.navigate('SkyNow')}
    />
  );
}
