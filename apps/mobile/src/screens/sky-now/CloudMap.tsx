import { CLOUD_GRID_SIZE, type CloudGrid } from '@nightdome/contracts';
import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { buildDotPath } from '../../components/sky/sky-paths.ts';
import { createChartProjection } from '../../components/sky/sky-projection.ts';
import { SkyDome } from '../../components/sky/SkyDome.tsx';
import { useTheme } from '../../theme/useTheme.ts';

const PROJECTION = createChartProjection({ width: 240, height: 240 });
const CELL_SIZE_PT = (2 * PROJECTION.horizonRadius) / CLOUD_GRID_SIZE;
const COVER_STEP_COUNT = 5;

function getCellOffsetPt(index: number): number {
  return (index + 0.5 - CLOUD_GRID_SIZE / 2) * CELL_SIZE_PT;
}

/** A halftone of `grid`: a dot grows with the cloud in its cell, and obstructed cells have none. */
export function CloudMap({ grid }: { grid: CloudGrid }): ReactNode {
  const { t } = useTranslation();
  const { sky } = useTheme().colors;
  const dots = grid.cells.flatMap((cloudPct, index) =>
    cloudPct === null
      ? []
      : {
          x: PROJECTION.zenith.x + getCellOffsetPt(index % CLOUD_GRID_SIZE),
          y: PROJECTION.zenith.y + getCellOffsetPt(Math.floor(index / CLOUD_GRID_SIZE)),
          coverFraction: Math.round((cloudPct / 100) * COVER_STEP_COUNT) / COVER_STEP_COUNT,
        },
  );
  return (
    <SkyDome
      projection={PROJECTION}
      scene={{ hasCompass: grid.isOriented }}
      label={t('skyNow.cloud.mapLabel')}
    >
      {groups(dots, (dot) => dot.coverFraction).map(([coverFraction, points]) => (
        <Path
          key={coverFraction}
          d={buildDotPath(points)}
          fill="none"
          stroke={coverFraction === 0 ? sky.horizon : sky.label}
          strokeWidth={CELL_SIZE_PT * (0.22 + 0.7 * coverFraction)}
          strokeLinecap="round"
        />
      ))}
    </SkyDome>
  );
}
