import { HOTSPOT_URL, type WifiCredentials } from '@nightdome/contracts';
import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { HotspotConnection, HotspotConnector } from '../hotspot-connector.ts';

const JOIN_TIMEOUT_S = 45;
const BINDING_OPTIONS = { noInternet: true };

function tryOperation(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

async function connectOnAndroid(hotspot: WifiCredentials): Promise<HotspotConnection> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  const isJoined = await tryOperation(
    WifiManager.connectToProtectedWifiSSID({ ...hotspot, timeout: JOIN_TIMEOUT_S }),
  );
  return {
    isJoined,
    async resolveCameraUrl() {
      // Unbound, Android sends requests over mobile data when the Wi-Fi has no internet access.
      // The binding waits for a Wi-Fi network indefinitely, hence the check.
      if (await WifiManager.connectionStatus()) {
        await WifiManager.forceWifiUsageWithOptions(true, BINDING_OPTIONS);
      }
      return HOTSPOT_URL;
    },
    async disconnect() {
      await tryOperation(WifiManager.forceWifiUsageWithOptions(false, BINDING_OPTIONS));
      if (isJoined) await tryOperation(WifiManager.disconnect());
    },
  };
}

async function connectOnIos({ ssid, password }: WifiCredentials): Promise<HotspotConnection> {
  const [isWep, isJoinedOnce] = [false, true];
  return {
    isJoined: await tryOperation(
      WifiManager.connectToProtectedSSIDOnce(ssid, password, isWep, isJoinedOnce),
    ),
    resolveCameraUrl: async () => HOTSPOT_URL,
    disconnect: async () => void (await tryOperation(WifiManager.disconnectFromSSID(ssid))),
  };
}

export const nativeHotspotConnector: HotspotConnector = {
  connectToHotspot: Platform.OS === 'android' ? connectOnAndroid : connectOnIos,
};
