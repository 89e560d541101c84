import type { Camera } from '@nightdome/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { FullScreenModal } from '../../components/FullScreenModal.tsx';
import type { SkyObject } from '../../components/sky/sky-scene.ts';
import { ArDenialNotice, ArToggle } from './ar/ArControls.tsx';
import { ArView } from './ar/ArView.tsx';
import { useArMode } from './ar/useArMode.ts';
import { ChartView } from './chart/ChartView.tsx';

function CameraSkyView({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const arMode = useArMode();
  const { closeAr } = arMode;
  const openEvent = useCallback(
    ({ id }: SkyObject) => {
      closeAr();
      navigation.navigate('EventDetail', { eventId: id });
    },
    [closeAr, navigation],
  );
  return (
    <>
      <ArDenialNotice {...arMode} />
      {!arMode.isOpen && (
        <ChartView camera={camera} accessory={<ArToggle {...arMode} />} onOpenEvent={openEvent} />
      )}
      <FullScreenModal isVisible={arMode.isOpen} label={t('skyView.ar.title')} onClose={closeAr}>
        <ArView
          camera={camera}
          onClose={closeAr}
          onCameraDenied={arMode.reportCameraDenied}
          onOpenEvent={openEvent}
        />
      </FullScreenModal>
    </>
  );
}

export function SkyViewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen title={t('skyView.title')} isWide>
      {(camera) => <CameraSkyView camera={camera} />}
    </CameraScreen>
  );
}
