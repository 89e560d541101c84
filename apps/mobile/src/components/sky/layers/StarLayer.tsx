import { clampValue } from '@nightdome/astronomy';
import { groups } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { Glow } from '../Glow.tsx';
import {
  getLimitingMagnitude,
  getNamingMagnitude,
  getStarDiameter,
  STAR_RING_RADIUS_PT,
} from '../sky-detail.ts';
import { buildDotPath, buildRingPath } from '../sky-paths.ts';
import { projectObjects } from '../sky-projection.ts';
import type { StarObject } from '../sky-scene.ts';
import type { LayerProps } from './layer-props.ts';

/** Stars within one step share a path element. */
const MAGNITUDE_STEP = 0.5;
/** B−V index from which a star looks yellow or orange rather than blue-white. */
const WARM_COLOR_INDEX = 0.7;

function StarRings({ objects, projection }: LayerProps<StarObject>): ReactNode {
  const { sky } = useTheme().colors;
  const namingMagnitude = getNamingMagnitude(projection);
  const stars = objects.filter(({ name, magnitude }) => name && magnitude <= namingMagnitude);
  const path = buildRingPath(projectObjects(stars, projection), STAR_RING_RADIUS_PT);
  return <Path d={path} fill="none" stroke={sky.label} strokeWidth={0.9} />;
}

function StarDots({ objects, projection }: LayerProps<StarObject>): ReactNode {
  const { sky } = useTheme().colors;
  const limitingMagnitude = getLimitingMagnitude(projection);
  const namingMagnitude = getNamingMagnitude(projection);
  const stars = projectObjects(
    objects.filter(({ magnitude }) => magnitude <= limitingMagnitude),
    projection,
  );
  const halos = stars
    .filter(({ object }) => object.magnitude <= namingMagnitude)
    .map(({ x, y, object }) => ({
      x,
      y,
      radius: 2.4 * getStarDiameter(object.magnitude, projection),
      opacity: 0.7,
      isWarm: object.colorIndex >= WARM_COLOR_INDEX,
    }));
  const classes = groups(
    stars,
    ({ object }) => Math.round(object.magnitude / MAGNITUDE_STEP) * MAGNITUDE_STEP,
  );
  return (
    <>
      <Glow color={sky.constellation} spots={halos.filter(({ isWarm }) => !isWarm)} />
      <Glow color={sky.cardinal} spots={halos.filter(({ isWarm }) => isWarm)} />
      {classes.map(([magnitude, points]) => (
        <Path
          key={magnitude}
          d={buildDotPath(points)}
          fill="none"
          stroke={sky.star}
          strokeOpacity={clampValue(0.5 + (limitingMagnitude - magnitude) / 5, 0, 1)}
          strokeWidth={getStarDiameter(magnitude, projection)}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}

export const StarLayer = memo(function StarLayer(props: LayerProps<StarObject>) {
  return props.isAnnotation ? <StarRings {...props} /> : <StarDots {...props} />;
});
