import { convertHorizontalToEnu, createIdealLens } from '@nightdome/astronomy';
import fc from 'fast-check';
import { findObjectAt } from '../find-object.ts';
import { layOutLabels } from '../label-layout.ts';
import { createCelestialScene } from '../scene-objects.ts';
import { projectSegment } from '../sky-paths.ts';
import { createChartProjection, createImageProjection } from '../sky-projection.ts';

const SITE = { lat: 47, lon: 13, elevationM: 0 };
const TIME_MS = Date.parse('2026-01-18T22:00:00Z');
const SIZE = { width: 400, height: 400 };
const chart = createChartProjection(SIZE);
const createDirection = (azimuthDeg, altitudeDeg) =>
  convertHorizontalToEnu({ azimuthDeg, altitudeDeg });

it('keeps labels apart and inside the viewport at any latitude, time and zoom', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.nat(10_000),
      fc.integer({ min: 1, max: 4 }),
      (lat, hourCount, scale) => {
        const scene = createCelestialScene({ ...SITE, lat }, TIME_MS + hourCount * 3_600_000, 3.5);
        const labels = layOutLabels(
          { ...scene, hasGrid: true, hasCompass: true },
          createChartProjection(SIZE, { scale, x: 0, y: 0 }),
        ).map(({ id, box }) => ({ id, ...box }));
        const overlappingLabels = labels.filter((a) =>
          labels.some(
            (b) =>
              a !== b &&
              2 * Math.abs(a.x - b.x) < a.width + b.width &&
              Math.abs(a.y - b.y) < a.height,
          ),
        );
        expect(labels.length).toBeGreaterThan(2);
        expect(overlappingLabels).toEqual([]);
        expect(labels.filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 400)).toEqual([]);
        expect(new Set(labels.map(({ id }) => id)).size).toBe(labels.length);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

it('ends a line at the horizon, with east on the left', () => {
  const [, end] = projectSegment([createDirection(90, 20), createDirection(90, -10)], chart);
  expect(end).toEqual({ x: expect.closeTo(200 - chart.horizonRadius), y: expect.closeTo(200) });
  expect(projectSegment([createDirection(90, -1), createDirection(99, -9)], chart)).toBeNull();
});

it('does not fold directions beyond the field of a narrow lens into the image', () => {
  const projection = createImageProjection(
    { ...createIdealLens(800, 800), focalPx: 700, radialTerms: [-0.35] },
    400,
  );
  expect(projection.projectDirection([0, 0, 1])).toEqual({ x: 200, y: 200 });
  expect(projection.projectDirection(createDirection(0, 5))).toBeNull();
});

it('shows all compass points on a sensor that crops the horizon', () => {
  const projection = createImageProjection({ ...createIdealLens(1600, 900), focalPx: 500 }, 400);
  const texts = layOutLabels({ hasCompass: true }, projection).map(({ text }) => text);
  expect(texts).toEqual(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);
});

it('identifies a star near the tap, a constellation by its line, and nothing on the ground', () => {
  const scene = createCelestialScene(SITE, TIME_MS, 6);
  const projection = createChartProjection({ width: 2000, height: 2000 });
  const [betelgeuse, alnitak] = ['Betelgeuse', 'Alnitak'].map((name) =>
    projection.projectDirection(scene.stars.find((star) => star.name === name).direction),
  );
  const findName = (x, y) => findObjectAt({ x, y }, scene, projection)?.name;
  expect(findName(betelgeuse.x + 8, betelgeuse.y + 8)).toBe('Betelgeuse');
  expect(findName((betelgeuse.x + alnitak.x) / 2, (betelgeuse.y + alnitak.y) / 2)).toBe('Orion');
  expect(findName(5, 5)).toBeUndefined();
});
