import type { Camera } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { CameraSwitcher } from '../../components/CameraSwitcher.tsx';
import { FullScreenModal } from '../../components/FullScreenModal.tsx';
import { ScreenFrame } from '../../components/ScreenFrame.tsx';
import type { SkyObject } from '../../components/sky/sky-scene.ts';
import { ArDenialNotice, ArToggle } from './ar/ArControls.tsx';
import { ArView } from './ar/ArView.tsx';
import { useArMode } from './ar/useArMode.ts';
import { ChartView } from './chart/ChartView.tsx';

function CameraSkyView({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToChart = useCallback(() => scrollRef.current?.scrollTo({ y: 0 }), []);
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
    <ScreenFrame title={t('skyView.title')} subtitle={<CameraSwitcher />} isWide>
      {(contentStyle) => (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, { gap: spacing.lg }]}
        >
          <ArDenialNotice {...arMode} />
          {!arMode.isOpen && (
            <ChartView
              camera={camera}
              onScrollToChart={scrollToChart}
              accessory={<ArToggle {...arMode} />}
              onOpenEvent={openEvent}
            />
          )}
          <FullScreenModal
            isVisible={arMode.isOpen}
            label={t('skyView.ar.title')}
            onClose={closeAr}
          >
            <ArView
              camera={camera}
              onClose={closeAr}
              onCameraDenied={arMode.reportCameraDenied}
              onOpenEvent={openEvent}
            />
          </FullScreenModal>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

export function SkyViewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraGuard title={t('skyView.title')}>
      {(camera) => <CameraSkyView camera={camera} />}
    </CameraGuard>
  );
}
