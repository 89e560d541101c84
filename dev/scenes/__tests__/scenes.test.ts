import { getSunAltitudeDeg } from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { max, range } from 'd3-array';
import { expect, test } from 'vitest';
import { DARK_NIGHT_MS } from '../../simulator/index.ts';
import { listFrameStarts, listSceneEvents } from '../events.ts';
import { FRAME_INTERVAL_MS, SCENES } from '../scenes.ts';
import { sortScenesByVisibility } from '../visibility.ts';

test('the first scene is under a night sky at any time of the year', () => {
  const timesMs = range(DARK_NIGHT_MS, DARK_NIGHT_MS + 365 * DAY_MS, 17.3 * HOUR_MS);
  const highestSunDeg = max(timesMs, (timeMs) =>
    getSunAltitudeDeg(sortScenesByVisibility(timeMs)[0].site, timeMs),
  );

  expect(highestSunDeg).toBeLessThan(-14);
});

test('a sparse night includes the frames before and after each sampled event', () => {
  const [scene] = SCENES;
  const spacingMs = 5 * MINUTE_MS;
  const night = { startMs: DARK_NIGHT_MS - MINUTE_MS, endMs: DARK_NIGHT_MS + 8 * HOUR_MS };
  const startsMs = listFrameStarts(scene, night, spacingMs);
  const eventStartsMs = range(DARK_NIGHT_MS, night.endMs, spacingMs).filter(
    (startMs) => listSceneEvents(scene, { startMs, endMs: startMs + FRAME_INTERVAL_MS }).length > 0,
  );

  expect(eventStartsMs.length).toBeGreaterThan(2);
  for (const startMs of eventStartsMs) {
    const index = startsMs.indexOf(startMs);
    expect(startsMs.slice(index - 1, index + 2)).toEqual([
      startMs - FRAME_INTERVAL_MS,
      startMs,
      startMs + FRAME_INTERVAL_MS,
    ]);
  }
});
