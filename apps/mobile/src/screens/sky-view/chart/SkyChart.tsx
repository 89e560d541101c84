import { ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG, getSunAltitudeDeg } from '@nightdome/astronomy';
import type { Camera, PixelPoint } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { IconButton } from '../../../components/IconButton.tsx';
import { findObjectAt, MAX_TAP_DISTANCE_PT } from '../../../components/sky/find-object.ts';
import type { LabelBox } from '../../../components/label-box.ts';
import { createChartProjection } from '../../../components/sky/sky-projection.ts';
import type { SkyObject, SkyScene } from '../../../components/sky/sky-scene.ts';
import { SkyLayers } from '../../../components/sky/SkyLayers.tsx';
import { Text } from '../../../components/Text.tsx';
import { useWheelZoom } from '../../../components/zoom/useWheelZoom.ts';
import {
  applyPan,
  applyZoom,
  IDENTITY_TRANSFORM,
} from '../../../components/zoom/zoom-transform.ts';
import { type ElementSize, useElementSize } from '../../../hooks/useElementSize.ts';
import { formatTime } from '../../../format/time.ts';
import { ChartBackground } from './ChartBackground.tsx';

const MAX_SCALE = 8;
const BUTTON_ZOOM_FACTOR = 2;

interface SkyChartProps {
  camera: Camera;
  scene: SkyScene;
  timeMs: number;
  selected: SkyObject | undefined;
  onSelect: (object: SkyObject | undefined) => void;
  /** A control for the top right corner. */
  accessory: ReactNode;
}

/** Boxes centred on the corners, which cover the controls there. */
function listCornerBoxes({ width, height }: ElementSize): LabelBox[] {
  return [0, width].flatMap((x) => [
    { x, y: 0, width: 148, height: 104 },
    { x, y: height, width: 104, height: 104 },
  ]);
}

function getLightPhase(sunAltitudeDeg: number): 'day' | 'twilight' | 'night' {
  if (sunAltitudeDeg > 0) return 'day';
  return sunAltitudeDeg > ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG ? 'twilight' : 'night';
}

/** Fills its parent. A zoom changes the projection, so symbols and text keep their size. */
export function SkyChart({
  camera,
  scene,
  timeMs,
  selected,
  onSelect,
  accessory,
}: SkyChartProps): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useElementSize();
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const projection = useMemo(() => createChartProjection(size, transform), [size, transform]);
  const sunAltitudeDeg = useMemo(() => getSunAltitudeDeg(camera, timeMs), [camera, timeMs]);
  const isZoomed = transform.scale > 1;

  const zoomChart = (factor: number, focus: PixelPoint): boolean => {
    setTransform((previous) =>
      applyZoom(previous, factor, focus, { ...size, maxScale: MAX_SCALE }),
    );
    return isZoomed || factor > 1;
  };
  const buttonFocus = selected
    ? projection.projectDirection(selected.direction)
    : { x: size.width / 2, y: size.height / 2 };
  const viewRef = useWheelZoom(zoomChart, () => undefined);
  const gesture = useSimultaneousGestures(
    usePinchGesture({
      runOnJS: true,
      onUpdate: ({ scaleChange, focalX, focalY }) =>
        zoomChart(scaleChange, { x: focalX, y: focalY }),
    }),
    usePanGesture({
      runOnJS: true,
      enabled: isZoomed,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) =>
        setTransform((previous) => applyPan(previous, changeX, changeY, size)),
    }),
    useTapGesture({
      runOnJS: true,
      maxDistance: MAX_TAP_DISTANCE_PT,
      onActivate: (point) => onSelect(findObjectAt(point, scene, projection)),
    }),
  );

  return (
    <View ref={viewRef} onLayout={handleLayout} style={styles.chart}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={t('skyView.chartLabel', { name: camera.name })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {size.width > 0 && (
            <Svg {...size}>
              <ChartBackground
                projection={projection}
                site={camera}
                timeMs={timeMs}
                sunAltitudeDeg={sunAltitudeDeg}
              />
              <SkyLayers
                scene={scene}
                projection={projection}
                selected={selected}
                obstacles={listCornerBoxes(size)}
              />
            </Svg>
          )}
          {/* Receives the pointer, which an SVG element would lose when it unmounts in a gesture. */}
          <View style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
      <View style={styles.topLeft}>
        <Text variant="cardTitle" color="onMedia">
          {formatTime(timeMs, camera)}
        </Text>
        <Text variant="caption" color="onMedia">
          {t(`skyView.light.${getLightPhase(sunAltitudeDeg)}`)}
        </Text>
      </View>
      <View style={styles.topRight}>{accessory}</View>
      <View style={styles.bottomLeft}>
        <IconButton
          isOnMedia
          icon="minus"
          label={t('skyView.zoomOut')}
          isDisabled={!isZoomed}
          onPress={() => zoomChart(1 / BUTTON_ZOOM_FACTOR, buttonFocus)}
        />
      </View>
      <View style={styles.bottomRight}>
        <IconButton
          isOnMedia
          icon="plus"
          label={t('skyView.zoomIn')}
          isDisabled={transform.scale >= MAX_SCALE}
          onPress={() => zoomChart(BUTTON_ZOOM_FACTOR, buttonFocus)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
  topLeft: { position: 'absolute', top: spacing.md, left: spacing.lg, pointerEvents: 'none' },
  topRight: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  bottomLeft: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  bottomRight: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
