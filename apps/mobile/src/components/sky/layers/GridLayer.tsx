import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme.ts';
import { GRID_LINES, HORIZON_LINE } from '../sky-grid.ts';
import { buildCurvePath } from '../sky-paths.ts';
import type { SkyProjection } from '../sky-projection.ts';

interface GridLayerProps {
  projection: SkyProjection;
  isHorizonOnly: boolean;
}

export const GridLayer = memo(function GridLayer({ projection, isHorizonOnly }: GridLayerProps) {
  const { sky } = useTheme().colors;
  return (
    <>
      {!isHorizonOnly && (
        <Path
          d={buildCurvePath(GRID_LINES, projection)}
          fill="none"
          stroke={sky.grid}
          strokeWidth={0.75}
        />
      )}
      <Path d={buildCurvePath([HORIZON_LINE], projection)} fill="none" stroke={sky.horizon} />
    </>
  );
});
