import { subtractDegrees } from '@nightdome/astronomy';
import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../../../../../dev/simulator/random.ts';
import { applyNowcast, extendCloudHistory, forecastCloud } from '../index.ts';
import { createCloudGrid, createFrontGrid } from './cloud-fixtures.ts';

function createHistory(minutes, getGrid) {
  return minutes.reduce(
    (history, minute) => extendCloudHistory(history, getGrid(minute), minute * MINUTE_MS),
    undefined,
  );
}

describe('forecastCloud', () => {
  it('predicts the arrival of a front from any direction', () => {
    fc.assert(
      fc.property(fc.nat(359), (azimuthDeg) => {
        const { snapshots } = createHistory(range(-20, -9), (minute) =>
          createFrontGrid(azimuthDeg, minute),
        );
        const { changesPct, fromAzimuthDeg } = forecastCloud(snapshots);
        expect(Math.abs(subtractDegrees(fromAzimuthDeg, azimuthDeg))).toBeLessThan(20);
        // The cover is near 18 % now, 50 % in ten minutes and 100 % in an hour.
        // A straight edge ignores the waves of 0.4 heights, which are worth 15 points at the zenith.
        expect(Math.abs(changesPct[2] - 32)).toBeLessThan(15);
        // The mean behind the edge includes its soft margin, so the full 82 points are not reached.
        expect(changesPct[12]).toBeGreaterThan(65);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  const random = createRandom('noise');
  it.each([
    ['a clear sky', () => createCloudGrid(() => 0)],
    ['stationary cloud', () => createFrontGrid(90, -10)],
    ['noise', () => createCloudGrid(() => 100 * random())],
    ['fog that forms in place', (minute) => createCloudGrid(() => 8 * minute)],
    ['a hidden sky', () => createCloudGrid(() => -1)],
  ])('falls back to no change for %s', (_name, getGrid) => {
    expect(forecastCloud(createHistory(range(12), getGrid).snapshots)).toBeNull();
  });
});

describe('extendCloudHistory', () => {
  const grid = createFrontGrid(0, 0);
  const listMinutes = ({ snapshots }) => snapshots.map(({ timeMs }) => timeMs / MINUTE_MS);

  it('drops old, late and closely spaced grids', () => {
    expect(listMinutes(createHistory([0, 10, 20, 15, 20.1, 21], () => grid))).toEqual([10, 20, 21]);
  });

  it('starts anew when the orientation changes', () => {
    expect(
      listMinutes(createHistory([0, 1, 2], (minute) => ({ ...grid, isOriented: minute === 2 }))),
    ).toEqual([2]);
  });
});

describe('applyNowcast', () => {
  it('adds only the change after the measurement, within 0 to 100 %', () => {
    const nowcast = { timeMs: 0, changesPct: [0, 10, 30, 90], fromAzimuthDeg: 0 };
    const measurement = { timeMs: 5 * MINUTE_MS, cloudPct: 40 };
    expect(applyNowcast(nowcast, measurement, 7.5 * MINUTE_MS)).toBe(50);
    expect(applyNowcast(nowcast, measurement, HOUR_MS)).toBe(100);
    expect(applyNowcast(null, measurement, HOUR_MS)).toBe(40);
  });
});
