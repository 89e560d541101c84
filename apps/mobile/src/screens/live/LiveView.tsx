import type { Camera } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { CAMERA_POLL_INTERVAL_MS, useCameras } from '../../hooks/useCameras.ts';
import { useWakeLock } from '../../hooks/useWakeLock.ts';
import { LiveOverlays, LiveOverlayToggles } from './lazy-slots.tsx';
import { LiveFrame } from './LiveFrame.tsx';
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
  const { data: image, error, refetch } = useLatestImage(camera.id);
  // Keeps `camera.status` current.
  useCameras({ pollIntervalMs: CAMERA_POLL_INTERVAL_MS });
  useWakeLock();

  if (!image && error) return <ErrorState error={error} onRetry={refetch} />;
  if (image === undefined) return <Skeleton height={360} />;
  if (image === null) return <NoImageState camera={camera} />;

  return (
    <>
      <LiveFrame
        camera={camera}
        image={image}
        error={error}
        onRetry={refetch}
        renderOverlays={(viewport) => <LiveOverlays camera={camera} image={image} {...viewport} />}
      />
      <LiveOverlayToggles camera={camera} image={image} />
    </>
  );
}
