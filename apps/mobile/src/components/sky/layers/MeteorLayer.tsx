import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { projectSegment, type Segment } from '../sky-paths.ts';
import type { MeteorObject } from '../sky-scene.ts';
import type { LayerProps } from './layer-props.ts';

const HEAD_RADIUS_PT = 1.8;

/** A streak that widens from a point at `start` to a round head at `end`. */
function buildStreakPath([start, end]: Segment): string {
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const normalX = Math.sin(angleRad) * HEAD_RADIUS_PT;
  const normalY = -Math.cos(angleRad) * HEAD_RADIUS_PT;
  const head = `A${HEAD_RADIUS_PT} ${HEAD_RADIUS_PT} 0 0 1 ${end.x - normalX} ${end.y - normalY}`;
  return `M${start.x} ${start.y}L${end.x + normalX} ${end.y + normalY}${head}Z`;
}

export const MeteorLayer = memo(function MeteorLayer({
  objects,
  projection,
}: LayerProps<MeteorObject>) {
  const { sky } = useTheme().colors;
  const segments = objects
    .map(({ trail }) => projectSegment(trail, projection))
    .filter((segment) => segment !== null);
  return (
    <Path testID="meteor-streaks" d={segments.map(buildStreakPath).join('')} fill={sky.meteor} />
  );
});
