import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

const ACTIVATION_TIMEOUT_S = 45;

export interface NmcliResult {
  exitCode?: number;
  stdout: string;
  stderr: string;
}

/** Messages are matched in English, so the locale is fixed. */
const runInCLocale = execa({ env: { LC_ALL: 'C' }, stdin: 'ignore' });

/** Rejects when nmcli fails. */
export function runNmcli(...nmcliArguments: string[]): Promise<NmcliResult> {
  return runInCLocale('nmcli', nmcliArguments);
}

/** Resolves with the exit code when nmcli fails. */
export function tryNmcli(...nmcliArguments: string[]): Promise<NmcliResult> {
  return runInCLocale('nmcli', nmcliArguments, { reject: false });
}

/** nmcli unescapes backslashes in a password file and strips unescaped spaces around a value. */
function formatPasswordFile(password: string): string {
  return `802-11-wireless-security.psk:${password.replace(/[\\ ]/g, '\\$&')}\n`;
}

/** `password` is passed in a private file, because process arguments are visible to every user. */
export async function activateProfile(name: string, password = ''): Promise<NmcliResult> {
  const upArguments = ['--wait', `${ACTIVATION_TIMEOUT_S}`, 'connection', 'up', 'id', name];
  if (password === '') return tryNmcli(...upArguments);
  const directory = await mkdtemp(path.join(tmpdir(), 'nightdome-'));
  try {
    const passwordFile = path.join(directory, 'secrets');
    await writeFile(passwordFile, formatPasswordFile(password), { mode: 0o600 });
    return await tryNmcli(...upArguments, 'passwd-file', passwordFile);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
