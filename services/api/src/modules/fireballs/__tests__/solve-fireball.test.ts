import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { formatEcsv } from '@nightdome/astronomy';
import { fireballSchema } from '@nightdome/contracts';
import { afterAll, expect, it, vi } from 'vitest';
import { observeMeteoroid, simulateMeteoroid } from '../../../../../../dev/simulator/meteoroid.ts';
import { createTemporaryDirectory, TEST_TIME_MS, VIENNA } from '../../../__tests__/test-server.ts';
import { solveFireballFiles } from '../../../commands/solve-fireball.ts';

const directory = createTemporaryDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

function writeTextFile(name, text) {
  const file = path.join(directory, name);
  writeFileSync(file, text);
  return file;
}

const meteoroid = simulateMeteoroid({
  startMs: TEST_TIME_MS,
  start: { lat: 48.3, lon: 14.8, heightKm: 85 },
  headingDeg: 140,
  slopeDeg: 50,
  groundSpeedKmS: 17,
  endHeightKm: 25,
});
const files = [VIENNA, { lat: 47.1, lon: 15.4, elevationM: 350 }].map((site, index) =>
  writeTextFile(`${index}.ecsv`, formatEcsv(observeMeteoroid(meteoroid, site))),
);

it('returns a Fireball whose fall follows the wind profile', async () => {
  const windProfileFile = writeTextFile('wind.csv', 'Height,Wind,WDir\n0,20,180\n30000,20,180');
  const calm = fireballSchema.parse(await solveFireballFiles(files, {}));
  const windy = await solveFireballFiles(files, { windProfileFile });
  expect(calm).toMatchObject({ status: 'solved', isWindKnown: false });
  expect(calm.speedKmS).toBeCloseTo(meteoroid.inertialSpeedKmS, 1);
  expect(windy.fallLine[0].lat - calm.fallLine[0].lat).toBeGreaterThan(0.04);
});

it('reports one file as insufficient, with the cause on standard error', async () => {
  const logError = vi.spyOn(console, 'error').mockReturnValue();
  expect(await solveFireballFiles([files[0]], {})).toMatchObject({
    status: 'insufficient',
    track: [],
  });
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('fewer than 2 files'));
});

it('names the file that cannot be read', async () => {
  const file = writeTextFile('page.ecsv', '<html></html>');
  await expect(solveFireballFiles([files[0], file], {})).rejects.toThrow(
    `${file}: expected UTF-8 text`,
  );
});
