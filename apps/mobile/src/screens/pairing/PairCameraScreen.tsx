import type { PairingLabel } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useCameras } from '../../hooks/useCameras.ts';
import type { RootScreenProps } from '../../navigation/types.ts';
import { LabelStep } from './LabelStep.tsx';
import { SetupStep } from './SetupStep.tsx';
import { useSetupForm } from './useSetupForm.ts';

/** Pairs a new camera. A known label resumes that camera's pairing or changes its Wi-Fi. */
export function PairCameraScreen({ route }: RootScreenProps<'PairCamera'>): ReactNode {
  const { t } = useTranslation();
  const cameras = useCameras();
  const [label, setLabel] = useState<PairingLabel | null>(null);
  const items = cameras.data?.items ?? [];
  const requestedCamera = items.find(
    ({ id, kind }) => kind === 'own' && id === route.params?.cameraId,
  );
  const camera = requestedCamera ?? items.find(({ deviceId }) => deviceId === label?.deviceId);
  const form = useSetupForm(camera);
  const title = t(camera && camera.status !== 'pairing' ? 'pairing.changeWifi' : 'pairing.title');

  return label ? (
    <SetupStep
      title={title}
      label={label}
      form={form}
      isNewCamera={!camera}
      onChangeLabel={() => setLabel(null)}
    />
  ) : (
    <Screen title={title} subtitle={t('pairing.stepCount', { step: 1 })}>
      {cameras.data ? (
        <>
          <OfflineNotice message={t('pairing.offline')} />
          <LabelStep expectedDeviceId={requestedCamera?.deviceId ?? null} onLabel={setLabel} />
        </>
      ) : (
        <QueryView query={cameras}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
