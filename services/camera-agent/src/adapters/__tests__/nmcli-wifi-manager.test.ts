import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { installStubProgram } from '../../__tests__/test-environment.ts';
import { NmcliWifiManager } from '../nmcli-wifi-manager.ts';

const NETWORK = { ssid: 'Home; $(reboot)', password: ' star\\gazer ', isHidden: false };
const manager = new NmcliWifiManager({
  interfaceName: 'wlan0',
  hotspotEndpoint: { host: '127.0.0.1', port: 0 },
});

/** `activation` is the shell code for `connection up`, and `output` is printed by a listing. */
function installNmcliStub({ activation = 'exit 0', output = '' }) {
  const directory = installStubProgram(
    'nmcli',
    `cd "$STUB_DIRECTORY"; printf '%s\\n' "$*" >> calls
    [ "$LC_ALL" = C ] || exit 2
    for last_argument; do :; done
    case "$*" in *passwd-file*) cp -p "$last_argument" secrets; ls -l secrets > permissions;; esac
    case "$*" in
      *'connection up'*) ${activation};;
      *'connection delete'*) echo 'Error: unknown connection.' >&2; exit 10;;
      --terse*) printf '%s\\n' '${output}';;
    esac`,
  );
  return (fileName) => readFileSync(path.join(directory, fileName), 'utf8');
}

describe('NmcliWifiManager', () => {
  it('passes the password only in a private file that it removes', async () => {
    const readRecord = installNmcliStub({});
    expect(await manager.joinNetwork(NETWORK)).toBeNull();

    const calls = readRecord('calls');
    expect(calls).toContain('ssid Home; $(reboot) wifi.hidden no wifi-sec.key-mgmt wpa-psk');
    expect(calls).toContain('connection.id nightdome-home connection.autoconnect yes');
    expect(calls).not.toContain('gazer');
    expect(readRecord('secrets')).toBe('802-11-wireless-security.psk:\\ star\\\\gazer\\ \n');
    expect(readRecord('permissions')).toMatch(/^-rw-------/);
    expect(existsSync(/passwd-file (\S+)/.exec(calls)[1])).toBe(false);
  });

  it('joins an open hidden network without secrets', async () => {
    const readRecord = installNmcliStub({});
    expect(await manager.joinNetwork({ ssid: 'Barn', password: '', isHidden: true })).toBeNull();
    expect(readRecord('calls')).toContain('wifi.hidden yes');
    expect(readRecord('calls')).not.toMatch(/wifi-sec|passwd-file/);
  });

  it.each([
    [4, 'Connection activation failed: Secrets were required, but not provided', 'wrongPassword'],
    [4, 'Connection activation failed: The Wi-Fi network could not be found', 'networkNotFound'],
    [4, 'Connection activation failed: IP configuration could not be reserved', 'noIpAddress'],
    [3, 'Timeout expired (45 seconds)', 'joinFailed'],
  ])('keeps the saved network after exit %i, "%s"', async (exitCode, message, failure) => {
    const readRecord = installNmcliStub({
      activation: `echo 'Error: ${message}' >&2; exit ${exitCode}`,
    });
    expect(await manager.joinNetwork(NETWORK)).toBe(failure);
    expect(readRecord('calls')).toMatch(/connection delete id nightdome-candidate\n$/);
    expect(readRecord('calls')).not.toContain('nightdome-home');
  });

  it('opens and closes a WPA2 hotspot', async () => {
    const readRecord = installNmcliStub({});
    await manager.openHotspot(
      { ssid: 'Nightdome-7K10-9QXD', password: 'ABCD-EFGH-JKMN' },
      () => {},
    );
    await manager.closeHotspot();

    expect(readRecord('calls')).toMatch(
      /wifi.mode ap .*ipv4.addresses 127.0.0.1\/24 .*wifi-sec.proto rsn/,
    );
    expect(readRecord('calls')).toMatch(/connection delete id nightdome-setup\n$/);
    expect(readRecord('calls')).not.toContain('EFGH');
    expect(readRecord('secrets')).toContain(':ABCD-EFGH-JKMN');
  });

  it('lists each visible network once, strongest first', async () => {
    installNmcliStub({ output: '40:Barn\n72:\n100:Sky: 5 GHz\n9:Neighbour\n55:Barn' });
    expect(await manager.scanSsids()).toEqual(['Sky: 5 GHz', 'Barn', 'Neighbour']);
  });

  it.each([
    ['wifi:connected:nightdome-home', true],
    ['ethernet:connected:Wired connection 1\nwifi:disconnected:', true],
    ['wifi:connected:nightdome-setup', false],
    ['wifi:connecting (configuring):nightdome-home\nloopback:connected (externally):lo', false],
  ])('reads the device states %j as connected: %s', async (output, expected) => {
    installNmcliStub({ output });
    expect(await manager.isConnected()).toBe(expected);
  });
});
