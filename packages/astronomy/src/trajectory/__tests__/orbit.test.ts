import { expect, it } from 'vitest';
import { convertGeodeticToEcef, getEnuAxes } from '../../math/geodesy.ts';
import { applyMatrix, scaleVector, transposeMatrix } from '../../math/vectors.ts';
import { convertEquatorialToVector } from '../../sky/directions.ts';
import { createSkyTransform } from '../../sky/sky-transform.ts';
import { computeMeteoroidOrbit } from '../orbit.ts';

it('gives a Geminid the orbit of its stream', () => {
  const timeMs = Date.parse('2025-12-14T02:00:00Z');
  const site = { lat: 32, lon: 0, elevationM: 0 };
  const radiantEnu = createSkyTransform(site, timeMs).convertJ2000ToTrueEnu(
    convertEquatorialToVector({ raDeg: 113.5, decDeg: 32.3 }),
  );
  const velocity = scaleVector(applyMatrix(transposeMatrix(getEnuAxes(site)), radiantEnu), -35.6);
  const { orbit, geocentricRadiant, sigmas } = computeMeteoroidOrbit(
    { timeMs, positionEcef: convertGeodeticToEcef({ ...site, heightKm: 100 }), velocity },
    [scaleVector(velocity, 0.01)],
  );
  expect(geocentricRadiant.speedKmS).toBeCloseTo(33.8, 1);
  expect(orbit.semiMajorAxisAu).toBeCloseTo(1.31, 1);
  expect(orbit.eccentricity).toBeCloseTo(0.889, 2);
  expect(orbit.inclinationDeg).toBeCloseTo(22.9, 0);
  expect(orbit.argumentOfPerihelionDeg).toBeCloseTo(324.3, 0);
  expect(orbit.ascendingNodeDeg).toBeCloseTo(262, 0);
  expect(sigmas.semiMajorAxisAu).toBeCloseTo(0.03, 2);
});
