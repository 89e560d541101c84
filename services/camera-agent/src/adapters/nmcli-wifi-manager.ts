import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { SetupFailure, WifiCredentials } from '@nightdome/contracts';
import { sort } from 'd3-array';
import type { WifiManager } from '../hardware.ts';
import { activateProfile, runNmcli, tryNmcli } from './nmcli.ts';

const HOTSPOT_PROFILE = 'nightdome-setup';
const SAVED_PROFILE = 'nightdome-home';
/** Holds a new network until it has been joined, so a wrong password cannot replace a right one. */
const CANDIDATE_PROFILE = 'nightdome-candidate';
/** Time for the last reply to reach the phone before the access point disappears. */
const REPLY_DELIVERY_DELAY_MS = 500;
const JOIN_FAILURE_PATTERNS: [SetupFailure, RegExp][] = [
  ['wrongPassword', /Secrets were required/],
  ['networkNotFound', /network could not be found/],
  ['noIpAddress', /IP configuration could not be reserved/],
];

export interface NmcliOptions {
  interfaceName: string;
  /** The camera's address on its hotspot. */
  hotspotEndpoint: { host: string; port: number };
}

export class NmcliWifiManager implements WifiManager {
  private readonly options: NmcliOptions;
  private hotspotServer: Server | null = null;

  constructor(options: NmcliOptions) {
    this.options = options;
  }

  async scanSsids(): Promise<string[]> {
    const { stdout } = await tryNmcli(
      ...['--terse', '--escape', 'no', '--fields', 'SIGNAL,SSID', 'device', 'wifi', 'list'],
      ...['ifname', this.options.interfaceName, '--rescan', 'yes'],
    );
    const networks = sort(stdout.matchAll(/^(\d+):(.+)$/gm), ([, signal]) => -Number(signal));
    return [...new Set(networks.map(([, , ssid]) => ssid))];
  }

  async openHotspot(credentials: WifiCredentials, handleRequest: RequestListener): Promise<void> {
    const { host, port } = this.options.hotspotEndpoint;
    await this.replaceProfile(HOTSPOT_PROFILE, credentials.ssid, {
      'wifi.mode': 'ap',
      'wifi.band': 'bg',
      'ipv4.method': 'shared',
      'ipv4.addresses': `${host}/24`,
      'ipv6.method': 'disabled',
      'wifi-sec.key-mgmt': 'wpa-psk',
      'wifi-sec.proto': 'rsn',
      'wifi-sec.pairwise': 'ccmp',
      'wifi-sec.group': 'ccmp',
    });
    const { exitCode, stderr } = await activateProfile(HOTSPOT_PROFILE, credentials.password);
    if (exitCode !== 0) throw new Error(`Cannot open the hotspot (exit ${exitCode}): ${stderr}`);
    this.hotspotServer = createServer(handleRequest).listen(port, host);
    await once(this.hotspotServer, 'listening');
  }

  async closeHotspot(): Promise<void> {
    await setTimeout(REPLY_DELIVERY_DELAY_MS);
    this.hotspotServer?.close().closeAllConnections();
    this.hotspotServer = null;
    await tryNmcli('connection', 'delete', 'id', HOTSPOT_PROFILE);
  }

  async joinNetwork(
    network: WifiCredentials & { isHidden: boolean },
  ): Promise<SetupFailure | null> {
    await this.replaceProfile(CANDIDATE_PROFILE, network.ssid, {
      'wifi.hidden': network.isHidden ? 'yes' : 'no',
      ...(network.password === '' ? {} : { 'wifi-sec.key-mgmt': 'wpa-psk' }),
    });
    const { exitCode, stderr } = await activateProfile(CANDIDATE_PROFILE, network.password);
    if (exitCode !== 0) {
      await tryNmcli('connection', 'delete', 'id', CANDIDATE_PROFILE);
      return JOIN_FAILURE_PATTERNS.find(([, pattern]) => pattern.test(stderr))?.[0] ?? 'joinFailed';
    }
    await tryNmcli('connection', 'delete', 'id', SAVED_PROFILE);
    await runNmcli(
      ...['connection', 'modify', 'id', CANDIDATE_PROFILE, 'connection.id', SAVED_PROFILE],
      // A retry count of 0 means unlimited.
      ...['connection.autoconnect', 'yes', 'connection.autoconnect-retries', '0'],
      ...['connection.autoconnect-priority', '10'],
    );
    return null;
  }

  async rejoinSavedNetwork(): Promise<void> {
    await activateProfile(SAVED_PROFILE);
  }

  /** Ethernet counts too; a hotspot that a killed agent left open does not. */
  async isConnected(): Promise<boolean> {
    const { stdout } = await runNmcli('--terse', '--fields', 'TYPE,STATE,CONNECTION', 'device');
    const connections = stdout.matchAll(/^(?:wifi|ethernet):connected[^:]*:(.*)$/gm);
    return [...connections].some(([, profileName]) => profileName !== HOTSPOT_PROFILE);
  }

  private async replaceProfile(
    name: string,
    ssid: string,
    properties: Record<string, string>,
  ): Promise<void> {
    await tryNmcli('connection', 'delete', 'id', name);
    await runNmcli(
      ...['connection', 'add', 'type', 'wifi', 'ifname', this.options.interfaceName],
      ...['con-name', name, 'autoconnect', 'no', 'ssid', ssid],
      ...Object.entries(properties).flat(),
    );
  }
}
