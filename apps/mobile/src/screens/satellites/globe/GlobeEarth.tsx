import { createSunEphemeris } from '@nightdome/astronomy';
import { memo, type ReactNode, useId, useMemo } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { createGraticuleLines, createLandRings, createNightRing } from './globe-geometry.ts';
import { buildAreaPath, buildLinePath, type GlobeView } from './globe-projection.ts';
import { useGlobeColors } from './useGlobeColors.ts';

/** Translucent layers that darken the ground from sunset to the end of twilight. */
const NIGHT_LAYER_SUN_ALTITUDES_DEG = [-1, -3, -5, -7, -10, -14, -18];
const ATMOSPHERE_SCALE = 1.12;

/** The glow around the limb and the shading that rounds the disc. Neither depends on the rotation. */
const Atmosphere = memo(function Atmosphere({ size, radius }: Omit<GlobeView, 'axes'>): ReactNode {
  const { atmosphere } = useGlobeColors();
  const gradientId = useId();
  const limbOffset = 1 / ATMOSPHERE_SCALE;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={limbOffset * 0.7} stopColor={atmosphere} stopOpacity={0} />
          <Stop offset={limbOffset * 0.94} stopColor={atmosphere} stopOpacity={0.14} />
          <Stop offset={limbOffset} stopColor={atmosphere} stopOpacity={0.45} />
          <Stop offset={limbOffset * 1.04} stopColor={atmosphere} stopOpacity={0.14} />
          <Stop offset={1} stopColor={atmosphere} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius * ATMOSPHERE_SCALE}
        fill={`url(#${gradientId})`}
      />
    </>
  );
});

interface GlobeEarthProps {
  view: GlobeView;
  /** The time for which the night side is drawn. */
  timeMs: number;
}

export const GlobeEarth = memo(function GlobeEarth({ view, timeMs }: GlobeEarthProps): ReactNode {
  const colors = useGlobeColors();
  const landRings = useMemo(() => createLandRings(), []);
  const graticuleLines = useMemo(() => createGraticuleLines(), []);
  const nightRings = useMemo(() => {
    const sunEcef = createSunEphemeris()(timeMs);
    return NIGHT_LAYER_SUN_ALTITUDES_DEG.map((altitudeDeg) =>
      createNightRing(sunEcef, altitudeDeg),
    );
  }, [timeMs]);

  return (
    <>
      <Circle cx={view.size / 2} cy={view.size / 2} r={view.radius} fill={colors.water} />
      <Path
        d={landRings.map((ring) => buildAreaPath(ring, view)).join('')}
        fill={colors.land}
        fillRule="evenodd"
      />
      <Path
        d={graticuleLines.map((line) => buildLinePath(line, view)).join('')}
        fill="none"
        stroke={colors.graticule}
        strokeWidth={0.6}
      />
      {nightRings.map((ring, index) => (
        <Path
          key={index}
          d={buildAreaPath(ring, view)}
          fill={colors.night}
          fillOpacity={0.17}
          fillRule="evenodd"
        />
      ))}
      <Atmosphere size={view.size} radius={view.radius} />
    </>
  );
});
