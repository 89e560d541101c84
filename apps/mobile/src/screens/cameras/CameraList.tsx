import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../../components/CardGrid.tsx';
import { Group } from '../../components/Group.tsx';
import { NoCameraState } from '../../components/NoCameraState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Row } from '../../components/Row.tsx';
import { CAMERA_POLL_INTERVAL_MS, useCameras } from '../../hooks/useCameras.ts';
import { CameraCard } from './CameraCard.tsx';

function AddCameraGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group title={t('cameras.addGroup')}>
      <Row
        icon="qrcode-scan"
        title={t('cameras.pair')}
        caption={t('cameras.pairCaption')}
        onPress={() => navigation.navigate('PairCamera')}
      />
      <Row
        icon="link-variant"
        title={t('cameras.addExisting')}
        caption={t('cameras.addExistingCaption')}
        onPress={() => navigation.navigate('AddCamera')}
      />
    </Group>
  );
}

export function CameraList(): ReactNode {
  const cameras = useCameras({ pollIntervalMs: CAMERA_POLL_INTERVAL_MS });
  return (
    <QueryView query={cameras}>
      {({ items }) =>
        items.length === 0 ? (
          <NoCameraState />
        ) : (
          <>
            <CardGrid gap="md">
              {items.map((camera) => (
                <CameraCard key={camera.id} camera={camera} />
              ))}
            </CardGrid>
            <AddCameraGroup />
          </>
        )
      }
    </QueryView>
  );
}
