import type { WifiCredentials } from '@nightdome/contracts';

export interface HotspotConnection {
  /** False when the user has to join the hotspot in the system's Wi-Fi settings. */
  isJoined: boolean;
  /** Routes the app's requests over the hotspot and returns the camera's address on it. */
  resolveCameraUrl(): Promise<string>;
  /** Returns the device to its usual network, as far as the platform allows. Never rejects. */
  disconnect(): Promise<void>;
}

export interface HotspotConnector {
  connectToHotspot(hotspot: WifiCredentials): Promise<HotspotConnection>;
}
