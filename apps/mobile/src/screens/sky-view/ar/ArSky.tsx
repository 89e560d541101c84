import {
  convertEnuToHorizontal,
  createPinholeCamera,
  offsetHeading,
  type PreviewGeometry,
  subtractDegrees,
} from '@nightdome/astronomy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { findObjectAt, SEARCH_RADIUS_PT } from '../../../components/sky/find-object.ts';
import { createPreviewProjection, projectObjects } from '../../../components/sky/sky-projection.ts';
import { listNamedObjects, type SkyScene } from '../../../components/sky/sky-scene.ts';
import { SkyLayers } from '../../../components/sky/SkyLayers.tsx';
import { useElementSize } from '../../../hooks/useElementSize.ts';
import { useTheme } from '../../../theme/useTheme.ts';
import { ArHud, type ArHudProps } from './ArHud.tsx';
import { GestureSurface } from './GestureSurface.tsx';
import { useSmoothedOrientation } from './useSmoothedOrientation.ts';

/** Limits the azimuth change per point of drag near the zenith, where lines of azimuth converge. */
const MIN_ALTITUDE_COSINE = 0.4;
/** Keeps the chart legible over a bright picture. */
const PREVIEW_DIMMING = 0.35;

interface ArSkyProps extends Pick<
  ArHudProps,
  'camera' | 'hasPreview' | 'onClose' | 'onOpenEvent' | 'children'
> {
  scene: SkyScene;
  geometry: PreviewGeometry;
  declinationDeg: number;
}

/** The part of AR that renders on each change of orientation. */
export function ArSky({ scene, geometry, declinationDeg, ...hudProps }: ArSkyProps): ReactNode {
  const { t } = useTranslation();
  const { sky } = useTheme().colors;
  const [size, handleLayout] = useElementSize();
  const orientation = useSmoothedOrientation();
  const [correctionDeg, setCorrectionDeg] = useState(0);
  const [tappedId, setTappedId] = useState<string>();

  const view =
    orientation && size.width > 0
      ? createPinholeCamera(
          offsetHeading(orientation, declinationDeg + correctionDeg),
          geometry,
          size,
        )
      : undefined;
  const projection = view && createPreviewProjection(view, size);
  const center = { x: size.width / 2, y: size.height / 2 };
  // A tapped object takes precedence over the one in the reticle until it leaves the screen.
  const tapped = listNamedObjects(scene).filter(({ id }) => id === tappedId);
  const selected =
    projection &&
    (projectObjects(tapped, projection).at(0)?.object ?? findObjectAt(center, scene, projection));

  const correctHeading = (dragPt: number): void => {
    if (!view || !projection) return;
    const altitudeCosine = Math.max(
      Math.hypot(view.forward[0], view.forward[1]),
      MIN_ALTITUDE_COSINE,
    );
    const changeDeg = dragPt / projection.pointsPerDeg / altitudeCosine;
    setCorrectionDeg((previousDeg) => subtractDegrees(previousDeg, changeDeg));
  };
  const backgroundStyle = {
    backgroundColor: sky.background,
    opacity: hudProps.hasPreview ? PREVIEW_DIMMING : 1,
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, backgroundStyle]} />
      <View
        accessible
        role="img"
        aria-label={t('skyView.ar.skyLabel')}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {projection && (
          <Svg {...size}>
            <SkyLayers scene={scene} projection={projection} selected={selected} />
            <Circle
              cx={center.x}
              cy={center.y}
              r={SEARCH_RADIUS_PT}
              fill="none"
              stroke={sky.grid}
              strokeWidth={1.5}
            />
          </Svg>
        )}
      </View>
      <GestureSurface
        onDrag={correctHeading}
        onTap={(point) => setTappedId(projection && findObjectAt(point, scene, projection)?.id)}
      />
      <ArHud
        {...hudProps}
        direction={view && convertEnuToHorizontal(view.forward)}
        selected={selected}
        correctionDeg={correctionDeg}
        onResetCorrection={() => setCorrectionDeg(0)}
      />
    </>
  );
}
