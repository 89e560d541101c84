import { polygonContains } from 'd3-polygon';
import { expect, it } from 'vitest';
import { loadBaseMap } from '@nightdome/mobile/platform/map/base-map.ts';
import { fitViewport } from '@nightdome/mobile/platform/map/map-viewport.ts';
import { placeMarkers } from '@nightdome/mobile/platform/map/marker-layout.ts';

function createViewport(lat, lon) {
  return fitViewport(
    [
      { lat: lat - 1, lon },
      { lat: lat + 1, lon },
    ],
    340,
    320,
  );
}

it.each([
  ['Vienna', 48.2, 16.4, true],
  ['the Sahara', 22.5, 12.5, true],
  ['Antarctica', -82, 32, true],
  ['Chukotka, east of the antimeridian', 67.5, -179.5, true],
  ['the North Sea', 56, 3, false],
  ['the Caspian Sea', 42, 50.5, false],
  ['Lake Huron', 44.6, -82.4, false],
  ['the South Pacific', -48, -123, false],
])('classifies %s', async (_name, lat, lon, expectedIsLand) => {
  const { land, lakes } = await loadBaseMap(createViewport(lat, lon).bounds);
  const isInside = (ring) =>
    polygonContains(
      ring.map((point) => [point.lon, point.lat]),
      [lon, lat],
    );
  expect(land.some(isInside) && !lakes.some(isInside)).toBe(expectedIsLand);
});

it('draws no shoreline along the edges of inland tiles', async () => {
  expect((await loadBaseMap(createViewport(25, 10).bounds)).shores).toEqual([]);
});

it('shows a track across the antimeridian at its true size, with the towns on both sides', async () => {
  const viewport = fitViewport(
    [
      { lat: -18, lon: 178 },
      { lat: -21, lon: -175 },
    ],
    340,
    320,
  );
  const { towns } = await loadBaseMap(viewport.bounds);
  expect(viewport.kmPerPoint).toBeCloseTo(2.8, 1);
  expect(towns.map(({ label }) => label)).toEqual(expect.arrayContaining(['Suva', 'Neiafu']));
});

it('names the largest town first, unless a marker covers it', async () => {
  const viewport = createViewport(48.2, 16.4);
  const { towns } = await loadBaseMap(viewport.bounds);
  const listLabels = (markers) =>
    placeMarkers(viewport, [], markers, towns).map(({ label }) => label);
  expect(listLabels([])[0]).toBe('Vienna');
  expect(listLabels([{ kind: 'camera', label: 'Garden', lat: 48.2, lon: 16.4 }])).not.toContain(
    'Vienna',
  );
});
