import type { Camera } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { Row } from '../../components/Row.tsx';
import { formatCoordinates } from '../../format/quantities.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { AddressDialog, getAddressField } from './AddressDialog.tsx';
import { DetailsDialog } from './DetailsDialog.tsx';
import { RemoveDialog } from './RemoveDialog.tsx';

export function CameraGroup({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'details' | 'address' | 'remove' | null>(null);
  const dialogProps = { camera, onClose: () => setOpenDialog(null) };
  const addressField = getAddressField(camera);
  const address = camera[addressField];

  return (
    <>
      <Group title={t('cameraSettings.camera.title')}>
        <Row
          icon="map-marker-outline"
          title={t('cameraSettings.camera.details')}
          caption={`${camera.name} · ${formatCoordinates(camera, 3)}`}
          isDisabled={isOffline}
          onPress={() => setOpenDialog('details')}
        />
        {address !== null && (
          <Row
            icon="link-variant"
            title={t(`cameraSettings.camera.${addressField}`)}
            caption={address}
            isDisabled={isOffline}
            onPress={() => setOpenDialog('address')}
          />
        )}
        {camera.kind === 'typeA' && (
          <Row
            icon="key-outline"
            title={t('cameraSettings.upload.title')}
            caption={t('cameraSettings.upload.caption')}
            onPress={() => navigation.navigate('UploadSettings')}
          />
        )}
        {camera.kind === 'own' && (
          <Row
            icon="wifi"
            title={t(camera.status === 'pairing' ? 'pairing.finishPairing' : 'pairing.changeWifi')}
            caption={t('cameraSettings.camera.wifiCaption')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('PairCamera', { cameraId: camera.id })}
          />
        )}
        <Row
          icon="delete-outline"
          title={t('cameraSettings.remove.action')}
          isDanger
          isDisabled={isOffline}
          onPress={() => setOpenDialog('remove')}
        />
      </Group>
      {openDialog === 'details' && <DetailsDialog {...dialogProps} />}
      {openDialog === 'address' && <AddressDialog {...dialogProps} />}
      {openDialog === 'remove' && <RemoveDialog {...dialogProps} />}
    </>
  );
}
