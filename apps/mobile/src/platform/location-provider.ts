import { MINUTE_MS, SECOND_MS } from '@nightdome/contracts';

export type LocationResult =
  | { status: 'granted'; lat: number; lon: number; elevationM: number | null }
  | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

/** The part of the W3C Geolocation API that browsers and the native library share. */
interface GeolocationApi {
  getCurrentPosition(
    onSuccess: (position: {
      coords: { latitude: number; longitude: number; altitude: number | null };
    }) => void,
    onError: (error: { code: number }) => void,
    options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
  ): void;
}

const PERMISSION_DENIED_CODE = 1;

export function readLocation(geolocation: GeolocationApi): Promise<LocationResult> {
  return new Promise((resolve) => {
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          lat: coords.latitude,
          lon: coords.longitude,
          elevationM: coords.altitude,
        }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: 15 * SECOND_MS, maximumAge: MINUTE_MS },
    );
  });
}
