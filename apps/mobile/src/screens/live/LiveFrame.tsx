import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.tsx';
import { formatDateTime } from '../../format/time.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { LiveImage, type LiveImageProps } from './LiveImage.tsx';
import { getStaleCause } from './stale-cause.ts';

interface LiveFrameProps extends Omit<LiveImageProps, 'isStatusKnown'> {
  /** The failure of the last refresh, if any. */
  error: unknown;
  onRetry: () => void;
}

/** The zoomable image with its capture details, below a notice if it is stale. */
export function LiveFrame({ error, onRetry, ...imageProps }: LiveFrameProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { camera, image } = imageProps;
  const staleCause = getStaleCause(camera, isOffline || Boolean(error));
  return (
    <>
      {staleCause && (
        <Notice
          tone="warning"
          icon={staleCause === 'connection' ? 'cloud-off-outline' : 'clock-alert-outline'}
          title={t('live.staleSince', { time: formatDateTime(image.takenAt, camera) })}
          message={t(`live.staleCauses.${staleCause}`)}
          action={error && !isOffline ? { label: t('common.retry'), onPress: onRetry } : undefined}
        />
      )}
      <LiveImage {...imageProps} isStatusKnown={staleCause !== 'connection'} />
    </>
  );
}
