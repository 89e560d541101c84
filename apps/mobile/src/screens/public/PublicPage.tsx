import type { PublicCameraDetail } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { LiveFrame } from '../live/LiveFrame.tsx';
import { LastNightCard } from './LastNightCard.tsx';
import { PublicEventsCard } from './PublicEventsCard.tsx';

interface PublicPageProps {
  camera: PublicCameraDetail;
  /** The failure of the last refresh. */
  error: Error | null;
  onRetry: () => unknown;
}

export function PublicPage({ camera, error, onRetry }: PublicPageProps): ReactNode {
  const { t } = useTranslation();
  const { latestImage, inNetwork, skyBrightness } = camera;
  return (
    <>
      {latestImage ? (
        <LiveFrame camera={camera} image={latestImage} error={error} onRetry={onRetry} />
      ) : (
        <EmptyState icon="timer-sand" title={t('publicPages.noImage')} />
      )}
      {inNetwork && (
        <Group>
          <Row
            icon="access-point-network"
            tone="violet"
            title={t('publicPages.inNetwork')}
            caption={
              skyBrightness === null
                ? undefined
                : t('publicPages.skyBrightness', { value: formatNumber(skyBrightness, 1) })
            }
          />
        </Group>
      )}
      <LastNightCard camera={camera} />
      <PublicEventsCard camera={camera} />
    </>
  );
}
