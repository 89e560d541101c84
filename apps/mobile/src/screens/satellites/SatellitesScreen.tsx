import type { Camera } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { formatAge } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { GlobeSegment } from './globe/GlobeSegment.tsx';
import { OverheadSegment } from './OverheadSegment.tsx';
import { PassesSegment } from './PassesSegment.tsx';
import type { SegmentProps } from './segment-props.ts';
import { useSatelliteOverview } from './useSatelliteOverview.ts';

const SEGMENTS = ['overhead', 'passes', 'globe'] as const;

function SatelliteSegments(props: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('overhead');
  const { state, epochAt, objectCount } = props.overview.elements;
  const age = formatAge(epochAt ?? nowMs, nowMs);

  if (state === 'missing' || state === 'expired') {
    return (
      <EmptyState
        icon="satellite-variant"
        title={t(`satellites.elements.${state}Title`)}
        message={t(`satellites.elements.${state}Message`, { age })}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('satellites.segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`satellites.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {state === 'stale' && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('satellites.elements.staleTitle')}
          message={t('satellites.elements.staleMessage')}
        />
      )}
      {segment === 'overhead' && (
        <OverheadSegment {...props} onShowPasses={() => setSegment('passes')} />
      )}
      {segment === 'passes' && <PassesSegment {...props} />}
      {segment === 'globe' && <GlobeSegment key={props.camera.id} {...props} />}
      <Text variant="caption" isCentered>
        {t('satellites.elements.summary', {
          count: objectCount,
          formattedCount: formatNumber(objectCount),
          age,
        })}
      </Text>
    </>
  );
}

function CameraSatellites({ camera }: { camera: Camera }): ReactNode {
  const query = useSatelliteOverview(camera.id);
  return (
    <QueryView query={query}>
      {(overview) => <SatelliteSegments camera={camera} overview={overview} />}
    </QueryView>
  );
}

export function SatellitesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen title={t('satellites.title')}>
      {(camera) => <CameraSatellites camera={camera} />}
    </CameraScreen>
  );
}
