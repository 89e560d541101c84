import { addVectors, DEGREES_PER_RADIAN, normalizeVector, scaleVector } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { memo, type ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { Glow } from '../Glow.tsx';
import { getSymbolRadius } from '../sky-detail.ts';
import { projectObjects, type SkyProjection } from '../sky-projection.ts';
import type { BodyObject } from '../sky-scene.ts';
import type { LayerProps } from './layer-props.ts';

interface SymbolProps extends PixelPoint {
  object: BodyObject;
  projection: SkyProjection;
}

/** The Moon in its phase, with the bright limb towards the Sun. */
function MoonDisc({ x, y, object, projection }: SymbolProps): ReactNode {
  const { sky } = useTheme().colors;
  const { direction, sunDirection, illuminatedFraction } = object;
  const radius = getSymbolRadius(object, projection);
  const sunward = projection.projectDirection(
    normalizeVector(addVectors(direction, scaleVector(sunDirection, 0.01))),
  );
  const angleDeg = sunward ? Math.atan2(sunward.y - y, sunward.x - x) * DEGREES_PER_RADIAN : 0;
  const terminatorRadius = radius * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={sky.background} stroke={sky.grid} strokeWidth={0.5} />
      <Path
        d={`M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${terminatorRadius} ${radius} 0 0 ${sweepFlag} 0 ${-radius}`}
        fill={sky.moon}
        transform={`translate(${x} ${y}) rotate(${angleDeg})`}
      />
    </>
  );
}

function BodyDisc(props: SymbolProps): ReactNode {
  const { x, y, object, projection } = props;
  const color = useTheme().colors.sky[object.kind];
  const radius = getSymbolRadius(object, projection);
  const opacity = 0.15 + 0.45 * object.illuminatedFraction;
  return (
    <>
      <Glow color={color} spots={[{ x, y, radius: radius * 3.4, opacity }]} />
      {object.kind === 'moon' ? (
        <MoonDisc {...props} />
      ) : (
        <Circle cx={x} cy={y} r={radius} fill={color} />
      )}
      {object.id === 'Saturn' && (
        <Ellipse
          rx={radius * 2}
          ry={radius * 0.6}
          fill="none"
          stroke={color}
          transform={`translate(${x} ${y}) rotate(-25)`}
        />
      )}
    </>
  );
}

function BodyRing({ x, y, object, projection }: SymbolProps): ReactNode {
  const { sky } = useTheme().colors;
  const ring = { cx: x, cy: y, r: getSymbolRadius(object, projection) + 1.5, fill: 'none' };
  return (
    <>
      <Circle {...ring} stroke={sky.labelHalo} strokeOpacity={0.5} strokeWidth={2.8} />
      <Circle {...ring} stroke={sky[object.kind]} strokeWidth={1.3} />
    </>
  );
}

export const BodyLayer = memo(function BodyLayer({
  objects,
  projection,
  isAnnotation,
}: LayerProps<BodyObject>) {
  const BodySymbol = isAnnotation ? BodyRing : BodyDisc;
  return projectObjects(objects, projection).map((symbol) => (
    <BodySymbol key={symbol.object.id} {...symbol} projection={projection} />
  ));
});
