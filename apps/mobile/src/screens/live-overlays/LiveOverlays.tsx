import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createCelestialScene } from '../../components/sky/scene-objects.ts';
import { createImageProjection } from '../../components/sky/sky-projection.ts';
import type { SkyScene } from '../../components/sky/sky-scene.ts';
import { SkyLayers } from '../../components/sky/SkyLayers.tsx';
import type { LiveOverlaysProps } from '../live/slot-props.ts';
import { useOverlayState } from './useOverlayState.ts';

/** No fainter star has a name in the catalog. */
const MAX_STAR_MAGNITUDE = 3.5;
/** Phones rasterize an `Svg` at its layout size. Enlarging it keeps a zoom sharp but costs memory. */
const MAX_OVERSAMPLING = 2.5;

export function LiveOverlays({
  camera,
  image,
  width,
  height,
  scale,
}: LiveOverlaysProps): ReactNode {
  const { t } = useTranslation();
  const { layers, lens, timeMs, overflights } = useOverlayState({ camera, image });
  // Computed with all layers off too, so that a toggle only has to draw.
  const celestial = useMemo(
    () => createCelestialScene(camera, timeMs, MAX_STAR_MAGNITUDE),
    [camera, timeMs],
  );
  const projection = useMemo(
    () => lens && createImageProjection(lens, width * scale),
    [lens, width, scale],
  );
  if (!projection || layers.length === 0) return null;

  const scene: SkyScene = {
    ...(layers.includes('constellations') && { constellations: celestial.constellations }),
    ...(layers.includes('stars') && { stars: celestial.stars }),
    ...(layers.includes('planets') && { bodies: celestial.bodies }),
    ...(layers.includes('grid') && { hasGrid: true, hasCompass: true }),
    overflights,
  };
  const oversampling = Math.min(scale, MAX_OVERSAMPLING);
  const size = { width: width * oversampling, height: height * oversampling };
  return (
    <View
      accessible
      role="img"
      aria-label={t('liveOverlays.title')}
      style={[styles.canvas, size, { transform: [{ scale: 1 / oversampling }] }]}
    >
      <Svg {...size} viewBox={`0 0 ${projection.width} ${projection.height}`}>
        <SkyLayers scene={scene} projection={projection} isAnnotation />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
