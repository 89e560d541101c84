import { clampValue } from '@nightdome/astronomy';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { buildSegmentPath } from '../sky-paths.ts';
import type { ConstellationObject } from '../sky-scene.ts';
import type { LayerProps } from './layer-props.ts';

export const ConstellationLayer = memo(function ConstellationLayer({
  objects,
  projection,
  isAnnotation,
  selectedId,
}: LayerProps<ConstellationObject> & { selectedId?: string }) {
  const { sky } = useTheme().colors;
  const gapPt = clampValue(projection.pointsPerDeg, 2, 7);
  const path = buildSegmentPath(
    objects.flatMap(({ segments }) => segments),
    projection,
    gapPt,
  );
  const selected = objects.find(({ id }) => id === selectedId);
  return (
    <>
      {isAnnotation && (
        <Path d={path} fill="none" stroke={sky.labelHalo} strokeOpacity={0.35} strokeWidth={2} />
      )}
      <Path
        testID="constellation-lines"
        d={path}
        fill="none"
        stroke={sky.constellation}
        strokeOpacity={isAnnotation ? 0.9 : 0.34 + gapPt * 0.04}
        strokeWidth={0.9}
      />
      {selected && (
        <Path
          d={buildSegmentPath(selected.segments, projection, gapPt)}
          fill="none"
          stroke={sky.constellation}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
