import type { HotspotConnector } from '@nightdome/mobile/platform/hotspot-connector.ts';
import { resolveServerUrl } from '@nightdome/mobile/services/api-client.ts';
import axios from 'axios';

/** Reaches a fake camera's loopback hotspot, provided that its name and passphrase match. */
export const fakeHotspotConnector: HotspotConnector = {
  async connectToHotspot(hotspot) {
    const resolveCameraUrl = async (): Promise<string> =>
      (await axios.post(resolveServerUrl('/dev/fake-camera/join'), hotspot)).data.hotspotUrl;
    const isJoined = await resolveCameraUrl().then(Boolean, () => false);
    return { isJoined, resolveCameraUrl, disconnect: async () => undefined };
  },
};
