import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { readLocation, type LocationProvider } from '../location-provider.ts';

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios')
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  // Android 12 ignores a request for the fine location that omits the coarse one.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return Object.values(results).includes('granted');
}

export const nativeLocationProvider: LocationProvider = {
  async getCurrentLocation() {
    const isGranted = await requestPermission().catch(() => false);
    return isGranted ? readLocation(Geolocation) : { status: 'denied' };
  },
};
