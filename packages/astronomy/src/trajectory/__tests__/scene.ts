import { observeMeteoroid, simulateMeteoroid } from '../../../../../dev/simulator/meteoroid.ts';
import { convertGeodeticToEcef } from '../../math/geodesy.ts';
import { getVectorLength, subtractVectors } from '../../math/vectors.ts';

export const START_MS = Date.parse('2026-01-15T22:00:00Z');
export const SITES = [
  { lat: 48.6, lon: 15.3, elevationM: 500 },
  { lat: 47.3, lon: 15.6, elevationM: 400 },
  { lat: 48.2, lon: 16.9, elevationM: 200 },
  { lat: 47.6, lon: 14.1, elevationM: 700 },
];

export function createMeteoroid(overrides = {}) {
  return simulateMeteoroid({
    startMs: START_MS,
    start: { lat: 48, lon: 15, heightKm: 88 },
    headingDeg: 95,
    slopeDeg: 45,
    groundSpeedKmS: 16,
    endHeightKm: 24,
    ...overrides,
  });
}

export function observeFromSites(meteoroid, sites, options = {}) {
  return sites.map((site, index) =>
    observeMeteoroid(meteoroid, site, { seed: index + 1, ...options }),
  );
}

export function getDistanceKm(a, b) {
  const [from, to] = [a, b].map((point) => convertGeodeticToEcef({ heightKm: 0, ...point }));
  return getVectorLength(subtractVectors(from, to));
}
