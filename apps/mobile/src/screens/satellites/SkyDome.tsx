import { RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { HorizontalDirection, PixelPoint } from '@nightdome/contracts';
import { fontFamilies } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { formatCompassPoint } from '../../format/quantities.ts';
import { useTheme } from '../../theme/useTheme.ts';

const FONT_SIZE = 11;
/** A smaller dome has room for north only. */
const MIN_DETAILED_SIZE = 120;

/** Equidistant projection of the sky as seen from below: north up, east to the left. */
export function projectToDome(
  { azimuthDeg, altitudeDeg }: HorizontalDirection,
  size: number,
): PixelPoint {
  const radius = (size / 2) * (1 - altitudeDeg / 90);
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return {
    x: size / 2 - radius * Math.sin(azimuthRad),
    y: size / 2 - radius * Math.cos(azimuthRad),
  };
}

interface SkyDomeProps {
  size: number;
  /** Accessible name. */
  label: string;
  children: ReactNode;
}

export function SkyDome({ size, label, children }: SkyDomeProps): ReactNode {
  const { sky } = useTheme().colors;
  const radius = size / 2;
  const isDetailed = size >= MIN_DETAILED_SIZE;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size}>
        <Circle
          cx={radius}
          cy={radius}
          r={radius - 0.5}
          fill={sky.background}
          stroke={sky.horizon}
        />
        {(isDetailed ? [30, 60] : [45]).map((altitudeDeg) => (
          <Circle
            key={altitudeDeg}
            cx={radius}
            cy={radius}
            r={radius * (1 - altitudeDeg / 90)}
            fill="none"
            stroke={sky.grid}
            strokeOpacity={0.6}
          />
        ))}
        {(isDetailed ? [0, 90, 180, 270] : [0]).map((azimuthDeg) => {
          const { x, y } = projectToDome(
            { azimuthDeg, altitudeDeg: (90 * FONT_SIZE) / radius },
            size,
          );
          return (
            <SvgText
              key={azimuthDeg}
              x={x}
              y={y + FONT_SIZE / 3}
              textAnchor="middle"
              fontFamily={fontFamilies.semiBold}
              fontSize={FONT_SIZE}
              fill={sky.cardinal}
            >
              {formatCompassPoint(azimuthDeg)}
            </SvgText>
          );
        })}
        {children}
      </Svg>
    </View>
  );
}
