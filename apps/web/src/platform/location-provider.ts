import {
  readLocation,
  type LocationProvider,
} from '@nightdome/mobile/platform/location-provider.ts';

export const browserLocationProvider: LocationProvider = {
  getCurrentLocation: () => readLocation(navigator.geolocation),
};
