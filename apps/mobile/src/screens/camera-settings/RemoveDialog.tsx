import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Text } from '../../components/Text.tsx';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import type { CameraDialogProps } from './DetailsDialog.tsx';

export function RemoveDialog({ camera, onClose }: CameraDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useApiMutation('deleteCamera', { invalidates: ['listCameras'] });

  // The refreshed camera list unmounts this dialog, which would cancel a callback of `mutate`.
  function removeCamera(): void {
    removal.mutateAsync({ params: { id: camera.id } }).then(
      () => navigation.navigate('Tabs', { screen: 'Cameras' }, { pop: true }),
      () => undefined,
    );
  }

  return (
    <Dialog
      isVisible
      icon="delete-outline"
      tone="danger"
      title={t('cameraSettings.remove.title', { name: camera.name })}
      message={t('cameraSettings.remove.message')}
      onClose={onClose}
      confirm={{
        label: t('cameraSettings.remove.confirm'),
        variant: 'danger',
        isLoading: removal.isPending,
        onPress: removeCamera,
      }}
    >
      {camera.kind === 'own' && (
        <Text color="textSecondary">{t('cameraSettings.remove.ownMessage')}</Text>
      )}
      <ErrorNotice error={removal.error} />
    </Dialog>
  );
}
