import { describe, expect, it } from 'vitest';
import { observeMeteoroid } from '../../../../../dev/simulator/meteoroid.ts';
import { correlateObservations } from '../correlate-observations.ts';
import { createMeteoroid, observeFromSites, SITES } from './scene.ts';

const meteor = createMeteoroid({ groundSpeedKmS: 40, endHeightKm: 70 });
const otherMeteor = createMeteoroid({
  start: { lat: 47.7, lon: 16.4, heightKm: 105 },
  headingDeg: 200,
  groundSpeedKmS: 60,
  endHeightKm: 85,
});

function summarizeGroups(observations) {
  return correlateObservations(observations)
    .map(({ members, reason }) => [
      reason,
      ...members.map(({ observation }) => observations.indexOf(observation)),
    ])
    .sort((a, b) => a[1] - b[1]);
}

describe('correlateObservations', () => {
  it('separates two meteors in the same second', () => {
    const observations = [meteor, otherMeteor].flatMap((source) =>
      observeFromSites(source, SITES.slice(0, 3), { noiseDeg: 0.1 }),
    );
    expect(summarizeGroups(observations)).toEqual([
      [null, 0, 1, 2],
      [null, 3, 4, 5],
    ]);
  });

  it.each([true, false])('does not pair unrelated meteors (isTimed: %s)', (isTimed) => {
    const observations = [
      observeMeteoroid(meteor, SITES[0], { isTimed }),
      observeMeteoroid(otherMeteor, SITES[1], { isTimed }),
    ];
    expect(summarizeGroups(observations)).toEqual([
      ['singleCamera', 0],
      ['singleCamera', 1],
    ]);
  });

  it.each([
    [2000, 1],
    [2001, 2],
  ])('with intervals %i ms apart finds %i meteors', (gapMs, expectedCount) => {
    const first = observeMeteoroid(meteor, SITES[0]);
    const second = observeMeteoroid(meteor, SITES[1], {
      clockErrorMs: first.endMs - first.startMs + gapMs,
    });
    expect(correlateObservations([first, second])).toHaveLength(expectedCount);
  });

  it('does not pair tracks that run in opposite directions', () => {
    const [first, second] = observeFromSites(meteor, SITES.slice(0, 2));
    second.points = second.points.map((point) => ({
      ...point,
      timeMs: second.startMs + second.endMs - point.timeMs,
    }));
    expect(correlateObservations([first, second])).toHaveLength(2);
  });

  it('groups neighbouring cameras unsolved until a distant one joins', () => {
    const observations = observeFromSites(
      meteor,
      [SITES[0], { ...SITES[0], lat: 48.61 }, SITES[1]],
      { noiseDeg: 0.05 },
    );
    expect(summarizeGroups(observations.slice(0, 2))).toEqual([['poorGeometry', 0, 1]]);
    expect(summarizeGroups(observations)).toEqual([[null, 0, 1, 2]]);
  });

  it('joins the two parts of a meteor that spans two frames of one camera', () => {
    const observations = [
      observeMeteoroid(meteor, SITES[0], { fractions: [0, 0.7], isTimed: false }),
      observeMeteoroid(meteor, SITES[0], { fractions: [0.75, 1], isTimed: false }),
      observeMeteoroid(meteor, SITES[1], { fractions: [0, 0.7], isTimed: false }),
    ];
    expect(summarizeGroups(observations)).toEqual([[null, 0, 1, 2]]);
  });

  it('reports an observation without directions as not calibrated', () => {
    const [first, second] = observeFromSites(meteor, SITES.slice(0, 2));
    expect(summarizeGroups([first, { ...second, points: [] }])).toEqual([
      ['singleCamera', 0],
      ['notCalibrated', 1],
    ]);
  });
});
