// Builds the iOS and Android release bundles into dist/ and compiles them to Hermes bytecode.
// It needs neither Xcode nor the Android SDK.
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';

const HOST_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

const appDirectory = path.resolve(import.meta.dirname, '..');
const compilerManifestPath = createRequire(import.meta.url).resolve('hermes-compiler/package.json');
const compilerPath = path.join(
  compilerManifestPath,
  '../hermesc',
  HOST_DIRECTORIES[process.platform],
  'hermesc',
);
const runCommand = execa({ cwd: appDirectory, preferLocal: true, stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(appDirectory, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  await mkdir(outputDirectory, { recursive: true });
  await runCommand`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${bundlePath} --assets-dest ${outputDirectory}`;
  await runCommand`${compilerPath} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
}
