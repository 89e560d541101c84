import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertEnuToHorizontal,
  convertEquatorialToVector,
  createSkyTransform,
  findMeteorShower,
  getCrossProduct,
  listActiveShowers,
  normalizeVector,
  RADIANS_PER_DEGREE,
  rotateVector,
} from '../../index.ts';

const VIENNA = { lat: 48.2, lon: 16.4, elevationM: 200 };
const PERSEID_PEAK_MS = Date.parse('2026-08-13T01:00:00Z');
const PERSEID_RADIANT = { raDeg: 48, decDeg: 58 };

function createTrack({
  site = VIENNA,
  timeMs = PERSEID_PEAK_MS,
  radiant = PERSEID_RADIANT,
  positionAngleDeg = 0,
  distancesDeg = [25, 37],
  isTimed = false,
} = {}) {
  const radiantEnu = createSkyTransform(site, timeMs).convertJ2000ToTrueEnu(
    convertEquatorialToVector(radiant),
  );
  const upwardAxis = normalizeVector(getCrossProduct(radiantEnu, [0, 0, 1]));
  const axis = rotateVector(upwardAxis, radiantEnu, positionAngleDeg * RADIANS_PER_DEGREE);
  return distancesDeg.map((distanceDeg, index) => ({
    ...convertEnuToHorizontal(rotateVector(radiantEnu, axis, distanceDeg * RADIANS_PER_DEGREE)),
    offsetMs: isTimed ? 300 * index : null,
  }));
}

describe('findMeteorShower', () => {
  it('assigns a meteor that leaves the radiant in any direction', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), (positionAngleDeg) => {
        const track = createTrack({ positionAngleDeg, isTimed: true });
        expect(findMeteorShower(VIENNA, PERSEID_PEAK_MS, track)?.code).toBe('PER');
      }),
      { seed: 1 },
    );
  });

  it('follows the drift of the radiant', () => {
    const timeMs = Date.parse('2026-07-25T01:00:00Z');
    const track = createTrack({ timeMs, radiant: { raDeg: 22, decDeg: 53 } });
    expect(findMeteorShower(VIENNA, timeMs, track)?.name).toBe('Perseids');
    const undriftedTrack = createTrack({ timeMs, positionAngleDeg: 90, isTimed: true });
    expect(findMeteorShower(VIENNA, timeMs, undriftedTrack)).toBeNull();
  });

  it('accepts a reversed track only when it has no times', () => {
    const distancesDeg = [37, 25];
    const timedTrack = createTrack({ distancesDeg, isTimed: true });
    expect(findMeteorShower(VIENNA, PERSEID_PEAK_MS, createTrack({ distancesDeg }))?.code).toBe(
      'PER',
    );
    expect(findMeteorShower(VIENNA, PERSEID_PEAK_MS, timedTrack)?.code).not.toBe('PER');
  });

  it('rejects a track that crosses the radiant', () => {
    const track = createTrack({ distancesDeg: [-5, 12], positionAngleDeg: 130 });
    expect(findMeteorShower(VIENNA, PERSEID_PEAK_MS, track)?.code).not.toBe('PER');
  });

  it('rejects a radiant below the horizon', () => {
    const site = { lat: -50, lon: 16.4, elevationM: 0 };
    const track = createTrack({ site, distancesDeg: [50, 60], isTimed: true });
    expect(findMeteorShower(site, PERSEID_PEAK_MS, track)).toBeNull();
  });

  it('returns null outside the activity period and without a track', () => {
    const timeMs = Date.parse('2026-03-15T20:00:00Z');
    expect(findMeteorShower(VIENNA, timeMs, createTrack({ timeMs }))).toBeNull();
    expect(findMeteorShower(VIENNA, PERSEID_PEAK_MS, [])).toBeNull();
  });
});

describe('listActiveShowers', () => {
  it.each([
    ['2027-01-04', 'QUA'],
    ['2027-04-22', 'LYR'],
    ['2028-10-21', 'ORI'],
    ['2030-12-14', 'GEM'],
  ])('on %s includes %s near its peak radiant', (date, code) => {
    const active = listActiveShowers(Date.parse(date)).find(({ shower }) => shower.code === code)!;
    expect(Math.abs(active.radiant.raDeg - active.shower.peakRadiant.raDeg)).toBeLessThan(1.5);
  });
});
