import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '../..');

export function buildProductionServer() {
  execFileSync('npm', ['run', 'build'], { cwd: PACKAGE_DIRECTORY });
}

/** Starts the built server in its own process group, optionally through the command `wrapper`. */
export async function spawnProductionServer(environment, wrapper = []) {
  const [command, ...commandArguments] = [...wrapper, process.execPath, 'dist/main.js'];
  const child = spawn(command, commandArguments, {
    cwd: PACKAGE_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const errorEntries = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.address) resolve(entry.address.port);
      if (entry.level >= 50) errorEntries.push(entry);
    });
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    processId: child.pid,
    errorEntries,
    /** Signals the server and its encoders, and returns the server's exit code. */
    async sendSignal(signal) {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, signal);
      return (await exited)[0];
    },
  };
}
