import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import type { SetupFailure, WifiCredentials } from '@nightdome/contracts';
import type { WifiManager } from '../../services/camera-agent/src/hardware.ts';

export const HOME_WIFI: WifiCredentials = { ssid: 'Observatory', password: 'clear-skies' };

export class SimulatedWifi implements WifiManager {
  /** The routers in range. Replace them to simulate a lost or changed network. */
  networks: WifiCredentials[] = [HOME_WIFI, { ssid: 'Guest house', password: '' }];
  /** Null while the hotspot is closed. */
  hotspot: (WifiCredentials & { handleRequest: RequestListener }) | null = null;
  savedNetwork: WifiCredentials | null = null;

  /** A closed hotspot resets the connection. */
  handleHotspotRequest(request: IncomingMessage, response: ServerResponse): void {
    if (this.hotspot) this.hotspot.handleRequest(request, response);
    else request.socket.destroy();
  }

  async scanSsids(): Promise<string[]> {
    return this.networks.map(({ ssid }) => ssid);
  }

  async openHotspot(credentials: WifiCredentials, handleRequest: RequestListener): Promise<void> {
    this.hotspot = { ...credentials, handleRequest };
  }

  async closeHotspot(): Promise<void> {
    this.hotspot = null;
  }

  async joinNetwork(credentials: WifiCredentials): Promise<SetupFailure | null> {
    const failure = this.findJoinFailure(credentials);
    if (!failure) this.savedNetwork = credentials;
    return failure;
  }

  /** The simulated radio is connected whenever its saved network is in range. */
  async rejoinSavedNetwork(): Promise<void> {}

  async isConnected(): Promise<boolean> {
    return !this.hotspot && !!this.savedNetwork && !this.findJoinFailure(this.savedNetwork);
  }

  private findJoinFailure({ ssid, password }: WifiCredentials): SetupFailure | null {
    const network = this.networks.find((candidate) => candidate.ssid === ssid);
    if (!network) return 'networkNotFound';
    return network.password === password ? null : 'wrongPassword';
  }
}
