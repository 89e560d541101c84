import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import { DomeBackground } from './DomeBackground.tsx';
import type { ChartProjection } from './sky-projection.ts';
import type { SkyScene } from './sky-scene.ts';
import { SkyLayers } from './SkyLayers.tsx';

interface SkyDomeProps {
  projection: ChartProjection;
  scene: SkyScene;
  /** Accessible name. */
  label: string;
  /** Drawn below the scene. */
  children?: ReactNode;
}

/** A round, static chart of the whole sky. */
export function SkyDome({ projection, scene, label, children }: SkyDomeProps): ReactNode {
  const { sky } = useTheme().colors;
  const { width, height, zenith } = projection;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        <Circle cx={zenith.x} cy={zenith.y} r={width / 2} fill={sky.background} />
        <DomeBackground projection={projection} />
        {children}
        <SkyLayers scene={scene} projection={projection} />
      </Svg>
    </View>
  );
}
