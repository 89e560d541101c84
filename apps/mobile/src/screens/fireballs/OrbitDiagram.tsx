import { RADIANS_PER_DEGREE, rotateVector } from '@nightdome/astronomy';
import type { MeteoroidOrbit } from '@nightdome/contracts';
import { fontFamilies, radii } from '@nightdome/design-tokens';
import { least, range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { useTheme } from '../../theme/useTheme.ts';

const HEIGHT = 260;
const PLANETS = [
  { name: 'earth', radiusAu: 1 },
  { name: 'mars', radiusAu: 1.52 },
  { name: 'jupiter', radiusAu: 5.2 },
] as const;
const MARGIN_PT = 20;
const MAX_FITTED_DISTANCE_AU = 10;
const MAX_DRAWN_DISTANCE_AU = 40;

/** Negative on the part of a hyperbola that the body never reaches. */
function getSunDistanceAu(
  { perihelionAu, eccentricity }: MeteoroidOrbit,
  anomalyDeg: number,
): number {
  return (
    (perihelionAu * (1 + eccentricity)) /
    (1 + eccentricity * Math.cos(anomalyDeg * RADIANS_PER_DEGREE))
  );
}

function projectOntoEcliptic(orbit: MeteoroidOrbit, anomalyDeg: number): readonly number[] {
  const angleRad = (orbit.argumentOfPerihelionDeg + anomalyDeg) * RADIANS_PER_DEGREE;
  const inOrbitPlane = rotateVector(
    [getSunDistanceAu(orbit, anomalyDeg), 0, 0],
    [0, 0, 1],
    angleRad,
  );
  const inclined = rotateVector(inOrbitPlane, [1, 0, 0], orbit.inclinationDeg * RADIANS_PER_DEGREE);
  return rotateVector(inclined, [0, 0, 1], orbit.ascendingNodeDeg * RADIANS_PER_DEGREE);
}

function listAnomaliesDeg(orbit: MeteoroidOrbit, maxDistanceAu: number): number[] {
  return range(-180, 181).filter((anomalyDeg) => {
    const distanceAu = getSunDistanceAu(orbit, anomalyDeg);
    return distanceAu > 0 && distanceAu < maxDistanceAu;
  });
}

/** The square that holds the orbit of Mars and the inner part of `orbit`. */
function getViewExtent(orbit: MeteoroidOrbit): { middleAu: number[]; sizeAu: number } {
  const points = listAnomaliesDeg(orbit, MAX_FITTED_DISTANCE_AU).map((anomalyDeg) =>
    projectOntoEcliptic(orbit, anomalyDeg),
  );
  const { radiusAu } = PLANETS[1];
  const extents = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return [Math.min(-radiusAu, ...values), Math.max(radiusAu, ...values)];
  });
  return {
    middleAu: extents.map(([min, max]) => (min + max) / 2),
    sizeAu: Math.max(...extents.map(([min, max]) => max - min)),
  };
}

export function OrbitDiagram({ orbit }: { orbit: MeteoroidOrbit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sky } = useTheme().colors;
  const [{ width }, handleLayout] = useElementSize();
  const anomaliesDeg = listAnomaliesDeg(orbit, MAX_DRAWN_DISTANCE_AU);
  const { middleAu, sizeAu } = getViewExtent(orbit);
  const pointsPerAu = (HEIGHT - 2 * MARGIN_PT) / sizeAu;
  const center = {
    cx: width / 2 - middleAu[0] * pointsPerAu,
    cy: HEIGHT / 2 + middleAu[1] * pointsPerAu,
  };
  const getPoint = (anomalyDeg: number): typeof center => {
    const [x, y] = projectOntoEcliptic(orbit, anomalyDeg);
    return { cx: center.cx + x * pointsPerAu, cy: center.cy - y * pointsPerAu };
  };
  // Mars is labelled clear of the meteoroid's orbit, and Jupiter on the side that is in view.
  const labelSides = middleAu[0] < 0 ? { mars: 1, jupiter: -1 } : { mars: -1, jupiter: 1 };
  // The body met the Earth at the node that lies 1 AU from the Sun.
  const encounterDeg = least(
    [-orbit.argumentOfPerihelionDeg, 180 - orbit.argumentOfPerihelionDeg],
    (anomalyDeg) => Math.abs(getSunDistanceAu(orbit, anomalyDeg) - 1),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('fireballs.orbit.label')}
      onLayout={handleLayout}
      style={styles.frame}
    >
      <Svg width={width} height={HEIGHT}>
        {PLANETS.map(({ name, radiusAu }) => (
          <G key={name}>
            <Circle
              {...center}
              r={radiusAu * pointsPerAu}
              fill="none"
              stroke={name === 'earth' ? sky.satellite : sky.grid}
            />
            {name !== 'earth' && (
              <Text
                x={center.cx + labelSides[name] * (radiusAu * pointsPerAu + 4)}
                y={center.cy + 4}
                textAnchor={labelSides[name] > 0 ? 'start' : 'end'}
                fontFamily={fontFamilies.regular}
                fontSize={11}
                fill={sky.label}
              >
                {t(`fireballs.orbit.planets.${name}`)}
              </Text>
            )}
          </G>
        ))}
        <Polyline
          points={anomaliesDeg
            .map(getPoint)
            .map(({ cx, cy }) => `${cx},${cy}`)
            .join(' ')}
          fill="none"
          stroke={sky.meteor}
          strokeWidth={2}
        />
        <Circle {...center} r={4} fill={sky.sun} />
        <Circle {...getPoint(encounterDeg ?? 0)} r={3.5} fill={sky.satellite} />
        <Circle cx={16} cy={HEIGHT - 16} r={3.5} fill={sky.satellite} />
        <Text
          x={25}
          y={HEIGHT - 12}
          fontFamily={fontFamilies.regular}
          fontSize={11}
          fill={sky.label}
        >
          {t('fireballs.orbit.planets.earth')}
        </Text>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.sky.background,
  },
}));
