import type { Camera, NightDetail } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { formatNightDate, formatTime } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useCameras } from '../../hooks/useCameras.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import type { RootScreenProps } from '../../navigation/types.ts';
import { ShareButton } from '../gallery/ShareButton.tsx';
import { describeMissingProducts } from './night-status.ts';
import { NightEvents } from './NightEvents.tsx';
import { NightPlayback } from './NightPlayback.tsx';
import { NightProducts } from './NightProducts.tsx';
import { NightReportCard } from './NightReportCard.tsx';
import { getFrameTimeMs } from './time-axis.ts';
import { useBuildPolling } from './useBuildPolling.ts';

const SKELETON_HEIGHT = 280;

interface NightContentProps {
  night: NightDetail;
  camera: Camera;
  onUpdate: () => unknown;
}

function NightContent({ night, camera, onUpdate }: NightContentProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { timeline, report, timelapseFailure, isUpdating } = night;
  return (
    <>
      {timelapseFailure && (
        <Notice
          tone="warning"
          icon="movie-off-outline"
          title={t('nights.timelapseFailure.title')}
          message={t(`nights.timelapseFailure.${timelapseFailure}`)}
        />
      )}
      {timeline ? (
        <NightPlayback night={night} timeline={timeline} rules={camera} />
      ) : (
        <EmptyState
          {...describeMissingProducts(night, camera, nowMs)}
          message={t('nights.withoutProductsMessage')}
        />
      )}
      {timeline && night.isInProgress && (
        <Notice
          tone="accent"
          icon="progress-clock"
          title={t('nights.inProgressNotice.title')}
          message={t(`nights.inProgressNotice.${isUpdating ? 'updating' : 'message'}`, {
            time: formatTime(getFrameTimeMs(timeline, Infinity), camera),
          })}
          action={
            isUpdating
              ? undefined
              : { label: t('nights.inProgressNotice.update'), onPress: onUpdate }
          }
        />
      )}
      {timeline && <NightProducts night={night} />}
      {report && <NightReportCard night={night} report={report} rules={camera} />}
      <NightEvents nightId={night.id} camera={camera} />
    </>
  );
}

export function NightDetailScreen({ route }: RootScreenProps<'NightDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getNight', { params: { id: route.params.nightId } });
  const camerasQuery = useCameras();
  const night = query.data;
  const camera = camerasQuery.data?.items.find(({ id }) => id === night?.cameraId);
  useBuildPolling(query, night?.isUpdating ?? false);
  const skeleton = <Skeleton height={SKELETON_HEIGHT} rowCount={2} />;

  return (
    <Screen
      title={night ? formatNightDate(night.date) : t('nights.detailTitle')}
      subtitle={camera?.name}
      actions={
        night?.timelapseUrl ? (
          <ShareButton
            url={night.timelapseUrl}
            fileStem={`timelapse-${night.date}`}
            label={t('nights.shareTimelapse')}
          />
        ) : null
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(data) =>
          camera ? (
            <NightContent night={data} camera={camera} onUpdate={query.refetch} />
          ) : (
            <QueryView query={camerasQuery} skeleton={skeleton}>
              {() => skeleton}
            </QueryView>
          )
        }
      </QueryView>
    </Screen>
  );
}
