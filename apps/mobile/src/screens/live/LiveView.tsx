import type { Camera } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { formatDateTime } from '../../format/time.ts';
import { CAMERA_POLL_INTERVAL_MS, useCameras } from '../../hooks/useCameras.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { useWakeLock } from '../../hooks/useWakeLock.ts';
import { LiveOverlayToggles } from './lazy-slots.tsx';
import { LiveImage } from './LiveImage.tsx';
import { getStaleCause } from './stale-cause.ts';
import { useLatestImage } from './useLatestImage.ts';

function NoImageState({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (camera.kind !== 'own' || camera.status !== 'pairing') {
    return (
      <EmptyState
        icon="timer-sand"
        title={t('live.waitingTitle')}
        message={t('live.waitingMessage')}
      />
    );
  }
  return (
    <EmptyState icon="wifi-cog" title={t('live.pairingTitle')} message={t('live.pairingMessage')}>
      <Button
        label={t('live.resumePairing')}
        onPress={() => navigation.navigate('PairCamera', { cameraId: camera.id })}
      />
    </EmptyState>
  );
}

export function LiveView({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { data: image, error, refetch } = useLatestImage(camera.id);
  const isOffline = useIsOffline();
  // Keeps `camera.status` current.
  useCameras({ pollIntervalMs: CAMERA_POLL_INTERVAL_MS });
  useWakeLock();

  if (!image && error) return <ErrorState error={error} onRetry={refetch} />;
  if (image === undefined) return <Skeleton height={360} />;
  if (image === null) return <NoImageState camera={camera} />;

  const staleCause = getStaleCause(camera, isOffline || error !== null);
  return (
    <>
      {staleCause && (
        <Notice
          tone="warning"
          icon={staleCause === 'connection' ? 'cloud-off-outline' : 'clock-alert-outline'}
          title={t('live.staleSince', { time: formatDateTime(image.takenAt, camera) })}
          message={t(`live.staleCauses.${staleCause}`)}
          action={error && !isOffline ? { label: t('common.retry'), onPress: refetch } : undefined}
        />
      )}
      <LiveImage camera={camera} image={image} isStatusKnown={staleCause !== 'connection'} />
      <LiveOverlayToggles camera={camera} image={image} />
    </>
  );
}
