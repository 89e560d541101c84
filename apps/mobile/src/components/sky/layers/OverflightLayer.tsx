import { groups } from 'd3-array';
import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { buildCurvePath } from '../sky-paths.ts';
import { projectObjects } from '../sky-projection.ts';
import type { OverflightObject } from '../sky-scene.ts';
import type { LayerProps } from './layer-props.ts';

/** Relative to the object's position. The shapes tell the kinds apart in red light. */
const SYMBOL_PATHS: Record<OverflightObject['kind'], string> = {
  satellite: 'm0 -2.8l2.8 2.8l-2.8 2.8l-2.8 -2.8z',
  aircraft: 'm0 -4.5l4 7.5h-8z',
  balloon: 'm0 4a4 4 0 1 1 .01 0v5',
};

export const OverflightLayer = memo(function OverflightLayer({
  objects,
  projection,
  isAnnotation,
}: LayerProps<OverflightObject>) {
  const { sky } = useTheme().colors;
  return groups(objects, ({ kind, isEclipsed }) => `${kind} ${isEclipsed}`).map(
    ([key, members]) => {
      const [{ kind, isEclipsed }] = members;
      const opacity = isEclipsed ? 0.8 : 1;
      return (
        <Fragment key={key}>
          <Path
            d={buildCurvePath(
              members.map(({ trail }) => trail),
              projection,
            )}
            fill="none"
            stroke={sky[kind]}
            strokeOpacity={0.7 * opacity}
            strokeWidth={1.4}
            strokeDasharray="0.5 3.5"
            strokeLinecap="round"
          />
          <Path
            d={projectObjects(members, projection)
              .map(({ x, y }) => `M${x} ${y}${SYMBOL_PATHS[kind]}`)
              .join('')}
            fill={isAnnotation || isEclipsed ? 'none' : sky[kind]}
            stroke={sky[kind]}
            strokeOpacity={opacity}
            strokeLinejoin="round"
          />
        </Fragment>
      );
    },
  );
});
