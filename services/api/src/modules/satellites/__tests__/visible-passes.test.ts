import {
  createSatellites,
  getBrightestPossibleMagnitude,
  predictSatellitePasses,
  serializePass,
} from '@nightdome/astronomy';
import { HOUR_MS } from '@nightdome/contracts';
import { sort } from 'd3-array';
import { expect, it } from 'vitest';
import { generateCatalog } from '../../../../../../dev/orbits/index.ts';
import { listVisiblePasses } from '../visible-passes.ts';

const SITE = { lat: 48.2, lon: 16.4, elevationM: 190 };
const DUSK_MS = Date.parse('2026-01-15T16:00:00Z');

it('lists the same 50 passes as a search of the whole catalog', () => {
  const darkness = { startMs: DUSK_MS, endMs: DUSK_MS + 14 * HOUR_MS };
  const family = {
    name: 'Test',
    objectCount: 400,
    heightKm: [400, 900],
    inclinationDeg: [30, 99],
    standardMag: [1, 8],
  };
  const satellites = sort(
    createSatellites([generateCatalog(DUSK_MS, [family])]),
    getBrightestPossibleMagnitude,
  );
  const sunlitPasses = predictSatellitePasses(satellites, SITE, darkness).filter(
    ({ visibility }) => visibility,
  );
  const expected = sort(sunlitPasses, ({ visibility }) => visibility.brightestMag).slice(0, 50);

  expect(listVisiblePasses(satellites, SITE, darkness)).toMatchObject(
    sort(expected, ({ startMs }) => startMs).map(serializePass),
  );
});
