import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  clampValue,
  RADIANS_PER_DEGREE,
} from '@nightdome/astronomy';
import type { Site } from '@nightdome/contracts';
import { memo, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { DomeBackground } from '../../../components/sky/DomeBackground.tsx';
import { Glow } from '../../../components/sky/Glow.tsx';
import { buildRingPath } from '../../../components/sky/sky-paths.ts';
import type { ChartProjection } from '../../../components/sky/sky-projection.ts';
import { useTheme } from '../../../theme/useTheme.ts';
import { listMilkyWayPatches } from './milky-way.ts';

const MILKY_WAY_OPACITY = 0.1;
/** Low enough that labels keep their contrast by day. */
const DAYLIGHT_OPACITY = 0.2;
const TICK_COUNT = 72;
const TICK_LENGTH_PT = 3;

interface ChartBackgroundProps {
  projection: ChartProjection;
  site: Site;
  timeMs: number;
  sunAltitudeDeg: number;
}

/** The sky's glow, the Milky Way, the ground and the azimuth scale. */
export const ChartBackground = memo(function ChartBackground({
  projection,
  site,
  timeMs,
  sunAltitudeDeg,
}: ChartBackgroundProps) {
  const {
    name: paletteName,
    colors: { sky, media },
  } = useTheme();
  const { width, height, zenith, horizonRadius } = projection;
  const patches = useMemo(() => listMilkyWayPatches(site, timeMs), [site, timeMs]);
  const darkness = clampValue(sunAltitudeDeg / ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG, 0, 1);
  const spots = patches.map(({ direction, radiusDeg, brightness }) => ({
    ...projection.projectDirection(direction),
    radius: (radiusDeg * RADIANS_PER_DEGREE * horizonRadius) / (1 + direction[2]),
    opacity: MILKY_WAY_OPACITY * brightness * darkness,
  }));
  const center = { cx: zenith.x, cy: zenith.y };
  const groundPath = `M0 0H${width}V${height}H0Z${buildRingPath([zenith], horizonRadius)}`;
  const tickRadius = horizonRadius + TICK_LENGTH_PT / 2;
  return (
    <>
      <DomeBackground projection={projection} />
      {paletteName !== 'red' && (
        <Circle
          {...center}
          r={horizonRadius}
          fill={sky.constellation}
          fillOpacity={DAYLIGHT_OPACITY * (1 - darkness)}
        />
      )}
      {darkness > 0 && <Glow color={sky.label} spots={spots} />}
      <Path d={groundPath} fillRule="evenodd" fill={sky.background} />
      <Path d={groundPath} fillRule="evenodd" fill={media.scrim} />
      <Circle
        {...center}
        r={tickRadius}
        fill="none"
        stroke={sky.horizon}
        strokeWidth={TICK_LENGTH_PT}
        strokeDasharray={[1, (2 * Math.PI * tickRadius) / TICK_COUNT - 1]}
      />
    </>
  );
});
