import { MINUTE_MS } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SummaryCard, type SummaryCardProps } from '../../components/SummaryCard.tsx';
import { MISSING_VALUE } from '../../format/quantities.ts';
import { formatTime } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { t } from '../../i18n/index.ts';
import type { CameraCardProps } from '../live/slot-props.ts';
import { formatMagnitude, joinDetails } from './format-satellite.ts';
import { findFeaturedPass } from './pass-selection.ts';
import type { SegmentProps } from './segment-props.ts';
import { useSatelliteOverview } from './useSatelliteOverview.ts';

/** The card shows only passes, which change with the elements and at dawn. */
const POLL_INTERVAL_MS = 10 * MINUTE_MS;

function summarizePasses(
  { camera, overview }: SegmentProps,
  nowMs: number,
): Pick<SummaryCardProps, 'value' | 'caption'> {
  const { state } = overview.elements;
  if (state === 'missing' || state === 'expired') {
    return { value: MISSING_VALUE, caption: t(`satellites.elements.${state}Title`) };
  }
  const pass = findFeaturedPass(overview.passes, nowMs);
  if (!pass) {
    const isPolarDay = overview.twilightKind === 'alwaysAbove';
    return {
      value: t('satellites.card.noPass'),
      caption: t(isPolarDay ? 'satellites.passes.polarDayTitle' : 'satellites.card.noMorePasses'),
    };
  }
  return {
    value:
      Date.parse(pass.visibleStartAt) <= nowMs
        ? t('satellites.passes.visibleNow')
        : t('satellites.card.nextPass', { time: formatTime(pass.visibleStartAt, camera) }),
    caption: joinDetails(pass.satName, formatMagnitude(pass.mag)),
  };
}

export function SatellitesCard({ camera }: CameraCardProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { data: overview, error } = useSatelliteOverview(camera.id, POLL_INTERVAL_MS);
  const summary = overview
    ? summarizePasses({ camera, overview }, nowMs)
    : { value: error ? MISSING_VALUE : null };
  return (
    <SummaryCard
      title={t('satellites.title')}
      icon="satellite-variant"
      tone="violet"
      {...summary}
      onPress={() => navigation.navigate('Satellites')}
    />
  );
}
