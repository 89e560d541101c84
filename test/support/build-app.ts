import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

const CONFIG_FILE = path.join(import.meta.dirname, '../../dev/app/vite.config.ts');

async function runViteBuild(outputDirectory: string) {
  await execa('vite', ['build', '--config', CONFIG_FILE, '--outDir', outputDirectory], {
    preferLocal: true,
  });
}

/** Builds the app from the development entry, unless `TEST_APP_DIRECTORY` already holds a build. */
export default async function buildApp() {
  const persistentDirectory = process.env.TEST_APP_DIRECTORY;
  const directory = path.resolve(
    persistentDirectory || (await mkdtemp(path.join(tmpdir(), 'nightdome-app-'))),
  );
  process.env.TEST_APP_DIRECTORY = directory;
  if (!existsSync(path.join(directory, 'index.html'))) await runViteBuild(directory);
  return async () => {
    if (!persistentDirectory) await rm(directory, { recursive: true });
  };
}
