import type { Site } from '@nightdome/contracts';
import { Observer } from 'astronomy-engine';

export function createObserver(site: Site): Observer {
  return new Observer(site.lat, site.lon, site.elevationM);
}
