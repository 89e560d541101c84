import { convertHorizontalToEnu, DEGREES_PER_RADIAN } from '@nightdome/astronomy';
import type { VisiblePass } from '@nightdome/contracts';
import { curveCatmullRom, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { createChartProjection } from '../../components/sky/sky-projection.ts';
import { SkyDome } from '../../components/sky/SkyDome.tsx';
import { formatCompassPoint } from '../../format/quantities.ts';
import { useTheme } from '../../theme/useTheme.ts';

const PROJECTION = createChartProjection({ width: 84, height: 84 });
const ARROWHEAD_PATH = 'M2 0L-5 -4L-5 4Z';

export function PassSkyPath({ skyPath }: Pick<VisiblePass, 'skyPath'>): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors.sky.satellite;
  const points = skyPath.map((point) => ({
    ...point,
    ...PROJECTION.projectDirection(convertHorizontalToEnu(point)),
  }));
  const buildPath = line<(typeof points)[number]>(
    ({ x }) => x,
    ({ y }) => y,
  ).curve(curveCatmullRom);
  const wholePath = buildPath(points) ?? '';
  const sunlitPath = buildPath.defined(({ isEclipsed }) => !isEclipsed)(points) ?? '';
  const [previous, last] = points.slice(-2);
  const headingDeg = Math.atan2(last.y - previous.y, last.x - previous.x) * DEGREES_PER_RADIAN;
  const label = t('satellites.passes.pathLabel', {
    from: formatCompassPoint(points[0].azimuthDeg),
    to: formatCompassPoint(last.azimuthDeg),
  });
  return (
    <SkyDome projection={PROJECTION} scene={{ hasCompass: true }} label={label}>
      <Path
        d={wholePath}
        fill="none"
        stroke={color}
        strokeOpacity={0.7}
        strokeDasharray="1 3"
        strokeLinecap="round"
      />
      <Path d={sunlitPath} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
      <Path
        d={ARROWHEAD_PATH}
        fill={color}
        transform={`translate(${last.x} ${last.y}) rotate(${headingDeg})`}
      />
    </SkyDome>
  );
}
