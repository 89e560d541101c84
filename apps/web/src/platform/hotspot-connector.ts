import { HOTSPOT_URL } from '@nightdome/contracts';
import type { HotspotConnector } from '@nightdome/mobile/platform/hotspot-connector.ts';

/** A browser cannot switch networks. The system leaves the hotspot when the camera closes it. */
export const browserHotspotConnector: HotspotConnector = {
  connectToHotspot: async () => ({
    isJoined: false,
    resolveCameraUrl: async () => HOTSPOT_URL,
    disconnect: async () => undefined,
  }),
};
