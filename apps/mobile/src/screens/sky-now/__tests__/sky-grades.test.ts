import { getBortleClass } from '../sky-grades.ts';
import { findBrightnessInfluence } from '../sky-now-text.ts';

it('classifies sky brightness from the darkest site to a city', () => {
  const classes = [22, 21.7, 21.4, 20.9, 19.8, 19, 18.2, 17].map((value) => getBortleClass(value));
  expect(classes).toEqual(['1', '2', '3', '4', '5', '6', '7', '8–9']);
});

it.each([
  [null, {}],
  ['twilight', { sunAltitudeDeg: -15 }],
  ['moon', { measuredAt: '2026-01-03T23:00:00Z' }],
  ['cloud', { cloudPct: 60 }],
])('reports %s as the influence on sky brightness', (expectedInfluence, overrides) => {
  const skyNow = { measuredAt: '2026-01-18T23:00:00Z', sunAltitudeDeg: -60, cloudPct: 5 };
  expect(
    findBrightnessInfluence({ ...skyNow, ...overrides }, { lat: 47, lon: 13, elevationM: 0 }),
  ).toBe(expectedInfluence);
});
