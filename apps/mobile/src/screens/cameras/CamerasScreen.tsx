import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { refetchVisibleQueries } from '../../services/query-client.ts';
import { CameraList } from './CameraList.tsx';

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('cameras.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('appSettings.title')}
          onPress={() => navigation.navigate('AppSettings')}
        />
      }
      isWide
      onRefresh={refetchVisibleQueries}
    >
      <CameraList />
      <Group title={t('cameras.networkGroup')}>
        <Row
          icon="earth"
          tone="violet"
          title={t('cameras.publicCameras')}
          caption={t('cameras.publicCamerasCaption')}
          onPress={() => navigation.navigate('PublicCameras')}
        />
        <Row
          icon="fire"
          tone="warning"
          title={t('cameras.fireballs')}
          caption={t('cameras.fireballsCaption')}
          onPress={() => navigation.navigate('Fireballs')}
        />
      </Group>
    </Screen>
  );
}
