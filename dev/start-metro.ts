import path from 'node:path';
import { execa } from 'execa';

const configFile = path.join(import.meta.dirname, 'app/metro.config.cjs');

const { exitCode, isTerminated, shortMessage } = await execa(
  'react-native',
  ['start', '--config', configFile, ...process.argv.slice(2)],
  {
    cwd: path.join(import.meta.dirname, '../apps/mobile'),
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  },
);
if (exitCode === undefined && !isTerminated) console.error(shortMessage);
process.exitCode = exitCode ?? 1;
