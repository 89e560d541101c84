import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { Stack } from '../../components/Stack.tsx';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';
import { refetchVisibleQueries } from '../../services/query-client.ts';
import { LiveView } from './LiveView.tsx';
import { SummaryGrid } from './SummaryGrid.tsx';

export function LiveScreen(): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  return (
    <CameraScreen title={t('live.title')} isWide onRefresh={refetchVisibleQueries}>
      {(camera) => (
        <Stack gap="lg" direction={isDesktop ? 'row' : 'column'} align="stretch">
          <Stack gap="lg" isFlexible={isDesktop}>
            <LiveView camera={camera} />
          </Stack>
          <View style={isDesktop && styles.sideColumn}>
            <SummaryGrid camera={camera} />
          </View>
        </Stack>
      )}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({ sideColumn: { width: '34%', minWidth: 300 } });
