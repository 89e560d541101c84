import type { OverflightSnapshot } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import { formatAge } from '../../format/time.ts';
import type { OverlayState } from './useOverlayState.ts';

interface LayerNoticeProps {
  snapshot: OverflightSnapshot;
  isEmpty: boolean;
}

function SatelliteNotice({ snapshot: { at, elements }, isEmpty }: LayerNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { state, epochAt } = elements;
  if (state === 'missing' || state === 'expired') {
    const age = formatAge(epochAt ?? at, Date.parse(at));
    return (
      <Notice
        icon="satellite-variant"
        title={t(`satellites.elements.${state}Title`)}
        message={t(`satellites.elements.${state}Message`, { age })}
      />
    );
  }
  return isEmpty && <Text variant="caption">{t('liveOverlays.noSatellites')}</Text>;
}

function BalloonNotice({ snapshot, isEmpty }: LayerNoticeProps): ReactNode {
  const { t } = useTranslation();
  const state = snapshot.receivers.balloon;
  if (!isEmpty) return null;
  if (state === 'online') return <Text variant="caption">{t('liveOverlays.noBalloons')}</Text>;
  return (
    <Notice
      icon="balloon"
      title={t(`liveOverlays.balloonReceiver.${state}Title`)}
      message={t(`liveOverlays.balloonReceiver.${state}Message`)}
    />
  );
}

/** Explains an enabled satellite or balloon layer that has nothing to draw. */
export function OverflightNotices({
  layers,
  overflightQuery,
  overflights,
}: OverlayState): ReactNode {
  const { data: snapshot, error, refetch } = overflightQuery;
  if (!layers.includes('satellites') && !layers.includes('balloons')) return null;
  if (!snapshot) return <ErrorNotice error={error} onRetry={refetch} />;
  const kinds = new Set(overflights.map(({ kind }) => kind));
  return (
    <>
      {layers.includes('satellites') && (
        <SatelliteNotice snapshot={snapshot} isEmpty={!kinds.has('satellite')} />
      )}
      {layers.includes('balloons') && (
        <BalloonNotice snapshot={snapshot} isEmpty={!kinds.has('balloon')} />
      )}
    </>
  );
}
