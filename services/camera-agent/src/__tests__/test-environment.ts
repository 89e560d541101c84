import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nightdome-agent-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Puts a shell script first in PATH for the current test. `$STUB_DIRECTORY` is its directory. */
export function installStubProgram(name, script) {
  const directory = createTestDirectory();
  const source = `#!/bin/sh\nSTUB_DIRECTORY='${directory}'\n${script}\n`;
  writeFileSync(path.join(directory, name), source, { mode: 0o755 });
  vi.stubEnv('PATH', `${directory}${path.delimiter}${process.env.PATH}`);
  onTestFinished(() => void vi.unstubAllEnvs());
  return directory;
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 20 });
}
