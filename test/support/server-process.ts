import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '../../services/api');
/** Shell script that starts Node with the production options. */
export const NODE_LAUNCHER = path.join(PACKAGE_DIRECTORY, 'run-node.sh');
const PINO_ERROR_LEVEL = 50;

export function buildProductionServer() {
  execFileSync('npm', ['run', 'build'], { cwd: PACKAGE_DIRECTORY });
}

/** Starts the built server in its own process group, optionally through the command `wrapper`. */
export async function spawnProductionServer(
  environment: NodeJS.ProcessEnv,
  wrapper: string[] = [],
) {
  const [command, ...commandArguments] = [...wrapper, 'sh', NODE_LAUNCHER, 'dist/main.js'];
  const child = spawn(command, commandArguments, {
    cwd: PACKAGE_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      MAIL_FROM: 'sky@nightdome.example',
      ...environment,
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const processId = child.pid as number;
  const exited = once(child, 'exit');
  const errorEntries: unknown[] = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.address) resolve(entry.address.port);
      if (entry.level >= PINO_ERROR_LEVEL) errorEntries.push(entry);
    });
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    processId,
    errorEntries,
    /** Signals the server and its encoders, and returns the server's exit code. */
    async sendSignal(signal: NodeJS.Signals) {
      if (child.exitCode === null && child.signalCode === null) process.kill(-processId, signal);
      return (await exited)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnProductionServer>>;
