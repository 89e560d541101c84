import { MINUTE_MS, type Camera } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { CameraSwitcher } from '../../components/CameraSwitcher.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListScreen } from '../../components/ListScreen.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';
import { NightCard } from './NightCard.tsx';
import { useBuildPolling } from './useBuildPolling.ts';

const PAGE_SIZE = 20;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

function NightList({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const query = useApiPages(
    'listNights',
    { query: { cameraId: camera.id, limit: PAGE_SIZE } },
    { pollIntervalMs: POLL_INTERVAL_MS },
  );
  useBuildPolling(query, query.data?.items.some(({ isUpdating }) => isUpdating) ?? false);

  return (
    <ListScreen
      title={t('nights.title')}
      subtitle={<CameraSwitcher />}
      actions={
        <IconButton
          icon="image-multiple-outline"
          label={t('gallery.title')}
          onPress={() => navigation.navigate('Gallery')}
        />
      }
      isWide
      columnCount={isDesktop ? 2 : 1}
      query={query}
      getItemKey={({ id }) => id}
      renderItem={(night) => <NightCard night={night} rules={camera} />}
      empty={
        <EmptyState
          icon="weather-night"
          title={t('nights.emptyTitle')}
          message={t('nights.emptyMessage')}
        />
      }
    />
  );
}

export function NightsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraGuard title={t('nights.title')}>{(camera) => <NightList camera={camera} />}</CameraGuard>
  );
}
