import type { Site } from '@nightdome/contracts';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/usePlatform.ts';

/** The device's position: undefined while it is being determined, null if that failed. */
export function useObserverSite(): [Site | null | undefined, (site: Site) => void] {
  const { locationProvider } = usePlatform();
  const [site, setSite] = useState<Site | null>();
  useEffect(() => {
    void locationProvider
      .getCurrentLocation()
      .then((result) =>
        setSite(
          result.status === 'granted'
            ? { lat: result.lat, lon: result.lon, elevationM: result.elevationM ?? 0 }
            : null,
        ),
      );
  }, [locationProvider]);
  return [site, setSite];
}
