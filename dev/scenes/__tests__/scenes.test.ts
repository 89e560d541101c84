import { getSunAltitudeDeg } from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { max, range } from 'd3-array';
import { expect, test } from 'vitest';
import { DARK_NIGHT_MS } from '../../simulator/index.ts';
import { listSceneEvents } from '../events.ts';
import { FRAME_INTERVAL_MS, SCENES } from '../scenes.ts';
import { sortScenesByVisibility } from '../visibility.ts';

test('the first scene is under a night sky at any time of the year', () => {
  const timesMs = range(DARK_NIGHT_MS, DARK_NIGHT_MS + 365 * DAY_MS, 17.3 * HOUR_MS);
  const highestSunDeg = max(timesMs, (timeMs) =>
    getSunAltitudeDeg(sortScenesByVisibility(timeMs)[0].site, timeMs),
  );

  expect(highestSunDeg).toBeLessThan(-14);
});

test.each(SCENES)('three sparsely sampled nights at $name have each kind of event', (scene) => {
  const kinds = range(DARK_NIGHT_MS, DARK_NIGHT_MS + 3 * DAY_MS, 4 * MINUTE_MS)
    .flatMap((startMs) => listSceneEvents(scene, { startMs, endMs: startMs + FRAME_INTERVAL_MS }))
    .map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(new Set(['source', 'flash', 'aurora']));
});
