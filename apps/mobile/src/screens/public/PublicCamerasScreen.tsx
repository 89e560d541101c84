import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Group } from '../../components/Group.tsx';
import { ListScreen } from '../../components/ListScreen.tsx';
import { Row } from '../../components/Row.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { CAMERA_POLL_INTERVAL_MS } from '../../hooks/useCameras.ts';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';
import { PublicCameraCard } from './PublicCameraCard.tsx';

export function PublicCamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cameras = useApiPages(
    'listPublicCameras',
    { query: {} },
    { pollIntervalMs: CAMERA_POLL_INTERVAL_MS },
  );
  return (
    <ListScreen
      title={t('publicPages.title')}
      isWide
      query={cameras}
      columnCount={useIsDesktop() ? 4 : 2}
      getItemKey={({ slug }) => slug}
      renderItem={(camera) => <PublicCameraCard camera={camera} />}
      header={
        <Group>
          <Row
            icon="fire"
            tone="warning"
            title={t('publicPages.fireballs')}
            caption={t('publicPages.fireballsCaption')}
            onPress={() => navigation.navigate('Fireballs')}
          />
        </Group>
      }
      empty={
        <EmptyState
          icon="earth"
          title={t('publicPages.emptyTitle')}
          message={t('publicPages.emptyMessage')}
        />
      }
    />
  );
}
