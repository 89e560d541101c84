import { getDotProduct, getEnuAxes } from '@nightdome/astronomy';
import fc from 'fast-check';
import { createLandRings, createNightRing } from '../globe/globe-geometry.ts';
import {
  buildAreaPath,
  buildLinePath,
  convertToUnitVector,
  projectPoint,
} from '../globe/globe-projection.ts';

const position = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});
const createView = (center) => ({ axes: getEnuAxes(center), size: 2000, radius: 1000 });

/** Even-odd test. A subpath of arcs is the whole disc. */
function isFilled(path, { x, y }) {
  let crossingCount = 0;
  for (const subpath of path.match(/M[^M]+/g) ?? []) {
    if (subpath.includes('A')) {
      crossingCount++;
      continue;
    }
    const vertices = subpath
      .slice(1, -1)
      .split('L')
      .map((pair) => pair.split(' ').map(Number));
    vertices.forEach(([x1, y1], index) => {
      const [x0, y0] = vertices.at(index - 1);
      if (y0 > y !== y1 > y && x < x0 + ((y - y0) * (x1 - x0)) / (y1 - y0)) crossingCount++;
    });
  }
  return crossingCount % 2 === 1;
}

it('fills land and leaves the sea empty from every direction', () => {
  const landPositions = [
    [23, 10],
    [60, 100],
    [-25, 135],
    [-10, -55],
    [40, -100],
    [-85, 60],
    [75, -40],
  ];
  const seaPositions = [
    [0, -140],
    [30, -40],
    [-30, 80],
    [-50, -10],
    [88, 0],
    [30, 175],
    [-55, -120],
  ];
  const landRings = createLandRings();
  const property = fc.property(position, (center) => {
    const view = createView(center);
    const path = landRings.map((ring) => buildAreaPath(ring, view)).join('');
    for (const coordinates of [...landPositions, ...seaPositions]) {
      const point = convertToUnitVector({ lat: coordinates[0], lon: coordinates[1] });
      if (getDotProduct(point, view.axes[2]) < 0.15) continue;
      expect(isFilled(path, projectPoint(point, view))).toBe(landPositions.includes(coordinates));
    }
  });
  fc.assert(property, {
    seed: 1,
    numRuns: 60,
    examples: [[{ lat: -40, lon: -90 }], [{ lat: 90, lon: 0 }], [{ lat: -42, lon: -129 }]],
  });
});

it('shades exactly the side that faces away from the Sun', () => {
  const property = fc.property(
    position,
    position,
    position,
    (center, subsolarPosition, testPosition) => {
      const view = createView(center);
      const [sunEcef, point] = [subsolarPosition, testPosition].map(convertToUnitVector);
      const sunSine = getDotProduct(sunEcef, point);
      fc.pre(getDotProduct(point, view.axes[2]) > 0.15 && Math.abs(sunSine) > 0.05);
      const path = buildAreaPath(createNightRing(sunEcef, -1), view);
      expect(isFilled(path, projectPoint(point, view))).toBe(sunSine < 0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('cuts a line at the limb, and shows a satellite beyond it', () => {
  const view = createView({ lat: 0, lon: 0 });
  const equator = [0, 89, 91, 180].map((lon) => convertToUnitVector({ lat: 0, lon }));
  expect(buildLinePath(equator, view)).toBe('M1000 1000L1999.8 1000L1999.8 1000');
  expect(projectPoint([-0.1, 1.05, 0], view)).toEqual({ x: 2050, y: 1000 });
  expect(projectPoint([-1.05, 0.1, 0], view)).toBeNull();
});
