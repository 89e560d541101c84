import { type Camera, SECOND_MS } from '@nightdome/contracts';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { Row } from '../../../components/Row.tsx';
import { LayerChips } from '../../../components/sky/LayerChips.tsx';
import { listNamedObjects, type SkyObject } from '../../../components/sky/sky-scene.ts';
import { Stack } from '../../../components/Stack.tsx';
import { Text } from '../../../components/Text.tsx';
import { useIsDesktop } from '../../../hooks/useIsDesktop.ts';
import { useNowMs } from '../../../hooks/useNowMs.ts';
import { ObjectLists } from '../ObjectLists.tsx';
import { SelectionPanel } from '../SelectionPanel.tsx';
import { SKY_VIEW_LAYERS, useSkyScene, useSkyViewLayers } from '../useSkyScene.ts';
import { SkyChart } from './SkyChart.tsx';

const MAX_STAR_MAGNITUDE = 6;
/** Leaves the identified object visible below the chart. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.7;

interface ChartViewProps {
  camera: Camera;
  accessory: ReactNode;
  onScrollToChart: () => void;
  onOpenEvent: (meteor: SkyObject) => void;
}

export function ChartView({
  camera,
  accessory,
  onScrollToChart,
  onOpenEvent,
}: ChartViewProps): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const windowSize = useWindowDimensions();
  const nowMs = useNowMs(SECOND_MS);
  const [layers, setLayers] = useSkyViewLayers();
  const { scene, celestialTimeMs, areOverflightsUnavailable } = useSkyScene({
    camera,
    site: camera,
    nowMs,
    maxStarMagnitude: MAX_STAR_MAGNITUDE,
  });
  const [selectedId, setSelectedId] = useState<string>();

  const locateObject = useCallback(
    (object: SkyObject) => {
      setSelectedId(object.id);
      onScrollToChart();
    },
    [onScrollToChart],
  );
  const selected = listNamedObjects(scene).find(({ id }) => id === selectedId);
  const height = Math.min(windowSize.width, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <Stack gap="lg" direction={isDesktop ? 'row' : 'column'} align="stretch">
      <Stack gap="lg" isFlexible={isDesktop}>
        <Card style={styles.card}>
          <View style={{ height }}>
            <SkyChart
              camera={camera}
              scene={scene}
              timeMs={celestialTimeMs}
              selected={selected}
              onSelect={(object) => setSelectedId(object?.id)}
              accessory={accessory}
            />
          </View>
          <SelectionPanel
            camera={camera}
            selected={selected}
            onOpenEvent={onOpenEvent}
            hint={
              <Row
                icon="gesture-tap"
                tone="neutral"
                title={t('skyView.hintTitle')}
                caption={t('skyView.hintMessage')}
              />
            }
          />
        </Card>
        <LayerChips layers={SKY_VIEW_LAYERS} enabledLayers={layers} onChange={setLayers} />
        {areOverflightsUnavailable && (
          <Text variant="caption">{t('skyView.overflightsUnavailable')}</Text>
        )}
      </Stack>
      <Stack gap="lg" style={isDesktop && styles.sideColumn}>
        <ObjectLists
          camera={camera}
          scene={scene}
          onSelect={locateObject}
          onOpenEvent={onOpenEvent}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  sideColumn: { width: '34%', minWidth: 320 },
});
