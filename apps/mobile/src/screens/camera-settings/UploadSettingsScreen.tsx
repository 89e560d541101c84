import type { Camera } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { OfflineNotice } from '../../components/OfflineNotice.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { generateUploadCredentials } from '../add-camera/upload-credentials.ts';
import { UploadValues } from '../add-camera/UploadValues.tsx';
import { useCameraUpdate } from './useCameraUpdate.ts';

function UploadSettings({ camera: { id, apiUser } }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'cameraSettings.upload' });
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, error, isPending, isSuccess, variables } = useCameraUpdate();
  if (apiUser === null) {
    return (
      <EmptyState
        icon="key-outline"
        tone="neutral"
        title={t('unusedTitle')}
        message={t('unusedMessage')}
      />
    );
  }

  function replaceKey(): void {
    mutate({ params: { id }, body: { apiKey: generateUploadCredentials().apiKey } });
  }

  return (
    <>
      <OfflineNotice message={t('offline')} />
      <UploadValues
        cameraId={id}
        apiUser={apiUser}
        apiKey={isSuccess ? (variables.body.apiKey ?? null) : null}
      >
        <Row
          icon="key-outline"
          title={t('replace')}
          caption={t('replaceCaption')}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </UploadValues>
      <Dialog
        isVisible={isConfirming && !isSuccess}
        icon="key-outline"
        tone="warning"
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        onClose={() => setIsConfirming(false)}
        confirm={{ label: t('confirm'), isLoading: isPending, onPress: replaceKey }}
      >
        <ErrorNotice error={error} />
      </Dialog>
    </>
  );
}

export function UploadSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('cameraSettings.upload.title');
  return (
    <CameraGuard title={title}>
      {(camera) => (
        <Screen title={title} subtitle={camera.name}>
          <UploadSettings camera={camera} />
        </Screen>
      )}
    </CameraGuard>
  );
}
